import type { PropsWithChildren } from "react";
import type { TextStyle } from "react-native";
import type { TapEvent } from "../base/tap-guard";

export type InlineTextProps = PropsWithChildren<{
  onPress?: (event: TapEvent) => void;
  /** A link is an item for a screen reader and a stop for the keyboard. Other runs answer only to touch. */
  link?: boolean;
  current?: boolean;
  /** Left out of what a browser's screen reader says. */
  silent?: boolean;
  /** On the web this is used as CSS, so it takes no shorthand that only React Native has. */
  style?: TextStyle;
  testID?: string;
}>;
