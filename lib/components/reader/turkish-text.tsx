import type { ReactElement } from "react";
import type { Phrase } from "@/lib/rules/content";
import { profileOf } from "@/lib/rules/records";
import { segmentText } from "@/lib/rules/sentence-layout";
import type { ReadingSession, Selection } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { readingStyle } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { acceptTap } from "../base/tap-guard";
import { AppText } from "../base/text";
import { InlineText } from "./inline-text";
import { phraseLook, showsRoles } from "./phrase-look";

/** The Turkish is a little smaller than the English. */
export const TURKISH_STEP = 2;

/** Says whether "Try first" still hides a phrase's Turkish, or with no phrase, any of the sentence's. */
export function useCover({ sentence, uncovered }: Selection): (phrase?: Phrase) => boolean {
  const tryFirst = useRecords((records) => profileOf(records).readingMode === "try");
  return (phrase) =>
    tryFirst && (phrase ? [phrase] : sentence.phrases).some((one) => !uncovered.includes(one));
}

/** Replaced rather than painted over, so that neither a screen reader nor a copy gives it away. */
export function covered(text: string): string {
  return text.replace(/[\p{L}\p{N}]/gu, "•");
}

export type SelectionProps = { session: ReadingSession; selection: Selection };

/** The sentence's Turkish as ordinary text, in which every phrase can be touched. */
export function TurkishText({ session, selection }: SelectionProps): ReactElement {
  const palette = usePalette();
  const size = useRecords((records) => profileOf(records).textSize);
  const isCovered = useCover(selection);
  const { tr, phrases } = selection.sentence;
  const withRoles = showsRoles(session.article.level);

  return (
    <AppText lang="tr" style={readingStyle(size - TURKISH_STEP)} testID="sentence-meaning">
      {segmentText(tr, phrases, (phrase) => phrase.tr).map(({ text, owner }, at) => {
        const shown = isCovered(owner) ? covered(text) : text;
        if (!owner) return shown;
        const lit = owner === selection.phrase;
        return (
          <InlineText
            key={at}
            onPress={(event) => acceptTap("turkish", event) && session.lightPhrase(owner)}
            current={lit}
            style={phraseLook(owner, lit, withRoles, palette)}
            testID={`phrase-tr-${phrases.indexOf(owner)}`}
          >
            {shown}
          </InlineText>
        );
      })}
    </AppText>
  );
}
