import lemmatize from "wink-lemmatizer";
import type { TextRange } from "@/lib/rules/content";
import type { PartOfSpeech } from "@/lib/rules/taxonomy";
import { fold, wordRanges } from "@/lib/rules/text";
import { memoised } from "../memoised";

export type Inflection = keyof typeof lemmatize;

export const INFLECTS_AS: Partial<Record<PartOfSpeech, Inflection>> = {
  noun: "noun",
  number: "noun",
  verb: "verb",
  "phrasal verb": "verb",
  auxiliary: "verb",
  adjective: "adjective",
  adverb: "adjective",
};

/** A word, or one part of a hyphenated word. */
export type Token = {
  range: TextRange;
  text: string;
  /** Folded, with and without a contraction or possessive: "doesn't" and "does". */
  plain: string[];
  lemmas: Record<Inflection, string[]>;
  /** What lies between the previous token and this one. */
  before: string;
  capitalised: boolean;
  /** Any word would have a capital here. */
  opensSentence: boolean;
};

const FUSED: Record<string, string> = { "won't": "will", "can't": "can", cannot: "can", "shan't": "shall" };

const lemmasOf = memoised((word: string): Token["lemmas"] => {
  // The library gives one lemma, and only one that WordNet has: "hop" for "hoped", and nothing for "apps".
  const regular = (ending: RegExp, stems: string[]): string[] =>
    stems.map((stem) => word.replace(ending, stem));
  const plural = regular(/(?<=..[^s])s$/, [""]);
  const verb = lemmatize.verb(word);
  return {
    noun: [lemmatize.noun(word), ...plural, word.replace(/(?<=...)men$/, "man")],
    verb: [verb, ...plural, ...regular(/((?<=...)ed|(?<=..)ing)$/, verb === word ? ["e", ""] : ["e"])],
    adjective: [lemmatize.adjective(word)],
  };
});

export function tokenize(sentence: string): Token[] {
  return wordRanges(sentence.replace(/-/g, " ")).map((range, at, ranges) => {
    const text = sentence.slice(...range);
    const word = fold(text);
    const host = Object.hasOwn(FUSED, word)
      ? (FUSED[word] ?? word)
      : word.replace(/(n't|'(s|re|ve|ll|d|m))$/, "");
    const before = sentence.slice(ranges[at - 1]?.[1] ?? 0, range[0]);
    return {
      range,
      text,
      plain: [...new Set([word, host])],
      lemmas: lemmasOf(host),
      before,
      capitalised: /^\p{Lu}/u.test(text),
      opensSentence: at === 0 || /[“‘:?!]/.test(before),
    };
  });
}

/** Neighbouring tokens make one span. */
export function spansOf(places: readonly number[], tokens: readonly Token[]): TextRange[] {
  const spans: TextRange[] = [];
  for (const place of places) {
    const [start, end] = tokens[place]?.range ?? [0, 0];
    const open = places.includes(place - 1) ? spans.at(-1) : undefined;
    if (open) open[1] = end;
    else spans.push([start, end]);
  }
  return spans;
}
