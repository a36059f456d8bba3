import { AppState } from "react-native";
import { create } from "zustand";
import { watchConnection } from "@/lib/services/connection";

const TICK_MS = 20_000;

type Device = {
  /** Coarse, for what turns over by itself: the day, due cards and a subscription's end. */
  now: number;
  foreground: boolean;
  online: boolean;
};

export const useDevice = create<Device>(() => ({ now: Date.now(), foreground: true, online: true }));

export function watchDevice(): () => void {
  useDevice.setState({ foreground: AppState.currentState !== "background", now: Date.now() });
  const timer = setInterval(() => useDevice.setState({ now: Date.now() }), TICK_MS);
  const appState = AppState.addEventListener("change", (state) =>
    useDevice.setState({ foreground: state === "active", now: Date.now() }),
  );
  const stopWatchingConnection = watchConnection((online) => useDevice.setState({ online }));
  return () => {
    clearInterval(timer);
    appState.remove();
    stopWatchingConnection();
  };
}
