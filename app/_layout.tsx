import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { CrashedApp, CrashedScreen } from "@/lib/components/base/crash-screen";
import { AppShell } from "@/lib/components/shell/app-shell";
// Modules load on first use, and this one must register the translations before any screen asks for them.
import "@/lib/i18n";
import { profileOf } from "@/lib/rules/records";
import { useRecords } from "@/lib/state/records";
import { PALETTES, usePalette } from "@/lib/theme/palette";

export const ErrorBoundary = CrashedApp;
export const unstable_settings = { screenErrorBoundary: CrashedScreen };

const STUDY_ROUTES = [
  "(tabs)",
  "article/[id]/index",
  "article/[id]/test",
  "article/[id]/words",
  "challenge",
  "flashcards",
  "paywall",
  "plan",
  "achievements",
  "settings",
  "terms",
  "licences",
  "+not-found",
];

// On the web, a covered card loses its size, and a virtualised list in it then draws every row.
const PRESENTATION = Platform.OS === "web" ? "transparentModal" : "card";

function Routes(): ReactElement {
  const onboarded = useRecords((records) => profileOf(records).onboarded);
  const palette = usePalette();
  const base = palette === PALETTES.dark ? DarkTheme : DefaultTheme;
  // The navigator paints its own background between screens.
  const theme = { ...base, colors: { ...base.colors, background: palette.page, card: palette.card } };
  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{
          headerShown: false,
          // Back swipes from the edge only, or it would fight the sideways swipe in the Reader's sheet.
          fullScreenGestureEnabled: false,
          presentation: PRESENTATION,
        }}
      >
        <Stack.Protected guard={onboarded}>
          {STUDY_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name="find-level" />
      </Stack>
    </ThemeProvider>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Routes />
    </AppShell>
  );
}
