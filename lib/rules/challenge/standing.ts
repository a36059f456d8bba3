import type { Records } from "../records";
import { percent } from "../statistics";
import { deckOf, EXAM_DECKS, type Deck, type ExamDeck } from "./decks";
import { isOpenMiss } from "./schedule";

/** Fewer answers say too little to call a deck the weakest. */
const LEAST_ANSWERS = 5;

/** `waiting` counts the misses that will be asked again, now or after their gap. */
export type Standing = { answers: number; accuracy?: number; waiting: number };
export type Standings = Record<Deck, Standing>;

export function standingsOf(
  { decks, drills, recall }: Pick<Records, "decks" | "drills" | "recall">,
  isInWordRound: (key: string) => boolean,
  isUnlocked: (articleId: string) => boolean,
): Standings {
  const standings = {} as Standings;
  for (const deck of ["words", ...EXAM_DECKS] as const) {
    const recent = decks.get(deck)?.recent ?? [];
    const accuracy = recent.length > 0 ? percent(recent.filter(Boolean).length, recent.length) : undefined;
    standings[deck] = { answers: recent.length, accuracy, waiting: 0 };
  }
  recall.forEach((history, key) => {
    if (isOpenMiss(history) && isInWordRound(key)) standings.words.waiting += 1;
  });
  drills.forEach((history) => {
    if (!isOpenMiss(history) || !isUnlocked(history.articleId)) return;
    standings[deckOf(history.kind)].waiting += 1;
    standings.mixed.waiting += 1;
  });
  return standings;
}

/** The skill with the lowest recent accuracy, unless every answer was right. Mixed is not a skill. */
export function weakestDeck(standings: Standings): ExamDeck | undefined {
  const accuracyOf = (deck: ExamDeck): number => standings[deck].accuracy ?? 100;
  return EXAM_DECKS.filter(
    (deck) => deck !== "mixed" && standings[deck].answers >= LEAST_ANSWERS && accuracyOf(deck) < 100,
  ).sort((a, b) => accuracyOf(a) - accuracyOf(b) || standings[b].waiting - standings[a].waiting)[0];
}
