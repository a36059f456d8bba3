import { articleAt } from "@/testing/library";
import { searchableText, searchArticles } from "./library-search";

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
