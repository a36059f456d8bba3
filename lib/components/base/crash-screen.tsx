import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { logFailure, logText } from "@/lib/services/log";
import { usePalette } from "@/lib/theme/palette";
import { Button } from "./button";
import { copyText } from "./copy-text";
import { flex } from "./layout";
import { EmptyState } from "./notice";
import { Header, Screen } from "./screen";
import { ToastHost } from "./toast";

function CrashNote({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => logFailure(error), [error]);
  return (
    <EmptyState icon="warning" text={t("problems.crash")} testID="crash">
      <Button label={t("common.retry")} onPress={() => void retry()} />
      <Button
        kind="secondary"
        icon="copy"
        label={t("settings.copyLog")}
        onPress={() => copyText(logText())}
      />
    </EmptyState>
  );
}

/** Stands in for one screen. Back, the tabs and the other screens keep working. */
export function CrashedScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <Header />
      <CrashNote {...props} />
    </Screen>
  );
}

/** Stands in for the whole app, when the fault is in what surrounds the screens. */
export function CrashedApp(props: ErrorBoundaryProps): ReactElement {
  return (
    <View style={[flex.fill, { backgroundColor: usePalette().page }]}>
      <CrashNote {...props} />
      <ToastHost />
    </View>
  );
}
