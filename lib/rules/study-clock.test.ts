import * as fc from "fast-check";
import { SEEDED } from "@/testing/host";
import { readClock, startClock, touchClock } from "./study-clock";

test("each gap between interactions counts for at most two minutes, however often the clock is read", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 600 })),
      fc.integer({ min: 1, max: 60 }),
      (gaps, readEvery) => {
        let clock = startClock(0);
        let now = 0;
        let counted = 0;
        const apply = (rule: typeof readClock) => {
          const next = rule(clock, now * 1000);
          clock = next.clock;
          counted += next.studied ? (next.studied.end - next.studied.start) / 1000 : 0;
        };
        for (const gap of gaps) {
          for (const until = now + gap; now < until;) if (++now % readEvery === 0) apply(readClock);
          apply(touchClock);
        }
        apply(readClock);
        expect(counted).toBe(gaps.reduce((sum, gap) => sum + Math.min(120, gap), 0));
      },
    ),
    SEEDED,
  );
});

test("setting the device's time back counts nothing and carries on", () => {
  const back = readClock(startClock(900_000), 100_000);
  expect(back.studied).toBeUndefined();
  expect(readClock(back.clock, 105_500).studied).toEqual({ start: 100_000, end: 105_000 });
});
