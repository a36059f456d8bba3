import type { Dictionary, Sense } from "./dictionary";
import type { DictionaryIndex } from "./dictionary-index";
import type { SavedWord, WordSort } from "./records";
import { hasSense, lemmaKey } from "./saved-words";
import { fold } from "./text";
import { currentSensesOf, meetSense } from "./word-entries";

export type IndexedWord = { word: SavedWord; text: () => string };

/** A card's text is worked out at the first search, so that the plain list never waits for it. */
export function indexWords(
  words: Iterable<SavedWord>,
  sort: WordSort,
  dictionary?: Dictionary,
): IndexedWord[] {
  return [...words]
    .sort((a, b) => (sort === "box" ? a.box - b.box : 0) || b.savedAt - a.savedAt)
    .map((word) => {
      let text: string | undefined;
      const parts = (): string[] => [word.lemma, ...currentSensesOf(word, dictionary).map(({ tr }) => tr)];
      return { word, text: () => (text ??= fold(parts().join(" | "))) };
    });
}

export type WordResults = { saved: SavedWord[]; listed: Sense[] };

/** The saved words that match, in any inflection, and the dictionary's matches that are not among them. */
export function searchWords(
  words: readonly IndexedWord[],
  query: string,
  dictionary?: DictionaryIndex,
): WordResults {
  const wanted = fold(query);
  if (!wanted) return { saved: words.map(({ word }) => word), listed: [] };
  const lemmas = new Set(dictionary?.sensesOfForm(query).map(({ lemma }) => lemmaKey(lemma)));
  const saved = words
    .filter(({ word, text }) => text().includes(wanted) || lemmas.has(lemmaKey(word.lemma)))
    .map(({ word }) => word);
  const cards = new Map(saved.map((card) => [lemmaKey(card.lemma), card]));
  const listed = (dictionary?.search(query) ?? []).filter(
    (sense) => !hasSense(cards.get(lemmaKey(sense.lemma)), meetSense(sense)),
  );
  return { saved, listed };
}
