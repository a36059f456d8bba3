import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { readingStyle, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Body } from "../base/screen";
import { AppText } from "../base/text";

/** The article as an exam prints it, with no Turkish. It scrolls apart from the questions below it. */
export function Passage({ article, body, onScroll }: OpenArticle & { onScroll: () => void }): ReactElement {
  const { card, line } = usePalette();
  const paragraphs: string[][] = [];
  for (const { paragraph, en } of body.sentences) (paragraphs[paragraph] ??= []).push(en);
  return (
    <View style={[styles.panel, { backgroundColor: card, borderColor: line }]} testID="test-passage">
      <Body
        onScroll={onScroll}
        aria-label={article.title}
        persistentScrollbar
        contentContainerStyle={styles.text}
      >
        {paragraphs.map((sentences, at) => (
          <AppText key={at} lang="en" style={readingStyle(17)}>
            {sentences.join(" ")}
          </AppText>
        ))}
      </Body>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { height: "38%", borderTopWidth: 1, borderBottomWidth: 1, marginBottom: SPACE.xs },
  text: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});
