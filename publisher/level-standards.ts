import type { Level } from "@/lib/rules/taxonomy";

export type Band = readonly [low: number, high: number];
export type Bands = { words: Band; meanSentence: Band };

type LevelStandard = {
  full: Bands;
  exam?: Bands;
  keyWords: number;
  comprehension: number;
  gap: number;
  /** Study pace with look-ups, far below a fluent reader's. */
  wordsPerMinute: number;
};

const EXAM_WORDS: Band = [180, 260];

export const LEVEL_STANDARDS: Record<Level, LevelStandard> = {
  A1: {
    full: { words: [100, 160], meanSentence: [5, 9] },
    keyWords: 6,
    comprehension: 3,
    gap: 2,
    wordsPerMinute: 55,
  },
  A2: {
    full: { words: [150, 240], meanSentence: [9, 13] },
    keyWords: 8,
    comprehension: 3,
    gap: 2,
    wordsPerMinute: 65,
  },
  B1: {
    full: { words: [220, 320], meanSentence: [13, 17] },
    keyWords: 10,
    comprehension: 3,
    gap: 2,
    wordsPerMinute: 75,
  },
  B2: {
    full: { words: [270, 400], meanSentence: [15, 20] },
    exam: { words: EXAM_WORDS, meanSentence: [16, 21] },
    keyWords: 10,
    comprehension: 4,
    gap: 3,
    wordsPerMinute: 80,
  },
  C1: {
    full: { words: [300, 480], meanSentence: [19, 24] },
    exam: { words: EXAM_WORDS, meanSentence: [19, 25] },
    keyWords: 12,
    comprehension: 4,
    gap: 3,
    wordsPerMinute: 85,
  },
  C2: {
    full: { words: [400, 700], meanSentence: [22, 28] },
    exam: { words: EXAM_WORDS, meanSentence: [21, 28] },
    keyWords: 12,
    comprehension: 4,
    gap: 3,
    wordsPerMinute: 90,
  },
};
