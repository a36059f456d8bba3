import { act, fireEvent, screen } from "expo-router/testing-library";
import * as Speech from "expo-speech";
import { ScrollView } from "react-native";
import type { Sentence } from "@/lib/rules/content";
import { blocksOf } from "@/lib/rules/sentence-layout";

export const PAGE_HEIGHT = 800;

export const press = (testID: string) => fireEvent.press(screen.getByTestId(testID));
export const utterances = () => jest.mocked(Speech.speak).mock.calls;
export const finishUtterance = (call = -1) => act(() => (utterances().at(call)![1]!.onDone as () => void)());

/** Where the app has asked a page to scroll to. */
export const scrolls = () =>
  jest.mocked(ScrollView.prototype).scrollTo.mock.calls.map(([to]) => (to as { y: number }).y);

/** Lays the page out as a phone would, with each sentence on a line of its own, and gives ways to scroll it. */
export function layOut(sentences: readonly Sentence[], lineHeight = 100, parallel = false) {
  const page = screen.getByTestId("article-page");
  const height = sentences.length * lineHeight + 400;
  const scroll = (y: number) =>
    fireEvent.scroll(page, {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height },
        layoutMeasurement: { height: PAGE_HEIGHT },
      },
    });

  fireEvent(page, "layout", { nativeEvent: { layout: { height: PAGE_HEIGHT } } });
  for (const { first, sentences: own } of blocksOf(sentences, parallel)) {
    const paragraph = screen.getByTestId(`sentence-${first.index}`).parent!;
    fireEvent(paragraph, "layout", { nativeEvent: { layout: { y: first.index * lineHeight } } });
    fireEvent(paragraph, "textLayout", {
      nativeEvent: { lines: own.map(({ en }, at) => ({ text: en, y: at * lineHeight, height: lineHeight })) },
    });
  }
  fireEvent(page, "contentSizeChange", 390, height);

  return {
    end: height - PAGE_HEIGHT,
    /** A scroll that the learner did not begin. */
    scroll,
    drag(y: number) {
      fireEvent(page, "scrollBeginDrag");
      scroll(y);
    },
  };
}
