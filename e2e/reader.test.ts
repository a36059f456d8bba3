import { piecesText } from "@/lib/rules/sentence-layout";
import { packageArticle, serveArticles } from "@/publisher/package-article";
import { hasRead, onboarded, savedWords } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { siteWithNextEdition } from "@/testing/next-edition";
import { compiled } from "@/testing/sample-article";
import { expect, test, type App } from "./support/app";

const open = articleAt("C1", 1);
const { sentences, keyWords, questions } = open.body;
const url = `/article/${open.article.id}`;
const litTurkish = (app: App) => app.id("sentence-meaning").locator("[aria-current]");

async function expectAboveSheet(app: App, index: number) {
  await expect(async () => {
    const [sentence, sheet, page] = await Promise.all(
      [`sentence-${index}`, "reader-sheet", "article-page"].map((id) => app.id(id).boundingBox()),
    );
    // A page scrolls by whole pixels, and a line can start between two.
    expect(Math.round(sentence!.y)).toBeGreaterThanOrEqual(page!.y);
    expect(sentence!.y + sentence!.height).toBeLessThanOrEqual(sheet!.y);
  }).toPass({ timeout: 10_000 });
}

test("the sheet swaps in place by tap, button, arrow key and swipe, with the sentence kept above it", async ({
  app,
  page,
}) => {
  const showing = async (index: number) => {
    await expect(app.id("sentence-position")).toHaveText(`${index + 1} / ${sentences.length}`);
    await expect(app.id("sentence-meaning")).toHaveText(sentences[index]!.tr);
    await expectAboveSheet(app, index);
  };
  await app.open(url);
  await app.tapSentence(0);
  await expect(app.id("sentence-previous")).toBeDisabled();
  await app.tapSentence(1);
  await showing(1);
  await app.tap("sentence-next");
  await showing(2);
  await page.keyboard.press("ArrowRight");
  await showing(3);
  await app.drag(app.id("sentence-meaning"), 140, 0);
  await showing(2);
  await app.drag(app.id("sentence-meaning"), -140, 0);
  await showing(3);
  for (let index = 3; index < sentences.length; index += 1) await page.keyboard.press("ArrowRight");
  await showing(sentences.length - 1);
});

test("the sheet closes by button, Escape and swipe", async ({ app, page }) => {
  await app.open(url);
  for (const close of [
    () => app.tap("sheet-close"),
    () => page.keyboard.press("Escape"),
    () => app.drag(app.id("sentence-position"), 0, 330),
  ]) {
    await app.tapSentence(1);
    await close();
    await expect(app.id("reader-sheet")).toHaveCount(0);
    await expect(page.locator("[aria-current]")).toHaveCount(0);
  }
});

test("the last of two quick requests decides whether the sheet is up", async ({ app, page }) => {
  await app.open(url);
  const quickly = (ids: string[], gapMs: number) =>
    page.evaluate(
      async ([ids, gapMs]) => {
        for (const id of ids) {
          document.querySelector<HTMLElement>(`[data-testid="${id}"]`)!.click();
          await new Promise((resolve) => setTimeout(resolve, gapMs));
        }
        await new Promise((resolve) => setTimeout(resolve, 400));
        return (
          document.querySelector('[data-testid="reader-sheet"]')!.getBoundingClientRect().top < innerHeight
        );
      },
      [ids, gapMs] as const,
    );

  await app.tapSentence(1);
  for (const gapMs of [0, 20, 110]) expect(await quickly(["sheet-close", "sentence-2"], gapMs)).toBe(true);
  await app.tap("sheet-close");
  for (const gapMs of [0, 20, 110]) expect(await quickly(["sentence-2", "sheet-close"], gapMs)).toBe(false);
});

test("a sheet dragged right off the screen is closed", async ({ app, page }) => {
  await app.open(url);
  await app.tapSentence(1);
  await app.drag(app.id("sentence-position"), 0, 700);
  await expect(page.locator("[aria-current]")).toHaveCount(0);
});

test("the gap between a sentence's lines is part of it", async ({ app }) => {
  await app.open(url);
  const missed = await app.id("sentence-0").evaluate((span) => {
    const { left, top, bottom } = span.getBoundingClientRect();
    return Array.from({ length: bottom - top - 2 }, (_, down) => down + 1).filter(
      (down) => !span.contains(document.elementFromPoint(left + 8, top + down)),
    );
  });
  expect(missed).toEqual([]);
});

