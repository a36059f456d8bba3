import type { ReactElement } from "react";
import { WhenWordsLoaded } from "@/lib/components/common/when-words-loaded";
import { Challenge } from "@/lib/components/challenge/challenge";

export default function ChallengeRoute(): ReactElement {
  return (
    <WhenWordsLoaded>
      <Challenge />
    </WhenWordsLoaded>
  );
}
