import { useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { useStudyClock } from "@/lib/hooks/use-study-clock";
import { newRound, type Round } from "@/lib/hooks/use-round";
import { useVoice } from "@/lib/hooks/use-voice";
import { buildLexicon, poolOf } from "@/lib/rules/challenge/lexicon";
import { buildDrill, buildRound, type QuizQuestion } from "@/lib/rules/challenge/round";
import { isLocked } from "@/lib/rules/recommendations";
import { useCatalogue } from "@/lib/state/catalogue";
import { usePremium } from "@/lib/state/premium";
import { useRecords } from "@/lib/state/records";
import { Screen } from "../base/screen";
import { showToast } from "../base/toast";
import { RoundView } from "./round-view";
import { StartView } from "./start-view";

export function Challenge(): ReactElement {
  const { t } = useTranslation();
  const { article: articleId } = useLocalSearchParams<{ article?: string }>();
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  const premium = usePremium();
  const article = articles.find((listed) => listed.id === articleId && !isLocked(listed, premium));
  const known = useRecords(useShallow(({ words, progress }) => ({ words, progress })));
  const lexicon = useMemo(() => buildLexicon(articles, known), [articles, known]);
  const pool = useMemo(() => poolOf(lexicon, article?.id), [lexicon, article]);
  const [round, setRound] = useState<Round>();
  const [timed, setTimed] = useState(true);
  const onInteraction = useStudyClock();
  useVoice();

  function start(missed?: QuizQuestion[]): void {
    const context = { lexicon, records: useRecords.getState(), random: Math.random };
    const questions = missed ? buildDrill(missed, context) : buildRound(pool.words, context);
    if (questions.length > 0) setRound(newRound(questions, missed ? "drill" : timed ? "timed" : "untimed"));
    else showToast(t("challenge.empty"));
  }

  return (
    <Screen onInteraction={onInteraction}>
      {round ? (
        <RoundView key={round.id} round={round} onStart={start} />
      ) : (
        <StartView
          pool={pool}
          articleTitle={article?.title}
          timed={timed}
          onTimed={setTimed}
          onStart={start}
        />
      )}
    </Screen>
  );
}
