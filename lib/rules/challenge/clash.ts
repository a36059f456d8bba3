import type { WordSense } from "../content";
import { fold, meaningsOf } from "../text";
import type { Lexicon, QuizWord } from "./lexicon";

/** Helper verbs and particles: sharing one says nothing about meaning. */
const EMPTY_TURKISH = new Set(
  "etmek olmak yapmak vermek almak gelmek getirmek kilmak kalmak bir sekilde bicimde olarak olan ile icin hale de da ki".split(
    " ",
  ),
);

function meaningTerms(gloss: string): string[] {
  return meaningsOf(gloss).map((meaning) => `tr:${fold(meaning).replace(/^-\S+ /, "")}`);
}

function senseTerms(sense: WordSense): string[] {
  return [
    ...[sense.lemma, ...sense.synonymsEn].map((english) => `en:${fold(english)}`),
    ...[sense.tr, ...sense.synonymsTr, ...sense.otherSensesTr].flatMap(meaningTerms),
    // "önemli" and "çok önemli" are listed apart, yet a learner could defend either.
    ...fold(sense.tr)
      .split(/[\s,;]+/)
      .filter((part) => !EMPTY_TURKISH.has(part) && !part.startsWith("-"))
      .map((part) => `tr:${part}`),
  ];
}

const knownTerms = new WeakMap<QuizWord, string[]>();

/**
 * Everything that the lemma can mean or stand in for: all its senses in the library, and the
 * meanings of its synonyms. Two words that share a term never meet in a question.
 */
export function termsOf(word: QuizWord, { byLemma }: Lexicon): string[] {
  const terms =
    knownTerms.get(word) ??
    (byLemma.get(word.key) ?? [word]).flatMap(({ sense }) => [
      ...senseTerms(sense),
      ...sense.synonymsEn
        .flatMap((synonym) => byLemma.get(synonym) ?? [])
        .flatMap((near) => meaningTerms(near.sense.tr)),
    ]);
  knownTerms.set(word, terms);
  return terms;
}
