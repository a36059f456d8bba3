import { memo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useWording } from "@/lib/i18n";
import { wordInSheet, type ReadingSession } from "@/lib/state/reading-session";
import { flex } from "../base/layout";
import { Sheet, SheetHeader } from "../base/sheet";
import { AppText } from "../base/text";
import { useAfterPaint } from "../base/use-after-paint";
import { useEscape, useKeys } from "../base/use-keys";
import { LitPair } from "./lit-pair";
import { SentenceActions } from "./sentence-actions";
import { SentenceHeading } from "./sentence-heading";
import { SheetBody } from "./sheet-body";
import { WordActions } from "./word-panel";

/** The controls stay mounted while the sheet is closed, so opening it draws only the meaning. */
const Panel = memo(function Panel({ session }: { session: ReadingSession }): ReactElement {
  const { t } = useWording();
  const [asPairs, setAsPairs] = useState(false);
  const open = useStore(session.view, ({ sheet }) => sheet !== undefined);
  // The controls change over a frame after the meaning.
  const word = useAfterPaint(useStore(session.view, wordInSheet));
  return (
    <View
      role="dialog"
      aria-hidden={!open}
      aria-label={t(word ? "sheet.keyWord" : "sheet.toSentence")}
      onAccessibilityEscape={session.closeSheet}
      style={[flex.fill, flex.contained, !open && flex.outOfSight]}
      testID="reader-sheet"
    >
      <SheetHeader open={open} onClose={session.closeSheet}>
        {word ? (
          <AppText tone="muted" bold style={flex.fill}>
            {t("sheet.keyWord")}
          </AppText>
        ) : (
          <SentenceHeading session={session} asPairs={asPairs} onPairs={setAsPairs} />
        )}
      </SheetHeader>
      <SheetBody session={session} asPairs={asPairs} />
      {!asPairs && <LitPair session={session} />}
      {word ? <WordActions session={session} word={word} /> : <SentenceActions session={session} />}
    </View>
  );
});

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
