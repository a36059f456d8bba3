import * as fc from "fast-check";
import { anyTime, anyZone, host, SEEDED } from "@/testing/host";
import { articleAt } from "@/testing/library";
import { dayOf } from "./days";
import {
  dueCards,
  indexWords,
  lemmaKey,
  meetWord,
  newCard,
  nextDueAt,
  reviewCard,
  searchWords,
} from "./saved-words";

const { body } = articleAt("B1", 1);
const met = meetWord(body.keyWords[0]!, body.sentences);
const card = (lemma: string, tr: string, now = 0) => newCard({ ...met, lemma, tr }, lemma, now);

test("a new word is in box 1, due now, and carries its sentence", () => {
  expect(newCard(met, "id", 500)).toMatchObject({
    box: 1,
    dueAt: 500,
    lastResult: "none",
    sentence: body.sentences[body.keyWords[0]!.sentenceIndex]!.en,
  });
});

test("the box follows the run of right answers, and sets the due day", () => {
  fc.assert(
    fc.property(anyZone, anyTime, fc.array(fc.boolean(), { minLength: 1 }), (zone, now, results) => {
      host.setTimeZone(zone);
      const reviewed = results.reduce((word, knew) => reviewCard(word, knew, now), card("a", "b"));
      const run = results.length - 1 - results.lastIndexOf(false);
      expect(reviewed.box).toBe(Math.min(5, 1 + run));
      expect((Date.parse(dayOf(reviewed.dueAt)) - Date.parse(dayOf(now))) / 86_400_000).toBe(
        [0, 1, 3, 7, 14][reviewed.box - 1],
      );
    }),
    SEEDED,
  );
});

test("due cards come oldest first, and the next due time is the earliest", () => {
  const cards = [card("c", "", 30), card("b", "", 20), card("a", "", 10)];
  expect(dueCards(cards, 20).map(({ lemma }) => lemma)).toEqual(["a", "b"]);
  expect(nextDueAt(cards)).toBe(10);
  expect(nextDueAt([])).toBeUndefined();
});

test("lemmas compare without regard to case", () => {
  expect(lemmaKey("Carry Out")).toBe(lemmaKey("carry out"));
});

test.each([
  ["İKLİM", "climate"],
  ["IŞIK", "light"],
  ["isik", "light"],
  ["IMPACT", "impact"],
  ["İmpact", "impact"],
])("searching %s finds %s", (query, lemma) => {
  const index = indexWords([card("impact", "etki"), card("climate", "iklim"), card("light", "ışık")], "date");
  expect(searchWords(index, query).map((word) => word.lemma)).toEqual([lemma]);
});

test("words sort by date or by box", () => {
  const words = [card("old", "", 1), reviewCard(card("new", "", 2), true, 3)];
  expect(indexWords(words, "date").map(({ word }) => word.lemma)).toEqual(["new", "old"]);
  expect(indexWords(words, "box").map(({ word }) => word.lemma)).toEqual(["old", "new"]);
});
