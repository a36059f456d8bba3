import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useForeground } from "@/lib/state/foreground";

/** True while this screen is on top and the app is in the foreground. */
export function useOnScreen(): boolean {
  const focused = useIsFocused();
  const foreground = useForeground((app) => app.foreground);
  return focused && foreground;
}

/** Holds a value still while its screen is covered, so that work on it waits until the screen is seen again. */
export function useWhileFocused<Value>(value: Value): Value {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (focused && held !== value) setHeld(value);
  return focused ? value : held;
}
