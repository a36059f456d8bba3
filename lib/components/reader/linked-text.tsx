import type { ReactElement } from "react";
import { Platform, type TextStyle } from "react-native";
import { useWording } from "@/lib/i18n";
import type { Phrase, Sentence } from "@/lib/rules/content";
import { segmentText } from "@/lib/rules/sentence-layout";
import { readingStyle } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { AppText } from "../base/text";
import { InlineLink } from "./inline-link";

/** Parts one line of shaded phrases from the next. */
const ROOMY_LINE = 1.7;

export type PhraseLinks = {
  active?: Phrase;
  /** With no phrase, clears the highlight. */
  onTouch: (phrase?: Phrase) => void;
  /** Whether a phrase's Turkish, or with no phrase the unlinked Turkish, is still hidden. */
  isCovered: (phrase?: Phrase) => boolean;
};

/** Replaced rather than painted over, so that neither a screen reader nor a copy gives it away. */
export function covered(text: string): string {
  return text.replace(/[\p{L}\p{N}]/gu, "•");
}

type Props = PhraseLinks & { sentence: Sentence; side: "en" | "tr"; size: number; testID: string };

/** One side of a sentence, reading as ordinary text, in which every phrase can be touched. */
export function LinkedText({
  sentence,
  side,
  size,
  active,
  onTouch,
  isCovered,
  testID,
}: Props): ReactElement {
  const { t } = useWording();
  const palette = usePalette();
  const resting = { backgroundColor: side === "tr" ? palette.tint : palette.well };
  const lit = { backgroundColor: palette.accent, color: palette.onAccent };

  return (
    <AppText
      lang={side}
      style={[readingStyle(size), { lineHeight: Math.round(size * ROOMY_LINE) }]}
      onPress={() => onTouch()}
      role="none"
      suppressHighlighting
      testID={testID}
    >
      {segmentText(sentence[side], sentence.phrases, (phrase) => phrase[side]).map(({ text, owner }, at) => {
        const hidden = side === "tr" && isCovered(owner);
        if (!owner) return hidden ? covered(text) : text;
        return (
          <InlineLink
            key={at}
            onPress={() => onTouch(owner)}
            current={owner === active}
            label={hidden ? t("sheet.coveredPhrase") : undefined}
            style={{
              ...PHRASE,
              ...(owner === active ? lit : resting),
              ...(hidden && { color: palette.muted }),
            }}
            testID={`phrase-${side}-${sentence.phrases.indexOf(owner)}`}
          >
            {hidden ? covered(text) : text}
          </InlineLink>
        );
      })}
    </AppText>
  );
}

const PHRASE = Platform.select<TextStyle>({
  web: { borderRadius: 6, paddingLeft: 2, paddingRight: 2 },
  // A phone shades a span's whole line height, so an underline shows where each phrase ends.
  default: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
});
