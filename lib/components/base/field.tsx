import type { ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Column } from "./layout";
import { AppText } from "./text";

type Props = TextInputProps & { label: string; hint?: string; error?: string };

export function Field({ label, hint, error, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Column gap="xs">
      <AppText bold>{label}</AppText>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={20}
        placeholderTextColor={palette.muted}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: error ? palette.wrong : palette.muted,
          },
        ]}
        {...rest}
      />
      {error ? (
        <AppText variant="small" tone="wrong" role="alert">
          {error}
        </AppText>
      ) : (
        hint && (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    fontSize: 16,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
