import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { loadRecords, writeRecords, useStorageStatus } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { EmptyState, Notice } from "../base/notice";

/** Stands in for the whole app, so that nothing can be written over records that were not read. */
export function RecordsUnavailable({
  reason,
}: {
  reason: "unreadable" | "newer" | "elsewhere";
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={reason === "elsewhere" ? "info" : "warning"}
      text={t(`problems.${reason}`)}
      testID="records-unavailable"
    >
      {reason === "unreadable" && <Button label={t("common.retry")} onPress={() => void loadRecords()} />}
      {reason === "elsewhere" && (
        <Button label={t("problems.useHere")} onPress={() => void loadRecords()} testID="use-here" />
      )}
    </EmptyState>
  );
}

export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { writeFailed, setAside, restoreUndone } = useStorageStatus();
  if (!writeFailed && setAside === 0 && !restoreUndone) return null;
  const notice = restoreUndone ? t("problems.restoreUndone") : t("problems.setAside", { count: setAside });
  // The screen below leaves its own room for the status bar, which the banner now fills.
  return (
    <View style={[styles.banner, { marginTop: top, marginBottom: -top }]}>
      <Notice problem text={writeFailed ? t("problems.writeFailed") : notice} testID="storage-problem">
        {writeFailed ? (
          <Button label={t("common.retry")} onPress={() => void writeRecords()} />
        ) : (
          <Button
            label={t("common.close")}
            onPress={() => useStorageStatus.setState({ setAside: 0, restoreUndone: false })}
          />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { zIndex: 1, padding: SPACE.s },
});
