export const ROUND_LENGTH = 10;

const BASE_POINTS = 100;
const MAX_SPEED_POINTS = 50;
const STREAK_POINTS = 10;
const MAX_STREAK_STEPS = 5;

/** `choice` is missing when time ran out, and `limitMs` when there was no clock. */
export type Answer = { choice?: number; right: boolean; ms: number; limitMs?: number };

export type Tally = {
  correct: number;
  points: number;
  streak: number;
  longestStreak: number;
  averageMs: number;
};

export function tally(answers: readonly Answer[]): Tally {
  const sum: Tally = { correct: 0, points: 0, streak: 0, longestStreak: 0, averageMs: 0 };
  for (const { right, ms, limitMs } of answers) {
    sum.averageMs += ms / answers.length;
    if (right) {
      const speed = limitMs ? Math.round(MAX_SPEED_POINTS * Math.max(0, 1 - ms / limitMs)) : 0;
      sum.points += BASE_POINTS + speed + STREAK_POINTS * Math.min(MAX_STREAK_STEPS, sum.streak);
      sum.correct += 1;
    }
    sum.streak = right ? sum.streak + 1 : 0;
    sum.longestStreak = Math.max(sum.longestStreak, sum.streak);
  }
  return sum;
}

type Score = Pick<Tally, "correct" | "points">;

/** Right answers decide the best score, and points break a tie. */
export function beats(score: Score, best: Score | undefined): boolean {
  return !best || (score.correct - best.correct || score.points - best.points) > 0;
}
