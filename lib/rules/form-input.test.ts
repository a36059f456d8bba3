import { confirms, parseClockTime, parseGoal } from "./form-input";

test("goals are whole numbers within their range", () => {
  expect(["5", " 120 ", "020"].map((typed) => parseGoal("minutesGoal", typed))).toEqual([5, 120, 20]);
  expect(
    ["4", "121", "", "ten", "1e1", "7.5", "-6"].filter(
      (typed) => parseGoal("minutesGoal", typed) !== undefined,
    ),
  ).toEqual([]);
  expect([
    parseGoal("articlesGoal", "0"),
    parseGoal("articlesGoal", "11"),
    parseGoal("reviewGoal", "100"),
  ]).toEqual([0, undefined, 100]);
});

test("a reminder time is read as people type it", () => {
  expect(["20:30", "8.05", "2030", " 830 ", "0:00"].map(parseClockTime)).toEqual([
    "20:30",
    "08:05",
    "20:30",
    "08:30",
    "00:00",
  ]);
  expect(["24:00", "12:60", "8", "8:5", "noon"].filter(parseClockTime)).toEqual([]);
});

test("the reset word is accepted in either case, with a trailing space", () => {
  expect(["sıfırla ", "SIFIRLA", "Sifirla", "SİFİRLA "].every((typed) => confirms(typed, "SIFIRLA"))).toBe(
    true,
  );
  expect([confirms("reset ", "RESET"), confirms("", "RESET"), confirms("rest", "RESET")]).toEqual([
    true,
    false,
    false,
  ]);
});
