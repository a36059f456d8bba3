import { PortalHost } from "@rn-primitives/portal";
import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, useColorScheme, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useLaunch } from "@/lib/hooks/use-launch";
import { useReturnToPlace } from "@/lib/hooks/use-return-to-place";
import { DEVICE_LANGUAGE, i18n } from "@/lib/i18n";
import { profileOf, type Records } from "@/lib/rules/records";
import { useRecords } from "@/lib/state/records";
import { rewordReminder } from "@/lib/state/reminder";
import { COLUMN_WIDTH } from "@/lib/theme/metrics";
import { PaletteContext, PALETTES } from "@/lib/theme/palette";
import { flex } from "../base/layout";
import { ToastHost } from "../base/toast";
import { useFontsReady } from "../base/use-fonts-ready";
import { RecordsUnavailable, StorageBanner } from "./storage-problems";

void SplashScreen.preventAutoHideAsync();

function applyLanguage(records: Records): void {
  const language = profileOf(records).language ?? DEVICE_LANGUAGE;
  if (language !== i18n.language) void i18n.changeLanguage(language);
  if (Platform.OS === "web" && document.documentElement.lang !== language)
    document.documentElement.lang = language;
}

/** Everything around the screens: the launch, the look, the language, and what floats above them. */
export function AppShell({ children }: PropsWithChildren): ReactElement {
  const palette = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
  useEffect(() => useRecords.subscribe(applyLanguage), []);
  const { t } = useTranslation();
  const launch = useLaunch();
  const phase = useFontsReady() ? launch : "loading";
  useReturnToPlace(phase === "ready");
  useEffect(() => {
    if (phase !== "loading") SplashScreen.hide();
  }, [phase]);
  useEffect(() => {
    if (phase === "ready") rewordReminder(t("plan.notification", { returnObjects: true }));
  }, [phase, t]);

  return (
    <PaletteContext value={palette}>
      <GestureHandlerRootView style={[flex.fill, { backgroundColor: palette.page }]}>
        <StatusBar style="auto" />
        <View style={[styles.column, flex.clipped]}>
          <StorageBanner />
          {phase === "ready" && children}
          {phase !== "ready" && phase !== "loading" && <RecordsUnavailable reason={phase} />}
          <PortalHost />
          <ToastHost />
        </View>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
});
