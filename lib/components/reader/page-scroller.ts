import { createRef, type RefObject } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";
import { firstVisibleIndex, offsetToReveal } from "@/lib/rules/sentence-layout";
import type { ReadingSession } from "@/lib/state/reading-session";
import { afterPaint } from "../base/use-after-paint";
import { createLocator } from "./sentence-locator";
import type { SentenceLocator } from "./sentence-locator-types";

/** Scroll events this soon after our own scroll are ours, not the learner's. */
const OWN_SCROLL_MS = 700;
/** How long read-aloud leaves the page alone after the learner has scrolled it. */
const HANDS_OFF_MS = 5000;
const SETTLE_MS = 150;

export type PageScroller = Pick<SentenceLocator, "blockProps"> & {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Keeps the place while the text is laid out anew. */
  holdPlace: () => void;
  /** Follows the session until the returned function is called. */
  follow: (sheetHeight: number) => () => void;
};

type Options = { animated: boolean; onProgress: (fraction: number) => void; onInteraction: () => void };

/** Moves the page to the sentence that matters, and tells the session where the learner has scrolled to. */
export function createPageScroller(
  session: ReadingSession,
  { animated, onProgress, onInteraction }: Options,
): PageScroller {
  const ref = createRef<ScrollView>();
  const locator = createLocator(ref, restorePlace);
  const count = session.body.sentences.length;
  let offset = 0;
  let height = 0;
  let covered = 0;
  let ownUntil = 0;
  let handsOffUntil = 0;
  let place = session.startIndex;
  // Layout arrives in pieces, so the place is restored after each until the learner moves on.
  let holding = true;
  let settling: ReturnType<typeof setTimeout> | undefined;

  function scrollTo(y: number | undefined, smoothly: boolean): void {
    if (y === undefined) return;
    ownUntil = Date.now() + OWN_SCROLL_MS;
    ref.current?.scrollTo({ y, animated: smoothly });
  }

  function reveal(index: number): void {
    const extent = locator.extentOf(index);
    const bottom = offset + height - (session.view.getState().sheet ? covered : 0);
    place = index;
    holding = !extent;
    scrollTo(extent && offsetToReveal(extent, { top: offset, bottom }), animated);
  }

  function restorePlace(): void {
    if (!holding || (place === 0 && !session.view.getState().sheet)) return;
    const extent = locator.extentOf(place);
    scrollTo(extent && offsetToReveal(extent, { top: Infinity, bottom: Infinity }), false);
  }

  function notePlace(): void {
    place = firstVisibleIndex(count, offset, locator.extentOf);
    session.reach(place);
  }

  function takeOver(): void {
    ownUntil = 0;
    holding = false;
  }

  return {
    blockProps: locator.blockProps,
    holdPlace: () => (holding = true),
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onContentSizeChange: restorePlace,
      onScrollBeginDrag: takeOver,
      onTouchMove: takeOver,
      onWheel: takeOver,
      onLayout: ({ nativeEvent }) => (height = nativeEvent.layout.height || height),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        if (layoutMeasurement.height === 0 || contentOffset.y === offset) return;
        offset = contentOffset.y;
        onProgress(offset / Math.max(1, contentSize.height - layoutMeasurement.height - covered));
        if (Date.now() < ownUntil) return;
        holding = false;
        handsOffUntil = Date.now() + HANDS_OFF_MS;
        onInteraction();
        clearTimeout(settling);
        settling = setTimeout(notePlace, SETTLE_MS);
      },
    },
    follow(sheetHeight) {
      covered = sheetHeight;
      const stop = session.view.subscribe((view, before) => {
        if (view.sheet && (!before.sheet || view.selected !== before.selected)) {
          clearTimeout(settling);
          afterPaint(() => reveal(view.selected));
        } else if (
          view.spoken !== undefined &&
          view.playing &&
          (view.spoken !== before.spoken || !before.playing)
        ) {
          onInteraction();
          if (!before.playing || (!view.sheet && Date.now() > handsOffUntil)) reveal(view.spoken);
        }
      });
      return () => {
        clearTimeout(settling);
        stop();
      };
    },
  };
}
