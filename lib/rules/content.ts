import * as v from "valibot";
import { glossSchema } from "./dictionary";
import { DRILL_KINDS, EXAM_TAGS, LEVELS, PARTS_OF_SPEECH, SKILLS, STRUCTURES, TOPICS } from "./taxonomy";

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Article ids become file names and URL segments, so they hold no dot or slash. */
export const articleIdSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "use lower-case letters, digits and hyphens"),
  v.maxLength(80),
);

/** A later publisher may know more kinds of thing than this app does. What can't be understood is left out. */
function knownItems<Item>(schema: v.GenericSchema<unknown, Item>): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(ifKnown(schema)),
    v.transform((items) => items.filter((item) => item !== undefined)),
  );
}

function ifKnown<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.OptionalSchema<v.GenericSchema<unknown, Value | undefined>, undefined> {
  return v.optional(v.fallback(v.optional(schema), undefined));
}

const textRangeSchema = v.tuple([countSchema, countSchema]);
/** String offsets, end exclusive. */
export type TextRange = v.InferOutput<typeof textRangeSchema>;

const phraseSchema = v.object({
  en: v.array(textRangeSchema),
  tr: v.array(textRangeSchema),
  role: ifKnown(v.picklist(["subject", "verb", "subject-verb"])),
});
export type Phrase = v.InferOutput<typeof phraseSchema>;

const wordSchema = v.object({ spans: v.array(textRangeSchema), senseId: v.string() });
/** A word or a fixed phrase of a sentence. "carried the test out" has two spans. */
export type Word = v.InferOutput<typeof wordSchema>;

const sentenceSchema = v.object({
  id: v.string(),
  articleId: v.string(),
  index: countSchema,
  paragraph: countSchema,
  en: v.string(),
  tr: v.string(),
  phrases: v.array(phraseSchema),
  words: v.optional(v.array(wordSchema), []),
  note: ifKnown(v.object({ structure: v.picklist(STRUCTURES), text: v.string() })),
});
export type Sentence = v.InferOutput<typeof sentenceSchema>;

const keyWordSchema = v.object({
  lemma: v.string(),
  pos: v.picklist(PARTS_OF_SPEECH),
  tr: v.string(),
  synonymsEn: v.array(v.string()),
  synonymsTr: v.array(v.string()),
  id: v.string(),
  articleId: v.string(),
  senseId: v.optional(v.string()),
  example: v.string(),
  exampleTr: v.optional(v.string()),
  pattern: v.optional(v.string()),
  sentenceIndex: countSchema,
  spans: v.array(textRangeSchema),
});
export type KeyWord = v.InferOutput<typeof keyWordSchema>;

const fourTexts = v.pipe(v.array(v.string()), v.length(4));
const choiceEntries = {
  id: v.string(),
  prompt: v.string(),
  options: fourTexts,
  correctIndex: v.pipe(countSchema, v.maxValue(3)),
};

export const GAP_MARK = "____";

const questionSchema = v.object({
  ...choiceEntries,
  articleId: v.string(),
  type: v.picklist(["comprehension", "gap"]),
  skill: ifKnown(v.picklist(SKILLS)),
  /** For a gap item, the Turkish of the whole right sentence. */
  promptTr: v.optional(v.string()),
  optionsTr: v.optional(fourTexts),
  /** Why each wrong option fails. The right one's is empty. */
  optionNotes: v.optional(fourTexts),
  explanation: v.string(),
  evidenceSentenceId: v.optional(v.string()),
});
export type Question = v.InferOutput<typeof questionSchema>;

const drillSchema = v.object({
  ...choiceEntries,
  kind: v.picklist(DRILL_KINDS),
  optionNotes: fourTexts,
  /** The whole right sentence, in both languages. */
  en: v.string(),
  tr: v.string(),
  /** Set when the drill is cut from a sentence of its article. */
  sentenceId: v.optional(v.string()),
});
export type Drill = v.InferOutput<typeof drillSchema>;

/** An article downloaded by version 1.0 has no words, senses, drills or option notes. */
export const articleBodySchema = v.object({
  id: articleIdSchema,
  version: countSchema,
  sentences: v.pipe(v.array(sentenceSchema), v.nonEmpty()),
  keyWords: knownItems(keyWordSchema),
  questions: knownItems(questionSchema),
  drills: v.optional(knownItems(drillSchema), []),
  senses: v.optional(knownItems(glossSchema), []),
});
export type ArticleBody = v.InferOutput<typeof articleBodySchema>;

export const articleSchema = v.object({
  id: articleIdSchema,
  level: v.picklist(LEVELS),
  position: countSchema,
  title: v.string(),
  summaryTr: v.string(),
  /** A topic that this app doesn't know is shown as the broadest one. */
  topic: v.fallback(v.picklist(TOPICS), "society"),
  examTags: knownItems(v.picklist(EXAM_TAGS)),
  examLength: v.boolean(),
  wordCount: countSchema,
  /** From 1 (A1) to 6 (C2). A catalogue cached by version 1.0 lacks this and the next two. */
  difficulty: v.optional(v.number()),
  keySenseIds: v.optional(v.array(v.string()), []),
  /** One for each drill, so that a round can be chosen before any article is read. */
  drillKinds: v.optional(knownItems(v.picklist(DRILL_KINDS)), []),
  estMinutes: countSchema,
  isPremium: v.boolean(),
  version: countSchema,
  structures: knownItems(v.picklist(STRUCTURES)),
  bundleSha256: v.string(),
  bundleBytes: countSchema,
});
/** An article's entry in the catalogue; its text is the `ArticleBody`. */
export type Article = v.InferOutput<typeof articleSchema>;

export type Catalogue = { version: number; articles: Article[] };

export const BUNDLE_ENTRY = "article.json";
