import type { ReactElement } from "react";
import { Text } from "react-native";
import { acceptTap } from "../base/tap-guard";
import type { InlineLinkProps } from "./inline-link-props";

/** A pressable run of text. As a link, a screen reader reaches it inside its paragraph. */
export function InlineLink({ current, label, onPress, ...rest }: InlineLinkProps): ReactElement {
  return (
    <Text
      role="link"
      aria-selected={current}
      aria-label={label}
      suppressHighlighting
      onPress={(event) => acceptTap("text", event) && onPress()}
      {...rest}
    />
  );
}
