import * as fc from "fast-check";
import { SEEDED } from "@/testing/host";
import { ARTICLES, bodyOf } from "@/testing/library";
import { pageWordsOf, piecesOf } from "./page-words";
import { sheetHeightFor } from "./page-fit";
import { wordRanges } from "./text";

const bodies = ARTICLES.map(({ id }) => bodyOf(id));

test("every word of every sentence can be tapped, and has the sense that the article gives it", () => {
  for (const body of bodies)
    for (const sentence of body.sentences) {
      const words = pageWordsOf(body)(sentence);
      expect(words.flatMap(({ met }) => met?.senseId ?? [])).toEqual(
        sentence.words.map(({ senseId }) => senseId),
      );
      const starts = words.flatMap(({ spans }) => spans);
      for (const [start, end] of wordRanges(sentence.en))
        expect(starts.some(([from, to]) => from < end && start < to)).toBe(true);
    }
});

test("whatever is marked, the pieces join to the sentence and a marked word's pieces are exactly its text", () => {
  fc.assert(
    fc.property(fc.constantFrom(...bodies), fc.nat(), fc.nat(), (body, which, whichWord) => {
      const sentence = body.sentences[which % body.sentences.length]!;
      const words = pageWordsOf(body)(sentence);
      const marked = words[whichWord % words.length]!;
      const pieces = piecesOf(sentence.en, words, (word) => word === marked, sentence.phrases);
      const textOf = (some: typeof pieces) => some.map(({ text }) => text).join("");
      expect(textOf(pieces)).toBe(sentence.en);
      expect(textOf(pieces.filter(({ word, inWord }) => inWord && word === marked))).toBe(
        marked.spans.map((span) => sentence.en.slice(...span)).join(""),
      );
    }),
    SEEDED,
  );
});

test("at any size of screen and text, the sheet leaves over a third of the room to the page", () => {
  const between = (min: number, max: number) => fc.integer({ min, max });
  const anyRoom = fc.record({
    width: between(320, 680),
    height: between(250, 1300),
    textSize: between(16, 26),
    fontScale: between(1, 3),
  });
  fc.assert(
    fc.property(fc.constantFrom(...bodies), anyRoom, (body, room) => {
      expect(sheetHeightFor(body, room)).toBeLessThan((2 / 3) * room.height);
    }),
    SEEDED,
  );
});
