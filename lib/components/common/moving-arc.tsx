import { useEffect, type ReactElement } from "react";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import { Circle, type CircleProps } from "react-native-svg";
import { MOTION_MS } from "@/lib/theme/metrics";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A dashed circle whose offset glides to each new value. */
export function MovingArc({ from, to, ...circle }: CircleProps & { from: number; to: number }): ReactElement {
  const offset = useSharedValue(from);
  useEffect(() => offset.set(withTiming(to, { duration: MOTION_MS.calm })), [offset, to]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return <AnimatedCircle {...circle} animatedProps={animatedProps} />;
}
