import type { ReactElement } from "react";
import { StyleSheet, type TextStyle } from "react-native";
import { usePalette, type Tone } from "@/lib/theme/palette";
import { TextRun } from "./text-run";
import type { TextRunProps } from "./text-run-props";

type AppTextProps = TextRunProps & {
  variant?: "display" | "title" | "heading" | "body" | "small";
  tone?: Tone;
  bold?: boolean;
  centred?: boolean;
};

const inks: Record<string, TextStyle> = {};

/** On the web a registered style costs far less to apply than an inline one, and text is most of every screen. */
function inkOf(color: string): TextStyle {
  return (inks[color] ??= StyleSheet.create({ ink: { color } }).ink);
}

export function AppText({
  variant = "body",
  tone = "text",
  bold,
  centred,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const ink = inkOf(usePalette()[tone]);
  return (
    <TextRun
      role={variant === "title" || variant === "heading" ? "heading" : undefined}
      style={[styles[variant], ink, bold && styles.bold, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontSize: 44, lineHeight: 52, fontWeight: "700" },
  title: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  bold: { fontWeight: "700" },
  centred: { textAlign: "center" },
});
