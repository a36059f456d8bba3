import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { Icon } from "../base/icon";
import { AppText } from "../base/text";

const TABS = [
  { route: "index", name: "home" },
  { route: "library", name: "library" },
  { route: "words", name: "words" },
  { route: "profile", name: "profile" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: palette.card, borderColor: palette.line, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ route, name }) => {
        const active = state.routes[state.index]?.name === route;
        const tone = active ? "accent" : "muted";
        return (
          <Touch
            key={name}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
            testID={`tab-${name}`}
          >
            <Icon name={name} tone={tone} />
            <AppText tone={tone} bold={active} style={styles.label} maxFontSizeMultiplier={1.3}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACE.s },
  label: { fontSize: 12, lineHeight: 16 },
});
