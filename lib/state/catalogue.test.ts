import { createApi } from "@/server/api";
import { FAULTS } from "@/server/stand-in";
import { device } from "@/testing/fakes/device";
import { launch } from "@/testing/launch";
import { articleAt, ARTICLES, EDITION } from "@/testing/library";
import { writeNextEdition } from "@/testing/next-edition";
import { serveCatalogue } from "@/testing/serve-catalogue";

const free = articleAt("B1", 1);
const premium = articleAt("B2", 4);
const another = articleAt("B2", 5);
const reworded = ({ article, body }: typeof free) => ({
  article,
  body: { ...body, sentences: body.sentences.map((sentence) => ({ ...sentence, tr: "Yeni." })) },
});
const nextEdition = createApi(writeNextEdition([reworded(free), reworded(premium)], [another.article.id]));

const server = serveCatalogue();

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

  const uncached = articleAt("C1", 4).article;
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

test("cancelling one level leaves another's downloads running", async () => {
  const app = await launch();
  const atLevel = (wanted: string) =>
    ARTICLES.filter(({ level, isPremium }) => level === wanted && isPremium);
  const downloading = app.download([...atLevel("B1"), ...atLevel("B2"), ...atLevel("C1")]);
  app.cancelDownloads(atLevel("B2"));
  await downloading;
  const { stored } = app.useCatalogue.getState();
  expect([...atLevel("B2"), ...atLevel("C1")].filter(({ id }) => stored.has(id))).toEqual(atLevel("C1"));
});

test.each([
  ["a build of the app unzips with the native library", "bare", 1],
  ["Expo Go, which lacks that library, unzips in memory", "storeClient", 0],
])("%s", async (_, executionEnvironment, nativeCalls) => {
  const app = await launch();
  Object.assign(jest.requireActual("expo-constants").default, { executionEnvironment });
  const unzip = jest.spyOn(jest.requireMock("react-native-zip-archive"), "unzip");
  await app.download([premium.article]);
  expect(await app.storedBody(premium.article.id)).toEqual(premium.body);
  expect([unzip.mock.calls.length, device.files.size]).toEqual([nativeCalls, 1]);
});

test("a reply that stalls is given up after 10 s, even by a fetch that no longer heeds its signal", async () => {
  const app = await launch();
  const cancel = jest.fn();
  jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response(new ReadableStream({ cancel })));
  jest.useFakeTimers();
  const states = [];
  void app.refreshCatalogue();
  for (const ms of [9_999, 1]) {
    await jest.advanceTimersByTimeAsync(ms);
    states.push(app.useCatalogue.getState().refresh);
  }
  jest.useRealTimers();
  expect([states, cancel.mock.calls.length]).toEqual([["running", "failed"], 1]);
});
