import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStandings } from "@/lib/hooks/use-standings";
import { lessonOf } from "@/lib/rules/challenge/question";
import { isScored, type Round } from "@/lib/rules/challenge/round";
import { beats, tally, type Answer } from "@/lib/rules/challenge/scoring";
import type { Totals } from "@/lib/rules/records";
import { Button } from "../base/button";
import { Card, Figure, flex, Row, Section } from "../base/layout";
import { Notice } from "../base/notice";
import { Body, Footer, Header } from "../base/screen";
import { AppText } from "../base/text";
import { NewBadges } from "../common/new-badges";
import { useStandingText } from "./deck-row";
import { LessonView } from "./lesson";
import { StartButton, type Starter } from "./start-button";

type Props = Starter & {
  round: Round;
  title: string;
  answers: Answer[];
  bestBefore: Totals["best"];
  onDone: () => void;
};

export function ResultView({ round, title, answers, bestBefore, onDone, ...starter }: Props): ReactElement {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const { deck, mode, questions } = round;
  const score = tally(answers);
  const standing = useStandingText(useStandings()[deck]);
  const mistakes = questions.filter((_, at) => !answers[at]?.right);
  const average = (score.averageMs / 1000).toLocaleString(language, { maximumFractionDigits: 1 });
  const isBest = deck === "words" && mode === "timed" && score.correct > 0 && beats(score, bestBefore);
  const reviewed = questions
    .flatMap((question, at) => (answers[at] ? { question, answer: answers[at], at } : []))
    .sort((a, b) => Number(a.answer.right) - Number(b.answer.right));

  return (
    <>
      <Header title={title} />
      <Body>
        <Card testID="challenge-result">
          <AppText
            variant="display"
            role="heading"
            centred
            testID="challenge-score"
          >{`${score.correct}/${answers.length}`}</AppText>
          <Row wrap>
            <Figure value={String(score.points)} label={t("challenge.points")} />
            <Figure value={String(score.longestStreak)} label={t("challenge.longestStreak")} />
            <Figure value={t("challenge.seconds", { seconds: average })} label={t("challenge.averageTime")} />
          </Row>
          {isBest && <Notice icon="points" text={t("challenge.newBest")} />}
          <NewBadges since={round.startedAt} />
          {isScored(round) && (
            <AppText variant="small" tone="muted" centred testID="challenge-standing">
              {standing}
            </AppText>
          )}
          <Button
            kind="secondary"
            label={t("challenge.allDecks")}
            onPress={onDone}
            testID="challenge-decks"
          />
        </Card>
        <Section title={t("challenge.review")}>
          {reviewed.map(({ question, answer, at }) => (
            <Card key={at} testID="challenge-review">
              <LessonView lesson={lessonOf(question, answer)} right={answer.right} folded />
            </Card>
          ))}
        </Section>
      </Body>
      <Footer>
        <Row wrap>
          {mistakes.length > 0 && (
            <Button
              kind="secondary"
              label={t("challenge.mistakes")}
              onPress={() => starter.onStart({ deck, mistakes })}
              style={flex.share}
              testID="challenge-drill"
            />
          )}
          <StartButton
            label={t("challenge.again")}
            request={mode === "hardest" ? { deck, hardest: true } : { deck }}
            style={flex.share}
            testID="challenge-again"
            {...starter}
          />
        </Row>
      </Footer>
    </>
  );
}
