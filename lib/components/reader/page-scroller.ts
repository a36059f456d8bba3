import { createRef, type RefObject } from "react";
import {
  AccessibilityInfo,
  type NativeScrollEvent,
  type ScrollView,
  type ScrollViewProps,
} from "react-native";
import {
  firstVisibleIndex,
  isWithin,
  offsetToReveal,
  REVEAL_MARGIN,
  type Extent,
} from "@/lib/rules/sentence-layout";
import type { ReadingSession, ReadingView } from "@/lib/state/reading-session";
import { TOUCH_TARGET } from "@/lib/theme/metrics";
import { createLocator } from "./sentence-locator";
import type { SentenceLocator } from "./sentence-locator-types";

/** Scroll events are ours until our own scroll arrives, or for this long if it is cut short. */
const OWN_SCROLL_MS = 1000;
/** How long read-aloud leaves the page alone after the learner has scrolled it. */
const HANDS_OFF_MS = 5000;
/** Layout and scroll events round their figures differently. */
const ROUNDING = 2;

export type PageScroller = Pick<SentenceLocator, "blockProps"> & {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Follows the session until the returned function is called. */
  follow: (sheetHeight: number) => () => void;
};

type Options = {
  onProgress: (fraction: number) => void;
  onInteraction: () => void;
  onLaidOut: () => void;
};

/** Moves the page to the sentence that matters, and tells the session of the learner's scrolling. It keeps no place. */
export function createPageScroller(
  session: ReadingSession,
  { onProgress, onInteraction, onLaidOut }: Options,
): PageScroller {
  let animated = false;
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => (animated = !reduced));
  const ref = createRef<ScrollView>();
  const locator = createLocator(ref, keepPlace);
  const count = session.body.sentences.length;
  const page = { offset: 0, height: 0, contentHeight: 0, sheetHeight: 0 };
  let own: { y: number; until: number } | undefined;
  let handsOffUntil = 0;
  /** Where the text lay when the learner last saw it. Unknown while it is being laid out, which comes in pieces. */
  let seen: { index: number; top?: number } | undefined;

  const near = (a: number, b: number): boolean => Math.abs(a - b) <= ROUNDING;
  const ownTarget = (): number | undefined => (own && Date.now() < own.until ? own.y : undefined);

  function visibleFrom(top: number): Extent {
    return { top, bottom: top + page.height - (session.view.getState().selection ? page.sheetHeight : 0) };
  }

  function see(index: number): void {
    const top = locator.extentOf(index)?.top;
    seen = top === undefined ? undefined : { index, top };
  }

  function scrollTo(y: number, smoothly: boolean): void {
    const reachable = page.contentHeight ? Math.min(y, page.contentHeight - page.height) : y;
    const moves = ownTarget() !== undefined || !near(Math.max(0, reachable), page.offset);
    own = moves ? { y: reachable, until: Date.now() + OWN_SCROLL_MS } : undefined;
    ref.current?.scrollTo({ y, animated: smoothly });
  }

  function offsetFor(index: number, visible: Extent): number | undefined {
    const { selection } = session.view.getState();
    const [range] =
      (selection?.sentence.index === index && (selection.word?.spans ?? selection.phrase?.en)) || [];
    const extent = locator.extentOf(index);
    return extent && offsetToReveal(extent, visible, range && locator.extentOf(index, range));
  }

  function reveal(index: number): void {
    const y = offsetFor(index, visibleFrom(ownTarget() ?? page.offset));
    if (y !== undefined) scrollTo(y, animated);
    see(index);
  }

  /** After a change of mode, size or width, puts the open sentence, or else the place, back at the top. */
  function keepPlace(): void {
    if (page.height === 0 || (seen && seen.top === locator.extentOf(seen.index)?.top)) return;
    seen = undefined;
    const { selection } = session.view.getState();
    const index = selection?.sentence.index ?? session.place.get().index;
    const extent = locator.extentOf(index);
    if (!extent || (index === 0 && !selection && page.offset === 0)) return;
    const atTop = Math.max(0, extent.top - REVEAL_MARGIN);
    scrollTo((selection && offsetFor(index, visibleFrom(atTop))) ?? atTop, false);
  }

  function noteReading(): void {
    const visible = { top: page.offset, bottom: page.offset + page.height };
    const { index, chosen } = session.place.get();
    const extent = locator.extentOf(index);
    const stays = chosen && extent !== undefined && isWithin(extent, visible);
    const first = firstVisibleIndex(count, page.offset, locator.extentOf);
    const end = locator.extentOf(count - 1)?.bottom ?? Infinity;
    session.scrolledTo({
      index: stays ? index : first,
      chosen: stays,
      atEnd: first > 0 && end + TOUCH_TARGET <= visibleFrom(page.offset).bottom,
    });
    see(first);
  }

  function onScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    if (layoutMeasurement.height === 0 || y === page.offset) return;
    // A page that has shrunk or grown is scrolled by the system, at times before it reports its new size.
    const resized =
      !near(contentSize.height, page.contentHeight) || !near(layoutMeasurement.height, page.height);
    Object.assign(page, { offset: y, height: layoutMeasurement.height, contentHeight: contentSize.height });
    const end = locator.extentOf(count - 1)?.bottom ?? page.contentHeight;
    onProgress(y / Math.max(1, end + TOUCH_TARGET - visibleFrom(0).bottom));

    const target = ownTarget();
    if (resized) keepPlace();
    else if (target === undefined) {
      handsOffUntil = Date.now() + HANDS_OFF_MS;
      onInteraction();
      noteReading();
    } else if (Math.abs(y - target) < 1) own = undefined;
  }

  function onChange(view: ReadingView, before: ReadingView): void {
    if (view.selection && view.selection !== before.selection) reveal(view.selection.sentence.index);
    else if (before.trail && !view.trail) {
      // The review is over, so the page goes back to where it began.
      reveal(session.place.get().atEnd ? count - 1 : session.place.get().index);
    } else if (
      view.playing &&
      view.spoken !== undefined &&
      (view.spoken !== before.spoken || !before.playing)
    ) {
      onInteraction();
      if (!before.playing || (!view.selection && Date.now() > handsOffUntil)) reveal(view.spoken);
    }
  }

  function takeOver(): void {
    own = undefined;
  }

  return {
    blockProps: locator.blockProps,
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onScrollBeginDrag: takeOver,
      onTouchMove: takeOver,
      onWheel: takeOver,
      onScroll: ({ nativeEvent }) => onScroll(nativeEvent),
      onContentSizeChange(_, height) {
        page.contentHeight = height || page.contentHeight;
        keepPlace();
      },
      onLayout({ nativeEvent }) {
        page.height = nativeEvent.layout.height || page.height;
        const { selection } = session.view.getState();
        if (selection && seen) reveal(selection.sentence.index);
        keepPlace();
        onLaidOut();
      },
    },
    follow(sheetHeight) {
      page.sheetHeight = sheetHeight;
      return session.view.subscribe(onChange);
    },
  };
}
