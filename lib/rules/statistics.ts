import { beats, ROUND_LENGTH } from "./challenge/scoring";
import { dayOf, lastSevenDays, type Day } from "./days";
import type { ArticleProgress, Attempt, DailyPlan, Records, Totals } from "./records";

const RECENT_SCORES = 5;

export function percent(part: number, whole: number): number {
  return Math.round((100 * part) / whole);
}

export function successRate({ correct, answered }: Totals): number | undefined {
  return answered === 0 ? undefined : percent(correct, answered);
}

/** Adds an attempt to the running totals. One that grows answer by answer passes its earlier state. */
export function totalsWith(totals: Totals, attempt: Attempt, earlier?: Attempt): Totals {
  const { kind, correct, total, points } = attempt;
  const answered = total - (earlier?.total ?? 0);
  if (kind === "flashcard") return { ...totals, cards: totals.cards + answered };

  const counted = {
    ...totals,
    answered: totals.answered + answered,
    correct: totals.correct + correct - (earlier?.correct ?? 0),
  };
  if (kind === "test" || total < ROUND_LENGTH || answered === 0) return counted;

  const isBest = points !== undefined && beats({ correct, points }, totals.best);
  return {
    ...counted,
    rounds: totals.rounds + 1,
    recentScores: [...totals.recentScores, correct].slice(-RECENT_SCORES),
    ...(isBest && { best: { correct, points } }),
  };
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
    ({ completedAt = 0 }) => dayOf(completedAt) === today,
  ).length;
  const cards = [...records.attempts.values()]
    .filter(({ kind, at }) => kind === "flashcard" && dayOf(at) === today)
    .reduce((sum, { total }) => sum + total, 0);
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
