import * as fc from "fast-check";
import { SEEDED } from "@/testing/host";
import { articleAt } from "@/testing/library";
import { blocksOf, extentInLines, firstVisibleIndex, offsetToReveal, segmentText } from "./sentence-layout";

test("segments always join to the text, even from overlapping or overlong ranges", () => {
  fc.assert(
    fc.property(fc.string(), fc.array(fc.array(fc.tuple(fc.nat(15), fc.nat(15)))), (text, owners) => {
      expect(
        segmentText(text, owners, (ranges) => ranges)
          .map((segment) => segment.text)
          .join(""),
      ).toBe(text);
    }),
    SEEDED,
  );
});

test.each([
  ["keeps", " "],
  ["drops", ""],
])("a sentence is found among lines when the platform %s the space at a wrap", (_, space) => {
  const [sample] = articleAt("A1", 1).body.sentences;
  const [block] = blocksOf(
    ["One two.", "Three four five.", "Six."].map((en, index) => ({ ...sample!, en, index })),
    false,
  );
  const lines = ["One two.", "Three four", "five. Six."].map((text, at) => ({
    text: text + space,
    y: at * 30,
    height: 30,
  }));
  expect([0, 1, 2].map((index) => extentInLines(block!, index, lines))).toEqual([
    { top: 0, bottom: 30 },
    { top: 30, bottom: 90 },
    { top: 60, bottom: 90 },
  ]);
});

test("after revealing, a sentence that fits is wholly in view, and a taller one shows its start", () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.integer({ min: 20, max: 600 }), fc.nat(3000), (top, height, offset) => {
      const moved =
        offsetToReveal({ top, bottom: top + height }, { top: offset, bottom: offset + 300 }) ?? offset;
      expect(top).toBeGreaterThanOrEqual(moved);
      expect(top + Math.min(height, 280)).toBeLessThanOrEqual(moved + 300);
    }),
    SEEDED,
  );
});

test("the first visible sentence is the first that has not left the top", () => {
  const extentOf = (index: number) => ({ top: index * 100, bottom: index * 100 + 100 });
  expect([0, 99, 100, 450, 9999].map((offset) => firstVisibleIndex(10, offset, extentOf))).toEqual([
    0, 0, 1, 4, 9,
  ]);
});
