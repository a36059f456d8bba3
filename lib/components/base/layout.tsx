import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette, type Tone } from "@/lib/theme/palette";
import { AppText } from "./text";

type BoxProps = ViewProps & { gap?: keyof typeof SPACE };

export function Column({ gap = "s", style, ...rest }: BoxProps): ReactElement {
  return <View style={[{ gap: SPACE[gap] }, style]} {...rest} />;
}

export function Row({ gap = "s", wrap, style, ...rest }: BoxProps & { wrap?: boolean }): ReactElement {
  return <View style={[styles.row, { gap: SPACE[gap] }, wrap && styles.wrap, style]} {...rest} />;
}

export function Card({ gap = "m", tone = "card", style, ...rest }: BoxProps & { tone?: Tone }): ReactElement {
  return (
    <View style={[styles.card, { gap: SPACE[gap], backgroundColor: usePalette()[tone] }, style]} {...rest} />
  );
}

export function Section({ title, children }: { title: string } & ViewProps): ReactElement {
  return (
    <Column>
      <AppText variant="heading">{title}</AppText>
      {children}
    </Column>
  );
}

export function Meter({
  fraction,
  tone = "accent",
  height = 6,
}: {
  fraction: number;
  tone?: Tone;
  height?: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.meter, { height, backgroundColor: palette.line }]}>
      <View style={{ height, width: `${Math.min(1, fraction) * 100}%`, backgroundColor: palette[tone] }} />
    </View>
  );
}

export function Figure({
  value,
  label,
  testID,
}: {
  value: string;
  label: string;
  testID?: string;
}): ReactElement {
  return (
    <View style={styles.figure} accessible>
      <AppText variant="title" role={undefined} tone="accent" centred testID={testID}>
        {value}
      </AppText>
      <AppText variant="small" tone="muted" centred>
        {label}
      </AppText>
    </View>
  );
}

export const flex = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Shares a wrapping line equally, and takes a line of its own when it needs more room. */
  share: { flexGrow: 1, flexShrink: 1, minWidth: "40%" },
  top: { alignItems: "flex-start" },
  centre: { alignItems: "center", justifyContent: "center" },
  /** On the web, a box with hidden overflow still scrolls to whatever takes the focus. */
  clipped: { overflow: Platform.OS === "web" ? ("clip" as "hidden") : "hidden" },
  /** For what is mounted but covered: on the web it would still be drawn, and take the keyboard focus. */
  outOfSight: Platform.select({ web: { visibility: "hidden" }, default: {} }),
  /** Fills its parent. On the web, a change inside it then lays out nothing around it. */
  contained: Platform.select({ web: { position: "absolute", inset: 0, contain: "strict" }, default: {} }),
  apart: { justifyContent: "space-between" },
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  card: { borderRadius: RADIUS.card, padding: SPACE.l },
  meter: { borderRadius: RADIUS.pill, overflow: "hidden" },
  figure: { flexGrow: 1, flexShrink: 1, alignSelf: "flex-start" },
});
