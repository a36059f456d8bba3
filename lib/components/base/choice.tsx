import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "./button";
import { Icon } from "./icon";
import { Column, flex, Line } from "./layout";
import { AppText } from "./text";

export type ChoiceProps<Value> = {
  label: string;
  values: readonly Value[];
  chosen: Value | undefined;
  nameOf: (value: Value) => string;
  onChoose: (value: Value) => void;
  testIdOf?: (value: Value) => string;
};

/** A short choice: labelled chips that wrap. */
export function ChoiceChips<Value>({
  label,
  values,
  chosen,
  nameOf,
  onChoose,
  testIdOf,
}: ChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <Column>
      <AppText bold>{label}</AppText>
      <Line wrap gap="xs" role="radiogroup" aria-label={label}>
        {values.map((value) => {
          const isChosen = value === chosen;
          return (
            <Touch
              key={String(value)}
              role="radio"
              aria-checked={isChosen}
              testID={testIdOf?.(value)}
              onPress={() => onChoose(value)}
              style={[
                styles.chip,
                {
                  backgroundColor: isChosen ? palette.accent : palette.well,
                  borderColor: isChosen ? palette.accent : palette.line,
                },
              ]}
            >
              <AppText tone={isChosen ? "onAccent" : "text"}>{nameOf(value)}</AppText>
            </Touch>
          );
        })}
      </Line>
    </Column>
  );
}

type ListProps<Value> = ChoiceProps<Value> & { detailOf?: (value: Value) => string; lang?: "en" };

/** A longer choice: one row each, with room for a line of explanation. */
export function ChoiceList<Value>({
  label,
  values,
  chosen,
  nameOf,
  detailOf,
  onChoose,
  testIdOf,
  lang,
}: ListProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <Column role="radiogroup" aria-label={label}>
      {values.map((value) => {
        const isChosen = value === chosen;
        return (
          <Touch
            key={String(value)}
            role="radio"
            aria-checked={isChosen}
            testID={testIdOf?.(value)}
            onPress={() => onChoose(value)}
            style={[
              styles.row,
              {
                backgroundColor: isChosen ? palette.tint : palette.card,
                borderColor: isChosen ? palette.accent : palette.line,
              },
            ]}
          >
            <Icon name={isChosen ? "chosen" : "unchosen"} tone={isChosen ? "accent" : "muted"} />
            <View style={flex.fill}>
              <AppText bold={detailOf !== undefined} lang={lang}>
                {nameOf(value)}
              </AppText>
              {detailOf && (
                <AppText variant="small" tone="muted">
                  {detailOf(value)}
                </AppText>
              )}
            </View>
          </Touch>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
