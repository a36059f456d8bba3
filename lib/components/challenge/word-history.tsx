import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useHardestWords } from "@/lib/hooks/use-standings";
import { ROUND_LENGTH } from "@/lib/rules/challenge/scoring";
import { metWordOf } from "@/lib/rules/challenge/word-pool";
import { totalsOf } from "@/lib/rules/records";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { Card, Figure, flex, Row, Section } from "../base/layout";
import { AppText } from "../base/text";
import { SaveAction } from "../common/save-word";
import type { Starter } from "./start-button";

export function WordScores(): ReactElement | null {
  const { t } = useTranslation();
  const best = useRecords((records) => totalsOf(records).best);
  const recentScores = useRecords((records) => totalsOf(records).recentScores);
  if (recentScores.length === 0) return null;
  return (
    <Section title={t("challenge.wordScores")}>
      <Card>
        {best && (
          <Row wrap>
            <Figure
              value={`${best.correct}/${ROUND_LENGTH}`}
              label={t("challenge.best")}
              testID="challenge-best"
            />
            <Figure value={String(best.points)} label={t("challenge.points")} />
          </Row>
        )}
        <Row wrap style={flex.apart}>
          <AppText variant="small" tone="muted">
            {t("challenge.recent")}
          </AppText>
          <Row wrap gap="m" style={flex.shrink} testID="recent-scores">
            {[...recentScores].reverse().map((score, at) => (
              <AppText key={at} variant="small" bold={at === 0}>{`${score}/${ROUND_LENGTH}`}</AppText>
            ))}
          </Row>
        </Row>
      </Card>
    </Section>
  );
}

export function HardestWords({ onStart }: Pick<Starter, "onStart">): ReactElement | null {
  const { t } = useTranslation();
  const hardest = useHardestWords();
  if (hardest.length === 0) return null;
  return (
    <Section title={t("challenge.hardest")}>
      <Card gap="s" testID="hardest-words">
        {hardest.map((word) => (
          <Row key={word.key} style={styles.word}>
            <View style={flex.fill}>
              <AppText bold lang="en">
                {word.sense.lemma}
              </AppText>
              <AppText variant="small" tone="muted">
                {t("challenge.missed", { count: word.missed })}
              </AppText>
            </View>
            <SaveAction word={metWordOf(word)} />
          </Row>
        ))}
        <Button
          kind="secondary"
          label={t("challenge.practiseHardest")}
          onPress={() => onStart({ deck: "words", hardest: true })}
          testID="challenge-hardest"
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  word: { marginRight: -SPACE.m },
});
