import type { ReactElement, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette, type Tone } from "@/lib/theme/palette";
import { Icon, type IconName } from "./icon";
import { flex } from "./layout";
import { useTapGuard, type TapGuardProps } from "./tap-guard";
import { AppText } from "./text";

type TouchProps = Omit<PressableProps, "style"> &
  TapGuardProps & { style?: StyleProp<ViewStyle>; ref?: Ref<View> };

/** Anything that can be tapped: it has a role, dims under the finger, and ignores a tap meant for what was there before. */
export function Touch({ style, subject, sudden, onPress, ...rest }: TouchProps): ReactElement {
  // React and the lists reuse a mounted control for another job, which shows in its id or label.
  const isMeant = useTapGuard({ subject: subject ?? rest.testID ?? rest["aria-label"], sudden });
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        if (isMeant(event)) onPress?.(event);
      }}
      {...rest}
    />
  );
}

const KINDS = {
  primary: { fill: "accent", ink: "onAccent" },
  secondary: { fill: "tint", ink: "accent" },
  quiet: { fill: undefined, ink: "accent" },
  right: { fill: "rightTint", ink: "right" },
  danger: { fill: "wrongTint", ink: "wrong" },
} satisfies Record<string, { fill?: Tone; ink: Tone }>;

type ButtonProps = TouchProps & { label: string; icon?: IconName; kind?: keyof typeof KINDS };

export function Button({ label, icon, kind = "primary", style, ...rest }: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, ink } = KINDS[kind];
  return (
    <Touch
      subject={rest.testID ?? label}
      style={[
        styles.button,
        fill && { backgroundColor: palette[fill] },
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} tone={ink} />}
      <AppText tone={ink} bold centred style={flex.shrink}>
        {label}
      </AppText>
    </Touch>
  );
}

type IconActionProps = TouchProps & { label: string; icon: IconName; tone?: Tone };

export function IconAction({ label, icon, tone, style, ...rest }: IconActionProps): ReactElement {
  return (
    <Touch aria-label={label} style={[styles.iconAction, rest.disabled && styles.disabled, style]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

export function LinkRow({
  label,
  icon,
  ...rest
}: TouchProps & { label: string; icon: IconName }): ReactElement {
  return (
    <Touch style={[styles.link, { backgroundColor: usePalette().card }]} {...rest}>
      <Icon name={icon} tone="accent" />
      <AppText style={flex.fill}>{label}</AppText>
      <Icon name="next" tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
  },
  iconAction: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
  },
});
