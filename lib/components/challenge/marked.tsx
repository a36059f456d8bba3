import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { MarkedText } from "@/lib/rules/challenge/kinds/shape";
import { usePalette } from "@/lib/theme/palette";
import { AppText } from "../base/text";
import { TextRun } from "../base/text-run";

const MARK_COLOURS = {
  accent: { ink: "accent", fill: "tint" },
  right: { ink: "right", fill: "rightTint" },
  wrong: { ink: "wrong", fill: "wrongTint" },
} as const;

type Props = ComponentProps<typeof AppText> & { value: MarkedText; markAs?: keyof typeof MARK_COLOURS };

/** Text whose marked words are tinted and underlined. */
export function Marked({
  value: { text, lang, marks = [] },
  markAs = "accent",
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const { ink, fill } = MARK_COLOURS[markAs];
  const colours = { color: palette[ink], backgroundColor: palette[fill] };
  const marked = marks.flatMap(([start, end], at) => [
    text.slice(marks[at - 1]?.[1], start),
    <TextRun key={start} style={[rest.style, styles.mark, colours]} testID={`mark-${markAs}`}>
      {text.slice(start, end)}
    </TextRun>,
  ]);
  return (
    <AppText lang={lang} {...rest}>
      {marks.length > 0 ? [...marked, text.slice(marks.at(-1)?.[1])] : text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  mark: { textDecorationLine: "underline" },
});
