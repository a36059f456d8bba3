import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { memo, useEffect, useMemo, useRef, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { profileOf } from "@/lib/rules/records";
import { wordInSheet, type ReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { SentenceMeaning } from "./sentence-meaning";
import { WordDetails } from "./word-panel";

const SWIPE_DISTANCE = 48;

type Props = { session: ReadingSession; asPairs: boolean };

function Selection({ session, asPairs }: Props): ReactElement | undefined {
  const word = useStore(session.view, wordInSheet);
  const sentence = useStore(session.view, ({ sheet, selected }) =>
    sheet === "sentence" ? session.body.sentences[selected] : undefined,
  );
  const active = useStore(session.view, (view) => view.phrase);
  useEffect(() => {
    // The page stays live and keeps the focus, so a screen reader is told what the sheet now holds.
    const meaning =
      word?.tr ?? (profileOf(useRecords.getState()).readingMode === "try" ? undefined : sentence?.tr);
    if (meaning) AccessibilityInfo.announceForAccessibility(meaning);
  }, [word, sentence]);
  if (word) return <WordDetails word={word} />;
  return (
    sentence && (
      <SentenceMeaning
        sentence={sentence}
        body={session.body}
        asPairs={asPairs}
        active={active}
        onActive={session.lightPhrase}
      />
    )
  );
}

/** Scrolls when its content is long, and steps between sentences on a sideways swipe. */
export const SheetBody = memo(function SheetBody({ session, asPairs }: Props): ReactElement {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const scrolled = useRef(false);

  useEffect(
    () =>
      session.view.subscribe((view, before) => {
        const moved = view.selected !== before.selected || view.sheet !== before.sheet;
        if (moved && scrolled.current) scroller.current?.scrollTo({ y: 0, animated: false });
      }),
    [session],
  );

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-16, 16])
        .failOffsetY([-10, 10])
        .onEnd(({ translationX }) => {
          if (Math.abs(translationX) > SWIPE_DISTANCE) session.step(translationX < 0 ? 1 : -1);
        }),
    [session],
  );

  return (
    <BottomSheetScrollView
      ref={scroller}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      contentContainerStyle={styles.grow}
      tabIndex={0}
      testID="sheet-scroll"
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View style={styles.content} collapsable={false}>
          <Selection session={session} asPairs={asPairs} />
        </View>
      </GestureDetector>
    </BottomSheetScrollView>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.m, paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
