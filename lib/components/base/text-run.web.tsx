import type { CSSProperties, ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { TextRunProps } from "./text-run-props";

// On the web, StyleSheet is also the function that turns styles into class names and inline CSS.
const toCss = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | undefined];

/** A plain element. The library's Text sets up gestures and layout events, and builds a Locale on every render. */
export function TextRun(props: TextRunProps): ReactElement {
  const [className, inlineStyle] = toCss([styles.run, props.style]);
  const Tag = props.role === "heading" ? "h1" : "span";
  return (
    <Tag
      className={className}
      style={inlineStyle}
      role={props.role}
      lang={props.lang}
      data-testid={props.testID}
      onClick={props.onPress}
    >
      {props.children}
    </Tag>
  );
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
