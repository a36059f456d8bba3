import type { ReactElement } from "react";
import { Text } from "react-native";
import type { TextRunProps } from "./text-run-props";

export function TextRun({ lang, ...rest }: TextRunProps): ReactElement {
  return <Text accessibilityLanguage={lang} {...rest} />;
}
