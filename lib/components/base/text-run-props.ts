import type { TextProps } from "react-native";

type Shared = "children" | "style" | "testID" | "role" | "aria-label" | "aria-hidden" | "aria-live";
type PhoneOnly = "maxFontSizeMultiplier" | "suppressHighlighting" | "onLayout" | "onTextLayout";

export type TextRunProps = Pick<TextProps, Shared | PhoneOnly> & {
  /** Marks the language for screen readers, where it may differ from the interface's. */
  lang?: "en" | "tr";
  onPress?: () => void;
};