test("a word lights its phrase's Turkish in all its pieces, and the pairs label subject and verb", async ({
  app,
}) => {
  const sentence = sentences.find(({ phrases }) => phrases.some(({ tr }) => tr.length > 1))!;
  const at = sentence.phrases.findIndex(({ tr }) => tr.length > 1);
  const phrase = sentence.phrases[at]!;
  const other = (at + 1) % sentence.phrases.length;
  await app.open(url);
  await app.tapWord(sentence.index, phrase.en[0]![0]);
  await expect(litTurkish(app)).toHaveText(phrase.tr.map((range) => sentence.tr.slice(...range)));
  await app.tap(`phrase-tr-${other}`, `phrase-tr-${at}`);
  await expect(app.id("phrase-pair")).toContainText(piecesText(sentence.en, phrase.en));
  await expect(app.id("phrase-pair")).toContainText(piecesText(sentence.tr, phrase.tr));
  await app.tap("toggle-pairs");
  await expect(app.id(/^pair-\d/)).toContainText(
    sentence.phrases.map(({ en }) => piecesText(sentence.en, en)),
  );
  for (const role of [/^Subject/, /^Verb$|\+ verb$/])
    await expect(app.id("reader-sheet").getByText(role).first()).toBeVisible();
});

test("a key word shows its entry with its sentence's Turkish and note, and turns grey once saved", async ({
  app,
}) => {
  const word = keyWords.find(({ sentenceIndex }) => sentences[sentenceIndex]!.note)!;
  const sentence = sentences[word.sentenceIndex]!;
  await app.open(url);
  await expect(app.id(`key-word-${word.id}`)).toHaveCSS("text-decoration-color", "rgb(132, 24, 216)");
  await app.tap(`key-word-${word.id}`);
  await expect(app.id("word-meaning")).toHaveText(word.tr);
  await expect(app.id("word-entry")).toContainText(word.example);
  await expect(app.id("sentence-meaning")).toHaveText(sentence.tr);
  await expect(app.id("sentence-note")).toContainText(sentence.note!.text);
  await app.tap("word-save");
  await expect(app.id("word-save")).toContainText("Saved");
  await app.tap("sheet-close");
  await expect(app.id(`key-word-${word.id}`)).toHaveCSS("text-decoration-color", "rgb(98, 98, 107)");
});

test("on a small screen with huge text the tapped word stays clear, and the rest of the sheet has a cue", async ({
  app,
  page,
}) => {
  const longest = sentences.reduce((a, b) => (b.en.length > a.en.length ? b : a));
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(url, onboarded({ textSize: 26 }));
  const word = await app.tapWord(longest.index, longest.en.length - 2);
  await expect(async () => {
    const [box, sheet, top] = await Promise.all(
      [word, app.id("reader-sheet"), app.id("article-page")].map((part) => part.boundingBox()),
    );
    expect(box!.y).toBeGreaterThanOrEqual(top!.y);
    expect(box!.y + box!.height).toBeLessThanOrEqual(sheet!.y);
  }).toPass({ timeout: 10_000 });

  await app.tap("sheet-more");
  await expect(app.id("word-save")).not.toBeInViewport();
  await app.tap("toggle-pairs");
  await expect(app.id("pair-0")).toBeInViewport();
  await expect.poll(() => app.id("sheet-scroll").evaluate((sheet) => sheet.scrollTop)).toBeLessThan(4);
});

for (const reducedMotion of ["reduce", "no-preference"] as const)
  test(`a resize neither shows a closed sheet nor closes an open one (motion: ${reducedMotion})`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.setViewportSize({ width: 844, height: 390 });
    await app.open(url);
    await app.tapSentence(0);
    await app.tap("sheet-close");
    for (const height of [600, 1100]) {
      await page.setViewportSize({ width: 390, height });
      await page.waitForTimeout(500);
      const pageShows = await app
        .id("article-page")
        .evaluate((text) =>
          [0.3, 0.5, 0.7, 0.95].map((down) =>
            text.contains(document.elementFromPoint(200, innerHeight * down)),
          ),
        );
      expect(pageShows).toEqual([true, true, true, true]);
    }
    await app.tapSentence(1);
    await page.setViewportSize({ width: 844, height: 390 });
    await page.waitForTimeout(500);
    await expect(app.id("reader-sheet")).toBeInViewport({ ratio: 0.99 });
    await expectAboveSheet(app, 1);
    await app.drag(app.id("word-more"), 0, 160);
    await expect(app.id("reader-sheet")).toHaveCount(0);
  });

