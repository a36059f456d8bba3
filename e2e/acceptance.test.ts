import { hasRead, savedWords, studied } from "@/testing/learner";
import { articleAt, ARTICLES } from "@/testing/library";
import { expect, test } from "./support/app";

const open = articleAt("B1", 1);
const { article, body } = open;
const url = `/article/${article.id}`;
const DAY = 86_400_000;

test("1. a fresh install onboards at B1 with 20 minutes", async ({ app }) => {
  await app.onboard();
  await expect(app.text("0/20 min")).toBeVisible();
  await expect(app.id(/^recommended-/)).toHaveCount(5);
  await expect(app.id(/^recommended-/).getByText(/^B[12]$/)).toHaveText(["B1", "B1", "B1", "B2", "B2"]);
  await app.tap("tab-words");
  await expect(app.text("Save words while reading to review them here.")).toBeVisible();
});

for (const api of ["up", "down"]) {
  test(`2. tapping sentence 3 shows its Turkish, with the API ${api}`, async ({ app, page }) => {
    if (api === "down")
      await page.route(/\/(catalogue|articles)/, (route) => route.abort("connectionrefused"));
    await app.onboard();
    await app.tap("tab-library");
    await expect(app.id("refresh-note")).toHaveCount(api === "down" ? 1 : 0);
    await app.tap(`article-row-${article.id}`);
    await app.tapSentence(2);
    await expect(app.id("sentence-meaning")).toHaveText(body.sentences[2]!.tr);
    await expect(app.id("sentence-meaning")).toBeInViewport({ ratio: 1 });
  });
}

test("3. a saved word is in box 1 and due now, and saving it again shows a toast", async ({ app }) => {
  const word = body.keyWords[0]!;
  await app.open(url);
  await app.tap(`key-word-${word.id}`, "word-save");
  await expect(app.id("word-save")).toContainText("Saved");
  await app.tap("word-save");
  await expect(app.id("toast")).toContainText("is already saved");
  await app.tap("sheet-close", "back", "tab-words");
  await expect(app.id(/^word-row-/)).toHaveCount(1);
  await expect(app.id(`word-row-${word.lemma}`)).toContainText("Box 1 · Due now");
});

test("4. Play article speaks and highlights each sentence, and Pause stops it", async ({ app, page }) => {
  await app.giveVoice();
  await app.open(url);
  await app.button("Play article").click();
  await expect.poll(() => app.saying()).toEqual({ text: body.sentences[0]!.en, rate: 1 });
  await page.evaluate("fakeVoice.finish()");
  await expect(page.locator("[aria-current]")).toHaveText(body.sentences[1]!.en);
  await app.tap("speech-rate");
  await expect.poll(() => app.saying()).toEqual({ text: body.sentences[1]!.en, rate: 1.25 });
  await app.button("Pause").click();
  await page.evaluate("fakeVoice.sendLateDone()");
  await expect(app.button("Play article")).toBeVisible();
  expect(await app.saying()).toBeUndefined();
  await expect(page.locator("[aria-current]")).toHaveText(body.sentences[1]!.en);
});

test("5. four right out of five scores 80%, completes the article and sets the success rate", async ({
  app,
}) => {
  await app.open("/library");
  await app.tap(`article-row-${article.id}`, "take-test");
  await app.takeTest(body, 4);
  await expect(app.id("test-score")).toHaveText("80%");
  await expect(app.text(body.questions[4]!.explanation)).toBeVisible();
  await app.tap("test-done", "tab-library");
  await expect(app.id(`article-row-${article.id}`)).toContainText("Completed · best 80%");
  await app.tap("tab-profile");
  await expect(app.id("success-rate")).toHaveText("80%");
});

test("6. Knew it moves a card from box 2 to box 3, due in 3 days", async ({ app, page }) => {
  await page.clock.install({ time: new Date("2030-05-10T12:00+03:00") });
  await app.open("/words", ...savedWords(body, 1, { box: 2, dueAt: 0 }));
  await app.tap("open-flashcards", "flashcard");
  await expect(app.id("flashcard")).toContainText(body.keyWords[0]!.tr);
  await app.button("Knew it").click();
  await expect(app.id("nothing-due")).toContainText("13 May");
  await app.tap("back");
  await expect(app.id(/^word-row-/)).toContainText("Box 3 · Due 13 May");
});

test("7. with two saved words, Mini Challenge asks ten questions on read articles' key words", async ({
  app,
}) => {
  await app.open("/words", ...savedWords(body, 2), ...hasRead(open));
  await app.tap("open-challenge");
  await expect(app.id("challenge-source")).toContainText("key words of articles you have read");
  await app.tap("challenge-start");
  await app.playRound(body, "+-+-+-+-+-");
  await expect(app.id("challenge-score")).toHaveText("5/10");
});

test("8. study on 3 of the last 7 days shows 3 bars and 43%", async ({ app, page }) => {
  const now = Date.parse("2030-05-10T12:00+03:00");
  await page.clock.install({ time: now });
  await app.open("/profile", ...[0, 2, 6, 7].map((days) => studied(now - days * DAY, 300)));
  await expect(app.id("pulse-chart").getByTestId("pulse-active")).toHaveCount(3);
  await expect(app.id("pulse-chart")).toContainText("43% regularity");
});

test("9. the fourth B2 article opens Paywall, and opens after a purchase", async ({ app }) => {
  const locked = articleAt("B2", 4);
  await app.open("/library");
  await app.tap("level-B2", `article-row-${locked.article.id}`);
  await expect(app.text("No money is taken")).toBeVisible();
  await app.tap("paywall-buy");
  await expect(app.id("sentence-0")).toHaveText(locked.body.sentences[0]!.en);
  await app.tap("back");
  await expect(app.id(`downloaded-${locked.article.id}`)).toBeVisible();
});

test("10. offline, the Library lists only downloaded articles under a banner", async ({ app, context }) => {
  await app.open("/");
  await app.id("home").waitFor();
  await context.setOffline(true);
  await app.tap("tab-library");
  await expect(app.id("offline-banner")).toBeVisible();
  await expect(app.id(/^article-row-/)).toContainText(
    ARTICLES.filter(({ level, isPremium }) => level === "B1" && !isPremium).map(({ title }) => title),
  );
  await expect(app.id(/^article-row-/)).toHaveCount(3);
  await app.tap(`article-row-${article.id}`);
  await expect(app.id("sentence-0")).toBeVisible();
});

test("11. one completed article puts First article in the Archive with today's date", async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date("2030-05-10T12:00+03:00") });
  await app.open(`${url}/test`);
  await app.takeTest(body, 2);
  await expect(app.text("Achievement earned: First article")).toBeVisible();
  await app.tap("test-done", "tab-profile", "open-achievements");
  await expect(app.id("archive")).toContainText("First article10 May 2030");
});
