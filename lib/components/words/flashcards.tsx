import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStudyClock } from "@/lib/hooks/use-study-clock";
import { useVoice } from "@/lib/hooks/use-voice";
import { formatTime } from "@/lib/i18n";
import { dayOf } from "@/lib/rules/days";
import type { SavedWord } from "@/lib/rules/records";
import { dueCards, nextDueAt } from "@/lib/rules/saved-words";
import { buzz } from "@/lib/services/feedback";
import { newId } from "@/lib/services/ids";
import { useRecords } from "@/lib/state/records";
import { answerCard } from "@/lib/state/study-actions";
import { Button } from "../base/button";
import { flex, Row } from "../base/layout";
import { EmptyState } from "../base/notice";
import { Body, Footer, goBack, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";
import { Flashcard } from "./flashcard";

function NothingDue(): ReactElement {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const next = useRecords(({ words }) => nextDueAt(words.values()));
  return (
    <EmptyState
      icon={next ? "right" : "words"}
      text={
        next ? t("flashcards.nextDue", { time: formatTime(next, language, "weekday") }) : t("words.empty")
      }
      testID="nothing-due"
    >
      <Button label={t("common.done")} onPress={goBack} />
    </EmptyState>
  );
}

function dueNow(): SavedWord[] {
  return dueCards(useRecords.getState().words.values(), dayOf(Date.now()));
}

export function Flashcards(): ReactElement {
  const { t } = useTranslation();
  const [sittingId] = useState(newId);
  const [queue, setQueue] = useState(dueNow);
  const [flipped, setFlipped] = useState(false);
  const onInteraction = useStudyClock();
  useVoice();
  const [card] = queue;
  const flip = (): void => setFlipped(!flipped);

  function answer(knew: boolean): void {
    if (!card) return;
    answerCard(card.lemma, knew, sittingId);
    buzz(knew);
    const rest = knew ? queue.slice(1) : [...queue.slice(1), { ...card, box: 1 as const }];
    // More cards may have fallen due during the sitting.
    setQueue(rest.length > 0 ? rest : dueNow());
    setFlipped(false);
  }

  return (
    <Screen onInteraction={onInteraction}>
      <Header title={t("flashcards.title")} />
      {card ? (
        <>
          <Body>
            <AppText
              tone="muted"
              centred
            >{`${t("flashcards.left", { count: queue.length })} · ${t("words.box", { box: card.box })}`}</AppText>
            <Flashcard card={card} flipped={flipped} onFlip={flip} />
          </Body>
          <Footer>
            {flipped ? (
              <Row wrap>
                <Button
                  kind="danger"
                  icon="close"
                  label={t("flashcards.missed")}
                  onPress={() => answer(false)}
                  style={flex.share}
                  testID="card-missed"
                />
                <Button
                  kind="right"
                  icon="check"
                  label={t("flashcards.knew")}
                  onPress={() => answer(true)}
                  style={flex.share}
                  testID="card-knew"
                />
              </Row>
            ) : (
              <Button label={t("flashcards.flip")} onPress={flip} testID="card-flip" />
            )}
          </Footer>
        </>
      ) : (
        <NothingDue />
      )}
    </Screen>
  );
}
