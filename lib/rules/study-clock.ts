import type { Stretch } from "./days";

const IDLE_LIMIT_MS = 2 * 60_000;

export type StudyClock = { countedUntil: number; activeUntil: number };

export function startClock(now: number): StudyClock {
  return { countedUntil: now, activeUntil: now + IDLE_LIMIT_MS };
}

/** Takes the whole seconds studied since the last reading; the fraction stays on the clock. */
export function readClock(clock: StudyClock, now: number): { clock: StudyClock; studied?: Stretch } {
  // The device's time was set back, so the time since the last reading is unknown.
  if (now < clock.countedUntil) return { clock: startClock(now) };
  const start = clock.countedUntil;
  const end = start + Math.floor((Math.min(now, clock.activeUntil) - start) / 1000) * 1000;
  return end > start ? { clock: { ...clock, countedUntil: end }, studied: { start, end } } : { clock };
}

/** An interaction extends the count, or restarts it after an idle stretch. */
export function touchClock(clock: StudyClock, now: number): { clock: StudyClock; studied?: Stretch } {
  if (now <= clock.activeUntil) return { clock: { ...clock, activeUntil: now + IDLE_LIMIT_MS } };
  return { ...readClock(clock, now), clock: startClock(now) };
}
