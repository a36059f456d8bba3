import { AppState } from "react-native";
import { create } from "zustand";
import { watchConnection } from "@/lib/services/connection";
import { findEnglishVoice, listedEnglishVoice } from "@/lib/services/speech";

const TICK_MS = 20_000;

type Device = {
  /** Coarse, for what turns over by itself: the day, due cards and a subscription's end. */
  now: number;
  foreground: boolean;
  online: boolean;
  /** `null` once it is known that there is none. */
  voice?: string | null;
};

export const useDevice = create<Device>(() => ({ now: Date.now(), foreground: true, online: true }));

let voiceSearch: Promise<void> | undefined;

/** Looks again while there is none, since the learner may have installed a voice meanwhile. */
export function ensureVoice(): void {
  if (useDevice.getState().voice) return;
  voiceSearch ??= findEnglishVoice().then(async (voice) => {
    voiceSearch = undefined;
    useDevice.setState({ voice: voice ?? null });
    // A slow engine may still answer.
    const late = !voice && (await listedEnglishVoice());
    if (late) useDevice.setState({ voice: late });
  });
}

/** For when speaking fails, since the voice may have been removed. */
export function findVoiceAgain(): void {
  useDevice.setState({ voice: undefined });
  ensureVoice();
}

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
