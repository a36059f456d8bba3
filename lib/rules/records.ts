import * as v from "valibot";
import { countSchema } from "./content";
import { DRILL_KINDS, EXAMS, LEVELS, PARTS_OF_SPEECH, TOPICS, YOKDIL_FIELDS } from "./taxonomy";

export const LANGUAGES = ["tr", "en"] as const;
export type Language = (typeof LANGUAGES)[number];
export const SPEECH_RATES = [0.75, 1, 1.25] as const;
export const READING_MODES = ["tap", "try", "parallel"] as const;
export const TEXT_SIZES = [16, 19, 22, 26] as const;
export const WORD_SORTS = ["date", "box"] as const;
export type WordSort = (typeof WORD_SORTS)[number];

/** Milliseconds since 1970. */
export const timeSchema = v.pipe(countSchema, v.maxValue(Date.UTC(9999, 0)));
/** The learner's calendar day at the time, which a later change of time zone must not move. */
const day = v.pipe(v.string(), v.isoDate());
const texts = v.array(v.string());

const sourceSchema = v.object({
  articleId: v.string(),
  sentenceId: v.string(),
  en: v.string(),
  tr: v.optional(v.string()),
});

/** One meaning on a card, with its own copy of the wording in case the dictionary drops the sense. */
const savedSenseSchema = v.object({
  /** Missing if the word came from an old article and has no match in the dictionary. */
  senseId: v.optional(v.string()),
  keyWordId: v.optional(v.string()),
  pos: v.picklist(PARTS_OF_SPEECH),
  tr: v.string(),
  synonymsEn: v.optional(texts),
  synonymsTr: v.optional(texts),
  example: v.optional(v.string()),
  exampleTr: v.optional(v.string()),
  pattern: v.optional(v.string()),
  /** The sentence that it was saved from. A word saved from the dictionary has none. */
  source: v.optional(sourceSchema),
});
export type SavedSense = v.InferInput<typeof savedSenseSchema>;

const recallEntries = {
  asked: countSchema,
  missed: countSchema,
  /** Right answers since the last miss. */
  run: countSchema,
  /** When it was last asked, by the clock and by its deck's count of rounds. The next gap runs from there. */
  lastAt: v.optional(timeSchema),
  lastRound: v.optional(countSchema),
};

/** The option chosen for each question, by `questionPrint`. */
const testAnswers = v.record(v.string(), v.pipe(countSchema, v.maxValue(3)));
export type StoredAnswers = v.InferInput<typeof testAnswers>;

/** These only check a row. It is kept as it was stored, unknown fields included, so defaults don't apply. */
export const ROW_SCHEMAS = {
  profile: v.object({
    exam: v.picklist(EXAMS),
    level: v.picklist(LEVELS),
    speechRate: v.picklist(SPEECH_RATES),
    onboarded: v.boolean(),
    language: v.optional(v.picklist(LANGUAGES)),
    readingMode: v.picklist(READING_MODES),
    textSize: v.picklist(TEXT_SIZES),
    tapHintSeen: v.boolean(),
    declinedLevel: v.optional(v.picklist(LEVELS)),
    field: v.optional(v.picklist(YOKDIL_FIELDS)),
    untimed: v.optional(v.boolean()),
    wordSort: v.optional(v.picklist(WORD_SORTS)),
  }),
  plan: v.object({
    minutesGoal: countSchema,
    articlesGoal: countSchema,
    reviewGoal: countSchema,
    reminderTime: v.optional(v.pipe(v.string(), v.isoTime())),
    updatedAt: timeSchema,
  }),
  entitlement: v.object({
    premium: v.boolean(),
    productId: v.optional(v.string()),
    expiresAt: v.optional(timeSchema),
    checkedAt: timeSchema,
    /** Whether Paywall has said that this subscription ended. */
    lapseTold: v.optional(v.boolean()),
  }),
  totals: v.object({
    seconds: countSchema,
    correct: countSchema,
    answered: countSchema,
    cards: countSchema,
    rounds: countSchema,
    best: v.optional(v.object({ correct: countSchema, points: countSchema })),
    recentScores: v.array(countSchema),
    /** The answers or seconds counted from each bucket of the history, which show up a torn write. */
    counted: v.record(v.string(), countSchema),
  }),
  badges: v.object({ earnedAt: timeSchema, earnedOn: v.optional(day) }),
  progress: v.object({
    articleId: v.string(),
    level: v.picklist(LEVELS),
    topic: v.picklist(TOPICS),
    status: v.picklist(["new", "in_progress", "completed"]),
    lastSentenceIndex: countSchema,
    lastSentenceId: v.optional(v.string()),
    sentenceCount: countSchema,
    lookedUp: v.array(v.string()),
    bestScore: v.pipe(countSchema, v.maxValue(100)),
    readAt: timeSchema,
    completedAt: v.optional(timeSchema),
    completedOn: v.optional(day),
  }),
  tests: v.object({
    draft: v.optional(testAnswers),
    result: v.optional(
      v.object({ answers: testAnswers, correct: countSchema, total: countSchema, at: timeSchema }),
    ),
  }),
  words: v.object({
    id: v.string(),
    lemma: v.string(),
    senses: v.tupleWithRest([savedSenseSchema], savedSenseSchema),
    savedAt: timeSchema,
    box: v.picklist([1, 2, 3, 4, 5]),
    dueAt: timeSchema,
    lastResult: v.picklist(["knew", "missed", "none"]),
    reviewedOn: v.optional(day),
  }),
  recall: v.object({
    ...recallEntries,
    lemma: v.string(),
    lastMs: countSchema,
    confusedWith: texts,
    /** The sense last missed, and its sentence if the word had no card, so that it can be practised or saved. */
    senseId: v.optional(v.string()),
    source: v.optional(sourceSchema),
  }),
  drills: v.object({ ...recallEntries, articleId: v.string(), kind: v.picklist(DRILL_KINDS) }),
  decks: v.object({
    rounds: countSchema,
    /** Whether each of the latest answers was right, oldest first. */
    recent: v.array(v.boolean()),
  }),
  attempts: v.object({
    id: v.string(),
    kind: v.picklist(["test", "challenge", "flashcard"]),
    articleId: v.optional(v.string()),
    correct: countSchema,
    total: countSchema,
    /** Only a timed Mini Challenge round has points. */
    points: v.optional(countSchema),
    /** The exam deck of a round. The word round has none. */
    deck: v.optional(v.string()),
    /** In a flashcard sitting, the cards that had not been reviewed yet that day. */
    cards: v.optional(countSchema),
    at: timeSchema,
    day: v.optional(day),
  }),
  sessions: v.object({
    id: v.string(),
    date: day,
    seconds: countSchema,
    startedAt: timeSchema,
  }),
};

