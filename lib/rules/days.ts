/** A local calendar day, as YYYY-MM-DD. */
export type Day = string;

export function dayOf(time: number): Day {
  const date = new Date(time);
  const twoDigits = (value: number): string => String(value).padStart(2, "0");
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** Noon exists on every day in every time zone, which midnight does not. */
export function noonOf(day: Day): number {
  return new Date(`${day}T12:00:00`).getTime();
}

export function startOf(day: Day): number {
  return new Date(noonOf(day)).setHours(0, 0, 0, 0);
}

/** The same clock time some calendar days on, even across a daylight-saving change. */
export function addDays(time: number, days: number): number {
  const date = new Date(time);
  return days === 0 ? time : date.setDate(date.getDate() + days);
}

export function dayAfter(day: Day, days: number): Day {
  return dayOf(addDays(noonOf(day), days));
}

export function lastSevenDays(today: Day): Day[] {
  return [-6, -5, -4, -3, -2, -1, 0].map((offset) => dayAfter(today, offset));
}

export type Stretch = { start: number; end: number };

export function splitAtMidnight({ start, end }: Stretch): Stretch[] {
  const midnight = startOf(dayAfter(dayOf(start), 1));
  if (end <= midnight) return [{ start, end }];
  return [{ start, end: midnight }, ...splitAtMidnight({ start: midnight, end })];
}
