import type { Level, PartOfSpeech } from "@/lib/rules/taxonomy";

export const CLASS_CODES: Record<PartOfSpeech, string> = {
  noun: "n",
  verb: "v",
  "phrasal verb": "pv",
  adjective: "adj",
  adverb: "adv",
  linker: "link",
  preposition: "prep",
  determiner: "det",
  pronoun: "pron",
  auxiliary: "aux",
  number: "num",
  interjection: "interj",
  affix: "affix",
};

/** What a sense needs before it can be a key word. */
export type Teaching = { synonymsTr: string[]; example: string; exampleTr: string; pattern?: string };

/** One sense, as its author typed it. */
export type Entry = {
  id: string;
  lemma: string;
  spellings: string[];
  pos: PartOfSpeech;
  label?: string;
  level: Level;
  /** The level comes from the word lists, and is not an estimate. */
  listed: boolean;
  tr: string;
  synonymsEn: string[];
  group?: string;
  teaching?: Teaching;
};

export function lemmaId(lemma: string): string {
  return lemma
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/\./g, "")
    .replace(/[\s…,]+/g, "_");
}

export function senseId({ lemma, pos, label }: Pick<Entry, "lemma" | "pos" | "label">): string {
  return [lemmaId(lemma), CLASS_CODES[pos], label].filter(Boolean).join(".");
}

export const CONTENT_CLASSES: readonly PartOfSpeech[] = [
  "noun",
  "verb",
  "phrasal verb",
  "adjective",
  "adverb",
  "linker",
];

/** A basic preposition ("of") is told from one with a meaning of its own ("despite") by having no synonym. */
export function isGrammarWord({ pos, synonymsEn, group }: Entry): boolean {
  return pos === "preposition" ? synonymsEn.length === 0 && !group : !CONTENT_CLASSES.includes(pos);
}
