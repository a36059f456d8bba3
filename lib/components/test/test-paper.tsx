import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Question } from "@/lib/rules/content";
import type { TestOutcome } from "@/lib/rules/records";
import { percent } from "@/lib/rules/statistics";
import type { OpenArticle } from "@/lib/rules/study-changes";
import type { Answers } from "@/lib/rules/test-answers";
import { chooseAnswer, submitTest } from "@/lib/state/study-actions";
import { Button, LinkRow } from "../base/button";
import { ChoiceList } from "../base/choice";
import { Column, flex, Row } from "../base/layout";
import { Body, Footer } from "../base/screen";
import { AppText } from "../base/text";
import { Passage } from "./passage";

function TestQuestion({
  question,
  at,
  answer,
}: {
  question: Question;
  at: number;
  answer?: number;
}): ReactElement {
  const { t } = useTranslation();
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
        onChoose={(option) => chooseAnswer(question, option)}
      />
    </Column>
  );
}

type Props = {
  open: OpenArticle;
  answers: Answers;
  lastResult?: TestOutcome;
  onShowResult: () => void;
  onScroll: () => void;
};

export function TestPaper({ open, answers, lastResult, onShowResult, onScroll }: Props): ReactElement {
  const { t } = useTranslation();
  const { questions } = open.body;
  const [showsPassage, setShowsPassage] = useState(false);
  const answered = answers.filter((answer) => answer !== undefined).length;

  function submit(): void {
    submitTest(open, answers);
    onShowResult();
  }

  return (
    <>
      {showsPassage && <Passage {...open} onScroll={onScroll} />}
      <Body onScroll={onScroll}>
        <AppText tone="muted" lang="en">
          {open.article.title}
        </AppText>
        {lastResult && (
          <LinkRow
            icon="test"
            label={t("test.lastResult", { score: percent(lastResult.correct, lastResult.total) })}
            onPress={onShowResult}
            testID="test-last-result"
          />
        )}
        {questions.map((question, at) => (
          <TestQuestion key={question.id} question={question} at={at} answer={answers[at]} />
        ))}
      </Body>
      <Footer>
        <AppText variant="small" tone="muted" centred>
          {t("test.answered", { answered, total: questions.length })}
        </AppText>
        <Row wrap>
          <Button
            kind="secondary"
            icon={showsPassage ? "close" : "library"}
            label={t("test.passage")}
            aria-expanded={showsPassage}
            onPress={() => setShowsPassage(!showsPassage)}
            style={flex.share}
            testID="toggle-passage"
          />
          <Button
            label={t("test.submit")}
            disabled={answered < questions.length}
            onPress={submit}
            style={flex.share}
            testID="test-submit"
          />
        </Row>
      </Footer>
    </>
  );
}
