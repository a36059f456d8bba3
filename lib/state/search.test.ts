import { editList } from "@/testing/edit-list";
import { launch } from "@/testing/launch";
import { articleAt, EDITION } from "@/testing/library";
import { writeNextEdition } from "@/testing/next-edition";
import { serveCatalogue } from "@/testing/serve-catalogue";

const server = serveCatalogue();
const { article, body } = articleAt("B2", 4);

async function find(app: Awaited<ReturnType<typeof launch>>, query: string) {
  await app.loadSearch(() => []);
  const { articles } = app.useCatalogue.getState().catalogue;
  return app.useSearch
    .getState()
    .index!.search(articles, query)
    .map(({ id }) => id);
}

test("with no server and no download, every word of a text finds it, as written, as its lemma and in Turkish", async () => {
  server.close();
  const app = await launch();
  const nouns = body.senses.filter(({ pos }) => pos === "noun");
  const queries = [
    ...body.sentences.map(({ en }) => en),
    ...nouns.flatMap(({ lemma, tr }) => [lemma, tr.replace(/\(.*?\)/g, "")]),
  ];
  expect(nouns.length).toBeGreaterThan(20);
  for (const query of queries)
    expect([query, await find(app, query)]).toEqual([query, expect.arrayContaining([article.id])]);
});

test("a new article's words are found after a sync, and after a restart", async () => {
  const app = await launch();
  expect(await find(app, "zorbing")).toEqual([]);
  const put = [{ id: "new", main: "zorb", text: "", meanings: "" }];
  const edition = writeNextEdition([{ article: { ...article, id: "new" }, body }]);
  server.publish(editList(edition, "word-index", { version: EDITION.version + 1, put }));
  await app.syncLibrary();
  expect([await find(app, "zorbing"), await find(await launch(), "zorbing")]).toEqual([["new"], ["new"]]);
});
