import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStudyClock } from "@/lib/hooks/use-study-clock";
import type { StoredAnswers } from "@/lib/rules/records";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { questionPrint, type Answers } from "@/lib/rules/test-answers";
import { useRecords } from "@/lib/state/records";
import { Header, Screen } from "../base/screen";
import { TestPaper } from "./test-paper";
import { TestResult } from "./test-result";

export function ArticleTest(open: OpenArticle): ReactElement {
  const { t } = useTranslation();
  const { draft, result } = useRecords(({ tests }) => tests.get(open.article.id)) ?? {};
  const [showsResult, setShowsResult] = useState(false);
  // The questions never change while the screen is open.
  const [prints] = useState(() => open.body.questions.map(questionPrint));
  const answersIn = (stored?: StoredAnswers): Answers => prints.map((print) => stored?.[print]);
  const onInteraction = useStudyClock();

  return (
    <Screen onInteraction={onInteraction}>
      <Header title={t("test.title")} />
      {showsResult && result ? (
        <TestResult
          {...open}
          result={result}
          answers={answersIn(result.answers)}
          onRetake={() => setShowsResult(false)}
          onScroll={onInteraction}
        />
      ) : (
        <TestPaper
          open={open}
          answers={answersIn(draft)}
          lastResult={result}
          onShowResult={() => setShowsResult(true)}
          onScroll={onInteraction}
        />
      )}
    </Screen>
  );
}
