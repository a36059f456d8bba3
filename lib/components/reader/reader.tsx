import { useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useOnScreen } from "@/lib/hooks/use-on-screen";
import { useStudyClock } from "@/lib/hooks/use-study-clock";
import { useVoice } from "@/lib/hooks/use-voice";
import { profileOf } from "@/lib/rules/records";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { createReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { Screen } from "../base/screen";
import { useAfterPaint } from "../base/use-after-paint";
import { ArticlePage } from "./article-page";
import { ReaderHeader } from "./reader-header";
import { ReaderSheet } from "./reader-sheet";

const SHEET = { base: 260, perWordAndPoint: 0.55, tallestShare: 0.57 };

/** Sized once for the article's usual sentence, so that the buttons stay put from one to the next. */
function useSheetHeight({ article, body }: OpenArticle): number {
  const { height, fontScale } = useWindowDimensions();
  const textSize = useRecords((records) => profileOf(records).textSize);
  const wanted = SHEET.base + (SHEET.perWordAndPoint * textSize * article.wordCount) / body.sentences.length;
  return Math.round(Math.min(wanted * fontScale, height * SHEET.tallestShare));
}

export function Reader(open: OpenArticle): ReactElement {
  const { sentence } = useLocalSearchParams<{ sentence?: string }>();
  const [session] = useState(() => createReadingSession(open, sentence));
  const sheetHeight = useSheetHeight(open);
  const onInteraction = useStudyClock();
  const onScreen = useOnScreen();
  const pageDrawn = useAfterPaint(true);
  useVoice();
  useEffect(() => (onScreen ? session.storeProgress : undefined), [onScreen, session]);

  return (
    <Screen tone="card" onInteraction={onInteraction}>
      <ReaderHeader session={session} />
      <ArticlePage session={session} sheetHeight={sheetHeight} onInteraction={onInteraction} />
      {pageDrawn && <ReaderSheet session={session} height={sheetHeight} />}
    </Screen>
  );
}
