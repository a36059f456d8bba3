import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePlacementPool } from "@/lib/hooks/use-placement-pool";
import {
  estimatedLevel,
  nextPlacementQuestion,
  PLACEMENT_LENGTH,
  type PlacementAnswer,
  type PlacementQuestion,
} from "@/lib/rules/placement";
import type { Level } from "@/lib/rules/taxonomy";
import { updateProfile } from "@/lib/state/preferences";
import { RADIUS, READING_FONT, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Button, Touch } from "../base/button";
import { Card, Column, Meter } from "../base/layout";
import { EmptyState, Loading } from "../base/notice";
import { Body, Footer, goBack, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";

type AskProps = { question: PlacementQuestion; number: number; onAnswer: (answer: PlacementAnswer) => void };

function Ask({ question, number, onAnswer }: AskProps): ReactElement {
  const { t } = useTranslation();
  const { card } = usePalette();
  return (
    <>
      <Body>
        <Column>
          <Meter fraction={number / PLACEMENT_LENGTH} />
          <AppText variant="small" tone="muted" testID="placement-progress">
            {t("placement.ask", { number, total: PLACEMENT_LENGTH })}
          </AppText>
        </Column>
        <AppText lang="en" style={[styles.sentence, styles.prompt]} testID="placement-prompt">
          {question.prompt}
        </AppText>
        <Column>
          {question.options.map((option, at) => (
            <Touch
              key={at}
              style={[styles.option, { backgroundColor: card }]}
              onPress={() =>
                onAnswer({ question, outcome: at === question.correctIndex ? "right" : "wrong" })
              }
              testID={`placement-option-${at}`}
            >
              <AppText lang="en" centred>
                {option}
              </AppText>
            </Touch>
          ))}
        </Column>
      </Body>
      <Footer>
        <Button
          kind="secondary"
          label={t("placement.unknown")}
          onPress={() => onAnswer({ question, outcome: "unknown" })}
          testID="placement-unknown"
        />
      </Footer>
    </>
  );
}

function Suggestion({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation();
  function accept(): void {
    updateProfile({ level });
    goBack();
  }
  return (
    <>
      <Body>
        <Card>
          <AppText variant="display" tone="accent" centred testID="placement-level">
            {level}
          </AppText>
          <AppText variant="heading" centred>
            {t(`levels.${level}.name`)}
          </AppText>
          <AppText lang="en" centred style={styles.sentence}>
            {t(`levels.${level}.sample`)}
          </AppText>
          <AppText variant="small" tone="muted" centred>
            {t(`levels.${level}.exams`)}
          </AppText>
        </Card>
        <AppText tone="muted">{t("placement.estimate")}</AppText>
      </Body>
      <Footer>
        <Button label={t("placement.accept", { level })} onPress={accept} testID="placement-accept" />
        <Button kind="quiet" label={t("placement.decline")} onPress={goBack} />
      </Footer>
    </>
  );
}

/** Suggests a level. Its answers are never stored, so it touches no statistic. */
export function FindLevel(): ReactElement {
  const { t } = useTranslation();
  const pool = usePlacementPool();
  const [answers, setAnswers] = useState<PlacementAnswer[]>([]);
  const question = pool && nextPlacementQuestion(pool, answers);
  return (
    <Screen>
      <Header title={t("placement.title")} />
      {!pool ? (
        <Loading />
      ) : question ? (
        <Ask
          key={question.id}
          question={question}
          number={answers.length + 1}
          onAnswer={(answer) => setAnswers([...answers, answer])}
        />
      ) : answers.length > 0 ? (
        <Suggestion level={estimatedLevel(answers)} />
      ) : (
        <EmptyState text={t("placement.unavailable")} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sentence: { fontFamily: READING_FONT, fontSize: 19, lineHeight: 30 },
  prompt: { flexGrow: 1 },
  option: {
    minHeight: TOUCH_TARGET + SPACE.s,
    justifyContent: "center",
    padding: SPACE.m,
    borderRadius: RADIUS.card,
  },
});
