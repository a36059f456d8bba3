import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { PALETTES } from "@/lib/theme/palette";
import { hasRead, onboarded } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { finishUtterance as finish, layOut, press, scrolls, utterances } from "@/testing/reader";
import { renderApp, wait } from "@/testing/render-app";

const open = articleAt("B1", 1);
const { sentences } = open.body;
const url = `/article/${open.article.id}`;
const highlighted = () =>
  sentences
    .filter(
      ({ index }) =>
        screen.getByTestId(`sentence-${index}`).props.style.backgroundColor === PALETTES.light.spoken,
    )
    .map(({ index }) => index);

afterEach(() => jest.restoreAllMocks());

test("read-aloud follows the spoken sentence, but not just after the learner has scrolled", async () => {
  await renderApp(url, [onboarded()]);
  const page = layOut(sentences);
  press("play-article");
  for (let spoken = 0; spoken < 8; spoken += 1) finish();
  expect(scrolls()).toEqual([900 + 12 - 800]);

  page.drag(5);
  finish();
  expect([scrolls().length, highlighted()]).toEqual([1, [9]]);
  await wait(3000);
  (utterances().at(-1)![1]!.onBoundary as () => void)();
  await wait(3000);
  finish();
  expect(scrolls().at(-1)).toBe(1100 + 12 - 800);
});

test("after a pause and more reading, Play starts where reading has got to", async () => {
  await renderApp(url, [onboarded()]);
  const page = layOut(sentences);
  press("play-article");
  finish();
  press("play-article");
  page.drag(1200);
  expect(highlighted()).toEqual([]);
  press("play-article");
  expect(utterances().at(-1)![0]).toBe(sentences[12]!.en);
});

test("a nudge of the page that leaves the paused sentence in view keeps the pause", async () => {
  await renderApp(url, [onboarded()]);
  const page = layOut(sentences);
  press("play-article");
  for (let spoken = 0; spoken < 4; spoken += 1) finish();
  press("play-article");
  page.drag(150);
  press("play-article");
  expect(utterances().at(-1)![0]).toBe(sentences[4]!.en);
});

test("Listen moves the highlight from a paused sentence to its own, for as long as it speaks", async () => {
  await renderApp(url, [onboarded(), ...hasRead(open, {}, 2)]);
  press("play-article");
  press("play-article");
  expect(highlighted()).toEqual([2]);
  press("sentence-3");
  press("listen");
  expect(highlighted()).toEqual([3]);
  finish();
  expect(highlighted()).toEqual([]);
});

test("an utterance that never starts is cancelled on leaving", async () => {
  await renderApp("/", [onboarded()]);
  act(() => router.push(url));
  await wait(100);
  jest.mocked(Speech.speak).mockImplementationOnce(() => undefined);
  press("play-article");
  press("back");
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test("after a pause a late done changes nothing, and resuming repeats the sentence", async () => {
  await renderApp(url, [onboarded({ speechRate: 1.25 })]);
  press("play-article");
  finish();
  press("play-article");
  finish();
  expect([utterances().length, jest.mocked(Speech.stop).mock.calls.length]).toEqual([2, 1]);
  press("play-article");
  expect(utterances().at(-1)).toMatchObject([
    sentences[1]!.en,
    { rate: expect.closeTo(Platform.OS === "ios" ? 1.083 : 1.25) },
  ]);
});

test("Play starts where reading stopped", async () => {
  await renderApp(url, [onboarded(), ...hasRead(open, {}, 9)]);
  press("play-article");
  expect(utterances().map(([text]) => text)).toEqual([sentences[9]!.en]);
});

test("Listen stops the article, and leaving is silent", async () => {
  await renderApp("/", [onboarded()]);
  act(() => router.push(url));
  await wait(100);
  press("play-article");
  press("sentence-4");
  press("listen");
  finish(0);
  expect(utterances().map(([text]) => text)).toEqual([sentences[0]!.en, sentences[4]!.en]);
  press("back");
  expect(Speech.stop).toHaveBeenCalledTimes(2);
});

test("the play controls appear when the second voice list has English", async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValueOnce([]);
  await renderApp(url, [onboarded()]);
  expect(screen.queryByTestId("play-article")).toBeNull();
  await wait(1000);
  expect(screen.getByLabelText("Play article")).toBeOnTheScreen();
});
