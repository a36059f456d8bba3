import { dayAfter, dayOf, lastSevenDays, type Day } from "./days";
import type { ArticleProgress, DailyPlan, Records, Totals } from "./records";
import { cardsIn } from "./totals";

export function percent(part: number, whole: number): number {
  return Math.round((100 * part) / whole);
}

export function successRate({ correct, answered }: Totals): number | undefined {
  return answered === 0 ? undefined : percent(correct, answered);
}

function minutesOn(sessions: Records["sessions"], day: Day): number {
  const seconds = [...sessions.values()].reduce(
    (sum, session) => sum + (session.date === day ? session.seconds : 0),
    0,
  );
  return Math.floor(seconds / 60);
}

export type Pulse = { days: { day: Day; minutes: number }[]; activeDays: number; regularity: number };

export function studyPulse(sessions: Records["sessions"], today: Day): Pulse {
  const days = lastSevenDays(today).map((day) => ({ day, minutes: minutesOn(sessions, day) }));
  const activeDays = days.filter(({ minutes }) => minutes >= 1).length;
  return { days, activeDays, regularity: percent(activeDays, days.length) };
}

/** Active days in a row, up to a week. A run lasts through today, since there is still time to study. */
export function daysInARow(sessions: Records["sessions"], today: Day): number {
  const last = minutesOn(sessions, today) >= 1 ? today : dayAfter(today, -1);
  const active = studyPulse(sessions, last).days.map(({ minutes }) => minutes >= 1);
  return active.length - 1 - active.lastIndexOf(false);
}

export function completedArticles(progress: Records["progress"]): ArticleProgress[] {
  return [...progress.values()].filter(({ status }) => status === "completed");
}

export type Goal = { name: "minutes" | "articles" | "cards"; done: number; goal: number };

/** Today's goals, without those set to 0. */
export function goalsOn(
  records: Pick<Records, "sessions" | "progress" | "attempts">,
  plan: DailyPlan,
  today: Day,
): Goal[] {
  const articles = completedArticles(records.progress).filter(
    ({ completedAt = 0, completedOn = dayOf(completedAt) }) => completedOn === today,
  ).length;
  const cards = [...records.attempts.values()]
    .filter(({ kind, at, day = dayOf(at) }) => kind === "flashcard" && day === today)
    .reduce((sum, sitting) => sum + cardsIn(sitting), 0);
  const goals: Goal[] = [
    { name: "minutes", done: minutesOn(records.sessions, today), goal: plan.minutesGoal },
    { name: "articles", done: articles, goal: plan.articlesGoal },
    { name: "cards", done: cards, goal: plan.reviewGoal },
  ];
  return goals.filter(({ goal }) => goal > 0);
}

export function dailyProgress(goals: readonly Goal[]): number {
  return goals.reduce((sum, { done, goal }) => sum + Math.min(1, done / goal), 0) / Math.max(1, goals.length);
}

/** Rounding never turns an unfinished plan into 100%. */
export function percentDone(goals: readonly Goal[]): number {
  return Math.min(percent(dailyProgress(goals), 1), goals.every(({ done, goal }) => done >= goal) ? 100 : 99);
}
