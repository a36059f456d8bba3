import { markOf } from "@/lib/rules/edition";
import { editList } from "@/testing/edit-list";
import { device } from "@/testing/fakes/device";
import { launch } from "@/testing/launch";
import { articleAt, ARTICLES, CATALOGUE_FOLDER, EDITION } from "@/testing/library";
import { writeNextEdition } from "@/testing/next-edition";
import { serveCatalogue } from "@/testing/serve-catalogue";

type App = Awaited<ReturnType<typeof launch>>;

const server = serveCatalogue();
const NEXT = EDITION.version + 1;
const free = articleAt("B1", 1);
const premium = articleAt("B2", 4);
const another = articleAt("B2", 5);

const saying = (text: string, { article, body }: typeof free) => ({
  article: { ...article, title: text },
  body: { ...body, sentences: body.sentences.map((sentence) => ({ ...sentence, tr: text })) },
});
const listed = (app: App) => app.useCatalogue.getState().catalogue.articles;
const fileNames = () => [...device.files.keys()].map((uri) => uri.split("/").at(-1));
const fileOf = (part: string) => [...device.files.keys()].find((uri) => uri.includes(part))!;

async function syncedWith(folder: string, app?: App) {
  server.publish(folder);
  const running = app ?? (await launch());
  await running.syncLibrary();
  expect(running.useCatalogue.getState().refresh).toBe("idle");
  return running;
}

describe("what a later publisher adds", () => {
  test("an entry with unknown values arrives beside a good one, and the cache keeps what the app can't read", async () => {
    const strange = {
      topic: "sport",
      structures: ["passive", "chiasmus"],
      examTags: ["IELTS"],
      audio: "a.mp3",
    };
    const put = [
      { ...premium.article, id: "good" },
      { ...premium.article, id: "strange", ...strange },
      { ...premium.article, id: "unreadable", level: "D1" },
    ];
    await syncedWith(editList(writeNextEdition([]), "catalogue", { version: NEXT, put }));

    const app = await launch();
    expect(app.listedArticle("good")).toEqual({ ...put[0], version: NEXT });
    expect(app.listedArticle("strange")).toMatchObject({
      topic: "society",
      structures: ["passive"],
      examTags: [],
    });
    expect(listed(app)).toHaveLength(ARTICLES.length + 2);
    expect(device.files.get(fileOf("catalogue.changes"))).toMatch(/"sport".*"a\.mp3".*"D1"/);
  });

  test("an article opens without the parts that are unknown, and its file keeps them", async () => {
    const { sentences, keyWords, questions } = premium.body;
    const options = ["a", "b", "c", "d"];
    const drill = { id: "d", prompt: "", options, optionNotes: options, correctIndex: 0, en: "", tr: "" };
    const body = {
      ...premium.body,
      audio: "a.mp3",
      sentences: sentences.map((sentence) => ({ ...sentence, note: { structure: "chiasmus", text: "" } })),
      keyWords: [...keyWords, { ...keyWords[0], pos: "clitic" }],
      questions: [...questions, { ...questions[0], type: "essay" }],
      drills: [
        { ...drill, kind: "dictation" },
        { ...drill, kind: "linker" },
      ],
    };
    const app = await syncedWith(writeNextEdition([{ ...premium, body: body as never }]));
    await app.download([app.listedArticle(premium.article.id)!]);

    const opened = await app.storedBody(premium.article.id);
    expect(opened).toMatchObject({ keyWords, questions, drills: [{ kind: "linker" }] });
    expect(opened?.sentences.map(({ en, note }) => [en, note])).toEqual(
      sentences.map(({ en }) => [en, undefined]),
    );
    expect(device.files.get(fileOf(premium.article.id))).toMatch(/dictation.*a\.mp3/);
  });
});

describe("after a bad release", () => {
  const bad = writeNextEdition([saying("Bad", free), saying("Bad", premium)], [another.article.id]);
  const madeAgain = () => writeNextEdition([saying("Good", premium)]);
  const madeAgainAndOn = editList(madeAgain(), "catalogue", {
    version: NEXT + 1,
    put: [articleAt("C1", 4).article],
  });

  test.each([
    ["goes back", CATALOGUE_FOLDER, EDITION.version, premium.body.sentences[0]!.tr],
    ["makes the version again", madeAgain(), NEXT, "Good"],
    ["makes it again and goes on", madeAgainAndOn, NEXT + 1, "Good"],
  ])("the app follows a server that %s", async (_, folder, version, premiumText) => {
    const first = await launch();
    await first.download([premium.article]);
    await syncedWith(bad, first);
    expect((await first.storedBody(free.article.id))?.sentences[0]?.tr).toBe("Bad");
    await syncedWith(folder, first);

    for (const app of [first, await launch()]) {
      expect(app.useCatalogue.getState().catalogue.version).toBe(version);
      expect(listed(app).map(({ id }) => id)).toEqual(ARTICLES.map(({ id }) => id));
      expect(app.listedArticle(free.article.id)?.title).toBe(free.article.title);
      expect(await app.storedBody(free.article.id)).toEqual(free.body);
      expect((await app.storedBody(premium.article.id))?.sentences[0]?.tr).toBe(premiumText);
    }
  });

  test("the app follows a server that goes back behind its own pack", async () => {
    const older = editList(writeNextEdition([], [free.article.id]), "catalogue", {
      version: EDITION.version - 1,
    });
    await syncedWith(older);
    expect((await launch()).listedArticle(free.article.id)).toBeUndefined();
  });
});

