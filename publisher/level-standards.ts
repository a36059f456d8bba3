import type { Level } from "@/lib/rules/taxonomy";

export type Band = readonly [low: number, high: number];
export type Bands = { words: Band; meanSentence: Band; percentHard: Band };

type LevelStandard = {
  full: Bands;
  exam?: Bands;
  /** The most words that may be above the level. `percentHard` counts those at B2 or harder. */
  percentAbove: number;
  keyWords: number;
  comprehension: number;
  gap: number;
  /** Study pace with look-ups, far below a fluent reader's. */
  wordsPerMinute: number;
};

const EXAM_WORDS: Band = [180, 260];

export const LEVEL_STANDARDS: Record<Level, LevelStandard> = {
  A1: {
    full: { words: [100, 160], meanSentence: [5, 9], percentHard: [0, 2.5] },
    percentAbove: 15,
    keyWords: 6,
    comprehension: 3,
    gap: 2,
    wordsPerMinute: 55,
  },
  A2: {
    full: { words: [150, 240], meanSentence: [9, 13], percentHard: [0, 4] },
    percentAbove: 9,
    keyWords: 8,
    comprehension: 3,
    gap: 2,
    wordsPerMinute: 65,
  },
  B1: {
    full: { words: [220, 320], meanSentence: [11, 17], percentHard: [1, 7] },
    percentAbove: 7,
    keyWords: 10,
    comprehension: 3,
    gap: 2,
    wordsPerMinute: 75,
  },
  B2: {
    full: { words: [270, 400], meanSentence: [14, 20], percentHard: [3, 11] },
    exam: { words: EXAM_WORDS, meanSentence: [14, 21], percentHard: [3, 12] },
    percentAbove: 6,
    keyWords: 10,
    comprehension: 4,
    gap: 3,
    wordsPerMinute: 80,
  },
  C1: {
    full: { words: [300, 480], meanSentence: [17, 24], percentHard: [7, 14] },
    exam: { words: EXAM_WORDS, meanSentence: [17, 25], percentHard: [7, 18] },
    percentAbove: 8,
    keyWords: 12,
    comprehension: 4,
    gap: 3,
    wordsPerMinute: 85,
  },
  C2: {
    full: { words: [400, 700], meanSentence: [20, 28], percentHard: [11, 19] },
    exam: { words: EXAM_WORDS, meanSentence: [20, 28], percentHard: [11, 26] },
    percentAbove: 10,
    keyWords: 12,
    comprehension: 4,
    gap: 3,
    wordsPerMinute: 90,
  },
};
