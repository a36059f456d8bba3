import type { ReactElement } from "react";
import { WhenWordsLoaded } from "@/lib/components/common/when-words-loaded";
import { Flashcards } from "@/lib/components/words/flashcards";

export default function FlashcardsRoute(): ReactElement {
  return (
    <WhenWordsLoaded>
      <Flashcards />
    </WhenWordsLoaded>
  );
}
