import { savedWords } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { expect, test } from "./support/app";

const { body } = articleAt("B1", 1);

test("with nothing saved, a word is looked up by its inflection or its Turkish, saved and reviewed", async ({
  app,
}) => {
  await app.open("/words");
  for (const query of ["ortaya cikarmak", "revealed"]) {
    await app.id("search").fill(query);
    await expect(app.id("sense-row-reveal.v")).toBeVisible();
  }
  await app.tap("save-reveal");
  await expect(app.id("word-row-reveal")).toContainText("Box 1");
  await expect(app.id("sense-row-reveal.v")).toHaveCount(0);
  await app.tap("open-flashcards", "card-flip");
  await expect(app.id("flashcard")).toContainText("ortaya çıkarmak");
});

test("a row opens into the whole entry, and it and the card show the dictionary's present wording", async ({
  app,
}) => {
  const word = body.keyWords[0]!;
  await app.open("/words", ...savedWords(body, 1, {}, { tr: "eski anlam" }));
  const row = app.id(`word-row-${word.lemma}`);
  await expect(row).toContainText(word.tr);
  await app.tap("word-more");
  for (const text of [word.exampleTr!, word.synonymsEn[0]!, body.sentences[word.sentenceIndex]!.en])
    await expect(row).toContainText(text);
  await app.tap("open-flashcards", "card-flip");
  await expect(app.id("flashcard")).toContainText(word.tr);
  await expect(app.text("eski anlam")).toHaveCount(0);
});

test("ordinary words saved from the page are drilled in Mini Challenge", async ({ app }) => {
  const sentence = body.sentences[2]!;
  const glosses = sentence.words
    .map(({ spans, senseId }) => ({ offset: spans[0]![0], ...body.senses.find(({ id }) => id === senseId)! }))
    .filter(({ pos }) => pos === "noun" || pos === "adjective");
  await app.open(`/article/${body.id}`);
  for (const { offset, tr } of glosses) {
    await app.tapWord(sentence.index, offset);
    await expect(app.id("word-meaning")).toHaveText(tr);
    await app.tap("word-save");
  }
  await expect.poll(async () => (await app.rows("words")).length).toBe(glosses.length);
  await app.page.goto("/challenge");
  await app.tap("challenge-start");
  await expect(app.id("challenge-progress")).toHaveText("1/10");
  const options = await app.id(/^challenge-option-/).allTextContents();
  expect(glosses.some(({ lemma, tr }) => options.includes(lemma) || options.includes(tr))).toBe(true);
});
