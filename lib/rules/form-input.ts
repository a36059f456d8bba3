import { fold } from "./text";

export const GOAL_RANGES = {
  minutesGoal: { min: 5, max: 120 },
  articlesGoal: { min: 0, max: 10 },
  reviewGoal: { min: 0, max: 100 },
} as const;
export type GoalName = keyof typeof GOAL_RANGES;

export function parseGoal(name: GoalName, typed: string): number | undefined {
  const { min, max } = GOAL_RANGES[name];
  const value = /^\d+$/.test(typed.trim()) ? Number(typed) : NaN;
  return value >= min && value <= max ? value : undefined;
}

/** Reads 20:30, the Turkish 20.30, and 2030 from a number pad, as HH:MM. */
export function parseClockTime(typed: string): string | undefined {
  const [, hour, minute] = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/.exec(typed.trim()) ?? [];
  return hour && minute ? `${hour.padStart(2, "0")}:${minute}` : undefined;
}

export function confirms(typed: string, word: string): boolean {
  return fold(typed) === fold(word);
}
