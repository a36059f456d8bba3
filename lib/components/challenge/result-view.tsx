import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useMetWord } from "@/lib/hooks/use-met-word";
import type { Round } from "@/lib/hooks/use-round";
import { useWording } from "@/lib/i18n";
import type { QuizQuestion } from "@/lib/rules/challenge/round";
import { beats, tally, type Answer } from "@/lib/rules/challenge/scoring";
import type { Totals } from "@/lib/rules/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button, IconAction } from "../base/button";
import { Icon } from "../base/icon";
import { Card, Column, Figure, flex, Row, Section } from "../base/layout";
import { Notice } from "../base/notice";
import { Body, Footer, Header } from "../base/screen";
import { AppText } from "../base/text";
import { openSentence } from "../common/article-links";
import { NewBadges } from "../common/new-badges";
import { SaveAction } from "../common/save-word";
import { WordEntry } from "../common/word-entry";
import { WrongChoice } from "./lesson";

function ReviewedWord({ question, answer }: { question: QuizQuestion; answer: Answer }): ReactElement {
  const { t } = useWording();
  const met = useMetWord(question.word);
  const source = met?.source;
  const mark = answer.right ? "right" : "wrong";
  return (
    <Card style={styles.reviewed} testID="challenge-review">
      <Row>
        <View role="img" accessible aria-label={t(`common.${mark}`)}>
          <Icon name={mark} tone={mark} />
        </View>
        <Column gap="xs" style={flex.fill}>
          <WordEntry word={question.word.sense} />
          {!answer.right && <WrongChoice question={question} answer={answer} />}
        </Column>
        {met && (
          <View style={styles.actions}>
            {source && (
              <IconAction
                icon="library"
                tone="accent"
                label={t("challenge.inArticle", { lemma: met.lemma })}
                onPress={() => openSentence(source.articleId, source.sentenceId)}
                testID="review-sentence"
              />
            )}
            <SaveAction word={met} />
          </View>
        )}
      </Row>
    </Card>
  );
}

type Props = {
  round: Round;
  answers: Answer[];
  bestBefore: Totals["best"];
  onStart: (missed?: QuizQuestion[]) => void;
};

export function ResultView({ round, answers, bestBefore, onStart }: Props): ReactElement {
  const { t, language } = useWording();
  const timed = round.mode === "timed";
  const score = tally(answers, timed);
  const missed = round.questions.filter((_, at) => !answers[at]?.right);
  const average = (score.averageMs / 1000).toLocaleString(language, { maximumFractionDigits: 1 });

  return (
    <>
      <Header title={t(round.mode === "drill" ? "challenge.drill" : "challenge.title")} />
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
          {timed && score.correct > 0 && beats(score, bestBefore) && (
            <Notice icon="points" text={t("challenge.newBest")} />
          )}
          <NewBadges since={round.startedAt} />
        </Card>
        <Section title={t("challenge.review")}>
          {round.questions.map(
            (question, at) =>
              answers[at] && <ReviewedWord key={at} question={question} answer={answers[at]} />,
          )}
        </Section>
      </Body>
      <Footer>
        <Row wrap>
          {missed.length > 0 && (
            <Button
              kind="secondary"
              label={t("challenge.drill")}
              onPress={() => onStart(missed)}
              style={flex.share}
              testID="challenge-drill"
            />
          )}
          <Button
            label={t("challenge.again")}
            onPress={() => onStart()}
            style={flex.share}
            testID="challenge-again"
          />
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  reviewed: { padding: SPACE.m, paddingRight: 0 },
  actions: { flexDirection: "row" },
});
