import { hasRead, onboarded, savedWords, subscribed } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { expect, test } from "./support/app";

const { article, body } = articleAt("B1", 1);
const locked = articleAt("B2", 4);
const lemmas = body.keyWords.map(({ lemma }) => lemma);

for (const language of ["tr", "en"] as const) {
  test(`saved words are found whatever the case or Turkish letters, in ${language}`, async ({ app }) => {
    const words = [
      ["impact", "etki"],
      ["climate", "iklim"],
      ["light", "ışık"],
    ].flatMap(([lemma, tr]) =>
      savedWords(body, 1, { lemma }, { tr, senseId: undefined }).map((change) => ({
        ...change,
        key: lemma!,
      })),
    );
    await app.open("/words", onboarded({ language }), ...words);
    for (const [query, lemma] of [
      ["İKLİM", "climate"],
      ["IŞIK", "light"],
      ["IMPACT", "impact"],
      ["isik", "light"],
      ["İmpact", "impact"],
    ]) {
      await app.id("search").fill(query!);
      await expect(app.id(/^word-row-/)).toContainText([lemma!]);
      await expect(app.id(/^word-row-/)).toHaveCount(1);
    }
  });

  test(`reset needs its typed word, in ${language}`, async ({ app }) => {
    await app.open("/settings", onboarded({ language }), ...savedWords(body, 2));
    await app.tap("open-reset", "reset-confirm");
    await expect(app.page.getByRole("alert")).toBeVisible();
    expect(await app.rows("words")).toHaveLength(2);
    await app.id("reset-word").fill(language === "tr" ? "sıfırla " : "Reset ");
    await app.tap("reset-confirm");
    await expect(app.id("onboarding-next")).toBeVisible();
    expect(await app.rows("words")).toEqual([]);
    await app.tap("onboarding-next", "onboarding-next", "onboarding-next");
    await expect(app.id("home")).toBeVisible();
  });
}

test("a word is deleted by swipe or by button, with Undo", async ({ app }) => {
  await app.open("/words", ...savedWords(body, 3, { box: 3 }));
  await app.drag(app.id(`word-row-${lemmas[2]}`), -170, 0);
  await expect(app.id(/^word-row-/)).toHaveCount(2);
  await app.button(`Delete ${lemmas[0]}`).click();
  await expect(app.id(/^word-row-/)).toHaveCount(1);
  await app.button("Undo").click();
  await expect(app.id(`word-row-${lemmas[0]}`)).toContainText("Box 3");
  await expect(app.id(`word-row-${lemmas[1]}`)).toBeInViewport({ ratio: 1 });
});

test("a missed card goes to the back of the queue, and the sitting is one Attempt", async ({ app }) => {
  await app.open("/flashcards", ...savedWords(body, 2, { box: 4 }));
  for (const [lemma, answer] of [
    [lemmas[0], "card-missed"],
    [lemmas[1], "card-knew"],
    [lemmas[0], "card-knew"],
  ]) {
    await expect(app.id("flashcard")).toContainText(lemma!);
    await app.tap("card-flip", answer!);
  }
  await expect(app.id("nothing-due")).toContainText("Next review");
  expect(await app.rows("attempts")).toMatchObject([{ kind: "flashcard", correct: 2, total: 3 }]);
});

test("the plan shows a bad value beside its field, loses nothing, and saves with a note on the web", async ({
  app,
}) => {
  await app.open("/profile");
  await app.tap("open-plan");
  for (const [field, value] of Object.entries({
    minutesGoal: "abc",
    articlesGoal: "0",
    reviewGoal: "30",
    reminderTime: "25:00",
  }))
    await app.id(field).fill(value);
  await app.tap("plan-save");
  await expect(app.page.getByRole("alert")).toHaveText([/from 5 to 120/, /such as 20:30/]);
  await app.tap("back");
  await app.button("Stay").click();
  await app.id("minutesGoal").fill("45");
  await app.id("reminderTime").fill("20.30");
  await app.tap("plan-save");
  await expect(app.id("plan-note")).toContainText("saved without a reminder");
  await app.tap("back");
  await expect(app.text(/^\d+\/\d+ (min|articles|cards)$/)).toHaveText(["0/45 min", "0/30 cards"]);
});

