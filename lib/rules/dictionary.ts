import * as v from "valibot";
import { LEVELS, PARTS_OF_SPEECH } from "./taxonomy";

const texts = v.array(v.string());

/** As much of a sense as an article carries, so that it can gloss its words without the dictionary. */
export const glossSchema = v.object({
  id: v.string(),
  lemma: v.string(),
  pos: v.picklist(PARTS_OF_SPEECH),
  tr: v.string(),
});
export type Gloss = v.InferOutput<typeof glossSchema>;

export const senseSchema = v.object({
  ...glossSchema.entries,
  level: v.picklist(LEVELS),
  /** Its place among its lemma's senses, commonest first. The first has none. */
  rank: v.optional(v.number()),
  /** Other spellings and irregular inflections, such as "color" and "took". */
  forms: v.optional(texts),
  synonymsEn: v.optional(texts),
  /** The kind of thing it is, such as "organ", for a word with no near-synonym. */
  group: v.optional(v.string()),
  synonymsTr: v.optional(texts),
  example: v.optional(v.string()),
  exampleTr: v.optional(v.string()),
  pattern: v.optional(v.string()),
});
export type Sense = v.InferOutput<typeof senseSchema>;

export type Dictionary = {
  senses: readonly Sense[];
  sense: (id: string) => Sense | undefined;
  /** Commonest first. The lemma's case does not matter. */
  sensesOf: (lemma: string) => readonly Sense[];
};

/** Takes senses one at a time, so that a phone can pause between them. */
export function growingDictionary(): Dictionary & { add: (sense: Sense) => void } {
  const senses: Sense[] = [];
  const byId = new Map<string, Sense>();
  const byLemma = new Map<string, Sense[]>();
  return {
    senses,
    sense: (id) => byId.get(id),
    sensesOf: (lemma) =>
      [...(byLemma.get(lemma.toLowerCase()) ?? [])].sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0)),
    add(sense) {
      const lemma = sense.lemma.toLowerCase();
      senses.push(sense);
      byId.set(sense.id, sense);
      byLemma.set(lemma, [...(byLemma.get(lemma) ?? []), sense]);
    },
  };
}

export function dictionaryOf(senses: readonly Sense[]): Dictionary {
  const dictionary = growingDictionary();
  senses.forEach(dictionary.add);
  return dictionary;
}
