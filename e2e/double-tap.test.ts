import { savedWords } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { expect, test } from "./support/app";

const { body } = articleAt("B1", 1);

test("on Show the meaning, it grades nothing", async ({ app }) => {
  await app.open("/flashcards", ...savedWords(body, 1, { box: 5 }));
  await app.doubleTap(app.id("card-flip"), { across: 0.25 });
  await expect(app.id("card-source")).toBeVisible();
  expect(await app.rows("words")).toMatchObject([{ box: 5 }]);
});

test("on a word's bin, it deletes one word, and Undo restores two deliberate deletions", async ({ app }) => {
  await app.open("/words", ...savedWords(body, 4));
  const bin = app.button(/^Delete /).first();
  await app.doubleTap(bin);
  await expect(app.id(/^word-row-/)).toHaveCount(3);
  await app.press(bin);
  await expect(app.id(/^word-row-/)).toHaveCount(2);

  const [toast, buttons] = await Promise.all(
    ["toast", "open-flashcards"].map((id) => app.id(id).boundingBox()),
  );
  expect(toast!.y + toast!.height).toBeLessThanOrEqual(buttons!.y);
  await app.press(app.button("Undo"));
  await expect(app.id(/^word-row-/)).toHaveCount(4);
});

test("on Submit, it stays on the result", async ({ app }) => {
  await app.open(`/article/${body.id}/test`);
  for (const at of body.questions.keys()) await app.tap(`question-${at}-option-0`);
  await app.doubleTap(app.id("test-submit"));
  await expect(app.id("test-score")).toBeVisible();
});

test("in Mini Challenge, it answers nothing unseen and skips no lesson", async ({ app }) => {
  await app.open("/challenge", ...savedWords(body, 10));
  await app.doubleTap(app.id("challenge-start"));
  await app.tap(`challenge-option-${((await app.quizQuestion(body)).right + 1) % 4}`);
  await app.doubleTap(app.id("challenge-next"));
  await expect(app.id("challenge-progress")).toHaveText("2/10");
  await expect(app.id("challenge-lesson")).toHaveCount(0);
  expect(await app.rows("attempts")).toMatchObject([{ correct: 0, total: 1 }]);
});

test("on Next sentence, both taps count", async ({ app }) => {
  await app.open(`/article/${body.id}?sentence=${body.sentences[0]!.id}`);
  await app.doubleTap(app.id("sentence-next"));
  await expect(app.id("sentence-meaning")).toHaveText(body.sentences[2]!.tr);
});
