import { suggestedLevel } from "./level-offer";
import { NO_RECORDS, profileOf, SINGLE_ROW, type Records } from "./records";

function after(level: string, scores: number[], profile = {}) {
  const rows = (row: (score: number) => object) => new Map(scores.map((score, at) => [`a${at}`, row(score)]));
  return suggestedLevel({
    ...NO_RECORDS,
    profile: new Map([[SINGLE_ROW, { ...profileOf(NO_RECORDS), level: "B1", ...profile }]]),
    progress: rows((bestScore) => ({
      level,
      bestScore,
      status: bestScore >= 60 ? "completed" : "in_progress",
    })),
    tests: rows((correct) => ({ result: { correct, total: 100 } })),
  } as Records);
}

test("five tests of 80 or more at a level offer the next, until that is declined", () => {
  const five = [80, 80, 80, 80, 80];
  expect(after("B1", five)).toBe("B2");
  expect(after("B1", [79, 80, 80, 80, 80])).toBeUndefined();
  expect(after("A2", five)).toBeUndefined();
  expect(after("B1", five, { declinedLevel: "B2" })).toBeUndefined();
  expect(after("C2", five, { level: "C2" })).toBeUndefined();
});

test("three tests under 50% at a level offer the one below, until that is declined", () => {
  expect(after("B1", [49, 20, 0])).toBe("A2");
  expect(after("B1", [50, 20, 0])).toBeUndefined();
  expect(after("B2", [0, 0, 0])).toBeUndefined();
  expect(after("B1", [0, 0, 0], { declinedLevel: "A2" })).toBeUndefined();
  expect(after("A1", [0, 0, 0], { level: "A1" })).toBeUndefined();
});
