import { Fragment, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { createStore } from "zustand";
import { profileOf } from "@/lib/rules/records";
import { blocksOf, type Block } from "@/lib/rules/sentence-layout";
import type { ReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { readingStyle, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Column } from "../base/layout";
import { AppText } from "../base/text";
import { useScreenReader } from "../base/use-screen-reader";
import { ArticleFoot } from "./article-foot";
import { createPageScroller, type PageScroller } from "./page-scroller";
import { PageSentence } from "./page-sentence";
import { ProgressLine } from "./progress-line";
import { TapHint } from "./reader-notes";
import { TURKISH_STEP } from "./turkish-text";

/** Every published article is drawn at once. A far longer one gets the rest once its start is laid out. */
const SENTENCES_BEFORE_LAYOUT = 36;

type BlockProps = {
  session: ReadingSession;
  block: Block;
  scroller: PageScroller;
  size: number;
  parallel: boolean;
  whole: boolean;
};

function TextBlock({ session, block, scroller, size, parallel, whole }: BlockProps): ReactElement {
  const { accent } = usePalette();
  return (
    <>
      <AppText lang="en" style={[readingStyle(size), styles.block]} {...scroller.blockProps(block)}>
        {block.sentences.map((sentence) => (
          <Fragment key={sentence.id}>
            {sentence !== block.first && " "}
            <PageSentence session={session} sentence={sentence} size={size} whole={whole} />
          </Fragment>
        ))}
      </AppText>
      {parallel && (
        <AppText
          lang="tr"
          tone="muted"
          style={[readingStyle(size - TURKISH_STEP), styles.turkish, { borderColor: accent }]}
          testID={`parallel-${block.first.index}`}
        >
          {block.first.tr}
        </AppText>
      )}
    </>
  );
}

type Props = {
  session: ReadingSession;
  sheetHeight: number;
  onInteraction: () => void;
  laidOut: boolean;
  onLaidOut: () => void;
};

export function ArticlePage({
  session,
  sheetHeight,
  onInteraction,
  laidOut,
  onLaidOut,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { article, body } = session;
  const size = useRecords((records) => profileOf(records).textSize);
  const parallel = useRecords((records) => profileOf(records).readingMode === "parallel");
  const blocks = blocksOf(body.sentences, parallel);
  const screenReader = useScreenReader();

  const [progress] = useState(() => createStore(() => 0));
  const [scroller] = useState(() =>
    createPageScroller(session, {
      onInteraction,
      onLaidOut,
      onProgress: (fraction) => progress.setState(fraction),
    }),
  );
  useEffect(() => scroller.follow(sheetHeight), [scroller, sheetHeight]);
  const [firstDrawn] = useState(() => session.place.get().index + SENTENCES_BEFORE_LAYOUT);
  const drawn = laidOut ? body.sentences.length : firstDrawn;

  return (
    <>
      <ProgressLine progress={progress} />
      <ScrollView
        style={styles.page}
        contentContainerStyle={styles.content}
        testID="article-page"
        {...scroller.scrollProps}
      >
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
              whole={screenReader}
            />
          ))}
        {/* As tall as the sheet, so that the last sentence can rise above it. */}
        <View style={{ minHeight: sheetHeight }}>
          {drawn >= body.sentences.length && <ArticleFoot session={session} />}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The scroller keeps the place itself, as it must on a phone.
  page: Platform.select({ web: { overflowAnchor: "none" }, default: {} }),
  content: { paddingHorizontal: SPACE.l + SPACE.xs, paddingTop: SPACE.l },
  // On the web, a tap then lays out and paints no other paragraph.
  block: { marginTop: SPACE.l, ...Platform.select({ web: { contain: "layout" } }) },
  turkish: { marginTop: SPACE.xs, paddingLeft: SPACE.m, borderLeftWidth: 2 },
});
