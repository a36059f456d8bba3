import type { Article } from "@/lib/rules/content";
import { hasRead, onboarded, savedWords, subscribed } from "@/testing/learner";
import { articleAt, ARTICLES } from "@/testing/library";
import { siteWithNextEdition } from "@/testing/next-edition";
import { expect, test, type App } from "./support/app";

const [first, second, third, fourth] = [1, 2, 3, 4].map((position) => articleAt("B1", position)) as [
  Open,
  Open,
  Open,
  Open,
];
type Open = ReturnType<typeof articleAt>;
const row = (app: App, { id }: Article) => app.id(`article-row-${id}`);

/** The list recycles its rows, so their order on screen is not their order in the page. */
async function expectListed(app: App, articles: Article[]) {
  const listed = () =>
    app
      .id(/^article-row-/)
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((shown) => shown.dataset.testid),
      );
  await expect
    .poll(async () => (await listed()).slice(0, 4))
    .toEqual(articles.slice(0, 4).map(({ id }) => `article-row-${id}`));
}

test("it opens at the learner's level, and a row says all that is needed to choose", async ({ app }) => {
  await app.open(
    "/library",
    ...savedWords(first.body, 3),
    ...hasRead(second, {}, 5),
    ...hasRead(third, { status: "completed", bestScore: 60 }),
  );
  await expect(app.id("level-B1")).toHaveAccessibleName("B1, 1 of 6 completed");
  await expect(app.id("level-summary")).toContainText("Suits YDT");
  const { title, summaryTr, estMinutes, examTags } = first.article;
  for (const text of [title, summaryTr, `${estMinutes} min`, ...examTags, "Teaches 3 of your words"])
    await expect(row(app, first.article)).toContainText(text);
  await expect(row(app, second.article)).toContainText("In progress");
  await expect(row(app, third.article)).toContainText("best 60%");
  await expect(app.id(`lock-${fourth.article.id}`)).toBeVisible();
  await app.tap("level-C2");
  await expectListed(
    app,
    ARTICLES.filter(({ level }) => level === "C2"),
  );
  await app.tap("open-filters", "filter-level-all", "show-results");
  await expectListed(app, ARTICLES);
  expect(await app.id(/^article-row-/).count()).toBeLessThan(15);
});

test("search finds words and grammar in both languages, and offers other levels", async ({ app }) => {
  await app.open("/library");
  for (const query of [
    "GOBEKLİ",
    first.article.summaryTr.toLocaleUpperCase("tr"),
    first.body.keyWords
      .slice(0, 3)
      .map(({ tr }) => tr)
      .join(" "),
  ]) {
    await app.id("search").fill(query);
    await expectListed(app, [first.article]);
  }
  for (const query of ["DEVRİK", "Inversion"]) {
    await app.id("search").fill(query);
    await expect(app.id("only-elsewhere")).toContainText("Nothing matches at B1");
    await expectListed(
      app,
      ARTICLES.filter(({ structures }) => structures.includes("inversion")),
    );
  }
  await app.id("search").fill("health");
  await app.tap("other-levels");
  for (const query of ["sağlık", "health"]) {
    await app.id("search").fill(query);
    await expect(row(app, articleAt("B2", 1).article)).toBeVisible();
  }
});

test("filters and sorting combine, and the empty state clears them", async ({ app }) => {
  await app.open("/library", ...hasRead(second));
  await app.tap("open-filters", "filter-status-in_progress", "show-results");
  await expectListed(app, [second.article]);
  await app.tap(
    "open-filters",
    "filter-status-all",
    "filter-exam-YÖKDİL",
    "filter-field-saglik",
    "filter-length-full",
    "filter-level-all",
    "show-results",
    "open-sort",
    "sort-longest",
  );
  await expectListed(
    app,
    ARTICLES.filter(({ topic, examLength }) => !examLength && ["health", "psychology"].includes(topic)).sort(
      (a, b) => b.wordCount - a.wordCount,
    ),
  );
  await app.tap("open-filters", "filter-topic-arts", "show-results");
  await expect(app.text("No articles match these filters.")).toBeVisible();
  await app.button("Clear filters").click();
  await expectListed(
    app,
    [...ARTICLES].sort((a, b) => b.wordCount - a.wordCount),
  );
});

test("filters and the scroll position survive a visit to the Reader", async ({ app, page }) => {
  const { article } = articleAt("B1", 3);
  await app.open("/library");
  await app.tap("open-filters", "filter-level-all", "filter-length-full", "show-results");
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(row(app, article)).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
  await row(app, article).hover();
  const before = await row(app, article).boundingBox();
  await row(app, article).click();
  await app.tap("back");
  await expect(app.id("open-filters")).toHaveAccessibleName("Filters, 1");
  await expect.poll(() => row(app, article).boundingBox()).toEqual(before);
});

