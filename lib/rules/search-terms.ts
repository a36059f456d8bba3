import * as v from "valibot";
import { fold } from "./text";

/** An article's part of the word index: its terms, joined by spaces, each in the first field that it earns. */
export const indexedWordsSchema = v.object({
  id: v.string(),
  /** Its key words and the words that it uses more than once, with their Turkish. */
  main: v.string(),
  /** Every other word, as written and as its lemma. */
  text: v.string(),
  /** The Turkish of the other content words. */
  meanings: v.string(),
});
export type IndexedWords = v.InferOutput<typeof indexedWordsSchema>;

const SHORTEST_STEM = 3;

type Ending = [pattern: RegExp, ...replacements: string[]];

const INFLECTIONS: Ending[] = [
  [/s$/, ""],
  [/(es|ed|ing|er|est)$/, "", "e"],
  [/i(es|ed|er|est)$/, "y"],
  [/(.)\1(ed|ing|er|est)$/, "$1"],
  [/ying$/, "ie"],
  [/l([iu])g([iuae]|[iu]n)$/, "l$1k"],
  [/l[ae]r([iu]n?|[ae]|d[ae]n?)?$/, ""],
];

const TURKISH_CASES: Ending[] = [
  [/([iuae]|[iu]n|[dt][ae]n?|l[ae])$/, ""],
  [/([sy][iu]|y[ae]|n[iu]n|yl[ae])$/, ""],
  [/g([iuae]|[iu]n)$/, "k"],
];

/** Hyphens and apostrophes part words, and what follows an apostrophe is only an ending: "Darwin’s", "İznik’te". */
export function termsOf(text: string): string[] {
  return (
    fold(text)
      .replace(/(\S)'[a-z]*/g, "$1")
      .match(/[a-z0-9]+/g) ?? []
  );
}

function stemsBy(endings: readonly Ending[], term: string): string[] {
  return endings
    .filter(([pattern]) => pattern.test(term))
    .flatMap(([pattern, ...replacements]) => replacements.map((ending) => term.replace(pattern, ending)))
    .filter((stem) => stem.length >= SHORTEST_STEM);
}

/** What a typed word may be a regular form of. The index itself holds the irregular forms. */
export function stemsOf(term: string): string[] {
  return stemsBy(INFLECTIONS, term);
}

/** Many English words end as these cases do, so they are for when nothing else is found. */
export function turkishStemsOf(term: string): string[] {
  return stemsBy(TURKISH_CASES, term);
}
