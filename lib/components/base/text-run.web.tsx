import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";
import type { TextRunProps } from "./text-run-props";

/** A plain element. The library's Text sets up gestures and layout events, and builds a Locale on every render. */
export function TextRun({ style, role, lang, testID, children }: TextRunProps): ReactElement {
  return createElement("span", { style: [styles.run, style], role, lang, testID, children });
}

const styles = StyleSheet.create({
  run: {
    fontFamily: "System",
    margin: 0,
    boxSizing: "border-box",
    borderWidth: 0,
    borderStyle: "solid",
    textAlign: "left",
    whiteSpace: "pre-wrap",
    overflowWrap: "break-word",
  },
});
