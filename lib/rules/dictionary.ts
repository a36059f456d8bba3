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
