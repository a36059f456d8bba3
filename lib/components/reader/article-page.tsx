import { Fragment, memo, useEffect, useLayoutEffect, useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue } from "react-native-reanimated";
import { useWording } from "@/lib/i18n";
import { profileOf } from "@/lib/rules/records";
import { blocksOf, type Block } from "@/lib/rules/sentence-layout";
import type { ReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { readingStyle, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Column } from "../base/layout";
import { AppText } from "../base/text";
import { ArticleFoot } from "./article-foot";
import { createPageScroller, type PageScroller } from "./page-scroller";
import { PageSentence } from "./page-sentence";
import { TapHint } from "./reader-notes";

/** A long article is drawn this many sentences at a time. Most fit in the first go. */
const SENTENCES_AT_ONCE = 36;
const NEXT_BATCH_MS = 120;

type BlockProps = {
  session: ReadingSession;
  block: Block;
  scroller: PageScroller;
  size: number;
  parallel: boolean;
};

const TextBlock = memo(function TextBlock({
  session,
  block,
  scroller,
  size,
  parallel,
}: BlockProps): ReactElement {
  const { accent } = usePalette();
  return (
    <>
      <AppText lang="en" style={[readingStyle(size), styles.block]} {...scroller.blockProps(block)}>
        {block.sentences.map((sentence) => (
          <Fragment key={sentence.id}>
            {sentence !== block.first && " "}
            <PageSentence session={session} sentence={sentence} />
          </Fragment>
        ))}
      </AppText>
      {parallel && (
        <AppText
          lang="tr"
          tone="muted"
          style={[readingStyle(size - 2), styles.turkish, { borderColor: accent }]}
          testID={`parallel-${block.first.index}`}
        >
          {block.first.tr}
        </AppText>
      )}
    </>
  );
});

type Props = { session: ReadingSession; sheetHeight: number; onInteraction: () => void };

export const ArticlePage = memo(function ArticlePage({
  session,
  sheetHeight,
  onInteraction,
}: Props): ReactElement {
  const { t } = useWording();
  const palette = usePalette();
  const { article, body } = session;
  const size = useRecords((records) => profileOf(records).textSize);
  const parallel = useRecords((records) => profileOf(records).readingMode === "parallel");
  const blocks = useMemo(() => blocksOf(body.sentences, parallel), [body, parallel]);

  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.max(0, Math.min(1, progress.get())) }],
  }));
  const animated = !useReducedMotion();
  const [scroller] = useState(() =>
    createPageScroller(session, {
      animated,
      onInteraction,
      onProgress: (fraction) => progress.set(fraction),
    }),
  );
  useEffect(() => scroller.follow(sheetHeight), [scroller, sheetHeight]);
  useLayoutEffect(() => scroller.holdPlace, [scroller, size, parallel]);

  const [drawn, setDrawn] = useState(session.startIndex + SENTENCES_AT_ONCE);
  const whole = drawn >= body.sentences.length;
  useEffect(() => {
    if (whole) return;
    const timer = setTimeout(() => setDrawn(drawn + SENTENCES_AT_ONCE), NEXT_BATCH_MS);
    return () => clearTimeout(timer);
  }, [drawn, whole]);

  return (
    <>
      <View style={[styles.track, { backgroundColor: palette.well }]}>
        <Animated.View
          style={[styles.progress, { backgroundColor: palette.accent }, progressStyle]}
          testID="reading-progress"
        />
      </View>
      <ScrollView contentContainerStyle={styles.content} testID="article-page" {...scroller.scrollProps}>
        <Column>
          <AppText variant="title" lang="en">
            {article.title}
          </AppText>
          <AppText variant="small" tone="muted">
            {[
              article.level,
              t(`topics.${article.topic}`),
              t("common.minutes", { count: article.estMinutes }),
            ].join(" · ")}
          </AppText>
          <TapHint />
        </Column>
        {blocks
          .filter(({ first }) => first.index < drawn)
          .map((block) => (
            <TextBlock
              key={`${parallel} ${block.first.id}`}
              session={session}
              block={block}
              scroller={scroller}
              size={size}
              parallel={parallel}
            />
          ))}
        {/* As tall as the sheet, so that the last sentence can rise above it. */}
        <View style={{ minHeight: sheetHeight }}>{whole && <ArticleFoot session={session} />}</View>
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  track: { height: 3 },
  progress: { height: 3, transformOrigin: "left" },
  content: { paddingHorizontal: SPACE.l + SPACE.xs, paddingTop: SPACE.l },
  block: { marginTop: SPACE.l },
  turkish: { marginTop: SPACE.xs, paddingLeft: SPACE.m, borderLeftWidth: 2 },
});
