import { createApi } from "@/server/api";
import { FAULTS, startStandIn, type StandIn } from "@/server/stand-in";
import { device } from "@/testing/fakes/device";
import { launch } from "@/testing/launch";
import { articleAt, ARTICLES, CATALOGUE_FOLDER, EDITION } from "@/testing/library";
import { writeNextEdition } from "@/testing/next-edition";

const free = articleAt("B1", 1);
const premium = articleAt("B2", 4);
const another = articleAt("B2", 5);
const reworded = ({ article, body }: typeof free) => ({
  article,
  body: { ...body, sentences: body.sentences.map((sentence) => ({ ...sentence, tr: "Yeni." })) },
});
const nextEdition = createApi(writeNextEdition([reworded(free), reworded(premium)], [another.article.id]));

let server: StandIn;
beforeEach(async () => {
  server = await startStandIn(createApi(CATALOGUE_FOLDER));
  process.env.EXPO_PUBLIC_CATALOGUE_URL = server.url;
});
afterEach(() => {
  server.close();
  jest.restoreAllMocks();
});

test("with no server, the whole catalogue is listed and free articles open", async () => {
  server.close();
  const app = await launch();
  await app.syncLibrary();
  expect(app.useCatalogue.getState()).toMatchObject({ refresh: "failed", catalogue: { articles: ARTICLES } });
  expect([await app.openBody(free.article), await app.openBody(premium.article)]).toEqual([
    free.body,
    undefined,
  ]);
});

test("an opened or downloaded article is kept in the document folder", async () => {
  const app = await launch();
  await app.openBody(premium.article);
  await app.download([another.article]);
  server.close();
  const restarted = await launch();
  expect([await restarted.openBody(premium.article), await restarted.openBody(another.article)]).toEqual([
    premium.body,
    another.body,
  ]);
  expect([...device.files.keys()]).toEqual(
    Array(2).fill(expect.stringMatching(/documents\/catalogue\/[\w-]+\.v\d+\.\w+\.json$/)),
  );
});

test("a new edition updates stored articles, drops withdrawn ones, and outlives a restart", async () => {
  const app = await launch();
  await app.download([premium.article]);
  server.setSite(nextEdition);
  await app.syncLibrary();
  server.close();

  const restarted = await launch();
  const { catalogue } = restarted.useCatalogue.getState();
  expect([catalogue.version, catalogue.articles.length]).toEqual([EDITION.version + 1, ARTICLES.length - 1]);
  for (const { article } of [free, premium])
    expect((await restarted.storedBody(article.id))?.sentences[0]?.tr).toBe("Yeni.");
  expect(device.files.size).toBe(3);
});

test.each(FAULTS)("the cache survives %s on every call", async (fault) => {
  const app = await launch();
  await app.download([premium.article]);
  const files = new Map(device.files);
  const { catalogue } = app.useCatalogue.getState();
  server.setSite(nextEdition);
  server.setFault(fault);
  if (fault === "timeout" || fault === "stalled") {
    const realTimeout = setTimeout;
    jest
      .spyOn(globalThis, "setTimeout")
      .mockImplementation((work, ms) => realTimeout(work, ms === 10_000 ? 50 : ms));
  }

  const uncached = articleAt("C1", 9).article;
  await app.refreshCatalogue();
  expect(app.useCatalogue.getState().refresh).toBe("failed");
  expect(app.useCatalogue.getState().catalogue).toBe(catalogue);
  expect(await app.openBody(uncached)).toBeUndefined();
  expect(await app.openBody({ ...premium.article, version: EDITION.version + 1 })).toEqual(premium.body);
  await app.download([uncached]);
  expect(app.useDownloads.getState().states.get(uncached.id)).toBe("failed");
  expect(device.files).toEqual(files);

  jest.restoreAllMocks();
  server.setFault();
  await app.download([uncached]);
  expect([
    app.useDownloads.getState().states.size,
    app.useCatalogue.getState().stored.has(uncached.id),
  ]).toEqual([0, true]);
});

test.each([
  ["expands past the limit", { "article.json": Buffer.from(JSON.stringify(premium.body) + " ".repeat(3e6)) }],
  ["holds only another path", { "../article.json": Buffer.from(JSON.stringify(premium.body)) }],
  ["holds another article", { "article.json": Buffer.from(JSON.stringify(another.body)) }],
])("a bundle with a good checksum that %s is refused", async (_, entries) => {
  server.setSite(createApi(writeNextEdition([{ ...premium, entries }])));
  const app = await launch();
  await app.refreshCatalogue();
  await app.download([premium.article]);
  expect(app.useDownloads.getState().states.get(premium.article.id)).toBe("failed");
  expect([...device.files.keys()]).toEqual([expect.stringMatching(/catalogue\.changes\.jsonl$/)]);
});

test("a damaged article file is dropped and fetched again", async () => {
  await (await launch()).download([premium.article]);
  for (const uri of device.files.keys()) device.files.set(uri, "{");
  expect(await (await launch()).openBody(premium.article)).toEqual(premium.body);
});

test("a download that can't be written leaves nothing that counts as downloaded", async () => {
  const app = await launch();
  device.beforeWrite = (uri) => {
    if (uri.includes("documents")) throw new Error("full");
  };
  await app.download([premium.article]);
  expect(app.useDownloads.getState().states.get(premium.article.id)).toBe("failed");
  expect((await launch()).useCatalogue.getState().stored.has(premium.article.id)).toBe(false);
});

test("cancelling stops what has not begun", async () => {
  const app = await launch();
  const downloading = app.download(ARTICLES);
  app.cancelDownloads(ARTICLES);
  await downloading;
  expect([device.files.size, app.useDownloads.getState().states.size]).toEqual([3, 0]);
});