test("awkward text stays whole on the page, in the sheet, the copy and speech", async ({
  app,
  page,
  context,
  standIn,
}) => {
  const { entry, json } = packageArticle(serveArticles([compiled()])[0]!, 0);
  const body = JSON.parse(json) as typeof open.body;
  const [dr, prices] = body.sentences;
  standIn.setSite(siteWithNextEdition([{ article: entry, body }]));
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.giveVoice();
  await app.open(
    `${standIn.url}/article/${entry.id}`,
    ...savedWords({ ...body, keyWords: body.keyWords.slice(2) }, 1, {}, { source: undefined }),
  );

  await expect(app.id(/^sentence-\d/)).toHaveText(body.sentences.map(({ en }) => en));
  await expect(app.id(/^key-(word|piece)-/)).toHaveText(["well-being", "art", "carried", "out"]);
  await app.tapSentence(0);
  await app.tap("listen");
  await expect.poll(async () => (await app.saying())?.text).toBe(dr!.en);
  await app.tap("sentence-next");
  for (const [choice, text] of [
    ["english", prices!.en],
    ["turkish", prices!.tr],
    ["both", `${prices!.en}\n${prices!.tr}`],
  ]) {
    await app.tap("copy", `copy-${choice}`);
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  }
  await app.button("Play the article from here").click();
  await expect.poll(async () => (await app.saying())?.text).toBe(prices!.en);
  await app.tap(`key-piece-${body.keyWords[2]!.id}`);
  await expect(app.id("word-save")).toContainText("Saved");
});

test("try first covers the Turkish until it is revealed, by phrase or whole", async ({ app }) => {
  const { tr, phrases } = sentences[0]!;
  const first = tr.slice(...phrases[0]!.tr[0]!);
  await app.open(url);
  await app.tap("reading-options", "mode-try", "sheet-close");
  await app.tapSentence(0);
  await expect(app.id("sentence-meaning")).not.toContainText(/\p{L}/u);
  await app.tapWord(0, phrases[0]!.en[0]![0]);
  await expect(app.id("sentence-meaning")).toContainText(first);
  await expect(app.id("sentence-meaning")).toContainText("•");
  await app.tap("reveal-all");
  await expect(app.id("sentence-meaning")).toHaveText(tr);
  await app.tap("sentence-next");
  await expect(app.id("sentence-meaning")).not.toContainText(/\p{L}/u);
});

test("parallel reading and the text size are remembered, and changing them keeps the place", async ({
  app,
  page,
}) => {
  await app.open(url, ...hasRead(open, {}, 8));
  await app.tap("reading-options", "mode-parallel", "text-size-26", "sheet-close");
  await expect(app.id("sentence-8")).toBeInViewport();
  await page.reload();
  await expect(app.id(/^parallel-/)).toHaveText(sentences.map(({ tr }) => tr));
  await expect(app.id("sentence-0")).toHaveCSS("font-size", "26px");
});

test("leaving Parallel for a much shorter page keeps the sentence", async ({ app }) => {
  await app.open(`/article/${articleAt("C2", 1).article.id}`, onboarded({ readingMode: "parallel" }));
  const place = async () => (await app.rows("progress"))[0]?.lastSentenceIndex;
  await app.id("sentence-9").evaluate((sentence) => sentence.scrollIntoView());
  await expect.poll(place).toBe(9);
  await app.tap("reading-options", "mode-tap", "sheet-close");
  await expect(app.id("sentence-9")).toBeInViewport({ ratio: 1 });
  await expect(app.id("sentence-7")).not.toBeInViewport();
  await app.tap("back");
  expect(await place()).toBe(9);
});

test("reading to the end is 100%, and going over the look-ups leaves it so", async ({ app, page }) => {
  await app.open(url, ...hasRead(open, { lookedUp: [sentences[1]!.id, sentences[3]!.id] }));
  await app.id("sentence-1").hover();
  await page.mouse.wheel(0, 9000);
  await expect(app.id("revisit")).toBeInViewport();
  await app.tap("revisit", "sentence-next");
  await expectAboveSheet(app, 3);
  await app.tap("sheet-close");
  await expect(app.id(`sentence-${sentences.length - 1}`)).toBeInViewport();
  await app.tap("back");
  await expect(app.id(`continue-${open.article.id}`)).toContainText("100%");
});

