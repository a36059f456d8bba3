import type { ReactElement } from "react";
import { ArticleGate } from "@/lib/components/common/article-gate";
import { WhenWordsLoaded } from "@/lib/components/common/when-words-loaded";
import { ArticleTest } from "@/lib/components/test/article-test";

export default function ArticleTestRoute(): ReactElement {
  return (
    <WhenWordsLoaded>
      <ArticleGate screen={ArticleTest} staysOpen />
    </WhenWordsLoaded>
  );
}
