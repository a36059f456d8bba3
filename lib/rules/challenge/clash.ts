import type { Dictionary } from "../dictionary";
import { isVerb, type PartOfSpeech } from "../taxonomy";
import { meaningsOf } from "../text";
import type { QuizSense } from "./word-pool";

/** Helper verbs and particles: sharing one says nothing about meaning. */
const EMPTY_TURKISH = new Set(
  "etmek olmak yapmak vermek almak gelmek getirmek kılmak kalmak bir şekilde biçimde olarak olan ile için hale de da ki".split(
    " ",
  ),
);
/** Turkish builds words by suffixes, so "önemli" and "önemlice" begin alike. */
const STEM_LETTERS = 5;
/** Words such as "must" and "should" overlap, and the dictionary lists no synonyms for them. */
const GRAMMAR_CLASSES: readonly PartOfSpeech[] = ["auxiliary", "determiner", "pronoun", "preposition"];

function meaningsIn(gloss: string): string[] {
  return meaningsOf(gloss.toLowerCase().replace(/â/g, "a")).map((meaning) => meaning.replace(/^-\S+ /, ""));
}

function stemsOf(meaning: string): string[] {
  return meaning
    .split(" ")
    .filter((part) => !EMPTY_TURKISH.has(part))
    .map((part) => `stem:${part.replace(/m[ae]k$/, "").slice(0, STEM_LETTERS)}`);
}

function ownTerms({
  lemma,
  pos,
  tr,
  forms = [],
  group,
  synonymsEn = [],
  synonymsTr = [],
}: QuizSense): string[] {
  const meanings = meaningsIn(tr);
  const terms = [...meanings, ...meanings.flatMap(stemsOf), ...synonymsTr.flatMap(meaningsIn)];
  for (const english of [lemma, ...forms, ...synonymsEn]) terms.push(`en:${english.toLowerCase()}`);
  if (group) terms.push(`group:${group}`);
  if (synonymsEn.length === 0 && GRAMMAR_CLASSES.includes(pos)) terms.push(`class:${pos}`);
  return terms;
}

export type TermsOf = (sense: QuizSense) => readonly string[];

/**
 * A word's terms are all that it can mean or stand in for: every sense of its lemma, and the meanings and
 * synonyms of its own synonyms. Two words that share a term never meet in a question.
 */
export function termFinder(dictionary: Dictionary): TermsOf {
  const known = new Map<QuizSense, string[]>();
  return (sense) => {
    let terms = known.get(sense);
    if (terms) return terms;
    const near = (sense.synonymsEn ?? [])
      .flatMap(dictionary.sensesOf)
      .filter(({ pos }) => isVerb(pos) === isVerb(sense.pos));
    terms = [
      ...[...new Set([sense, ...dictionary.sensesOf(sense.lemma)])].flatMap(ownTerms),
      ...near.flatMap(({ tr, synonymsEn = [] }) => [
        ...meaningsIn(tr),
        ...synonymsEn.map((word) => `en:${word}`),
      ]),
    ];
    known.set(sense, terms);
    return terms;
  };
}
