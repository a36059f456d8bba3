import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { profileOf } from "@/lib/rules/records";
import type { ReadingSession, ReadingView } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button, IconAction } from "../base/button";
import { flex } from "../base/layout";
import { SheetHeader } from "../base/sheet";
import { AppText } from "../base/text";
import { SentenceActions } from "./sentence-actions";
import { SentenceMeaning } from "./sentence-meaning";

const SWIPE_DISTANCE = 48;

type Props = { session: ReadingSession };

function Position({ session }: Props): ReactElement {
  const describe = ({ selected, trail }: ReadingView): string =>
    trail
      ? `${trail.indexOf(selected) + 1} / ${trail.length}`
      : `${selected + 1} / ${session.body.sentences.length}`;
  return (
    <AppText tone="muted" bold style={flex.fill} testID="sentence-position">
      {useStore(session.view, describe)}
    </AppText>
  );
}

function SelectedMeaning({ session, asPairs }: Props & { asPairs: boolean }): ReactElement | undefined {
  const sentence = useStore(session.view, ({ selected }) => session.body.sentences[selected]);
  useEffect(() => {
    // The page stays live and keeps the focus, so a screen reader is told what the sheet now holds.
    if (sentence && profileOf(useRecords.getState()).readingMode !== "try")
      AccessibilityInfo.announceForAccessibility(sentence.tr);
  }, [sentence]);
  return sentence && <SentenceMeaning sentence={sentence} body={session.body} asPairs={asPairs} />;
}

export const SentencePanel = memo(function SentencePanel({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const [asPairs, setAsPairs] = useState(false);
  const word = useStore(session.view, (view) => view.word);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const scrolled = useRef(false);

  useEffect(
    () =>
      session.view.subscribe((view, before) => {
        if (view.selected !== before.selected && scrolled.current)
          scroller.current?.scrollTo({ y: 0, animated: false });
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
    <>
      <SheetHeader onClose={session.closeSheet}>
        {word && (
          <IconAction
            icon="back"
            label={t("sheet.backToWord", { lemma: word.lemma })}
            onPress={() => session.showWord(word)}
            style={styles.back}
            testID="back-to-word"
          />
        )}
        <Position session={session} />
        <Button
          kind="quiet"
          icon={asPairs ? "sentence" : "pairs"}
          label={t(asPairs ? "sheet.asSentence" : "sheet.asPairs")}
          onPress={() => setAsPairs(!asPairs)}
          style={flex.shrink}
          testID="toggle-pairs"
        />
      </SheetHeader>
      <BottomSheetScrollView
        ref={scroller}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.grow}
        tabIndex={0}
        testID="sheet-scroll"
      >
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View style={styles.content} collapsable={false}>
            <SelectedMeaning session={session} asPairs={asPairs} />
          </View>
        </GestureDetector>
      </BottomSheetScrollView>
      <SentenceActions session={session} />
    </>
  );
});

const styles = StyleSheet.create({
  back: { marginLeft: -SPACE.m },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.m, paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
