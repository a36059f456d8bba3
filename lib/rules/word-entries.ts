import type { Dictionary, Sense } from "./dictionary";
import type { SavedWord } from "./records";
import { sameSense, sensesOf, type MetWord } from "./saved-words";
import type { PartOfSpeech } from "./taxonomy";

export function meetSense(sense: Sense): MetWord {
  const { id, lemma, pos, tr, synonymsEn, synonymsTr, example, exampleTr, pattern } = sense;
  return { senseId: id, lemma, pos, tr, synonymsEn, synonymsTr, example, exampleTr, pattern };
}

function listedSense({ senseId }: MetWord, dictionary?: Dictionary): Sense | undefined {
  return senseId === undefined ? undefined : dictionary?.sense(senseId);
}

/** A saved meaning as the dictionary words it today, or its own copy if the sense is gone. */
export function inCurrentWording(word: MetWord, dictionary?: Dictionary): MetWord {
  const sense = listedSense(word, dictionary);
  // The lemma stays, since it is the card's key.
  return sense ? { ...word, ...meetSense(sense), lemma: word.lemma } : word;
}

export function currentSensesOf(card: SavedWord, dictionary?: Dictionary): MetWord[] {
  return sensesOf(card).map((word) => inCurrentWording(word, dictionary));
}

/** Adds what only the dictionary holds, and leaves the meaning as the article gave it. */
export function withTeaching(word: MetWord, dictionary?: Dictionary): MetWord {
  const sense = listedSense(word, dictionary);
  return sense && !word.example ? { ...word, ...meetSense(sense), pos: word.pos, tr: word.tr } : word;
}

export type OtherMeanings = { pos: PartOfSpeech; meanings: string[] };

/** The lemma's other senses by part of speech, commonest first. */
export function otherMeaningsOf(word: MetWord, dictionary?: Dictionary): OtherMeanings[] {
  const others = (dictionary?.sensesOf(word.lemma) ?? []).filter(
    (sense) => !sameSense(meetSense(sense), word),
  );
  return [...new Set(others.map(({ pos }) => pos))].map((pos) => ({
    pos,
    meanings: others.filter((sense) => sense.pos === pos).map(({ tr }) => tr),
  }));
}
