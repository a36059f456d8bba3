import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import type { ReadingSession, Selection } from "@/lib/state/reading-session";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { Icon } from "../base/icon";
import { flex } from "../base/layout";
import { LitWord, PossibleSenses, SentenceKeyWords } from "./lit-word";
import { SentenceMeaning } from "./sentence-meaning";
import type { SelectionProps } from "./turkish-text";
import { useAnnouncements } from "./use-announcements";

const SWIPE_DISTANCE = 48;
/** The cue scrolls by this share of the sheet, which leaves a line or two in view. */
const PAGE_SHARE = 0.75;

export function SheetContents({ session, selection }: SelectionProps): ReactElement {
  const { word, sentence } = selection;
  return (
    <>
      <LitWord session={session} selection={selection} />
      <SentenceMeaning session={session} selection={selection} />
      {!word && <SentenceKeyWords session={session} selection={selection} />}
      {word && !word.met && <PossibleSenses word={word} sentence={sentence} />}
    </>
  );
}

/** What the closed sheet holds, so that opening it fills views that are there already. */
const BLANK: Selection = {
  sentence: { id: "", articleId: "", index: -1, paragraph: 0, en: "", tr: "", phrases: [], words: [] },
  word: { spans: [], met: { lemma: "", pos: "noun", tr: "" } },
  uncovered: [],
};

function Selected({ session }: { session: ReadingSession }): ReactElement {
  const selection = useStore(session.view, (view) => view.selection ?? BLANK);
  useAnnouncements(selection);
  return <SheetContents session={session} selection={selection} />;
}

function MoreBelow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { tint, line } = usePalette();
  return (
    <Touch aria-label={t("sheet.moreBelow")} onPress={onPress} style={styles.cue} testID="sheet-more">
      <View style={[styles.pill, { backgroundColor: tint, borderColor: line }]}>
        <Icon name="unfold" size={20} tone="accent" />
      </View>
    </Touch>
  );
}

/** Scrolls when its content is long, with a cue, and steps between sentences on a sideways swipe. */
export function SheetBody({ session }: { session: ReadingSession }): ReactElement {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const sizes = useRef({ offset: 0, window: 0, content: 0 });
  const [moreBelow, setMoreBelow] = useState(false);

  function measured(change: Partial<typeof sizes.current>): void {
    const { offset, window, content } = Object.assign(sizes.current, change);
    setMoreBelow(window > 0 && content - offset - window > SPACE.m);
  }

  function pageDown(): void {
    const { offset, window } = sizes.current;
    scroller.current?.scrollTo({ y: offset + window * PAGE_SHARE });
  }

  useEffect(
    () =>
      session.view.subscribe(({ selection, asPairs }, before) => {
        const anotherWord = selection?.word && selection.word !== before.selection?.word;
        if (anotherWord || selection?.sentence !== before.selection?.sentence || asPairs !== before.asPairs)
          if (sizes.current.offset > 0) scroller.current?.scrollTo({ y: 0, animated: false });
      }),
    [session],
  );

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-10, 10])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) session.step(translationX < 0 ? 1 : -1);
    });

  return (
    <View style={flex.fill} onLayout={({ nativeEvent }) => measured({ window: nativeEvent.layout.height })}>
      <BottomSheetScrollView
        ref={scroller}
        onScroll={({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.y })}
        onContentSizeChange={(_, content) => measured({ content })}
        contentContainerStyle={styles.grow}
        tabIndex={0}
        testID="sheet-scroll"
      >
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View style={styles.content} collapsable={false}>
            <Selected session={session} />
          </View>
        </GestureDetector>
      </BottomSheetScrollView>
      {moreBelow && <MoreBelow onPress={pageDown} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.s, padding: SPACE.s, paddingTop: SPACE.xs },
  cue: {
    position: "absolute",
    right: SPACE.xs,
    bottom: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET - SPACE.xs,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: SPACE.xs,
  },
  pill: { padding: SPACE.xs, borderRadius: RADIUS.pill, borderWidth: StyleSheet.hairlineWidth },
});
