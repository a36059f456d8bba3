import type { TextRange } from "../content";
import type { Dictionary } from "../dictionary";
import { joinNeighbours, wordRanges, wordsOf } from "../text";

const ENDING = /^(?:e?[sdrn]|e?st|ing)?(?:’s)?$/;

function isFormOf(word: string, base: string): boolean {
  // make → making, study → studied, stop → stopped, die → dying
  const stems = [
    base,
    base.replace(/e$/, ""),
    base.replace(/y$/, "i"),
    base + base.slice(-1),
    base.replace(/ie$/, "y"),
  ];
  return stems.some(
    (stem) =>
      word.startsWith(stem) && (word !== stem || stem === base) && ENDING.test(word.slice(stem.length)),
  );
}

/** Every place where the sentence has the lemma, in any form. A phrase may be in pieces. */
export function findLemma(lemma: string, sentence: string, dictionary: Dictionary): TextRange[] {
  const wanted = wordsOf(lemma.toLowerCase()).map((word) => [
    word,
    ...dictionary.sensesOf(word).flatMap(({ forms = [] }) => forms),
  ]);
  const found: TextRange[] = [];
  let pieces: TextRange[] = [];
  for (const range of wordRanges(sentence)) {
    const word = sentence.slice(...range).toLowerCase();
    const isPiece = (at: number): boolean => wanted[at]?.some((base) => isFormOf(word, base)) ?? false;
    if (isPiece(pieces.length)) pieces.push(range);
    // The phrase begins at the last first word before its second.
    else if (pieces.length === 1 && isPiece(0)) pieces = [range];
    if (pieces.length === wanted.length) found.push(...pieces.splice(0));
  }
  return joinNeighbours(found, sentence);
}
