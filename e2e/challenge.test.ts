import type { Change } from "@/lib/rules/records";
import { savedWords } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { expect, test } from "./support/app";

const { article, body } = articleAt("B1", 1);
const words = savedWords(body, 10, { box: 2 });

test("a whole round plays offline, writes one Attempt, and its drill changes no rate", async ({
  app,
  context,
}) => {
  await app.open("/words", ...words);
  await app.tap("open-challenge");
  await context.setOffline(true);
  await expect(app.id("challenge-source")).toContainText("your 10 saved words");
  await app.tap("challenge-start");
  await app.playRound(body, "+++-++++-+");
  await expect(app.id("challenge-result")).toContainText(
    /8\/10\d+Points4Longest streak.*New best score!.*First challenge/,
  );
  await expect(app.id("challenge-review")).toHaveCount(10);

  await app.tap("review-sentence");
  await expect(app.id("sentence-meaning")).toBeVisible();
  await app.tap("back", "challenge-drill");
  await app.playRound(body, "+-");
  await expect(app.id("challenge-score")).toHaveText("1/2");
  expect(await app.rows("attempts")).toMatchObject([{ kind: "challenge", correct: 8, total: 10 }]);
  expect((await app.rows("words")).map(({ box }) => box)).toEqual(Array(10).fill(2));

  await app.tap("back", "open-challenge");
  await expect(app.id("challenge-best")).toHaveText("8/10");
  await expect(app.id("recent-scores")).toHaveText("8/10");
  await expect(app.id("hardest-words")).toContainText("missed 2×");
  await app.tap("back", "tab-profile");
  await expect(app.id("success-rate")).toHaveText("80%");
});

test("a wrong answer by key waits and teaches, and a time-out does too", async ({ app, page }) => {
  await app.giveVoice();
  await page.clock.install();
  await app.open("/challenge", ...words);
  await app.tap("challenge-start");
  const { word, right } = await app.quizQuestion(body);
  await page.keyboard.press(String(((right + 1) % 4) + 1));
  await expect(app.id(`challenge-option-${right}`)).toHaveAccessibleName(/, Right$/);
  for (const text of [
    word.lemma,
    word.tr,
    word.pattern ?? "",
    "Your choice",
    body.sentences[word.sentenceIndex]!.en,
    body.sentences[word.sentenceIndex]!.tr,
  ])
    await expect(app.id("challenge-lesson")).toContainText(text);
  await expect(app.id("challenge-next")).toBeFocused();
  await app.tap("listen");
  await expect.poll(async () => (await app.saying())?.text).toBe(word.lemma);
  await page.clock.fastForward(60_000);
  await expect(app.id("challenge-progress")).toHaveText("1/10");
  await app.id("challenge-next").press("Enter");
  await expect(app.id("challenge-progress")).toHaveText("2/10");
  await page.clock.fastForward(15_000);
  await expect(app.id("challenge-lesson")).toContainText("Time ran out.");
});

test("the question is hidden while the page is in the background", async ({ app, page }) => {
  const setVisibility = (value: string) =>
    page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  await page.clock.install();
  await app.open("/challenge", ...words);
  await app.tap("challenge-start");
  await setVisibility("hidden");
  await expect(app.id("challenge-prompt")).toHaveCount(0);
  await page.clock.fastForward("05:00");
  await setVisibility("visible");
  await expect(app.id("challenge-prompt")).toBeVisible();
  await expect(app.id("challenge-lesson")).toHaveCount(0);
});

for (const from of ["/words", "/challenge"]) {
  test(`quitting a round opened from ${from} asks first and keeps the answers given`, async ({ app }) => {
    await app.open(from, ...words);
    if (from === "/words") await app.tap("open-challenge");
    await app.tap("challenge-start");
    await app.playRound(body, "+-", 10);
    await app.tap("back");
    await app.button("Stay").click();
    await expect(app.id("challenge-progress")).toHaveText("3/10");
    await app.tap("back", "leave", "tab-profile");
    await expect(app.id("success-rate")).toHaveText("50%");
  });
}

