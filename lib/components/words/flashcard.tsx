import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useWording } from "@/lib/i18n";
import type { SavedWord } from "@/lib/rules/records";
import { MOTION_MS, RADIUS, readingStyle, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { AppText } from "../base/text";

const EDGE_ON = 80;

export function Flashcard({
  card,
  flipped,
  onFlip,
}: {
  card: SavedWord;
  flipped: boolean;
  onFlip: () => void;
}): ReactElement {
  const { t } = useWording();
  const angle = useSharedValue(0);
  useEffect(() => {
    if (!flipped) return;
    angle.set(EDGE_ON);
    angle.set(withTiming(0, { duration: MOTION_MS.calm }));
  }, [angle, flipped]);
  const turning = useAnimatedStyle(() => ({
    transform: [{ perspective: 900 }, { rotateY: `${angle.get()}deg` }],
  }));

  return (
    <Animated.View style={[styles.grow, turning]}>
      <Touch
        onPress={onFlip}
        accessibilityHint={t("flashcards.flip")}
        style={[styles.card, { backgroundColor: usePalette().card }]}
        testID="flashcard"
      >
        <AppText variant="title" role={undefined} lang="en" centred style={styles.line}>
          {card.lemma}
        </AppText>
        <AppText tone="muted" style={styles.italic}>
          {t(`partsOfSpeech.${card.pos}`)}
        </AppText>
        {flipped && (
          <>
            <AppText variant="title" role={undefined} tone="accent" lang="tr" centred style={styles.line}>
              {card.tr}
            </AppText>
            <AppText tone="muted" lang="en" centred style={readingStyle(17)}>
              {card.example}
            </AppText>
          </>
        )}
      </Touch>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
  },
  line: { maxWidth: "100%" },
  italic: { fontStyle: "italic" },
});
