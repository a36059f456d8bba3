export const LEVELS = ["A1", "A2", "B1", "B2", "C1", "C2"] as const;
export type Level = (typeof LEVELS)[number];

export const EXAM_TAGS = ["YDS", "YÖKDİL", "YDT", "TOEFL"] as const;
export type ExamTag = (typeof EXAM_TAGS)[number];

export const EXAMS = [...EXAM_TAGS, "General"] as const;

export const YOKDIL_FIELDS = ["fen", "saglik", "sosyal"] as const;
export type YokdilField = (typeof YOKDIL_FIELDS)[number];

export const TOPICS = [
  "science",
  "technology",
  "environment",
  "health",
  "psychology",
  "society",
  "history",
  "economy",
  "arts",
  "education",
] as const;
export type Topic = (typeof TOPICS)[number];

export const FIELD_OF_TOPIC: Record<Topic, YokdilField> = {
  science: "fen",
  technology: "fen",
  environment: "fen",
  health: "saglik",
  psychology: "saglik",
  society: "sosyal",
  history: "sosyal",
  economy: "sosyal",
  arts: "sosyal",
  education: "sosyal",
};

export const PARTS_OF_SPEECH = [
  "noun",
  "verb",
  "phrasal verb",
  "adjective",
  "adverb",
  "linker",
  "preposition",
  "determiner",
  "pronoun",
  "auxiliary",
  "number",
  "interjection",
  "affix",
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export const SKILLS = [
  "detail",
  "inference",
  "main-idea",
  "purpose",
  "attitude",
  "reference",
  "word-meaning",
  "not-stated",
] as const;

export const DRILL_KINDS = [
  "linker",
  "preposition",
  "phrasal-verb",
  "verb-form",
  "completion",
  "to-turkish",
  "to-english",
] as const;
export type DrillKind = (typeof DRILL_KINDS)[number];

export const STRUCTURES = [
  "present-simple",
  "there-is",
  "have",
  "imperative",
  "question",
  "continuous",
  "past-simple",
  "future",
  "perfect",
  "modal",
  "modal-perfect",
  "passive",
  "causative",
  "comparison",
  "quantifier",
  "preposition",
  "gerund-infinitive",
  "purpose",
  "cause-result",
  "time-clause",
  "conditional",
  "concession",
  "contrast",
  "relative-clause",
  "noun-clause",
  "reduced-clause",
  "dummy-it",
  "reference",
  "correlative",
  "apposition",
  "nominalisation",
  "hedging",
  "inversion",
  "cleft",
  "ellipsis",
  "subjunctive",
  "idiom",
] as const;

export function levelRank(level: Level): number {
  return LEVELS.indexOf(level);
}

export function levelAbove(level: Level): Level | undefined {
  return LEVELS[levelRank(level) + 1];
}

export function isVerb(pos: PartOfSpeech): boolean {
  return pos === "verb" || pos === "phrasal verb";
}
