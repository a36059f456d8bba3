import { useLocalSearchParams } from "expo-router";
import { startTransition, useEffect, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnScreen } from "@/lib/hooks/use-on-screen";
import { useStudyClock } from "@/lib/hooks/use-study-clock";
import { useVoice } from "@/lib/hooks/use-voice";
import type { ArticleBody } from "@/lib/rules/content";
import { profileOf } from "@/lib/rules/records";
import { sheetHeightFor } from "@/lib/rules/page-fit";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { createReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { COLUMN_WIDTH, HEADER_HEIGHT } from "@/lib/theme/metrics";
import { Screen } from "../base/screen";
import { ArticlePage } from "./article-page";
import { ReaderHeader } from "./reader-header";
import { ReaderSheet } from "./reader-sheet";

function useSheetHeight(body: ArticleBody): number {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textSize = useRecords((records) => profileOf(records).textSize);
  return sheetHeightFor(body, {
    width: Math.min(width, COLUMN_WIDTH),
    height: height - top - bottom - HEADER_HEIGHT,
    textSize,
    fontScale,
  });
}

export function Reader(open: OpenArticle): ReactElement {
  const { sentence } = useLocalSearchParams<{ sentence?: string }>();
  const [session] = useState(() => createReadingSession(open, sentence));
  const sheetHeight = useSheetHeight(open.body);
  const onInteraction = useStudyClock();
  const onScreen = useOnScreen();
  const [laidOut, setLaidOut] = useState(false);
  useVoice();
  useEffect(() => (onScreen ? session.place.store : undefined), [onScreen, session]);

  return (
    <Screen tone="card" onInteraction={onInteraction}>
      <ReaderHeader session={session} />
      <ArticlePage
        session={session}
        sheetHeight={sheetHeight}
        onInteraction={onInteraction}
        laidOut={laidOut}
        onLaidOut={() => startTransition(() => setLaidOut(true))}
      />
      <ReaderSheet session={session} height={sheetHeight} ready={laidOut} />
    </Screen>
  );
}
