import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import * as Speech from "expo-speech";
import { AppState } from "react-native";
import { totalsOf } from "@/lib/rules/records";
import { updateProfile } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { hasRead, onboarded } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { finishUtterance, layOut, press, scrolls, utterances } from "@/testing/reader";
import { renderApp, wait } from "@/testing/render-app";

const open = articleAt("B1", 1);
const { sentences } = open.body;
const url = `/article/${open.article.id}`;
const last = sentences.length - 1;
const progress = () => useRecords.getState().progress.get(open.article.id);

async function storedPlace() {
  await wait(1000);
  return progress()?.lastSentenceIndex;
}

afterEach(() => jest.restoreAllMocks());

test("reading reopens where it stopped, found from the paragraphs' lines", async () => {
  await renderApp(url, [onboarded(), ...hasRead(open, {}, 9)]);
  layOut(sentences).scroll(888);
  expect([scrolls().at(-1), await storedPlace()]).toEqual([900 - 12, 9]);
});

test("scrolling past sentence 1 starts the article and remembers the place", async () => {
  await renderApp(url, [onboarded()]);
  layOut(sentences).drag(400);
  expect([await storedPlace(), progress()?.status]).toEqual([4, "in_progress"]);
});

test("a change of mode keeps the sentence, though the shorter page is scrolled to its end", async () => {
  await renderApp(url, [onboarded({ readingMode: "parallel" })]);
  layOut(sentences, 200, true).drag(1800);
  act(() => updateProfile({ readingMode: "tap" }));
  const page = layOut(sentences);
  page.scroll(page.end);
  expect([scrolls().at(-1), await storedPlace()]).toEqual([900 - 12, 9]);
});

test("reading to the end is all of it, and going over the look-ups, taps included, leaves it there", async () => {
  const lookedUp = [1, 4, 6].map((index) => sentences[index]!.id);
  await renderApp(url, [onboarded(), ...hasRead(open, { lookedUp })]);
  const page = layOut(sentences);
  page.drag(page.end);
  press("revisit");
  page.drag(0);
  press("sentence-2");
  expect(screen.getByTestId("reviewing")).toBeOnTheScreen();
  press("sentence-next");
  expect(screen.getByTestId("sentence-position")).toHaveTextContent("2 / 3");
  press("sheet-close");
  expect([await storedPlace(), progress()?.lookedUp]).toEqual([last, lookedUp]);
  expect(scrolls().at(-1)).toBe(sentences.length * 100 + 12 - 800);
});

test("a sentence opened as a test's evidence does not move the place", async () => {
  await renderApp(`${url}?sentence=${sentences[2]!.id}`, [onboarded(), ...hasRead(open, {}, last)]);
  layOut(sentences);
  press("sentence-next");
  press("sheet-close");
  expect(await storedPlace()).toBe(last);
});

test("going to the background stores the place at once, stops the voice and the clock, and Play resumes", async () => {
  const listening = jest.spyOn(AppState, "addEventListener");
  await renderApp("/", [onboarded()]);
  const become = (state: "active" | "background") =>
    act(() => listening.mock.calls.forEach(([event, listener]) => event === "change" && listener(state)));
  act(() => router.push(url));
  await wait(100);
  press("play-article");
  finishUtterance();
  finishUtterance();

  become("background");
  expect([progress()?.lastSentenceIndex, jest.mocked(Speech.stop).mock.calls.length]).toEqual([2, 1]);
  await wait(60_000);
  become("active");
  expect(utterances()).toHaveLength(3);
  press("play-article");
  expect(utterances().at(-1)![0]).toBe(sentences[2]!.en);
  await wait(3000);
  press("back");
  await wait(100);
  expect([3, 4]).toContain(totalsOf(useRecords.getState()).seconds);
});
