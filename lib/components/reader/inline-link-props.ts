import type { PropsWithChildren } from "react";
import type { TextStyle } from "react-native";

export type InlineLinkProps = PropsWithChildren<{
  onPress: () => void;
  current?: boolean;
  label?: string;
  /** On the web this is used as CSS, so it takes no shorthand that only React Native has. */
  style: TextStyle;
  testID: string;
}>;
