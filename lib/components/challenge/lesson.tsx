import type { ReactElement } from "react";
import { View } from "react-native";
import { useMetWord } from "@/lib/hooks/use-met-word";
import { useWording } from "@/lib/i18n";
import type { QuizQuestion } from "@/lib/rules/challenge/round";
import type { Answer } from "@/lib/rules/challenge/scoring";
import { readingStyle } from "@/lib/theme/metrics";
import { Icon } from "../base/icon";
import { Card, Column, flex, Row } from "../base/layout";
import { AppText } from "../base/text";
import { WordEntry } from "../common/word-entry";

type Props = { question: QuizQuestion; answer: Answer };

/** What the learner picked instead, and what that means. */
export function WrongChoice({ question, answer }: Props): ReactElement {
  const { t } = useWording();
  const chosen = answer.choice === undefined ? undefined : question.options[answer.choice]?.sense;
  return (
    <AppText variant="small" tone="wrong" testID="wrong-choice">
      {chosen ? t("challenge.youChose", { lemma: chosen.lemma, meaning: chosen.tr }) : t("challenge.timeUp")}
    </AppText>
  );
}

export function Lesson({ question, answer }: Props): ReactElement {
  const { t } = useWording();
  const { sense } = question.word;
  const met = useMetWord(question.word);
  return (
    <Card gap="s" testID="challenge-lesson">
      {/* On a small screen the marked options have scrolled away, so the miss comes first. */}
      <Row>
        <Icon name="wrong" tone="wrong" />
        <View style={flex.fill}>
          <WrongChoice question={question} answer={answer} />
        </View>
      </Row>
      <WordEntry word={met ?? sense} open />
      {met?.source && (
        <Column gap="xs">
          <AppText variant="small" tone="muted">
            {t("challenge.metHere")}
          </AppText>
          <AppText lang="en" style={readingStyle(15)}>
            {met.source.en}
          </AppText>
        </Column>
      )}
    </Card>
  );
}
