import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { IconAction, Touch } from "./button";
import { Icon, type IconName } from "./icon";
import { Row } from "./layout";
import { AppText } from "./text";

const MAX_QUERY_LENGTH = 100;

type Props = PropsWithChildren<{
  label: string;
  query: string;
  onQuery: (query: string) => void;
  onFocus?: () => void;
}>;

/** Search and its buttons, in thumb reach above the tabs. */
export function FilterDock({ label, query, onQuery, onFocus, children }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Row style={[styles.dock, { borderColor: palette.line }]}>
      <Row
        gap="xs"
        style={[
          styles.pill,
          { backgroundColor: palette.card, borderColor: focused ? palette.accent : palette.card },
        ]}
      >
        <Icon name="search" size={20} tone="muted" />
        <TextInput
          value={query}
          onChangeText={onQuery}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => setFocused(false)}
          aria-label={label}
          placeholder={t("common.search")}
          placeholderTextColor={palette.muted}
          inputMode="search"
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={MAX_QUERY_LENGTH}
          testID="search"
          style={[styles.input, { color: palette.text }]}
        />
        {query !== "" && (
          <IconAction icon="close" tone="muted" label={t("common.clearSearch")} onPress={() => onQuery("")} />
        )}
      </Row>
      {children}
    </Row>
  );
}

type DockButtonProps = { icon: IconName; label: string; count?: number; onPress: () => void; testID: string };

export function DockButton({ icon, label, count = 0, ...rest }: DockButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touch
      aria-label={count > 0 ? `${label}, ${count}` : label}
      style={[styles.button, { backgroundColor: count > 0 ? palette.accent : palette.card }]}
      {...rest}
    >
      <Icon name={icon} tone={count > 0 ? "onAccent" : "text"} />
      {count > 0 && (
        <AppText tone="onAccent" bold>
          {count}
        </AppText>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, borderTopWidth: StyleSheet.hairlineWidth },
  pill: { flex: 1, paddingLeft: SPACE.m, borderRadius: RADIUS.pill, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.xs,
    fontSize: 16,
    // The pill shows the focus instead.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.card,
  },
});
