import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { ReadingSession } from "@/lib/state/reading-session";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { flex } from "../base/layout";
import { Sheet, SheetClose } from "../base/sheet";
import { useEscape, useKeys } from "../base/use-keys";
import { SentenceActions } from "./sentence-actions";
import { SheetBody } from "./sheet-body";

type Props = { session: ReadingSession };

function useIsOpen(session: ReadingSession): boolean {
  return useStore(session.view, ({ selection }) => selection !== undefined);
}

function Panel({ session, children }: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const open = useIsOpen(session);
  return (
    <View
      role="dialog"
      aria-hidden={!open}
      aria-label={t("sheet.title")}
      onAccessibilityEscape={session.closeSheet}
      style={[flex.fill, flex.contained, !open && flex.outOfSight]}
      testID="reader-sheet"
    >
      {children}
      <SheetClose
        onPress={session.closeSheet}
        style={[styles.close, { backgroundColor: usePalette().well }]}
        testID={open ? "sheet-close" : undefined}
      />
    </View>
  );
}

type SheetProps = Props & {
  height: number;
  /** The page has been laid out. From then on the sheet stays mounted, so that a tap only fills it in. */
  ready: boolean;
};

/** It has no backdrop, so the page stays live. */
export function ReaderSheet({ session, height, ready }: SheetProps): ReactElement | null {
  const open = useIsOpen(session);
  useEscape(open, session.closeSheet);
  useKeys((key) => {
    if (!open || (key !== "ArrowLeft" && key !== "ArrowRight")) return false;
    session.step(key === "ArrowRight" ? 1 : -1);
    return true;
  });
  if (!ready && !open) return null;
  return (
    <Sheet open={open} height={height} tone="well" onClose={session.closeSheet}>
      <Panel session={session}>
        <SheetBody session={session} />
        <SentenceActions session={session} />
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  close: { position: "absolute", top: SPACE.xs, right: 0, borderRadius: RADIUS.pill },
});
