import type { History } from "../records";

/** A miss returns after each of these gaps in turn, in rounds or in days, whichever passes first. */
const GAPS = [1, 3, 7];
const DAY_MS = 86_400_000;

/** A time, and the number of the round that is being played or built. */
export type Moment = { now: number; round: number };

/** Missed, and not yet answered rightly after every gap. */
export function isOpenMiss({ missed, run }: History): boolean {
  return missed > 0 && run < GAPS.length;
}

export function isDue(history: History, { now, round }: Moment): boolean {
  if (!isOpenMiss(history)) return false;
  const { run, lastAt = 0, lastRound = 0 } = history;
  const gap = GAPS[run] ?? 0;
  return round - lastRound >= gap || now - lastAt >= gap * DAY_MS;
}

/** When more are due than a round holds, the last round's misses go first. */
export function byUrgency(a: History, b: History): number {
  return a.run - b.run || (b.lastAt ?? 0) - (a.lastAt ?? 0);
}

export function historyAfter(earlier: History | undefined, right: boolean, moment: Moment): History {
  const { asked = 0, missed = 0, run = 0 } = earlier ?? {};
  // Getting it right just after seeing the answer proves nothing, so the gap runs on.
  if (right && earlier && isOpenMiss(earlier) && !isDue(earlier, moment))
    return { ...earlier, asked: asked + 1 };
  return {
    ...earlier,
    asked: asked + 1,
    missed: missed + Number(!right),
    run: right ? run + 1 : 0,
    lastAt: moment.now,
    lastRound: moment.round,
  };
}
