import type { CSSProperties, ReactElement, SyntheticEvent } from "react";
import { acceptTap } from "../base/tap-guard";
import type { InlineLinkProps } from "./inline-link-props";

/** A plain span: it takes the keyboard, which a nested Text does not, and draws several times faster. */
export function InlineLink({
  onPress,
  current,
  label,
  style,
  testID,
  children,
}: InlineLinkProps): ReactElement {
  function press(event: SyntheticEvent): void {
    event.preventDefault();
    event.stopPropagation();
    if (acceptTap("text", event)) onPress();
  }
  return (
    <span
      role="link"
      tabIndex={0}
      aria-current={current || undefined}
      aria-label={label}
      data-testid={testID}
      style={{ cursor: "pointer", ...style } as CSSProperties}
      onClick={press}
      onKeyDown={(event) => (event.key === "Enter" || event.key === " ") && press(event)}
    >
      {children}
    </span>
  );
}
