import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { piecesText } from "@/lib/rules/sentence-layout";
import type { ReadingSession } from "@/lib/state/reading-session";
import { SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { AppText } from "../base/text";

/** The lit phrase and its partner. It sits outside the scrolled text, where a long sentence can't push it out of view. */
export function LitPair({ session }: { session: ReadingSession }): ReactElement {
  const { tint } = usePalette();
  const pair = useStore(session.view, ({ sheet, selected, phrase }) => {
    const sentence = session.body.sentences[selected];
    if (sheet !== "sentence" || !sentence || !phrase) return undefined;
    return `${piecesText(sentence.en, phrase.en)} = ${piecesText(sentence.tr, phrase.tr)}`;
  });
  return (
    <View aria-live="polite" style={{ backgroundColor: tint }}>
      {pair && (
        <AppText
          variant="small"
          tone="accent"
          bold
          maxFontSizeMultiplier={1.5}
          style={styles.pair}
          testID="phrase-pair"
        >
          {pair}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
