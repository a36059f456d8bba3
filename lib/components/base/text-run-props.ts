import type { TextProps } from "react-native";

type PhoneOnly = "maxFontSizeMultiplier" | "onLayout" | "onTextLayout";

/** Only what the web twin handles, or can do without. */
export type TextRunProps = Pick<TextProps, "children" | "style" | "testID" | "role" | PhoneOnly> & {
  /** Marks the language for screen readers, where it may differ from the interface's. */
  lang?: "en" | "tr";
};
