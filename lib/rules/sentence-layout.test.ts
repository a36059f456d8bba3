import * as fc from "fast-check";
import { SEEDED } from "@/testing/host";
import { articleAt } from "@/testing/library";
import {
  blocksOf,
  extentInLines,
  firstVisibleIndex,
  isWithin,
  offsetToReveal,
  segmentText,
} from "./sentence-layout";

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
  const lines = ["One two.\u00a0\u{f06e9}", "Three four", "five. Six."].map((text, at) => ({
    text: text + space,
    y: at * 30,
    height: 30,
  }));
  expect([0, 1, 2].map((index) => extentInLines(block!, index, lines))).toEqual([
    { top: 0, bottom: 30 },
    { top: 30, bottom: 90 },
    { top: 60, bottom: 90 },
  ]);
  expect(extentInLines(block!, 1, lines, [11, 15])).toEqual({ top: 60, bottom: 90 });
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

test("of a sentence too tall for the room, the touched word is revealed", () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(570), fc.nat(3000), (top, down, offset) => {
      const word = { top: top + down, bottom: top + down + 30 };
      const moved =
        offsetToReveal({ top, bottom: top + 600 }, { top: offset, bottom: offset + 200 }, word) ?? offset;
      expect(isWithin(word, { top: moved, bottom: moved + 200 })).toBe(true);
    }),
    SEEDED,
  );
});

test("the first visible sentence shows its start or most of itself, and not just a line shared with the next", () => {
  const extentOf = (index: number) => ({ top: index * 90, bottom: index * 90 + 120 });
  expect([0, 30, 78, 90, 450, 9999].map((offset) => firstVisibleIndex(10, offset, extentOf))).toEqual([
    0, 0, 1, 1, 5, 9,
  ]);
});
