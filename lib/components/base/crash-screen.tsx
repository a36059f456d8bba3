import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useWording } from "@/lib/i18n";
import { logFailure, logText } from "@/lib/services/log";
import { usePalette } from "@/lib/theme/palette";
import { Button } from "./button";
import { copyText } from "./copy-text";
import { flex } from "./layout";
import { EmptyState } from "./notice";
import { ToastHost } from "./toast";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useWording();
  useEffect(() => logFailure(error), [error]);
  return (
    <View style={[flex.fill, { backgroundColor: usePalette().page }]}>
      <EmptyState icon="warning" text={t("problems.crash")}>
        <Button label={t("common.retry")} onPress={() => void retry()} />
        <Button
          kind="secondary"
          icon="copy"
          label={t("settings.copyLog")}
          onPress={() => copyText(logText())}
        />
      </EmptyState>
      <ToastHost />
    </View>
  );
}
