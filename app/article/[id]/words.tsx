import type { ReactElement } from "react";
import { ArticleGate } from "@/lib/components/common/article-gate";
import { KeyWordList } from "@/lib/components/reader/key-word-list";

export default function KeyWordListRoute(): ReactElement {
  return <ArticleGate screen={KeyWordList} />;
}
