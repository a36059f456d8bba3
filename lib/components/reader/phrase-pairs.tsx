import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useWording } from "@/lib/i18n";
import type { Sentence } from "@/lib/rules/content";
import { piecesText } from "@/lib/rules/sentence-layout";
import { SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { flex } from "../base/layout";
import { AppText } from "../base/text";
import { covered, type PhraseLinks } from "./linked-text";

const SIDE_WIDTH = 120;

/** The phrases side by side in English order, with the main subject and verb labelled. */
export function PhrasePairs({
  sentence,
  onTouch,
  isCovered,
}: PhraseLinks & { sentence: Sentence }): ReactElement {
  const { t } = useWording();
  const { line } = usePalette();
  // With large text the two sides no longer fit in one row, and the Turkish goes under the English.
  const side = [flex.fill, { minWidth: SIDE_WIDTH * useWindowDimensions().fontScale }];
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
            <View style={side}>
              {phrase.role && (
                <AppText variant="small" tone="accent" bold>
                  {t(`roles.${phrase.role}`)}
                </AppText>
              )}
              <AppText lang="en" bold={phrase.role !== undefined}>
                {piecesText(sentence.en, phrase.en)}
              </AppText>
            </View>
            <AppText lang="tr" style={side}>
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
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: SPACE.m,
    paddingVertical: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
