import { readFileSync } from "node:fs";
import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { wordsOf } from "@/lib/rules/text";
import { savedWords } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { siteWithNextEdition } from "@/testing/next-edition";
import { expect, test } from "./support/app";
import { SCREENS, visit } from "./support/screens";

test.use({ viewport: { width: 320, height: 640 }, locale: "tr-TR", reducedMotion: "reduce" });

const doubleText = (page: Page) => page.evaluate(`{${readFileSync("e2e/support/double-text.js", "utf8")}}`);

/** Text that pokes out of the side of the screen. */
function clipped(page: Page) {
  return page.evaluate(() => {
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const found = [];
    while (texts.nextNode()) {
      const text = texts.currentNode.textContent!.trimEnd();
      range.setStart(texts.currentNode, 0);
      range.setEnd(texts.currentNode, text.length);
      // A space at a wrap hangs past the line's end.
      if (
        [...range.getClientRects()].some(
          ({ left, right, width }) => width > 0 && (left < -1 || right > innerWidth + 1),
        )
      )
        found.push(text);
    }
    return found;
  });
}

async function expectUsable(page: Page) {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });

    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
    expect(
      serious.map(
        ({ id, nodes }) =>
          `${colorScheme} ${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.failureSummary}`,
      ),
    ).toEqual([]);
  }
  await doubleText(page);
  expect(await clipped(page)).toEqual([]);
}

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`${name} has no serious axe finding in either theme, and fits 320 px in Turkish at 200%`, async ({
    app,
    page,
  }) => {
    await app.giveVoice();
    await visit(app, screen);
    await expectUsable(page);
  });
}

test("so does each step of onboarding", async ({ app, page }) => {
  await page.goto("/");
  for (let step = 0; step < 3; step += 1) {
    await app.id("onboarding-next").waitFor();
    await expectUsable(page);
    await app.tap("onboarding-next");
  }
});

test("at 200%, a 45-word sentence scrolls inside the sheet and its controls stay in reach", async ({
  app,
  page,
  standIn,
}) => {
  const { article, body } = articleAt("C2", 1);
  const lengthened = (side: "en" | "tr") =>
    wordsOf(body.sentences.map((sentence) => sentence[side]).join(" "))
      .slice(0, 45)
      .join(" ");
  const long = { ...body.sentences[0]!, en: lengthened("en"), tr: lengthened("tr") };
  standIn.setSite(
    siteWithNextEdition([{ article: { ...article, id: "long" }, body: { ...body, sentences: [long] } }]),
  );
  await app.giveVoice();
  await app.open(`${standIn.url}/article/long?sentence=${long.id}`);
  await app.id("listen").waitFor();
  await doubleText(page);
  await app.id("sheet-scroll").hover();
  await page.mouse.wheel(0, 5000);
  await expect(app.id("sentence-meaning")).not.toBeInViewport();
  for (const control of ["sheet-close", "toggle-pairs", "listen", "copy", "sentence-next"])
    await expect(app.id(control)).toBeInViewport({ ratio: 1 });
  expect(await clipped(page)).toEqual([]);
});

test("at 200%, a long option wraps and every option can be reached", async ({ app, page }) => {
  const tr = "göz önünde bulundurmak, hesaba katmak";
  const words = articleAt("B1", 1).body;
  const long = savedWords(words, 1, {}, { senseId: undefined, pos: "verb", tr });
  await app.open("/challenge", ...long, ...savedWords(words, 4).slice(1));
  await app.tap("pace-untimed", "challenge-start");
  for (
    let question = 1;
    (await app
      .id(/^challenge-option-/)
      .getByText(tr)
      .count()) === 0;
    question += 1
  ) {
    await app.tap("challenge-option-0");
    await expect(async () => {
      await page.keyboard.press("Enter");
      await expect(app.id("challenge-progress")).toHaveText(`${question + 1}/10`, { timeout: 500 });
    }).toPass();
  }
  await doubleText(page);
  expect(await clipped(page)).toEqual([]);
  for (const option of await app.id(/^challenge-option-/).all()) await option.click({ trial: true });
});
