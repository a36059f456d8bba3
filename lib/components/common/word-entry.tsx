import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useWording } from "@/lib/i18n";
import type { WordSense } from "@/lib/rules/content";
import { Column, flex, Row } from "../base/layout";
import { AppText } from "../base/text";

type Props = PropsWithChildren<{
  word: Pick<WordSense, "lemma" | "pos" | "tr">;
  pattern?: string;
  example?: string;
  large?: boolean;
}>;

/** A bold lemma, its part of speech, the meaning and a muted example. Children are its buttons. */
export function WordEntry({ word, pattern, example, large, children }: Props): ReactElement {
  const { t } = useWording();
  return (
    <Row gap="xs" style={flex.top}>
      <Column gap="xs" style={flex.fill}>
        <Row wrap style={styles.headword}>
          <AppText variant={large ? "title" : "body"} bold lang="en" style={flex.shrink}>
            {word.lemma}
          </AppText>
          <AppText variant="small" tone="muted" style={styles.italic}>
            {t(`partsOfSpeech.${word.pos}`)}
          </AppText>
        </Row>
        <AppText lang="tr" style={large && styles.largeMeaning}>
          {word.tr}
        </AppText>
        {pattern && (
          <AppText variant="small" tone="accent" bold lang="en">
            {pattern}
          </AppText>
        )}
        {example && (
          <AppText variant={large ? "body" : "small"} tone="muted" lang="en">
            {example}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  headword: { alignItems: "baseline", rowGap: 0 },
  italic: { fontStyle: "italic" },
  largeMeaning: { fontSize: 19, lineHeight: 26 },
});
