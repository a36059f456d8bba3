import * as v from "valibot";
import { articleIdSchema } from "@/lib/rules/content";
import { DRILL_KINDS, EXAM_TAGS, LEVELS, SKILLS, STRUCTURES, TOPICS } from "@/lib/rules/taxonomy";
import { fold } from "@/lib/rules/text";
import { splitList } from "./typed-text";

export const ANSWER_LETTERS = ["A", "B", "C", "D"] as const;

const text = v.pipe(
  v.string("expected text; put it in double quotes if it starts with { or [ or holds a colon"),
  v.transform((typed) => typed.replace(/\s+/g, " ").trim()),
  v.nonEmpty("must not be empty"),
);
const lines = v.array(text, "expected a list such as [one, two]");
const wordList = v.pipe(
  v.union([v.string(), lines], "expected a list such as [one, two]"),
  v.transform((typed) => [typed].flat().flatMap(splitList)),
);
const label = v.pipe(
  v.string(),
  v.regex(/^[a-z][a-z0-9]*$/, "a label is a lower-case letter, then letters or digits, such as s4"),
);

/** One of these names, in any case and with or without its Turkish letters. */
function oneOf<const Name extends string>(names: readonly Name[]): v.GenericSchema<string, Name> {
  return v.pipe(
    text,
    v.transform((typed) => names.find((name) => fold(name) === fold(typed)) ?? typed),
    v.picklist(names, ({ received }) => `${received} is not one of ${names.join(", ")}`),
  );
}

const sentence = v.strictObject({
  en: text,
  tr: text,
  senses: v.optional(wordList, []),
  structure: v.optional(oneOf(STRUCTURES)),
  note: v.optional(text),
});

const movedToDictionary = v.optional(
  v.never(
    "a key word now has only lemma and in; its meaning and example go in the dictionary (docs/dictionary.md)",
  ),
);

const keyWord = v.strictObject({
  lemma: text,
  in: v.optional(label),
  ...v.entriesFromList(
    ["pos", "form", "tr", "example", "pattern", "synonymsEn", "synonymsTr", "otherSensesTr"],
    movedToDictionary,
  ),
});

const question = v.strictObject({
  ask: v.optional(text),
  gap: v.optional(text),
  skill: v.optional(oneOf(SKILLS)),
  options: v.pipe(
    lines,
    v.length(4, "needs exactly four options, parted by commas or on lines of their own"),
  ),
  answer: oneOf(ANSWER_LETTERS),
  evidence: v.optional(label),
  why: text,
});

const drill = v.strictObject({
  kind: oneOf(DRILL_KINDS),
  from: v.optional(label),
  gap: v.optional(text),
  en: v.optional(text),
  tr: v.optional(text),
  wrong: v.pipe(lines, v.length(3, "needs exactly three wrong options")),
});

/** An article file. Every scalar arrives as text, so `1990` and `no` stay what was typed. */
export const sourceSchema = v.strictObject({
  id: articleIdSchema,
  level: oneOf(LEVELS),
  position: v.pipe(text, v.regex(/^[1-9]\d{0,3}$/, "expected a whole number from 1"), v.transform(Number)),
  title: text,
  summary: text,
  topic: oneOf(TOPICS),
  exams: v.pipe(wordList, v.array(oneOf(EXAM_TAGS))),
  length: v.optional(oneOf(["full", "exam"]), "full"),
  topicTerms: v.optional(v.pipe(wordList, v.maxLength(5, "at most five topic terms")), []),
  paragraphs: v.pipe(v.array(v.record(label, sentence)), v.nonEmpty("needs a paragraph")),
  keyWords: v.pipe(
    v.array(v.unknown(), "expected a list such as [remedy, take into account]"),
    v.transform((typed) =>
      typed.flatMap((item) =>
        typeof item === "string" ? splitList(item).map((lemma) => ({ lemma })) : [item],
      ),
    ),
    v.array(keyWord),
  ),
  questions: v.record(label, question),
  drills: v.optional(v.record(label, drill), {}),
  allowedSpellings: v.optional(wordList, []),
});

export type ArticleSource = v.InferOutput<typeof sourceSchema>;
export type QuestionSource = v.InferOutput<typeof question>;
export type DrillSource = v.InferOutput<typeof drill>;
