import type { ReactElement } from "react";
import { Text } from "react-native";
import type { InlineTextProps } from "./inline-text-props";

/** A run inside a paragraph. Without a role of its own, React Native would make every pressable run a link. */
export function InlineText({ link, current, silent: _silent, ...rest }: InlineTextProps): ReactElement {
  return <Text role={link ? "link" : "none"} aria-selected={current} suppressHighlighting {...rest} />;
}
