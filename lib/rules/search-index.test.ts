import * as fc from "fast-check";
import { SEEDED } from "@/testing/host";
import { articleAt } from "@/testing/library";
import { SearchIndex } from "./search-index";

const TEXTS = {
  diet: { title: "Diet", summaryTr: "", main: "", text: "", meanings: "" },
  mentions: {
    title: "Warm seas",
    summaryTr: "Denizler nasıl ısınır?",
    main: "sea",
    text: "coral study take took",
    meanings: "mercan",
  },
  reefs: {
    title: "Why corals bleach",
    summaryTr: "İznik’te değil, resiflerde.",
    main: "coral mercan",
    text: "large stop",
    meanings: "",
  },
  pox: {
    title: "The end of smallpox",
    summaryTr: "Çiçek hastalığı.",
    main: "asi vaccine",
    text: "die",
    meanings: "bobrek",
  },
  fishing: { title: "Empty nets", summaryTr: "Balıklar.", main: "net asit", text: "sea", meanings: "asiri" },
};

const index = new SearchIndex();
const articles = Object.entries(TEXTS).map(([id, { title, summaryTr, ...words }]) => {
  const article = { ...articleAt("B1", 1).article, id, title, summaryTr };
  index.add(article, id === "pox" ? ["health", "saglik"] : [], { id, ...words });
  return article;
});
const find = (query: string) =>
  index
    .search(articles, query)
    .map(({ id }) => id)
    .join(" ");

test.each([
  ["the subject comes before a mention", "coral", "reefs mentions"],
  ["so it does in Turkish", "MERCAN", "reefs mentions"],
  ["a word is completed from its start", "vacc", "pox"],
  ["never from its middle", "oral", ""],
  ["a short word is not found inside or before others", "aşı", "pox"],
  ["a whole word comes before a longer one, wherever they are", "die", "pox diet"],
  ["a label counts", "Sağlık", "pox"],
  ["every word must match, in any order", "sea  empty", "fishing"],
  ["case, Turkish letters and endings after an apostrophe don't matter", "IZNIK'in", "reefs"],
  ["one slip is forgiven when nothing else is found", "vacine", "pox"],
  ["punctuation is no pattern", ".*", ""],
])("%s", (_, query, found) => expect(find(query)).toBe(found));

test.each([
  ...["studies", "studied", "studying", "taking", "takes", "took"].map((form) => [form, "mentions"]),
  ...["larger", "largest", "stopped"].map((form) => [form, "reefs"]),
  ...["vaccines", "dying", "died", "aşılar", "aşının", "böbreği"].map((form) => [form, "pox"]),
])("the inflection %s finds its word", (query, found) => expect(find(query)).toBe(found));

test("one more word never finds more", () => {
  const word = fc.oneof(
    fc.constantFrom("coral", "sea", "the", "c", "constructor"),
    fc.stringMatching(/^[a-z]{1,6}$/),
  );
  fc.assert(
    fc.property(word, fc.oneof(word, fc.string({ unit: "grapheme" })), (first, second) => {
      expect(index.search(articles, first)).toEqual(
        expect.arrayContaining([...index.search(articles, `${first} ${second}`)]),
      );
    }),
    SEEDED,
  );
});
