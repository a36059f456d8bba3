import * as v from "valibot";
import { countSchema, wordSenseSchema } from "./content";
import { EXAMS, LEVELS, TOPICS } from "./taxonomy";

export const LANGUAGES = ["tr", "en"] as const;
export type Language = (typeof LANGUAGES)[number];
export const SPEECH_RATES = [0.75, 1, 1.25] as const;
export const READING_MODES = ["tap", "try", "parallel"] as const;
export type ReadingMode = (typeof READING_MODES)[number];
export const TEXT_SIZES = [16, 19, 22, 26] as const;

/** Milliseconds since 1970. */
const time = countSchema;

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
  }),
  plan: v.object({
    minutesGoal: countSchema,
    articlesGoal: countSchema,
    reviewGoal: countSchema,
    reminderTime: v.optional(v.pipe(v.string(), v.isoTime())),
    updatedAt: time,
  }),
  entitlement: v.object({
    premium: v.boolean(),
    productId: v.optional(v.string()),
    expiresAt: v.optional(time),
    checkedAt: time,
  }),
  totals: v.object({
    seconds: countSchema,
    correct: countSchema,
    answered: countSchema,
    cards: countSchema,
    rounds: countSchema,
    best: v.optional(v.object({ correct: countSchema, points: countSchema })),
    recentScores: v.array(countSchema),
  }),
  badges: v.object({ earnedAt: time }),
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
    readAt: time,
    completedAt: v.optional(time),
  }),
  words: v.object({
    ...wordSenseSchema.entries,
    id: v.string(),
    keyWordId: v.optional(v.string()),
    articleId: v.string(),
    sentenceId: v.string(),
    sentence: v.string(),
    example: v.string(),
    pattern: v.optional(v.string()),
    savedAt: time,
    box: v.picklist([1, 2, 3, 4, 5]),
    dueAt: time,
    lastResult: v.picklist(["knew", "missed", "none"]),
  }),
  recall: v.object({
    lemma: v.string(),
    asked: countSchema,
    missed: countSchema,
    /** Right answers since the last miss. */
    run: countSchema,
    lastMs: countSchema,
    confusedWith: v.array(v.string()),
  }),
  attempts: v.object({
    id: v.string(),
    kind: v.picklist(["test", "challenge", "flashcard"]),
    articleId: v.optional(v.string()),
    correct: countSchema,
    total: countSchema,
    /** Only a timed Mini Challenge round has points. */
    points: v.optional(countSchema),
    at: time,
  }),
  sessions: v.object({
    id: v.string(),
    date: v.pipe(v.string(), v.isoDate()),
    seconds: countSchema,
    startedAt: time,
  }),
};

export type Table = keyof typeof ROW_SCHEMAS;
export type RowOf<Name extends Table> = v.InferOutput<(typeof ROW_SCHEMAS)[Name]>;
export const TABLES = Object.keys(ROW_SCHEMAS) as Table[];

export type Profile = RowOf<"profile">;
export type DailyPlan = RowOf<"plan">;
export type Entitlement = RowOf<"entitlement">;
export type Totals = RowOf<"totals">;
export type ArticleProgress = RowOf<"progress">;
export type ArticleStatus = ArticleProgress["status"];
export type SavedWord = RowOf<"words">;
export type Recall = RowOf<"recall">;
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