test("a damaged copy that an HTTP cache has kept does not outlast the fault", async () => {
  const realFetch = fetch;
  const cache = new Map<unknown, Response>();
  jest.spyOn(globalThis, "fetch").mockImplementation(async (url, options) => {
    const response = cache.get(url) ?? (await realFetch(url, options));
    if (response.headers.get("Cache-Control")?.includes("immutable")) cache.set(url, response);
    return response.clone();
  });
  const app = await launch();
  server.setFault("corrupt", /^\/articles/);
  await app.download([premium.article]);
  expect([
    app.useDownloads.getState().states.get(premium.article.id),
    await app.openBody(another.article),
  ]).toEqual(["failed", undefined]);

  server.setFault();
  await app.download([premium.article]);
  expect([await app.storedBody(premium.article.id), await app.openBody(another.article)]).toEqual([
    premium.body,
    another.body,
  ]);
});

test("an article corrected while the app is open downloads at the first try", async () => {
  const app = await launch();
  server.publish(writeNextEdition([saying("Corrected", premium)]));
  await app.download([premium.article]);
  expect(app.useDownloads.getState().states.size).toBe(0);
  expect((await app.storedBody(premium.article.id))?.sentences[0]?.tr).toBe("Corrected");
});

test("a withdrawn article's file goes, its progress stays, and the article made free in its place arrives", async () => {
  const fourth = articleAt("B1", 4);
  const app = await launch();
  await app.download([premium.article]);
  app.submitTest(premium, []);
  const madeFree = { ...fourth, article: { ...fourth.article, isPremium: false } };
  await syncedWith(writeNextEdition([madeFree], [premium.article.id, free.article.id]), app);

  expect(fileNames().filter((name) => !name?.includes(".changes."))).toEqual([
    expect.stringContaining(fourth.article.id),
  ]);
  expect(app.useRecords.getState().progress.get(premium.article.id)?.status).toBe("completed");
});

test.each([
  ["its head", (text: string) => `x${text}`],
  ["an entry", (text: string) => text.replace("[{", "[")],
  ["its end", (text: string) => text.slice(0, -9)],
])("a cache with damage to %s gives way to the pack, and is fetched again", async (_, damage) => {
  const edition = writeNextEdition([saying("New", premium)]);
  await syncedWith(edition);
  const file = fileOf("catalogue.changes");
  device.files.set(file, damage(String(device.files.get(file))));

  const app = await launch();
  expect(app.listedArticle(premium.article.id)?.title).toBe(premium.article.title);
  await syncedWith(edition, app);
  expect(app.listedArticle(premium.article.id)?.title).toBe("New");
});

test.each([
  ["a newer cache", NEXT, "New"],
  ["the pack, if the cache is no newer", EDITION.version, premium.article.title],
])("an updated app starts from %s", async (_, version, title) => {
  await syncedWith(writeNextEdition([saying("New", premium)]));
  const file = fileOf("catalogue.changes");
  const text = String(device.files.get(file));
  device.files.set(
    file,
    text.replace(/"pack":\d+/, '"pack":1').replace(/"version":\d+/, `"version":${version}`),
  );
  expect((await launch()).listedArticle(premium.article.id)?.title).toBe(title);
});

describe("the files of version 1.0", () => {
  const FOLDER = "file:///My%20App/documents/catalogue";
  const { id, keyWords, questions } = premium.body;
  const sentences = premium.body.sentences.map(({ words: _words, ...sentence }) => sentence);
  const store = (articleId: string) =>
    device.files.set(
      `${FOLDER}/${articleId}.v0.json`,
      JSON.stringify({ id: articleId, version: 0, sentences, keyWords, questions }),
    );

  test("a download opens offline, and is replaced once there is a connection", async () => {
    store(id);
    const app = await launch();
    app.useNetwork.setState({ online: false });
    expect(await app.openBody(premium.article)).toMatchObject({
      sentences,
      questions,
      drills: [],
      senses: [],
    });
    await app.syncLibrary();
    expect(fileNames()).toEqual([`${id}.v${premium.article.version}.${markOf(premium.article)}.json`]);
  });

  test("a download that is newer than the pack is still listed, until the server says otherwise", async () => {
    store("later");
    const articles = [...ARTICLES, { ...premium.article, id: "later", version: 0 }];
    device.files.set(
      `${FOLDER}/catalogue.json`,
      `${JSON.stringify({ version: NEXT, articles, removed: [] })}\n[]\n`,
    );
    const app = await launch();
    expect(await app.openBody(app.listedArticle("later")!)).toMatchObject({ sentences });
    expect(app.listedArticle(id)).toMatchObject(premium.article);

    await app.syncLibrary();
    expect([app.listedArticle("later"), fileNames()]).toEqual([undefined, ["catalogue.changes.jsonl"]]);
  });
});
