import type { Question } from "@/lib/rules/content";
import { dayOf, type Stretch } from "@/lib/rules/days";
import type { SavedWord } from "@/lib/rules/records";
import { hasSense, lemmaKey, newCard, reviewCard, withSense, type MetWord } from "@/lib/rules/saved-words";
import {
  attemptChanges,
  readingChanges,
  studyTimeChanges,
  testChanges,
  type OpenArticle,
} from "@/lib/rules/study-changes";
import { draftChanges, type Answers } from "@/lib/rules/test-answers";
import { newId } from "@/lib/services/ids";
import { commit, loadWords, useRecords } from "./records";

export type SaveOutcome = "saved" | "duplicate" | "another-sense" | "failed";

/** A lemma has one card. If it has one already, nothing is added: `addSenses` does that. */
export async function saveWord(word: MetWord): Promise<SaveOutcome> {
  const key = lemmaKey(word.lemma);
  if (!(await loadWords())) return "failed";
  const card = useRecords.getState().words.get(key);
  if (card) return hasSense(card, word) ? "duplicate" : "another-sense";
  addSenses([word]);
  return "saved";
}

/** Puts each meaning on its lemma's card, making the card if need be. The words must have loaded. */
export function addSenses(met: readonly MetWord[]): void {
  commit(({ words }, now) => {
    const cards = new Map<string, SavedWord>();
    for (const word of met) {
      const key = lemmaKey(word.lemma);
      const card = cards.get(key) ?? words.get(key);
      cards.set(key, card ? withSense(card, word, now) : newCard(word, newId(), now));
    }
    return [...cards].map(([key, row]) => ({ table: "words", key, row }));
  });
}

/** Deletes a word with its review state, and returns the way to undo that. */
export function removeWord(lemma: string): () => void {
  const key = lemmaKey(lemma);
  const { words, recall } = useRecords.getState();
  commit(() => [
    { table: "words", key },
    { table: "recall", key },
  ]);
  return () =>
    commit(() => [
      { table: "words", key, row: words.get(key) },
      { table: "recall", key, row: recall.get(key) },
    ]);
}

/** A sitting is one Attempt a day, so cards after midnight count for the new day. */
export function answerCard(lemma: string, knew: boolean, sittingId: string): void {
  commit((records, now) => {
    const key = lemmaKey(lemma);
    const card = records.words.get(key);
    if (!card) return [];
    const id = `${sittingId}.${dayOf(now)}`;
    const { correct = 0, total = 0, cards = 0, at = now } = records.attempts.get(id) ?? {};
    return [
      { table: "words", key, row: reviewCard(card, knew, now) },
      ...attemptChanges(records, {
        id,
        kind: "flashcard",
        correct: correct + Number(knew),
        total: total + 1,
        cards: cards + Number(card.reviewedOn !== dayOf(now)),
        at,
      }),
    ];
  });
}

export function recordReading(open: OpenArticle, index: number, lookedUp: readonly string[]): void {
  commit((records, now) => readingChanges(records, open, index, lookedUp, now));
}

export function chooseAnswer(question: Question, choice: number): void {
  commit((records) => draftChanges(records, question, choice));
}

export function submitTest(open: OpenArticle, answers: Answers): void {
  commit((records, now) => testChanges(records, open, answers, newId(), now));
}

export function recordStudyTime(studied: Stretch): void {
  commit((records) => studyTimeChanges(records, studied, newId));
}
