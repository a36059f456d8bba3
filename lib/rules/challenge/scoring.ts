export const ROUND_LENGTH = 10;
export const QUESTION_MS = 15_000;

const BASE_POINTS = 100;
const MAX_SPEED_POINTS = 50;
const STREAK_POINTS = 10;
const MAX_STREAK_STEPS = 5;

/** `choice` is missing when time ran out. */
export type Answer = { choice?: number; right: boolean; ms: number };

export type Tally = {
  correct: number;
  points: number;
  streak: number;
  longestStreak: number;
  averageMs: number;
};

export function tally(answers: readonly Answer[], timed: boolean): Tally {
  const sum: Tally = { correct: 0, points: 0, streak: 0, longestStreak: 0, averageMs: 0 };
  for (const { right, ms } of answers) {
    sum.averageMs += ms / answers.length;
    if (right) {
      const speed = timed ? Math.round(MAX_SPEED_POINTS * Math.max(0, 1 - ms / QUESTION_MS)) : 0;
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
