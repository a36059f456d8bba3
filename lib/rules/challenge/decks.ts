import type { Records } from "../records";
import type { DrillKind } from "../taxonomy";

/** How many of a round's ten questions each kind takes. Mixed follows the YDS and YÖKDİL papers. */
export const DECK_SHARES = {
  mixed: {
    "phrasal-verb": 1,
    "verb-form": 1,
    preposition: 1,
    linker: 2,
    completion: 3,
    "to-turkish": 1,
    "to-english": 1,
  },
  linker: { linker: 10 },
  preposition: { preposition: 10 },
  "phrasal-verb": { "phrasal-verb": 10 },
  "verb-form": { "verb-form": 10 },
  completion: { completion: 10 },
  translation: { "to-turkish": 5, "to-english": 5 },
} satisfies Record<string, Partial<Record<DrillKind, number>>>;

/** These names are stored, so they never change. */
export type ExamDeck = keyof typeof DECK_SHARES;
export type Deck = "words" | ExamDeck;
export const EXAM_DECKS = Object.keys(DECK_SHARES) as ExamDeck[];

export function deckOf(kind: DrillKind): ExamDeck {
  return kind === "to-turkish" || kind === "to-english" ? "translation" : kind;
}

/** The rounds in which a question of this deck could have come up. */
export function roundsOf(deck: Deck, decks: Records["decks"]): number {
  const own = decks.get(deck)?.rounds ?? 0;
  return deck === "words" ? own : own + (decks.get("mixed")?.rounds ?? 0);
}
