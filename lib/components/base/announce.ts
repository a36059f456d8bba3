import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say this. `aria-live` does nothing on iOS, and this does nothing on the web. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
