import type { ReactElement } from "react";
import { Text } from "react-native";
import type { InlineLinkProps } from "./inline-link-props";

/** A pressable run of text. As a link, a screen reader reaches it inside its paragraph. */
export function InlineLink({ current, label, ...rest }: InlineLinkProps): ReactElement {
  return <Text role="link" aria-selected={current} aria-label={label} suppressHighlighting {...rest} />;
}
