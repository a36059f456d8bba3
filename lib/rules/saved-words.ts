import type { KeyWord, Sentence } from "./content";
import { addDays, dayAfter, dayOf, startOf, type Day } from "./days";
import type { Records, SavedSense, SavedWord } from "./records";
import { meaningsOf } from "./text";

const BOX_DAYS = { 1: 0, 2: 1, 3: 3, 4: 7, 5: 14 } as const;
export const TOP_BOX = 5;

/** A word in one sense, as the learner met it: all that a card needs to outlive its article. */
export type MetWord = SavedSense & { lemma: string };

export function lemmaKey(lemma: string): string {
  return lemma.toLowerCase();
}

export function sourceOf({ articleId, id, en, tr }: Sentence): SavedSense["source"] {
  return { articleId, sentenceId: id, en, tr };
}

export function meetWord(keyWord: KeyWord, sentences: readonly Sentence[]): MetWord {
  const { id, articleId: _articleId, sentenceIndex, spans: _spans, ...entry } = keyWord;
  const sentence = sentences[sentenceIndex];
  return { ...entry, keyWordId: id, source: sentence && sourceOf(sentence) };
}

export function sensesOf({ lemma, senses }: SavedWord): MetWord[] {
  return senses.map((sense) => ({ ...sense, lemma }));
}

type SenseMark = Pick<SavedSense, "senseId" | "pos" | "tr">;

/** Without both ids, as in an article downloaded before there were senses, a shared meaning decides. */
export function sameSense(a: SenseMark, b: SenseMark): boolean {
  if (a.senseId && b.senseId) return a.senseId === b.senseId;
  return a.pos === b.pos && meaningsOf(a.tr).some((meaning) => meaningsOf(b.tr).includes(meaning));
}

export function hasSense(card: SavedWord | undefined, sense: SenseMark): boolean {
  return card?.senses.some((saved) => sameSense(saved, sense)) ?? false;
}

const savedSenseIds = new WeakMap<Records["words"], Set<string | undefined>>();

/** How many of these senses are on a card. Every row of a list asks, so the cards are gone through once. */
export function countSaved(senseIds: readonly string[], words: Records["words"]): number {
  const saved =
    savedSenseIds.get(words) ??
    new Set([...words.values()].flatMap(({ senses }) => senses.map(({ senseId }) => senseId)));
  savedSenseIds.set(words, saved);
  return senseIds.filter((id) => saved.has(id)).length;
}

export function newCard({ lemma, ...sense }: MetWord, id: string, now: number): SavedWord {
  return { id, lemma, senses: [sense], savedAt: now, box: 1, dueAt: now, lastResult: "none" };
}

/** The card starts again from box 1, since the new meaning has not been learnt. */
export function withSense(card: SavedWord, { lemma: _lemma, ...sense }: MetWord, now: number): SavedWord {
  return hasSense(card, sense) ? card : { ...card, senses: [...card.senses, sense], box: 1, dueAt: now };
}

export function reviewCard(card: SavedWord, knew: boolean, now: number): SavedWord {
  const box = (knew ? Math.min(TOP_BOX, card.box + 1) : 1) as SavedWord["box"];
  const dueAt = addDays(now, BOX_DAYS[box]);
  return { ...card, box, dueAt, lastResult: knew ? "knew" : "missed", reviewedOn: dayOf(now) };
}

/** A card is due from the start of its day. So is one further off than its box allows: the clock was wrong. */
export function dueOn(today: Day): (card: SavedWord) => boolean {
  const endOfDay = (days: number): number => startOf(dayAfter(today, days + 1));
  const tonight = endOfDay(0);
  const tooLate: Record<number, number> = {};
  return ({ dueAt, box }) => dueAt < tonight || dueAt >= (tooLate[box] ??= endOfDay(BOX_DAYS[box]));
}

export function dueCards(cards: Iterable<SavedWord>, today: Day): SavedWord[] {
  return [...cards].filter(dueOn(today)).sort((a, b) => a.dueAt - b.dueAt);
}

export function nextDueAt(cards: Iterable<SavedWord>): number | undefined {
  const soonest = [...cards].reduce((earliest, { dueAt }) => Math.min(earliest, dueAt), Infinity);
  return Number.isFinite(soonest) ? soonest : undefined;
}
