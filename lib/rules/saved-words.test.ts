import * as fc from "fast-check";
import { anyTime, anyZone, host, SEEDED } from "@/testing/host";
import { articleAt } from "@/testing/library";
import { dayAfter, dayOf } from "./days";
import {
  dueCards,
  dueOn,
  hasSense,
  lemmaKey,
  meetWord,
  newCard,
  nextDueAt,
  reviewCard,
  withSense,
} from "./saved-words";
import { indexWords, searchWords } from "./word-search";

const { body } = articleAt("B1", 1);
const met = meetWord(body.keyWords[0]!, body.sentences);
const card = (lemma: string, tr: string, now = 0) => newCard({ ...met, lemma, tr }, lemma, now);

test("a new word is in box 1, due now, and carries its sentence", () => {
  const { en, tr } = body.sentences[body.keyWords[0]!.sentenceIndex]!;
  expect(newCard(met, "id", 500)).toMatchObject({
    box: 1,
    dueAt: 500,
    lastResult: "none",
    senses: [{ source: { articleId: body.id, en, tr } }],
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
  expect(dueCards(cards, dayOf(30)).map(({ lemma }) => lemma)).toEqual(["a", "b", "c"]);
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
  expect(searchWords(index, query).saved.map((word) => word.lemma)).toEqual([lemma]);
});

test("words sort by date or by box", () => {
  const words = [card("old", "", 1), reviewCard(card("new", "", 2), true, 3)];
  expect(indexWords(words, "date").map(({ word }) => word.lemma)).toEqual(["new", "old"]);
  expect(indexWords(words, "box").map(({ word }) => word.lemma)).toEqual(["old", "new"]);
});

test("a card is due from the start of its day, whatever the hour of its review", () => {
  fc.assert(
    fc.property(anyZone, anyTime, fc.constantFrom(1, 2, 3, 4), (zone, now, box) => {
      host.setTimeZone(zone);
      const reviewed = reviewCard({ ...card("a", "b"), box }, true, now);
      const firstDue = [...Array(20).keys()].find((days) => dueOn(dayAfter(dayOf(now), days))(reviewed));
      expect(firstDue).toBe([1, 3, 7, 14][box - 1]);
    }),
    SEEDED,
  );
});

test("a card reviewed while the clock was a year ahead does not wait a year", () => {
  expect(dueOn("2027-03-01")(reviewCard(card("a", "b"), true, Date.parse("2028-03-01T12:00")))).toBe(true);
});

test("a card takes another sense once, and starts again from box 1", () => {
  const light = (tr: string, senseId?: string) => ({ ...met, lemma: "light", tr, senseId });
  const known = { ...newCard(light("hafif", "light.adj"), "id", 0), box: 4 as const };
  expect(
    [light("ışık", "light.n"), light("ışık"), light("hafif, az"), light("yeğni", "light.adj")].map((sense) =>
      hasSense(known, sense),
    ),
  ).toEqual([false, false, true, true]);
  const both = withSense(known, light("ışık", "light.n"), 9);
  expect(both).toMatchObject({ box: 1, dueAt: 9, senses: [{ tr: "hafif" }, { tr: "ışık" }] });
  expect(withSense(both, light("ışık", "light.n"), 10)).toBe(both);
  expect(searchWords(indexWords([both], "date"), "isik").saved).toEqual([both]);
});
