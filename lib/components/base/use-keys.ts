import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { BackHandler, Platform } from "react-native";

/** Hears keys while this screen is on top. Android's Back button arrives as "Escape"; return true to use it up. */
export function useKeys(onKey: ((key: string) => boolean | void) | undefined): void {
  const latest = useRef(onKey);
  useEffect(() => {
    latest.current = onKey;
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "web") {
        const back = BackHandler.addEventListener(
          "hardwareBackPress",
          () => latest.current?.("Escape") === true,
        );
        return () => back.remove();
      }
      function listener(event: KeyboardEvent): void {
        const withModifier = event.altKey || event.ctrlKey || event.metaKey;
        if (!withModifier && latest.current?.(event.key)) event.preventDefault();
      }
      document.addEventListener("keydown", listener);
      return () => document.removeEventListener("keydown", listener);
    }, []),
  );
}

/** Lets Back and Escape close something for as long as it is open. */
export function useEscape(open: boolean, close: () => void): void {
  useKeys((key) => {
    if (open && key === "Escape") close();
    return open && key === "Escape";
  });
}
