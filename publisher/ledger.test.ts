import { readFileSync } from "node:fs";
import { unzipSync } from "fflate";
import { catalogueSince } from "@/lib/rules/edition";
import { host } from "@/testing/host";
import { ARTICLES } from "@/testing/library";
import { compiled, SAMPLE } from "@/testing/sample-article";
import { buildEdition } from "./build-edition";
import { updateLedger } from "./ledger";
import { packageArticle } from "./package-article";

const other = compiled(SAMPLE.replace("awkward-text", "other"));
const { ledger: first } = updateLedger([], [compiled(), other]);

test("an unchanged library keeps its ledger", () => {
  expect(updateLedger(first, [other, compiled(`# A comment\n${SAMPLE}`)])).toEqual({
    ledger: first,
    changed: [],
  });
});

test.each([
  ["Awkward text", "Odd text"],
  ["{2 arttı}", "{2 yükseldi}"],
  ["answer: C", "answer: A"],
  ["position: 999", "position: 5"],
])("changing %s raises that article's version and the catalogue's", (from, to) => {
  const articles = [compiled(SAMPLE.replace(from, to)), other];
  const news = catalogueSince(buildEdition(articles, updateLedger(first, articles).ledger).index, 1);
  expect(news).toMatchObject({ version: 2, articles: [{ id: "awkward-text", version: 2 }], removed: [] });
});

test("a deleted file is withdrawn, and can come back", () => {
  const { ledger } = updateLedger(first, [other]);
  const { index } = buildEdition([other], ledger);
  expect([catalogueSince(index, 1).removed, catalogueSince(index, 2).removed]).toEqual([
    ["awkward-text"],
    [],
  ]);
  expect(updateLedger(ledger, [other]).changed).toEqual([]);
  expect(updateLedger(ledger, [other, compiled()]).ledger[0]).toMatchObject({ version: 3, withdrawn: false });
});

test("a bundle holds the article, and has the same bytes in any time zone", () => {
  host.setTimeZone("Pacific/Kiritimati");
  const { bundle, json } = packageArticle(compiled(), 1);
  host.setTimeZone("America/Los_Angeles");
  expect(packageArticle(compiled(), 1).bundle).toEqual(bundle);
  expect(Buffer.from(unzipSync(bundle)["article.json"]!).toString()).toBe(json);
});

test("the app's pack holds every free text and no premium one", () => {
  const { texts }: { texts: string[] } = JSON.parse(readFileSync("generated/pack-texts.json", "utf8"));
  expect(texts.map((json) => JSON.parse(json).id)).toEqual(
    ARTICLES.filter(({ isPremium }) => !isPremium).map(({ id }) => id),
  );
});