export type Table = keyof typeof ROW_SCHEMAS;
export type RowOf<Name extends Table> = v.InferInput<(typeof ROW_SCHEMAS)[Name]>;
export const TABLES = Object.keys(ROW_SCHEMAS) as Table[];

export type Profile = RowOf<"profile">;
export type DailyPlan = RowOf<"plan">;
export type Entitlement = RowOf<"entitlement">;
export type Totals = RowOf<"totals">;
export type ArticleProgress = RowOf<"progress">;
export type ArticleStatus = ArticleProgress["status"];
export type SavedWord = RowOf<"words">;
export type Recall = RowOf<"recall">;
export type DrillRecord = RowOf<"drills">;
/** What is remembered alike of a word and of a drill. */
export type History = Pick<Recall, keyof typeof recallEntries>;
export type TestOutcome = NonNullable<RowOf<"tests">["result"]>;
export type Attempt = RowOf<"attempts">;

/** Everything known about the learner, by table and key. */
export type Records = { [Name in Table]: ReadonlyMap<string, RowOf<Name>> };

/** A row to store, or with no row, a key to delete. */
export type Change = { [Name in Table]: { table: Name; key: string; row?: RowOf<Name> } }[Table];

/** The key in tables that hold one row. */
export const SINGLE_ROW = "only";

export const NO_RECORDS = Object.fromEntries(TABLES.map((table) => [table, new Map()])) as unknown as Records;

const DEFAULT_PROFILE: Profile = {
  exam: "YDS",
  level: "B1",
  speechRate: 1,
  onboarded: false,
  readingMode: "tap",
  textSize: 19,
  tapHintSeen: false,
};
const DEFAULT_PLAN: DailyPlan = { minutesGoal: 20, articlesGoal: 1, reviewGoal: 0, updatedAt: 0 };
export const NO_TOTALS: Totals = {
  seconds: 0,
  correct: 0,
  answered: 0,
  cards: 0,
  rounds: 0,
  recentScores: [],
  counted: {},
};

export function profileOf({ profile }: Pick<Records, "profile">): Profile {
  return profile.get(SINGLE_ROW) ?? DEFAULT_PROFILE;
}

export function planOf({ plan }: Pick<Records, "plan">): DailyPlan {
  return plan.get(SINGLE_ROW) ?? DEFAULT_PLAN;
}

export function totalsOf({ totals }: Pick<Records, "totals">): Totals {
  return totals.get(SINGLE_ROW) ?? NO_TOTALS;
}

/** Untouched tables keep their identity, so screens that show them do not render again. */
export function applyChanges(records: Records, changes: readonly Change[]): Records {
  const copies: Partial<Record<Table, Map<string, unknown>>> = {};
  for (const { table, key, row } of changes) {
    const rows = (copies[table] ??= new Map<string, unknown>(records[table]));
    if (row) rows.set(key, row);
    else rows.delete(key);
  }
  return { ...records, ...copies } as Records;
}
