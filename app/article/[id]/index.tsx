import type { ReactElement } from "react";
import { ArticleGate } from "@/lib/components/common/article-gate";
import { Reader } from "@/lib/components/reader/reader";

export default function ReaderRoute(): ReactElement {
  return <ArticleGate screen={Reader} />;
}
