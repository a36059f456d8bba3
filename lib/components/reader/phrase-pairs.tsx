import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Phrase } from "@/lib/rules/content";
import { piecesText } from "@/lib/rules/sentence-layout";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { flex, Row } from "../base/layout";
import { AppText } from "../base/text";
import { ROLE_TONES } from "./phrase-look";
import { covered, useCover, type SelectionProps } from "./turkish-text";

const SIDE_WIDTH = 120;

/** A button for each word of a phrase. A word that no phrase holds, such as "and", goes with the next phrase. */
function WordButtons({ session, selection, phrase }: SelectionProps & { phrase: Phrase }): ReactElement {
  const palette = usePalette();
  const { sentence } = selection;
  const words = session.wordsIn(sentence);
  const own = words.filter(
    (_, at) => (words.slice(at).find((word) => word.phrase)?.phrase ?? sentence.phrases.at(-1)) === phrase,
  );
  return (
    <Row wrap gap="xs" style={styles.words}>
      {own.map((word) => {
        const chosen = word === selection.word;
        return (
          <Touch
            key={word.spans.join()}
            onPress={() => session.select(sentence, word)}
            style={[styles.word, { backgroundColor: chosen ? palette.accent : palette.card }]}
            testID={`pair-word-${words.indexOf(word)}`}
          >
            <AppText lang="en" tone={chosen ? "onAccent" : "text"}>
              {piecesText(sentence.en, word.spans)}
            </AppText>
          </Touch>
        );
      })}
    </Row>
  );
}

/** The phrases side by side in English order. Keyboards and screen readers reach phrases and words here. */
export function PhrasePairs({ session, selection }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCovered = useCover(selection);
  const { sentence } = selection;
  // With large text the two sides no longer fit in one row, and the Turkish goes under the English.
  const side = [flex.fill, { minWidth: SIDE_WIDTH * useWindowDimensions().fontScale }];
  return (
    <View style={styles.pairs}>
      {sentence.phrases.map((phrase, at) => {
        const turkish = piecesText(sentence.tr, phrase.tr);
        const lit = phrase === selection.phrase;
        return (
          <View key={at} style={[styles.row, lit && { backgroundColor: palette.tint }]}>
            <Touch
              onPress={() => session.lightPhrase(phrase)}
              aria-expanded={lit}
              accessibilityHint={isCovered(phrase) ? t("sheet.coveredPhrase") : undefined}
              style={styles.pair}
              testID={`pair-${at}`}
            >
              <View style={side}>
                {phrase.role && (
                  <AppText variant="small" tone={ROLE_TONES[phrase.role]} bold>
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
            </Touch>
            {lit && <WordButtons session={session} selection={selection} phrase={phrase} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pairs: { marginHorizontal: -SPACE.s },
  row: { paddingHorizontal: SPACE.s, borderRadius: RADIUS.card },
  pair: {
    minHeight: TOUCH_TARGET - SPACE.xs,
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  words: { paddingBottom: SPACE.s },
  word: {
    minHeight: TOUCH_TARGET - SPACE.xs,
    minWidth: TOUCH_TARGET - SPACE.xs,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.card,
  },
});
