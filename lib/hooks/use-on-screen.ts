import { useIsFocused } from "expo-router";
import { useDevice } from "@/lib/state/device";

/** True while this screen is on top and the app is in the foreground. */
export function useOnScreen(): boolean {
  const focused = useIsFocused();
  const foreground = useDevice((device) => device.foreground);
  return focused && foreground;
}
