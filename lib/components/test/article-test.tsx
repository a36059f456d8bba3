import { memo, useState, type Dispatch, type ReactElement, type SetStateAction } from "react";
import { useStudyClock } from "@/lib/hooks/use-study-clock";
import { useWording } from "@/lib/i18n";
import type { Question } from "@/lib/rules/content";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { submitTest } from "@/lib/state/study-actions";
import { Button } from "../base/button";
import { ChoiceList } from "../base/choice";
import { Column } from "../base/layout";
import { Body, Footer, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";
import { useLeaveGuard } from "../common/leave-guard";
import { TestResult } from "./test-result";

type Answers = (number | undefined)[];
type QuestionProps = {
  question: Question;
  at: number;
  answer?: number;
  onAnswer: Dispatch<SetStateAction<Answers>>;
};

const TestQuestion = memo(function TestQuestion({
  question,
  at,
  answer,
  onAnswer,
}: QuestionProps): ReactElement {
  const { t } = useWording();
  const { type, prompt, options } = question;
  return (
    <Column>
      <AppText variant="small" tone="accent" bold>{`${at + 1}. ${t(`test.${type}`)}`}</AppText>
      <AppText bold lang="en">
        {prompt}
      </AppText>
      <ChoiceList
        label={prompt}
        lang="en"
        values={[...options.keys()]}
        chosen={answer}
        nameOf={(option) => options[option] ?? ""}
        testIdOf={(option) => `question-${at}-option-${option}`}
        onChoose={(option) =>
          onAnswer((given) => given.map((earlier, index) => (index === at ? option : earlier)))
        }
      />
    </Column>
  );
});

export function ArticleTest(open: OpenArticle): ReactElement {
  const { t } = useWording();
  const { questions } = open.body;
  const [answers, setAnswers] = useState<Answers>(() => questions.map(() => undefined));
  const [submittedAt, setSubmittedAt] = useState<number>();
  const answered = answers.filter((answer) => answer !== undefined).length;
  const leavePrompt = useLeaveGuard(answered > 0 && submittedAt === undefined, "test");
  const onInteraction = useStudyClock();

  function submit(): void {
    setSubmittedAt(Date.now());
    submitTest(open, answers);
  }

  return (
    <Screen onInteraction={onInteraction}>
      <Header title={t("test.title")} />
      {submittedAt === undefined ? (
        <>
          <Body onScroll={onInteraction}>
            <AppText tone="muted" lang="en">
              {open.article.title}
            </AppText>
            {questions.map((question, at) => (
              <TestQuestion
                key={question.id}
                question={question}
                at={at}
                answer={answers[at]}
                onAnswer={setAnswers}
              />
            ))}
          </Body>
          <Footer>
            <AppText variant="small" tone="muted" centred>
              {t("test.answered", { answered, total: questions.length })}
            </AppText>
            <Button
              label={t("test.submit")}
              disabled={answered < questions.length}
              onPress={submit}
              testID="test-submit"
            />
          </Footer>
        </>
      ) : (
        <TestResult {...open} answers={answers} submittedAt={submittedAt} onScroll={onInteraction} />
      )}
      {leavePrompt}
    </Screen>
  );
}
