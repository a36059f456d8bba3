import type { Level } from "@/lib/rules/taxonomy";
import { wordsAbove, type LevelledWord } from "./vocabulary";

/** The score of a typical text of each level, A1 to C2. */
const LEVEL_SCORES = [1.1609, 2.2554, 3.5093, 4.0967, 4.687, 5.4713];
const LONGEST_COUNTED_SENTENCE = 40;

function syllableCount(word: string): number {
  const vowelRuns = word.match(/[aeiouy]+/g)?.length ?? 1;
  const endsInE = /[^aeiou]e[sd]?$/.test(word);
  // As in "wanted", "boxes" and "table".
  const soundsIt = /([tdl]ed|[lscxzgh]es|[^aeiou]le)$/.test(word);
  return vowelRuns - Number(endsInE && !soundsIt);
}

/** From 1 (A1) to 6 (C2), to two places. docs/publishing.md says where the weights come from. */
export function difficultyOf(words: readonly LevelledWord[], meanSentence: number): number {
  const share = (count: number): number => count / Math.max(1, words.length);
  const above = (level: Level): number => share(wordsAbove(words, level).length);
  const score =
    -1.9707 +
    1.3424 * Math.log(Math.min(meanSentence, LONGEST_COUNTED_SENTENCE)) +
    3.8949 * above("A1") +
    1.3223 * Math.sqrt(above("B1")) +
    0.8381 * Math.sqrt(above("B2")) +
    0.0208 * share(words.reduce((letters, { text }) => letters + text.length, 0)) +
    4.9627 * share(words.filter(({ text }) => syllableCount(text) >= 3).length);

  const reached = LEVEL_SCORES.filter((typical) => typical <= score).length;
  const [below, next] = [LEVEL_SCORES[reached - 1], LEVEL_SCORES[reached]];
  const towardsNext = below && next ? (score - below) / (next - below) : 0;
  return Number(Math.max(1, reached + towardsNext).toFixed(2));
}
