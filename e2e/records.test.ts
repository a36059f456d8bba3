import { onboarded, savedWords } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import version1 from "@/testing/records-v1.json";
import { App, expect, test } from "./support/app";

const { body } = articleAt("B1", 1);

test("onboarding keeps choices that are not the defaults", async ({ app, page }) => {
  await page.goto("/");
  await page.getByRole("radio", { name: /TOEFL/ }).click();
  await app.tap("onboarding-next", "onboarding-level-C1", "onboarding-next");
  await app.id("minutesGoal").fill("35");
  await app.id("articlesGoal").fill("3");
  await app.tap("onboarding-next");
  await expect(app.id("home")).toContainText(/0\/35 min.*0\/3 articles/);
  await expect(app.id(/^recommended-/).first()).toContainText("C1");
  expect(await app.rows("profile")).toMatchObject([{ exam: "TOEFL", level: "C1" }]);
});

test("work done in a second tab is kept when the first is used again", async ({ app, context }) => {
  await app.open(`/article/${body.id}`, ...savedWords(body, 1));
  await app.tapSentence(1);

  const second = new App(await context.newPage());
  await second.page.goto(`/article/${body.id}/test`);
  await second.takeTest(body, body.questions.length);
  await second.tap("test-done", "home-flashcards", "card-flip", "card-knew");
  await second.id("nothing-due").waitFor();

  await app.page.bringToFront();
  await app.tap("use-here");
  await app.tapSentence(3);
  await app.tap("back", "tab-profile");
  await expect(app.id("success-rate")).toHaveText("100%");
  await expect(second.id("use-here")).toBeVisible();
  expect(await app.rows("progress")).toMatchObject([{ status: "completed", bestScore: 100 }]);
  expect(await app.rows("words")).toMatchObject([{ box: 2 }]);
});

test("records of format 1 open, go into a downloaded backup, and come back after a reset", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await page.evaluate((stored) => void Object.assign(localStorage, stored), version1);
  await page.goto("/settings");
  const download = page.waitForEvent("download");
  await app.tap("backup-save");
  const file = await (await download).path();
  const words = await app.rows("words");
  expect(words).toHaveLength(4);

  await app.tap("open-reset");
  await app.id("reset-word").fill("sıfırla");
  await app.tap("reset-confirm");
  await app.id("onboarding-next").waitFor();
  await app.onboard();
  await app.tap("tab-profile", "open-settings");
  const picker = page.waitForEvent("filechooser");
  await app.tap("backup-restore");
  await (await picker).setFiles(file);
  await expect(app.id("backup-holdings")).toContainText("Saved words4");
  await app.tap("backup-confirm");
  await expect(app.id("toast")).toHaveText("Yedek geri yüklendi.");
  expect(new Set(await app.rows("words"))).toEqual(new Set(words));
  expect(await app.rows("entitlement")).toEqual([]);
});

test("Save all saves every key word, and Home says that they are due", async ({ app }) => {
  await app.open(`/article/${body.id}/words`, ...savedWords(body, 1));
  await app.tap("save-all", "back");
  await expect(app.id("home-flashcards")).toHaveText(`${body.keyWords.length} cards due`);
});

test("Words remembers its order, and its search stays in view after the last word", async ({ app, page }) => {
  await app.open("/words", onboarded(), ...savedWords(body, 1));
  await app.tap("open-sort", "sort-box");
  await expect.poll(() => app.rows("profile")).toMatchObject([{ wordSort: "box" }]);
  await page.reload();
  await expect(app.id("open-sort")).toHaveAccessibleName(/box/i);
  await app.id("search").fill(body.keyWords[0]!.lemma);
  await app.press(app.button(/^Delete /));
  await expect(app.id("search")).toHaveValue(body.keyWords[0]!.lemma);
  await expect(app.id(`sense-row-${body.keyWords[0]!.senseId}`)).toBeVisible();
});
