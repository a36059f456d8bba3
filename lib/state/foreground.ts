import { AppState } from "react-native";
import { create } from "zustand";

export const useForeground = create<{ foreground: boolean }>(() => ({ foreground: true }));

export function watchForeground(): () => void {
  useForeground.setState({ foreground: AppState.currentState !== "background" });
  const appState = AppState.addEventListener("change", (state) =>
    useForeground.setState({ foreground: state === "active" }),
  );
  return () => appState.remove();
}
