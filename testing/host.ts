import * as fc from "fast-check";

export const { host } = globalThis as unknown as {
  host: { web: object; setTimeZone: (zone: string) => void };
};

export const SEEDED = { seed: 2027, numRuns: 200 };

/** With half-hour offsets, both hemispheres' clock changes, and one that skips midnight. */
export const anyZone = fc.constantFrom(
  "Europe/Istanbul",
  "Europe/Berlin",
  "America/Santiago",
  "America/Los_Angeles",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Asia/Kathmandu",
);

export const anyTime = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2031, 0) });
