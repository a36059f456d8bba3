import type { ReactElement } from "react";
import { ArticleGate } from "@/lib/components/common/article-gate";
import { ArticleTest } from "@/lib/components/test/article-test";

export default function ArticleTestRoute(): ReactElement {
  return <ArticleGate screen={ArticleTest} />;
}
