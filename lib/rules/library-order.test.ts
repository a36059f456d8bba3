import { hardnessOf, inLibraryOrder } from "./library-order";

test("a level lists its first three by position, then the rest from the easiest", () => {
  const placed = [
    { level: "B2", position: 1, difficulty: 4 },
    ...[3.4, 2.6, 3.1, 3.3, 2.5].map((difficulty, at) => ({
      level: "B1" as const,
      position: 10 * (at + 1),
      difficulty,
    })),
  ] as const;
  expect(inLibraryOrder([...placed].reverse()).map(({ position }) => position)).toEqual([
    10, 20, 30, 50, 40, 1,
  ]);
});

test.each([
  ["B1", 2.6, "easy"],
  ["B1", 3, "middling"],
  ["B1", 4.2, "hard"],
  ["A1", 1, "easy"],
  ["A1", 1.45, "hard"],
  ["C2", 6, "hard"],
  ["C2", undefined, undefined],
] as const)("at %s, a difficulty of %s is %s", (level, difficulty, hardness) => {
  expect(hardnessOf({ level, difficulty, position: 1 })).toBe(hardness);
});
