import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { Icon } from "../base/icon";
import { flex } from "../base/layout";
import { AppText } from "../base/text";

type Props = {
  text: string;
  lang: "en" | "tr";
  index: number;
  /** A clause or a sentence is read, not glanced at, so it is set smaller and from the left. */
  long: boolean;
  mark?: "right" | "wrong";
  onChoose: (index: number) => void;
};

export function OptionTile({ text, lang, index, long, mark, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const colours = mark
    ? { backgroundColor: palette[`${mark}Tint`], borderColor: palette[mark] }
    : { backgroundColor: palette.card, borderColor: palette.card };
  return (
    <Touch
      onPress={() => onChoose(index)}
      aria-label={mark && `${text}, ${t(`common.${mark}`)}`}
      style={[styles.tile, colours]}
      testID={`challenge-option-${index}`}
    >
      {!long && <View style={styles.side} />}
      <AppText
        lang={lang}
        tone={mark}
        centred={!long}
        style={[flex.fill, long ? styles.sentence : styles.text]}
      >
        {text}
      </AppText>
      <View style={styles.side}>{mark && <Icon name={mark} tone={mark} />}</View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  side: { width: 24 },
  text: { fontSize: 18, lineHeight: 24 },
  sentence: { lineHeight: 23, paddingLeft: SPACE.xs },
});
