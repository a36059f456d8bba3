import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import type { ReadingSession } from "@/lib/state/reading-session";
import { flex } from "../base/layout";
import { Sheet } from "../base/sheet";
import { useEscape, useKeys } from "../base/use-keys";
import { SentencePanel } from "./sentence-panel";
import { WordPanel } from "./word-panel";

function Panel({ session }: { session: ReadingSession }): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useStore(session.view, (view) => view.sheet);
  const word = useStore(session.view, (view) => (view.sheet === "word" ? view.word : undefined));
  if (!sheet) return null;
  return (
    <View
      role="dialog"
      aria-label={t(word ? "sheet.keyWord" : "sheet.toSentence")}
      onAccessibilityEscape={session.closeSheet}
      style={flex.fill}
      testID="reader-sheet"
    >
      {word ? <WordPanel session={session} word={word} /> : <SentencePanel session={session} />}
    </View>
  );
}

/** One sheet for sentences and key words, with no backdrop: the page stays live behind it. */
export const ReaderSheet = memo(function ReaderSheet({
  session,
  height,
}: {
  session: ReadingSession;
  height: number;
}): ReactElement {
  const open = useStore(session.view, ({ sheet }) => sheet !== undefined);
  useEscape(open, session.closeSheet);
  useKeys((key) => {
    if (!open || (key !== "ArrowLeft" && key !== "ArrowRight")) return false;
    session.step(key === "ArrowRight" ? 1 : -1);
    return true;
  });
  return (
    <Sheet open={open} height={height} onClose={session.closeSheet}>
      <Panel session={session} />
    </Sheet>
  );
});
