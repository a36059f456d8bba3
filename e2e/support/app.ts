import { test as base, expect, type Locator, type Page } from "@playwright/test";
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "@/lib/components/base/tap-guard";
import type { ArticleBody } from "@/lib/rules/content";
import type { Change } from "@/lib/rules/records";
import { createSite } from "@/server/site";
import { startStandIn, type StandIn } from "@/server/stand-in";
import { WEB_FOLDER } from "@/testing/folders";
import { asStored, onboarded } from "@/testing/learner";
import { ARTICLES, bodyOf, CATALOGUE_FOLDER } from "@/testing/library";

export { expect };

/** The app as a learner handles it. Screens under the top one stay in the page, so only what shows is found. */
export class App {
  constructor(readonly page: Page) {}

  id(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true }).filter({ visible: true });
  }

  /** A deliberate tap. The app ignores one that follows another at once in the same place. */
  async press(control: Locator) {
    await control.hover();
    await control
      .evaluate(
        (element, { ms, reach }) => {
          const last = (window as { lastClick?: MouseEvent }).lastClick;
          const { x, y, width, height } = element.getBoundingClientRect();
          const near = last && Math.hypot(x + width / 2 - last.x, y + height / 2 - last.y) < 2 * reach;
          return near ? last.timeStamp + ms - performance.now() : 0;
        },
        { ms: DOUBLE_TAP_MS, reach: DOUBLE_TAP_REACH },
      )
      .then((left) => this.page.waitForTimeout(Math.max(0, left)));
    await control.click();
  }

  async tap(...testIds: string[]) {
    for (const testId of testIds) await this.press(this.id(testId).first());
  }

  /** Two taps in one place. The times are the touches' own, so a busy machine doesn't pull them apart. */
  async doubleTap(control: Locator, { gapMs = 200, across = 0.5 } = {}) {
    await control.hover();
    await this.page.waitForTimeout(DOUBLE_TAP_MS);
    const { x, y, width, height } = (await control.boundingBox())!;
    const input = await this.page.context().newCDPSession(this.page);
    const start = Date.now();
    for (const delay of [0, gapMs]) {
      await this.page.waitForTimeout(delay);
      const touch = { x: x + width * across, y: y + height / 2, timestamp: (start + delay) / 1000 };
      for (const type of ["mousePressed", "mouseReleased"] as const)
        await input.send("Input.dispatchMouseEvent", { type, button: "left", clickCount: 1, ...touch });
    }
  }

  /** Opens an address as an onboarded learner with these records. A reload keeps what has been stored since. */
  async open(url: string, ...records: Change[]) {
    await this.page.addInitScript(
      (stored) => {
        if (!sessionStorage.seeded) Object.assign(localStorage, stored);
        sessionStorage.seeded = true;
      },
      asStored([onboarded(), ...records]),
    );
    await this.page.goto(url);
  }

  async onboard(url = "/") {
    await this.page.goto(url);
    await this.tap("onboarding-next", "onboarding-level-B1", "onboarding-next", "onboarding-next");
  }

  /** Clicks a sentence's closing full stop, which answers for its last word. */
  async tapSentence(index: number) {
    const sentence = this.id(`sentence-${index}`);
    await sentence.hover({ trial: true });
    await expect(async () => {
      const end = await sentence.evaluate((span) => {
        const point = () => {
          const { right, top, height } = [...span.getClientRects()].at(-1)!;
          return { x: right - 2, y: top + height / 2 };
        };
        if (!span.contains(document.elementFromPoint(point().x, point().y)))
          span.scrollIntoView({ block: "start" });
        return point();
      });
      await this.page.mouse.click(end.x, end.y);
      await expect(sentence).toHaveAttribute("aria-current", "true", { timeout: 2000 });
    }).toPass();

    await expect(this.id("reader-sheet")).toBeInViewport({ ratio: 0.99 });
  }

  /** Taps the word at this offset of a sentence's English, and gives it. */
  async tapWord(index: number, offset: number) {
    const pieces = this.id(`sentence-${index}`).locator("> span");
    await pieces.first().waitFor();
    const pieceAt = async () => {
      let passed = 0;
      return pieces.nth(
        (await pieces.allTextContents()).findIndex((text) => (passed += text.length) > offset),
      );
    };
    await this.press(await pieceAt());
    await expect(this.id("reader-sheet")).toBeInViewport({ ratio: 0.99 });
    return pieceAt();
  }

  async drag(from: Locator, right: number, down: number) {
    await from.hover();
    const box = (await from.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.down();
    await this.page.mouse.move(x + right, y + down, { steps: 12 });
    await this.page.mouse.up();
  }

  async takeTest({ questions }: ArticleBody, right: number) {
    for (const [at, { correctIndex }] of questions.entries())
      await this.tap(`question-${at}-option-${at < right ? correctIndex : (correctIndex + 1) % 4}`);
    await this.tap("test-submit");
  }

  /** The question on the board, and which of its options is right. */
  async quizQuestion({ keyWords }: ArticleBody) {
    const prompt = await this.id("challenge-prompt").textContent();
    const word = keyWords.find(({ lemma, tr }) => prompt === lemma || prompt === tr)!;
    expect(word, `"${prompt}" is one of the article's key words`).toBeDefined();
    const options = await this.id(/^challenge-option-/).allTextContents();
    expect(new Set(options).size).toBe(4);
    return { word, right: options.indexOf(prompt === word.lemma ? word.tr : word.lemma) };
  }

  /** The drill on the board, and which of its options is right. */
  async drillQuestion() {
    const prompt = await this.id("challenge-prompt").textContent();
    const drill = ARTICLES.flatMap(({ id }) => bodyOf(id).drills).find((listed) => listed.prompt === prompt)!;
    const options = await this.id(/^challenge-option-/).allTextContents();
    return { drill, options, right: options.indexOf(drill.options[drill.correctIndex]!) };
  }

  /** Answers each question in turn, rightly where `pattern` has a +. */
  async playRound(body: ArticleBody, pattern: string, length = pattern.length) {
    for (const [at, mark] of [...pattern].entries()) {
      await expect(this.id("challenge-progress")).toHaveText(`${at + 1}/${length}`);
      const { right } = await this.quizQuestion(body);
      await (mark === "+"
        ? this.tap(`challenge-option-${right}`)
        : this.tap(`challenge-option-${(right + 1) % 4}`, "challenge-next"));
    }
  }

  async rows(table: string) {
    const stored = await this.page.evaluate(() => Object.entries<string>({ ...localStorage }));
    return stored
      .filter(([key]) => /^reading:v\d+:([^:]+)/.exec(key)?.[1] === table)
      .flatMap(([, text]) =>
        text
          .split("\n")
          .filter(Boolean)
          .map((line) => JSON.parse(line)[1]),
      );
  }

  giveVoice() {
    return this.page.addInitScript({ path: "e2e/support/fake-voice.js" });
  }

  saying() {
    return this.page.evaluate<{ text: string; rate: number } | undefined>("fakeVoice.saying()");
  }
}

export const test = base.extend<{ app: App; standIn: StandIn }>({
  app: async ({ page }, run) => {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await page
      .context()
      .addInitScript('addEventListener("click", (event) => (window.lastClick = event), true)');
    await run(new App(page));
    expect(errors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
  standIn: async ({}, run) => {
    const standIn = await startStandIn(createSite(CATALOGUE_FOLDER, WEB_FOLDER));
    await run(standIn);
    standIn.close();
  },
});
