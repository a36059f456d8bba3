import type { ReactElement } from "react";
import { WhenWordsLoaded } from "@/lib/components/common/when-words-loaded";
import { SavedWords } from "@/lib/components/words/saved-words";

export default function SavedWordsRoute(): ReactElement {
  return (
    <WhenWordsLoaded>
      <SavedWords />
    </WhenWordsLoaded>
  );
}