test("the fifth strong test offers the next level", async ({ app }) => {
  const strong = [2, 3, 4, 5].flatMap((position) =>
    hasRead(articleAt("B1", position), { status: "completed", bestScore: 80 }),
  );
  await app.open(`/article/${article.id}/test`, ...strong);
  await app.takeTest(body, 5);
  await app.button("Move up to B2").click();
  await expect(app.id(/^suggested-/)).toContainText("B2");
});

for (const path of ["", "/test", "/words"]) {
  test(`a link to a locked article${path} opens Paywall`, async ({ app }) => {
    await app.open(`/article/${locked.article.id}${path}`);
    await expect(app.id("paywall-buy")).toBeVisible();
  });
}

test("a cancelled, failed or offline purchase changes nothing", async ({ app, page, context }) => {
  const flip = (to: string) =>
    page.evaluate((value) => localStorage.setItem("sandbox-store:switch", value), to);
  await app.open("/profile");
  await flip("cancel");
  await app.tap("open-premium", "paywall-buy", "open-premium", "paywall-restore");
  await expect(app.id("paywall-problem")).toContainText("no active purchase");
  await flip("fail");
  await app.tap("paywall-buy");
  await expect(app.id("paywall-problem")).toContainText("Nothing has changed");
  await flip("");
  await context.setOffline(true);
  await app.tap("paywall-buy");
  await expect(app.id("paywall-problem")).toContainText("offline");
  expect((await app.rows("entitlement")).filter(({ premium }) => premium)).toEqual([]);
});

test("when Premium lapses its articles lock again, and progress and words stay", async ({ app, page }) => {
  await page.clock.install();
  await app.open(
    "/library",
    onboarded({ level: "B2" }),
    subscribed(),
    ...hasRead(locked),
    ...savedWords(locked.body, 2),
  );
  await app.id(`download-${locked.article.id}`).waitFor();
  await page.clock.fastForward(2 * 86_400_000);
  await expect(app.id(`lock-${locked.article.id}`)).toBeVisible();
  await expect(app.id(`article-row-${locked.article.id}`)).toContainText(/In progress.*Teaches 2/);
});

test("Settings changes the language, downloads everything, and can cancel that", async ({ app, page }) => {
  await app.open("/settings", subscribed());
  await page.route(/bundle/, (route) => setTimeout(() => void route.fallback().catch(() => undefined), 300));
  await app.tap("download-all");
  await app.button("Cancel").click();
  await app.id("download-all").waitFor();
  await page.unroute(/bundle/);
  await app.tap("download-all");
  await expect(app.text("All unlocked articles are downloaded.")).toBeVisible({ timeout: 60_000 });
  await page.getByRole("radio", { name: "Türkçe" }).click();
  await page.reload();
  await expect(app.text("Ayarlar")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "tr");
});

test("the browser's Back button keeps a test's answers, and asks before it drops an edited plan", async ({
  app,
  page,
}) => {
  await app.open(`/article/${article.id}`);
  await app.tap("take-test", "question-0-option-1");
  await page.evaluate("history.back()");
  await app.tap("take-test");
  await expect(app.id("question-0-option-1")).toBeChecked();

  await page.goto("/profile");
  await app.tap("open-plan");
  await app.id("minutesGoal").fill("45");
  await app.id("reviewGoal").fill("5");
  await page.evaluate("history.back()");
  await app.button("Stay").click();
  await expect(app.id("minutesGoal")).toHaveValue("45");
  await page.evaluate("history.back()");
  await app.tap("leave");
  await expect(page).toHaveURL(/\/profile$/);
});

test("a sheet of choices closes when its screen is left", async ({ app, page }) => {
  await app.open("/");
  await app.tap("tab-library", "open-filters");
  await page.goBack();
  await expect(app.id("home")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
