import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { RADIUS } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Icon } from "../base/icon";
import { Row } from "../base/layout";
import { AppText } from "../base/text";

const URGENT_SECONDS = 5;
const TICK_MS = 100;

// Both keep their own time, so the countdown never renders the board. Give each question a new key.
type Props = { running: boolean; limitMs: number; elapsed: () => number };

export function SecondsLeft({ running, limitMs, elapsed }: Props): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(limitMs / 1000);
  const tick = useEffectEvent(() => setSeconds(Math.max(0, Math.ceil((limitMs - elapsed()) / 1000))));
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(tick, TICK_MS);
    return () => {
      clearInterval(timer);
      tick();
    };
  }, [running]);

  const tone = seconds <= URGENT_SECONDS ? "wrong" : "muted";
  return (
    <Row gap="xs" role="timer" accessible aria-label={t("challenge.secondsLeft", { count: seconds })}>
      <Icon name="clock" tone={tone} />
      <AppText bold tone={tone} testID="challenge-seconds">
        {seconds}
      </AppText>
    </Row>
  );
}

export function TimeBar({ running, limitMs, elapsed }: Props): ReactElement {
  const palette = usePalette();
  const left = useSharedValue(1);
  const sync = useEffectEvent(() => {
    const remaining = Math.max(0, limitMs - elapsed());
    left.set(remaining / limitMs);
    // The bar tells the time, so reduced motion must not jump it to its end.
    if (running)
      left.set(
        withTiming(0, { duration: remaining, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
      );
  });
  useEffect(() => sync(), [running]);
  const style = useAnimatedStyle(() => ({ transform: [{ scaleX: left.get() }] }));

  return (
    <View style={[styles.track, { backgroundColor: palette.line }]}>
      <Animated.View
        style={[styles.bar, { backgroundColor: palette.accent }, style]}
        testID="challenge-time-bar"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: "hidden" },
  bar: { height: 6, transformOrigin: "left" },
});
