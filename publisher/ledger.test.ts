import { readFileSync } from "node:fs";
import { unzipSync } from "fflate";
import { host } from "@/testing/host";
import { FIXED_BUILD } from "@/testing/folders";
import { ARTICLES } from "@/testing/library";
import { compiled, lexiconOf, SAMPLE, SAMPLE_SENSES } from "@/testing/sample-article";
import { buildEdition } from "./build-edition";
import { EMPTY_LEDGER, updateLedger } from "./ledger";
import { packageArticle, serveArticles } from "./package-article";

const content = (articles, senses = SAMPLE_SENSES) => ({ articles, lexicon: lexiconOf(senses) });
const other = compiled(SAMPLE.replace("awkward-text", "other"));
const { ledger: first } = updateLedger(EMPTY_LEDGER, content([compiled(), other]));

test("an unchanged library keeps its ledger", () => {
  expect(updateLedger(first, content([other, compiled(`# A comment\n${SAMPLE}`)]))).toEqual({
    ledger: first,
    changed: [],
  });
});

test.each([
  ["Awkward text", "Odd text"],
  ["{2 arttı}", "{2 artmıştı}"],
  ["answer: C", "answer: A"],
  ["position: 999", "position: 5"],
])("changing %s raises that article's version and the catalogue's", (from, to) => {
  const edited = content([compiled(SAMPLE.replace(from, to)), other]);
  const { index } = buildEdition(edited, updateLedger(first, edited).ledger);
  expect(index).toMatchObject({ version: 2, withdrawn: [] });
  expect(index.articles.filter(({ version }) => version === 2)).toMatchObject([{ id: "awkward-text" }]);
});

test("a deleted file is withdrawn, and can come back", () => {
  const { ledger } = updateLedger(first, content([other]));
  const { index } = buildEdition(content([other]), ledger);
  expect(index.withdrawn).toEqual([{ id: "awkward-text", version: 2 }]);
  expect(updateLedger(ledger, content([other])).changed).toEqual([]);
  expect(updateLedger(ledger, content([other, compiled()])).ledger.articles[0]).toMatchObject({
    version: 3,
    withdrawn: false,
  });
});

test("a corrected sense and a removed one take the next version", () => {
  const edited = content(
    [compiled(), other],
    `${SAMPLE_SENSES}! rose | n | A2 | gül, gül ağacı | ~plant\n- last.v`,
  );
  const { dictionary } = buildEdition(edited, updateLedger(first, edited).ledger);
  expect(dictionary.senses.filter(({ version }) => version === 2)).toMatchObject([
    { id: "rose.n", tr: "gül, gül ağacı" },
  ]);
  expect(dictionary.withdrawn).toEqual([{ id: "last.v", version: 2 }]);
});

test("three of a level stay free when one of them is withdrawn", () => {
  const atB1 = (position) =>
    compiled(SAMPLE.replace("awkward-text", `a${position}`).replace("A1", "B1").replace("999", position));
  const free = (positions) =>
    serveArticles(positions.map(atB1)).flatMap(({ entry }) => (entry.isPremium ? [] : entry.id));
  expect([free([1, 2, 3, 4, 5]), free([1, 3, 4, 5])]).toEqual([
    ["a1", "a2", "a3"],
    ["a1", "a3", "a4"],
  ]);
});

test("a bundle holds the article, and has the same bytes in any time zone", () => {
  host.setTimeZone("Pacific/Kiritimati");
  const { bundle, json } = packageArticle(serveArticles([compiled()])[0]!, 1);
  host.setTimeZone("America/Los_Angeles");
  expect(packageArticle(serveArticles([compiled()])[0]!, 1).bundle).toEqual(bundle);
  expect(Buffer.from(unzipSync(bundle)["article.json"]!).toString()).toBe(json);
});

test("the app's pack holds every free text and no premium one", () => {
  const texts = readFileSync(`${FIXED_BUILD}/pack/texts.pack`, "utf8").trim().split("\n");
  expect(texts.map((json) => JSON.parse(json).id)).toEqual(
    ARTICLES.filter(({ isPremium }) => !isPremium).map(({ id }) => id),
  );
});
