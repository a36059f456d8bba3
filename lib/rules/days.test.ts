import * as fc from "fast-check";
import { anyTime, anyZone, host, SEEDED } from "@/testing/host";
import { addDays, dayOf, lastSevenDays, splitAtMidnight } from "./days";

const dayNumber = (day: string) => Date.parse(day) / 86_400_000;

test("adding days moves the calendar by that many, in any zone", () => {
  fc.assert(
    fc.property(anyZone, anyTime, fc.integer({ min: 0, max: 400 }), (zone, time, days) => {
      host.setTimeZone(zone);
      expect(dayNumber(dayOf(addDays(time, days))) - dayNumber(dayOf(time))).toBe(days);
    }),
    SEEDED,
  );
});

test("adding days keeps the clock time across a daylight-saving change", () => {
  host.setTimeZone("Europe/Berlin");
  expect(new Date(addDays(Date.parse("2026-10-24T09:00+02:00"), 3)).toISOString()).toBe(
    "2026-10-27T08:00:00.000Z",
  );
});

test("the last seven days are consecutive and end today", () => {
  fc.assert(
    fc.property(anyZone, anyTime, (zone, time) => {
      host.setTimeZone(zone);
      const today = dayOf(time);
      expect(lastSevenDays(today).map((day) => dayNumber(day) - dayNumber(today))).toEqual([
        -6, -5, -4, -3, -2, -1, 0,
      ]);
    }),
    SEEDED,
  );
});

test("a stretch splits into touching parts, one for each day", () => {
  fc.assert(
    fc.property(anyZone, anyTime, fc.integer({ min: 1, max: 40 * 86_400_000 }), (zone, start, length) => {
      host.setTimeZone(zone);
      const parts = splitAtMidnight({ start, end: start + length });
      expect(parts.reduce((sum, part) => sum + part.end - part.start, 0)).toBe(length);
      expect(parts.map((part) => dayOf(part.start))).toEqual(parts.map((part) => dayOf(part.end - 1)));
      expect(new Set(parts.map((part) => dayOf(part.start))).size).toBe(parts.length);
    }),
    SEEDED,
  );
});
