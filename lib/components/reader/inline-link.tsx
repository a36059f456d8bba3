import type { ReactElement } from "react";
import { Platform, Text, type TextProps } from "react-native";

type Props = Omit<TextProps, "onPress"> & { onPress: () => void };

/** A pressable run of text. As a link, a screen reader reaches it inside a paragraph and the web gives it a tab stop. */
export function InlineLink({ onPress, ...rest }: Props): ReactElement {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== "Enter" && event.key !== " ") return;
    event.preventDefault();
    event.stopPropagation();
    onPress();
  }
  return (
    <Text
      role="link"
      suppressHighlighting
      onPress={onPress}
      {...(Platform.OS === "web" && { onKeyDown })}
      {...rest}
    />
  );
}
