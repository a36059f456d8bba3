import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStudyClock } from "@/lib/hooks/use-study-clock";
import { useVoice } from "@/lib/hooks/use-voice";
import type { Deck } from "@/lib/rules/challenge/decks";
import type { Round } from "@/lib/rules/challenge/round";
import { isLocked } from "@/lib/rules/premium-access";
import { useCatalogue } from "@/lib/state/catalogue";
import { newRound, type RoundRequest } from "@/lib/state/challenge";
import { usePremium } from "@/lib/state/premium";
import { Screen } from "../base/screen";
import { showToast } from "../base/toast";
import { RoundView } from "./round-view";
import { StartView } from "./start-view";

export function Challenge(): ReactElement {
  const { t } = useTranslation();
  const { article: articleId } = useLocalSearchParams<{ article?: string }>();
  const premium = usePremium();
  const article = useCatalogue(({ catalogue }) =>
    catalogue.articles.find((listed) => listed.id === articleId && !isLocked(listed, premium)),
  );
  const [deck, setDeck] = useState<Deck>();
  const [round, setRound] = useState<Round>();
  const [building, setBuilding] = useState(false);
  const onInteraction = useStudyClock();
  useVoice();

  async function start(request: RoundRequest): Promise<void> {
    if (building) return;
    setBuilding(true);
    const built = await newRound({ ...request, article }).finally(() => setBuilding(false));
    if (built) setRound(built);
    else showToast(t("challenge.noQuestions"));
  }

  const starter = { building, onStart: (request: RoundRequest) => void start(request) };
  return (
    <Screen onInteraction={onInteraction}>
      {round ? (
        <RoundView key={round.id} round={round} onDone={() => setRound(undefined)} {...starter} />
      ) : (
        <StartView article={article} deck={deck} onDeck={setDeck} {...starter} />
      )}
    </Screen>
  );
}
