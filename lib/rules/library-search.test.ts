import { articleAt, ARTICLES } from "@/testing/library";
import { mergeCatalogue, searchableText, searchArticles } from "./library-search";

const { article } = articleAt("B1", 1);

test("search covers title, summary, words and structures, whatever the case or letters", () => {
  const word = { ...article.words[0]!, lemma: "glimmer", tr: "ışıltı" };
  const target = {
    ...article,
    title: "İznik tiles",
    summaryTr: "Çini ustaları",
    words: [word],
    structures: ["inversion" as const],
  };
  const finds = (query: string) =>
    searchArticles([target], query, (listed) => searchableText(listed, () => "Inversion Devrik yapı")).length;
  expect(
    ["IZNIK", "tiles iznik", "cini USTALARI", "GLİMMER", "ISILTI", "devrik yapi", "inversion", " "].map(
      finds,
    ),
  ).toEqual(Array(8).fill(1));
  expect(["tiles pottery", ".*"].map(finds)).toEqual([0, 0]);
});

test("news replaces, adds and removes articles, and older news is ignored", () => {
  const [first, second, third] = ARTICLES as [typeof article, typeof article, typeof article];
  const known = { version: 2, articles: [second, third], removed: [] };
  const edited = { ...second, title: "Edited" };
  expect(
    mergeCatalogue(known, { version: 3, articles: [edited, first], removed: [third.id] }).articles,
  ).toEqual([first, edited]);
  expect(mergeCatalogue(known, { version: 1, articles: [], removed: [third.id] })).toBe(known);
});
