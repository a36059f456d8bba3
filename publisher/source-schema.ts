import * as v from "valibot";
import { articleIdSchema } from "@/lib/rules/content";
import { EXAM_TAGS, LEVELS, PARTS_OF_SPEECH, STRUCTURES, TOPICS } from "@/lib/rules/taxonomy";

export const ANSWER_LETTERS = ["A", "B", "C", "D"] as const;

const text = v.pipe(
  v.string("expected text; put it in double quotes if it starts with { or [ or holds a colon"),
  v.transform((typed) => typed.replace(/\s+/g, " ").trim()),
  v.nonEmpty("must not be empty"),
);
const texts = v.array(text, "expected a list such as [one, two]");
const label = v.pipe(
  v.string(),
  v.regex(/^[a-z][a-z0-9]*$/, "a label is a lower-case letter, then letters or digits, such as s4"),
);

const sentence = v.strictObject({
  en: text,
  tr: text,
  structure: v.optional(v.picklist(STRUCTURES)),
  note: v.optional(text),
});

const keyWord = v.strictObject({
  lemma: text,
  pos: v.picklist(PARTS_OF_SPEECH),
  in: label,
  form: v.optional(text),
  tr: text,
  example: text,
  pattern: v.optional(text),
  synonymsEn: texts,
  synonymsTr: texts,
  otherSensesTr: v.optional(texts, []),
});

const question = v.strictObject({
  ask: v.optional(text),
  gap: v.optional(text),
  options: v.pipe(texts, v.length(4, "needs exactly four options")),
  answer: v.picklist(ANSWER_LETTERS),
  evidence: v.optional(label),
  why: text,
});

/** An article file. Every scalar arrives as text, so `1990` and `no` stay what was typed. */
export const sourceSchema = v.strictObject({
  id: articleIdSchema,
  level: v.picklist(LEVELS),
  position: v.pipe(text, v.regex(/^[1-9]\d{0,3}$/, "expected a whole number from 1"), v.transform(Number)),
  title: text,
  summary: text,
  topic: v.picklist(TOPICS),
  exams: v.array(v.picklist(EXAM_TAGS)),
  length: v.optional(v.picklist(["full", "exam"]), "full"),
  topicTerms: v.optional(v.pipe(texts, v.maxLength(5, "at most five topic terms")), []),
  paragraphs: v.pipe(v.array(v.record(label, sentence)), v.nonEmpty("needs a paragraph")),
  keyWords: v.array(keyWord),
  questions: v.record(label, question),
  allowedSpellings: v.optional(texts, []),
});

export type ArticleSource = v.InferOutput<typeof sourceSchema>;
export type SentenceSource = v.InferOutput<typeof sentence>;
export type KeyWordSource = v.InferOutput<typeof keyWord>;
export type QuestionSource = v.InferOutput<typeof question>;
