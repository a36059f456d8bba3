import type { KeyWord, Sentence } from "./content";
import { addDays } from "./days";
import type { SavedWord } from "./records";
import { fold } from "./text";

const BOX_DAYS = { 1: 0, 2: 1, 3: 3, 4: 7, 5: 14 } as const;
export const TOP_BOX = 5;

/** A word as the learner met it: all that a saved word needs to outlive its article. */
export type MetWord = Omit<SavedWord, "id" | "savedAt" | "box" | "dueAt" | "lastResult">;

export function lemmaKey(lemma: string): string {
  return lemma.toLowerCase();
}

export function meetWord(keyWord: KeyWord, sentences: readonly Sentence[]): MetWord {
  const { id, sentenceIndex, spans: _spans, ...entry } = keyWord;
  const sentence = sentences[sentenceIndex];
  return { ...entry, keyWordId: id, sentenceId: sentence?.id ?? "", sentence: sentence?.en ?? "" };
}

export function newCard(word: MetWord, id: string, now: number): SavedWord {
  return { ...word, id, savedAt: now, box: 1, dueAt: now, lastResult: "none" };
}

export function reviewCard(card: SavedWord, knew: boolean, now: number): SavedWord {
  const box = (knew ? Math.min(TOP_BOX, card.box + 1) : 1) as SavedWord["box"];
  return { ...card, box, dueAt: addDays(now, BOX_DAYS[box]), lastResult: knew ? "knew" : "missed" };
}

export function isDue({ dueAt }: SavedWord, now: number): boolean {
  return dueAt <= now;
}

export function dueCards(cards: Iterable<SavedWord>, now: number): SavedWord[] {
  return [...cards].filter((card) => isDue(card, now)).sort((a, b) => a.dueAt - b.dueAt);
}

export function nextDueAt(cards: Iterable<SavedWord>): number | undefined {
  const soonest = [...cards].reduce((earliest, { dueAt }) => Math.min(earliest, dueAt), Infinity);
  return Number.isFinite(soonest) ? soonest : undefined;
}

export const WORD_SORTS = ["date", "box"] as const;
export type WordSort = (typeof WORD_SORTS)[number];

export type IndexedWord = { word: SavedWord; text: string };

export function indexWords(words: Iterable<SavedWord>, sort: WordSort): IndexedWord[] {
  return [...words]
    .sort((a, b) => (sort === "box" ? a.box - b.box : 0) || b.savedAt - a.savedAt)
    .map((word) => ({ word, text: fold(`${word.lemma} | ${word.tr}`) }));
}

export function searchWords(index: readonly IndexedWord[], query: string): SavedWord[] {
  const wanted = fold(query);
  return index.filter(({ text }) => text.includes(wanted)).map(({ word }) => word);
}
