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

/** Everything that the lemma can mean or stand in for, over all its senses in the library. */
export function termsOf(word: QuizWord, lexicon: Lexicon): string[] {
  return (lexicon.byLemma.get(word.key) ?? [word]).flatMap(({ sense }) => [
    ...[sense.lemma, ...sense.synonymsEn].map((english) => `en:${fold(english)}`),
    ...[sense.tr, ...sense.synonymsTr, ...sense.otherSensesTr].flatMap(meaningTerms),
    // "önemli" and "çok önemli" are listed apart, yet a learner could defend either.
    ...fold(sense.tr)
      .split(/[\s,;]+/)
      .filter((part) => !EMPTY_TURKISH.has(part) && !part.startsWith("-"))
      .map((part) => `tr:${part}`),
  ]);
}
