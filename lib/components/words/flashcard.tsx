import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useDictionary } from "@/lib/hooks/use-dictionary";
import type { SavedSense, SavedWord } from "@/lib/rules/records";
import { currentSensesOf } from "@/lib/rules/word-entries";
import { MOTION_MS, RADIUS, readingStyle, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { AppText } from "../base/text";
import { Listen } from "../common/listen";
import { SourceSentence } from "../common/source-sentence";

const EDGE_ON = 80;

function Meaning({ sense: { tr, example, source } }: { sense: SavedSense }): ReactElement {
  return (
    <>
      <AppText variant="title" role={undefined} tone="accent" lang="tr" centred style={styles.line}>
        {tr}
      </AppText>
      {example && (
        <AppText tone="muted" lang="en" centred style={readingStyle(17)}>
          {example}
        </AppText>
      )}
      {source && <SourceSentence {...source} />}
    </>
  );
}

export function Flashcard({
  card,
  flipped,
  onFlip,
}: {
  card: SavedWord;
  flipped: boolean;
  onFlip: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const senses = currentSensesOf(card, useDictionary());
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
          {[...new Set(senses.map(({ pos }) => t(`partsOfSpeech.${pos}`)))].join(", ")}
        </AppText>
        {flipped && senses.map((sense, at) => <Meaning key={at} sense={sense} />)}
      </Touch>
      {/* Beside the card's button, not inside it, so that a screen reader can reach it. */}
      {flipped && (
        <View style={styles.listen}>
          <Listen text={card.lemma} />
        </View>
      )}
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
    paddingTop: TOUCH_TARGET,
    borderRadius: RADIUS.card,
  },
  listen: { position: "absolute", top: 0, right: 0 },
  line: { maxWidth: "100%" },
  italic: { fontStyle: "italic" },
});
