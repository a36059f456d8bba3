import type { ReactElement } from "react";
import { useMetWord } from "@/lib/hooks/use-met-word";
import { useWording } from "@/lib/i18n";
import type { QuizQuestion } from "@/lib/rules/challenge/round";
import type { Answer } from "@/lib/rules/challenge/scoring";
import { readingStyle } from "@/lib/theme/metrics";
import { Card, Column } from "../base/layout";
import { AppText } from "../base/text";
import { Listen } from "../common/listen";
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
      <WordEntry word={sense} pattern={met?.pattern}>
        <Listen text={sense.lemma} />
      </WordEntry>
      <WrongChoice question={question} answer={answer} />
      {met && (
        <Column gap="xs">
          <AppText variant="small" tone="muted">
            {t("challenge.metHere")}
          </AppText>
          <AppText lang="en" style={readingStyle(15)}>
            {met.sentence}
          </AppText>
        </Column>
      )}
    </Card>
  );
}
