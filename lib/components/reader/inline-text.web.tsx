import type { CSSProperties, ReactElement, SyntheticEvent } from "react";
import type { InlineTextProps } from "./inline-text-props";

// A span is shorter than its line; the padding closes the gap, for the finger and for the shading.
const FULL_LINE: CSSProperties = { paddingBlock: "0.06em" };

/** A plain span: it takes the keyboard, which a nested Text does not, and draws several times faster. */
export function InlineText({
  onPress,
  link,
  current,
  silent,
  style,
  testID,
  children,
}: InlineTextProps): ReactElement {
  function press(event: SyntheticEvent): void {
    if (!onPress) return;
    event.preventDefault();
    event.stopPropagation();
    onPress(event);
  }
  return (
    <span
      role={link ? "link" : undefined}
      tabIndex={link ? 0 : undefined}
      aria-current={current || undefined}
      aria-hidden={silent}
      data-testid={testID}
      style={style ? ({ ...FULL_LINE, ...style } as CSSProperties) : FULL_LINE}
      onClick={press}
      onKeyDown={link ? (event) => (event.key === "Enter" || event.key === " ") && press(event) : undefined}
    >
      {children}
    </span>
  );
}
