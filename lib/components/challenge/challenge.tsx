import { useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import { useStudyClock } from "@/lib/hooks/use-study-clock";
import { newRound, type Round } from "@/lib/hooks/use-round";
import { useVoice } from "@/lib/hooks/use-voice";
import { useWording } from "@/lib/i18n";
import { buildLexicon, poolOf } from "@/lib/rules/challenge/lexicon";
import { buildDrill, buildRound, type QuizQuestion, type RoundContext } from "@/lib/rules/challenge/round";
import { isLocked } from "@/lib/rules/premium-access";
import { profileOf } from "@/lib/rules/records";
import { useCatalogue } from "@/lib/state/catalogue";
import { updateProfile } from "@/lib/state/preferences";
import { usePremium } from "@/lib/state/premium";
import { useRecords } from "@/lib/state/records";
import { Screen } from "../base/screen";
import { showToast } from "../base/toast";
import { RoundView } from "./round-view";
import { StartView } from "./start-view";

const PREPARE_AFTER_MS = 150;

export function Challenge(): ReactElement {
  const { t } = useWording();
  const { article: articleId } = useLocalSearchParams<{ article?: string }>();
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  const premium = usePremium();
  const article = articles.find((listed) => listed.id === articleId && !isLocked(listed, premium));
  const known = useRecords(useShallow(({ words, progress }) => ({ words, progress })));
  const lexicon = useMemo(() => buildLexicon(articles, known), [articles, known]);
  const pool = useMemo(() => poolOf(lexicon, article?.id), [lexicon, article]);
  const [round, setRound] = useState<Round>();
  const timed = useRecords((records) => !profileOf(records).untimed);
  const onInteraction = useStudyClock();
  useVoice();

  const context = useCallback(
    (): RoundContext => ({ lexicon, records: useRecords.getState(), random: Math.random }),
    [lexicon],
  );

  // The first round is made while the start screen is being read.
  const prepared = useRef<QuizQuestion[]>(undefined);
  useEffect(() => {
    if (round) return;
    const timer = setTimeout(() => (prepared.current = buildRound(pool.words, context())), PREPARE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      prepared.current = undefined;
    };
  }, [round, pool, context]);

  function start(missed?: QuizQuestion[]): void {
    const questions = missed
      ? buildDrill(missed, context())
      : (prepared.current ?? buildRound(pool.words, context()));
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
          onTimed={(chosen) => updateProfile({ untimed: !chosen })}
          onStart={start}
        />
      )}
    </Screen>
  );
}
