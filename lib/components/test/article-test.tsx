import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStudyClock } from "@/lib/hooks/use-study-clock";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { submitTest } from "@/lib/state/study-actions";
import { Button } from "../base/button";
import { ChoiceList } from "../base/choice";
import { Column } from "../base/layout";
import { Body, Footer, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";
import { useLeaveGuard } from "../common/leave-guard";
import { TestResult } from "./test-result";

export function ArticleTest(open: OpenArticle): ReactElement {
  const { t } = useTranslation();
  const { questions } = open.body;
  const [answers, setAnswers] = useState<(number | undefined)[]>(() => questions.map(() => undefined));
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
            {questions.map(({ id, type, prompt, options }, at) => (
              <Column key={id}>
                <AppText variant="small" tone="accent" bold>{`${at + 1}. ${t(`test.${type}`)}`}</AppText>
                <AppText bold lang="en">
                  {prompt}
                </AppText>
                <ChoiceList
                  label={prompt}
                  lang="en"
                  values={[...options.keys()]}
                  chosen={answers[at]}
                  nameOf={(option) => options[option] ?? ""}
                  testIdOf={(option) => `question-${at}-option-${option}`}
                  onChoose={(option) =>
                    setAnswers((given) => given.map((answer, index) => (index === at ? option : answer)))
                  }
                />
              </Column>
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