test("a corrupt or cut-short download is discarded with Retry, and a whole level downloads", async ({
  app,
  page,
  context,
  standIn,
}) => {
  const { id } = fourth.article;
  await app.open(`${standIn.url}/library`, subscribed());
  for (const fault of ["corrupt", "cut-short"] as const) {
    standIn.setFault(fault, /bundle/);
    await app.tap(`download-${id}`);
    await expect(row(app, fourth.article)).toContainText("Download failed");
  }
  standIn.setFault();
  await page.route(/bundle/, (route) => setTimeout(() => void route.continue(), 100));
  await app.button("Retry").click();
  await app.id(`downloaded-${id}`).waitFor();
  await expect(app.id("download-all")).toHaveText(/\(2\)/);
  await app.tap("download-all");
  await expect(app.id("download-progress")).toContainText("of 6");
  await expect(app.id("download-progress")).toHaveCount(0);
  await page.reload();
  await app.id(`downloaded-${id}`).waitFor();
  await context.setOffline(true);
  await app.tap("open-filters");
  await expect(app.id("show-results")).toHaveText("Show 6");
  await app.tap("show-results", `article-row-${id}`);
  await expect(app.id("sentence-0")).toHaveText(fourth.body.sentences[0]!.en);
});

test("a damaged copy in the browser's cache does not outlast the fault", async ({ app, standIn }) => {
  const fifth = articleAt("B1", 5);
  await app.open(`${standIn.url}/library`, subscribed());
  standIn.setFault("corrupt", /^\/articles/);
  await app.tap(`download-${fourth.article.id}`);
  await expect(row(app, fourth.article)).toContainText("Download failed");
  standIn.setFault();
  await app.tap(`download-${fourth.article.id}`);
  await app.id(`downloaded-${fourth.article.id}`).waitFor();

  standIn.setFault("corrupt", /^\/articles/);
  await app.tap(`article-row-${fifth.article.id}`);
  await app.button("Retry").waitFor();
  standIn.setFault();
  await app.press(app.button("Retry"));
  await expect(app.id("sentence-0")).toHaveText(fifth.body.sentences[0]!.en);
});

test("after the connection drops, a word of a text is still found and its article opens", async ({
  app,
  page,
  context,
}) => {
  const fetched = ["texts", "search"].map((name) =>
    page.waitForEvent("requestfinished", (request) => request.url().includes(`/pack/${name}.`)),
  );
  await app.open("/library");
  await Promise.all(fetched);
  await context.setOffline(true);
  await app.id("search").fill("Monuments");
  await expectListed(app, [first.article]);
  await app.tap(`article-row-${first.article.id}`);
  await expect(app.id("sentence-0")).toHaveText(first.body.sentences[0]!.en);
});

test("a word index that could not be fetched is tried again at the next refresh", async ({ app, page }) => {
  await page.route(/pack\/search/, (route) => route.abort());
  await app.open("/library");
  await app.id("search").fill("monuments");
  await expect(app.text("No articles match these filters.")).toBeVisible();
  await page.unrouteAll();
  await app.tap("refresh");
  await expectListed(app, [first.article]);
});

test("Library and Profile both still count a completed article that is withdrawn", async ({
  app,
  standIn,
}) => {
  standIn.setSite(siteWithNextEdition([], [second.article.id]));
  await app.open(`${standIn.url}/library`, ...hasRead(second, { status: "completed" }));
  await row(app, first.article).waitFor();
  await expect(row(app, second.article)).toHaveCount(0);
  await expect(app.id("level-B1")).toContainText("1/6");
  await app.tap("tab-profile");
  await expect(app.id("completed-B1")).toContainText("1/6");
});

test("a changed article updates with its progress, and a withdrawn one leaves its words", async ({
  app,
  standIn,
}) => {
  await app.open(
    `${standIn.url}/library`,
    ...hasRead(first, { status: "completed", bestScore: 80 }),
    ...savedWords(second.body, 2, { box: 3 }),
    onboarded(),
  );
  await row(app, second.article).waitFor();
  const sentences = first.body.sentences.map((sentence) => ({
    ...sentence,
    tr: "Yeni çeviri.",
    phrases: [],
  }));
  standIn.setSite(
    siteWithNextEdition(
      [{ article: { ...first.article, title: "A new title" }, body: { ...first.body, sentences } }],
      [second.article.id],
    ),
  );
  await app.tap("refresh");
  await expect(row(app, first.article)).toContainText(/A new title.*best 80%/);
  await expect(row(app, second.article)).toHaveCount(0);
  await row(app, first.article).click();
  await app.tapSentence(1);
  await expect(app.id("sentence-meaning")).toHaveText("Yeni çeviri.");
  await app.tap("back", "tab-words");
  await expect(app.id(/^word-row-/)).toContainText(["Box 3", "Box 3"]);
});

test("a catalogue that hangs blocks nothing, and leaves a quiet note after 10 s", async ({
  app,
  page,
  standIn,
}) => {
  standIn.setFault("timeout");
  await page.clock.install();
  const asked = page.waitForRequest(/catalogue/);
  await app.open(`${standIn.url}/library`);
  await row(app, first.article).waitFor();
  await asked;
  await page.clock.fastForward(10_000);
  await expect(app.id("refresh-note")).toBeVisible({ timeout: 3000 });
});