test("Key Words starts an untimed round on its article, which sets no best score and offers Save", async ({
  app,
}) => {
  await app.open(`/article/${article.id}/words`);
  await app.tap("article-challenge");
  await expect(app.id("challenge-source")).toContainText(article.title);
  await app.tap("pace-untimed", "challenge-start");
  await expect(app.id("challenge-seconds")).toHaveCount(0);
  await app.playRound(body, "+---------");
  await app.tap(`save-${body.keyWords[3]!.lemma}`);
  await expect.poll(() => app.rows("words")).toMatchObject([{ lemma: body.keyWords[3]!.lemma }]);
  expect(await app.rows("totals")).toEqual([expect.not.objectContaining({ best: expect.anything() })]);
  await app.tap("challenge-again");
  await expect(app.id("challenge-progress")).toHaveText("1/10");
});

test("words missed in an article's round can be practised and saved, and Untimed is remembered", async ({
  app,
  page,
}) => {
  await app.open(`/challenge?article=${article.id}`, ...savedWords(articleAt("A2", 1).body, 4));
  await app.tap("pace-untimed", "challenge-start");
  const { word } = await app.quizQuestion(body);
  await app.playRound(body, "-", 10);
  await page.goto("/challenge");
  await expect(app.id("pace-untimed")).toBeChecked();
  await app.tap("challenge-hardest");
  await app.playRound(body, "+");
  await app.tap("challenge-decks", `save-${word.lemma}`);
  await expect
    .poll(() => app.rows("words"))
    .toContainEqual(
      expect.objectContaining({
        lemma: word.lemma,
        senses: [expect.objectContaining({ source: expect.objectContaining({ articleId: article.id }) })],
      }),
    );
});

test("a first Mixed round plays offline, teaches each miss, and leaves it waiting in its deck", async ({
  app,
  context,
}) => {
  await app.open("/words");
  await app.tap("open-challenge");
  await context.setOffline(true);
  await app.tap("challenge-deck-mixed", "challenge-start");
  const missed = [];
  for (let at = 1; at <= 10; at += 1) {
    await expect(app.id("challenge-progress")).toHaveText(`${at}/10`);
    const { drill, right, options } = await app.drillQuestion();
    if (drill.kind !== "completion") {
      await app.tap(`challenge-option-${right}`);
      continue;
    }
    const wrong = (right + 1) % 4;
    await app.tap(`challenge-option-${wrong}`);
    for (const text of [drill.en, drill.tr, drill.optionNotes[drill.options.indexOf(options[wrong]!)]!])
      await expect(app.id("challenge-lesson")).toContainText(text);
    await app.tap("review-sentence");
    await expect(app.id("sentence-meaning")).toHaveText(drill.tr);
    await app.tap("back", "challenge-next");
    missed.push(drill.id);
  }
  await expect(app.id("challenge-score")).toHaveText("7/10");
  await app.tap("challenge-decks");
  await expect(app.id("challenge-deck-completion")).toContainText("0% right lately · 3 misses waiting");
  await expect(app.id("challenge-best")).toHaveCount(0);

  await app.tap("challenge-start");
  const { drill, right } = await app.drillQuestion();
  expect(missed).toContain(drill.id);
  expect(Number(await app.id("challenge-seconds").textContent())).toBeGreaterThan(30);
  await app.tap(`challenge-option-${right}`, "back", "leave", "tab-profile");
  await expect(app.id("success-rate")).toHaveText("73%");
});

test("the weakest deck is suggested", async ({ app }) => {
  const played = (key: string, rights: number): Change => ({
    table: "decks",
    key,
    row: { rounds: 1, recent: Array.from({ length: 10 }, (_, at) => at < rights) },
  });
  await app.open("/challenge", played("linker", 8), played("translation", 4));
  await expect(app.id("challenge-deck-translation")).toContainText("Suggested40% right lately");
  await expect(app.id("weakest-deck")).toHaveCount(1);
});

test("with no words, the empty state leads to an article", async ({ app }) => {
  await app.open("/challenge");
  await app
    .id("challenge-empty")
    .getByTestId(/^suggested-/)
    .click();
  await expect(app.id("sentence-0")).toBeVisible();
});
