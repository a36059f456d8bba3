import { router } from "expo-router";
import { act, fireEvent, render, screen, within } from "expo-router/testing-library";
import * as Speech from "expo-speech";
import { BackHandler, Platform, ScrollView } from "react-native";
import * as layout from "@/lib/rules/sentence-layout";
import { createReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { hasRead, onboarded } from "@/testing/learner";
import { articleAt, ARTICLES, bodyOf } from "@/testing/library";
import { renderApp, wait } from "@/testing/render-app";
import { PageSentence } from "./page-sentence";
import { SentenceMeaning } from "./sentence-meaning";

const open = articleAt("B1", 1);
const { sentences } = open.body;
const url = `/article/${open.article.id}`;
const press = (testID: string) => fireEvent.press(screen.getByTestId(testID));
const utterances = () => jest.mocked(Speech.speak).mock.calls;
const finish = (call = -1) => act(() => (utterances().at(call)![1]!.onDone as () => void)());

afterEach(() => jest.restoreAllMocks());

/** Lays the page out as a phone would, with each sentence on one line 100 high. */
function layOut() {
  const page = screen.getByTestId("article-page");
  fireEvent(page, "layout", { nativeEvent: { layout: { height: 800 } } });
  for (const { first, sentences: own } of layout.blocksOf(sentences, false)) {
    const paragraph = screen.getByTestId(`sentence-${first.index}`).parent!;
    fireEvent(paragraph, "layout", { nativeEvent: { layout: { y: first.index * 100 } } });
    fireEvent(paragraph, "textLayout", {
      nativeEvent: { lines: own.map(({ en }, at) => ({ text: en, y: at * 100, height: 100 })) },
    });
  }
  return page;
}

const scrolls = () =>
  jest.mocked(ScrollView.prototype).scrollTo.mock.calls.map(([to]) => (to as { y: number }).y);

test("a new learner onboards, opens an article and reads sentence 3's Turkish", async () => {
  await renderApp("/");
  for (let step = 0; step < 3; step += 1) press("onboarding-next");
  await wait(100);
  press(`recommended-${open.article.id}`);
  await wait(100);
  await wait(100);
  press("sentence-2");
  expect(screen.getByTestId("sentence-meaning")).toHaveTextContent(sentences[2]!.tr);
});

test("every sentence in the catalogue shows exactly its text and opens its own Turkish", () => {
  jest.useFakeTimers();
  for (const article of ARTICLES) {
    const body = bodyOf(article.id);
    const session = createReadingSession({ article, body });
    const page = render(
      <>
        {body.sentences.map((sentence) => (
          <PageSentence key={sentence.id} session={session} sentence={sentence} />
        ))}
      </>,
    );
    const opened = body.sentences.map(({ index, en }) => {
      const shown = page.getByTestId(`sentence-${index}`);
      expect(shown).toHaveTextContent(en, { normalizer: String });
      fireEvent.press(shown);
      return body.sentences[session.view.getState().selected]!;
    });
    page.rerender(
      <>
        {opened.map((sentence, at) => (
          <SentenceMeaning key={at} sentence={sentence} body={body} asPairs={false} onActive={jest.fn()} />
        ))}
      </>,
    );
    page
      .getAllByTestId("sentence-meaning")
      .forEach((shown, at) =>
        expect(shown).toHaveTextContent(body.sentences[at]!.tr, { normalizer: String }),
      );
    page.unmount();
  }
  jest.clearAllTimers();
});

test("moving to another sentence renders those two and the sheet, not the article", async () => {
  await renderApp(url, [onboarded({ tapHintSeen: true })]);
  press("sentence-2");
  const drawn = jest.spyOn(layout, "segmentText");
  press("sentence-5");
  await wait(1000);
  expect(new Set(drawn.mock.calls.map(([text]) => text))).toEqual(
    new Set([sentences[2]!.en, sentences[5]!.en, sentences[5]!.tr]),
  );
});

test("reading reopens where it stopped, found from the paragraphs' lines", async () => {
  await renderApp(url, [onboarded(), ...hasRead(open, {}, 9)]);
  layOut();
  expect(scrolls().at(-1)).toBe(900 - 12);
});

test("scrolling past sentence 1 starts the article and remembers the place", async () => {
  await renderApp(url, [onboarded()]);
  fireEvent.scroll(layOut(), {
    nativeEvent: {
      contentOffset: { y: 450 },
      contentSize: { height: 3000 },
      layoutMeasurement: { height: 800 },
    },
  });
  await wait(1000);
  expect(useRecords.getState().progress.get(open.article.id)).toMatchObject({
    status: "in_progress",
    lastSentenceIndex: 4,
  });
});

test("read-aloud follows the spoken sentence, but not just after the learner has scrolled", async () => {
  await renderApp(url, [onboarded()]);
  const page = layOut();
  press("play-article");
  for (let spoken = 0; spoken < 8; spoken += 1) finish();
  expect(scrolls()).toEqual([900 + 12 - 800]);

  fireEvent(page, "scrollBeginDrag");
  fireEvent.scroll(page, {
    nativeEvent: {
      contentOffset: { y: 5 },
      contentSize: { height: 3000 },
      layoutMeasurement: { height: 800 },
    },
  });
  finish();
  expect(scrolls()).toHaveLength(1);
  await wait(3000);
  (utterances().at(-1)![1]!.onBoundary as () => void)();
  await wait(3000);
  finish();
  expect(scrolls().at(-1)).toBe(1100 + 12 - 800);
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

test("the Back button closes the sheet before it leaves the article", async () => {
  const listening = jest.spyOn(BackHandler, "addEventListener");
  await renderApp(url, [onboarded()]);
  const back = () =>
    listening.mock.calls
      .map(([, handler]) => handler)
      .reverse()
      .some((handler) => handler(undefined as never));
  press("sentence-2");
  act(() => expect(back()).toBe(true));
  expect(screen.queryByTestId("reader-sheet")).toBeNull();
  act(() => expect(back()).toBe(false));
});

test(`on ${Platform.OS} a screen reader has each sentence and key word as a link, and the Turkish as Turkish`, async () => {
  await renderApp(url, [onboarded()]);
  expect(within(screen.getByTestId("article-page")).getAllByRole("link")).toHaveLength(
    sentences.length + open.body.keyWords.flatMap(({ spans }) => spans).length,
  );
  press("sentence-0");
  expect(screen.getByTestId("sentence-meaning")).toHaveProp("accessibilityLanguage", "tr");
});
