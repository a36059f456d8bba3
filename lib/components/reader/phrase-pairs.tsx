import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWording } from "@/lib/i18n";
import type { Sentence } from "@/lib/rules/content";
import { piecesText } from "@/lib/rules/sentence-layout";
import { SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { flex } from "../base/layout";
import { AppText } from "../base/text";
import { covered, type PhraseLinks } from "./linked-text";

/** The phrases side by side in English order, with the main subject and verb labelled. */
export function PhrasePairs({
  sentence,
  onTouch,
  isCovered,
}: PhraseLinks & { sentence: Sentence }): ReactElement {
  const { t } = useWording();
  const { line } = usePalette();
  return (
    <View>
      {sentence.phrases.map((phrase, at) => {
        const turkish = piecesText(sentence.tr, phrase.tr);
        const Pair = isCovered(phrase) ? Touch : View;
        return (
          <Pair
            key={at}
            accessible
            {...(Pair === Touch && { onPress: () => onTouch(phrase) })}
            style={[styles.pair, { borderColor: line }]}
            testID={`pair-${at}`}
          >
            <View style={flex.fill}>
              {phrase.role && (
                <AppText variant="small" tone="accent" bold>
                  {t(`roles.${phrase.role}`)}
                </AppText>
              )}
              <AppText lang="en" bold={phrase.role !== undefined}>
                {piecesText(sentence.en, phrase.en)}
              </AppText>
            </View>
            <AppText lang="tr" style={flex.fill}>
              {isCovered(phrase) ? covered(turkish) : turkish}
            </AppText>
          </Pair>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    minHeight: TOUCH_TARGET - SPACE.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingVertical: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
