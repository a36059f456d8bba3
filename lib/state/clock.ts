import { AppState } from "react-native";
import { create } from "zustand";

const TICK_MS = 20_000;

/** Coarse, for what turns over by itself: the day, due cards and a subscription's end. */
export const useClock = create<{ now: number }>(() => ({ now: Date.now() }));

export function watchClock(): () => void {
  const tick = (): void => useClock.setState({ now: Date.now() });
  tick();
  const timer = setInterval(tick, TICK_MS);
  // Timers stand still in the background.
  const appState = AppState.addEventListener("change", tick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}