test("the hint shows until a sentence is tapped, and look-ups can be stepped through again", async ({
  app,
  page,
}) => {
  await app.open(url);
  await expect(app.id("tap-hint")).toBeVisible();
  for (const index of [6, 1]) await app.tapSentence(index);
  await expect.poll(async () => (await app.rows("progress"))[0]?.lookedUp.length).toBe(2);
  await page.reload();
  await app.tap("revisit");
  await expect(app.id("tap-hint")).toHaveCount(0);
  await expect(app.id("sentence-position")).toHaveText("1 / 2");
  await app.tap("sentence-next");
  await expect(app.id("sentence-meaning")).toHaveText(sentences[6]!.tr);
  await expectAboveSheet(app, 6);
});

test("scrolling moves the progress line, starts the article, and it reopens there", async ({ app, page }) => {
  await app.open(url);
  await app.id("sentence-0").hover();
  await page.mouse.wheel(0, 1200);
  await expect.poll(async () => (await app.rows("progress"))[0]?.status).toBe("in_progress");
  expect((await app.id("reading-progress").boundingBox())!.width).toBeGreaterThan(100);
  const [{ lastSentenceIndex }] = await app.rows("progress");
  await app.tap("back", `continue-${open.article.id}`);
  await expect(app.id(`sentence-${lastSentenceIndex}`)).toBeInViewport({ ratio: 1 });
  await expect(app.id(`sentence-${lastSentenceIndex - 2}`)).not.toBeInViewport();
});

test("read-aloud keeps the spoken sentence in view", async ({ app, page }) => {
  await app.giveVoice();
  await app.open(url);
  await app.tap("play-article");
  for (const { en, index } of sentences.slice(0, 9)) {
    await expect.poll(async () => (await app.saying())?.text).toBe(en);
    await expect(app.id(`sentence-${index}`)).toBeInViewport({ ratio: 1 });
    await page.evaluate("fakeVoice.finish()");
  }
});

test("voices that are listed late still bring the play controls", async ({ app, page }) => {
  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
  await app.open(url);
  await expect(app.text("English voice not available on this device")).toBeVisible();
  await page.evaluate(() => {
    speechSynthesis.getVoices = () => [{ voiceURI: "late", lang: "en-GB" } as SpeechSynthesisVoice];
    speechSynthesis.dispatchEvent(new Event("voiceschanged"));
  });
  await expect(app.id("play-article")).toBeVisible();
});

test("with no English voice, a message takes the play controls' place", async ({ app, page }) => {
  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
  await app.open(url);
  await expect(app.text("English voice not available on this device")).toBeVisible();
  await app.tapSentence(0);
  await expect(app.id(/^(play-article|listen)$/)).toHaveCount(0);
});

test("a test explanation opens its evidence sentence, and Back returns to the result", async ({ app }) => {
  const evidence = sentences.find(({ id }) => id === questions[2]!.evidenceSentenceId)!;
  await app.open(url);
  await app.tap("take-test");
  await app.takeTest(open.body, 0);
  await app.tap("evidence-2");
  await expect(app.id("sentence-meaning")).toHaveText(evidence.tr);
  await expectAboveSheet(app, evidence.index);
  await app.tap("back");
  await app.button("Back to the article").click();
  await expect(app.id("take-test")).toBeVisible();
});

test("the keyboard reaches sentences, phrases and words, and the Turkish is marked as Turkish", async ({
  app,
  page,
}) => {
  await app.open(url, onboarded({ tapHintSeen: true }));
  await app.id("reading-options").focus();
  await page.keyboard.press("Tab");
  await expect(app.id("sentence-0")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(app.id("sentence-meaning")).toHaveAttribute("lang", "tr");
  await expect(app.id("article-page").getByRole("link")).toHaveCount(sentences.length);
  for (const control of ["toggle-pairs", "pair-0", "pair-word-1"]) await app.id(control).press("Enter");
  const { senseId } = sentences[0]!.words[1]!;
  await expect(app.id("word-meaning")).toHaveText(open.body.senses.find(({ id }) => id === senseId)!.tr);
});

test("study time counts reading and stops after two idle minutes", async ({ app, page }) => {
  await page.clock.install({ time: new Date("2030-05-10T12:00+03:00") });
  await app.open(url);
  await app.id("sentence-0").waitFor();
  await page.clock.fastForward("10:00");
  await app.tapSentence(0);
  await page.clock.fastForward("01:05");
  await app.tap("back");
  await expect(app.text("3/20 min")).toBeVisible();
});
