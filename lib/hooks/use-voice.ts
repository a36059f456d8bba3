import { useEffect } from "react";
import { profileOf } from "@/lib/rules/records";
import { silence, speak, type SpeechOutcome } from "@/lib/services/speech";
import { useRecords } from "@/lib/state/records";
import { ensureVoice, useVoiceSearch } from "@/lib/state/voice";
import { useOnScreen } from "./use-on-screen";

export function say(text: string, onEnd: (outcome: SpeechOutcome) => void = () => undefined): void {
  const { voice } = useVoiceSearch.getState();
  if (voice) speak(text, { voice, rate: profileOf(useRecords.getState()).speechRate }, onEnd);
  else onEnd("failed");
}

/** For a screen that can speak: finds the voice on arrival, and falls silent on leaving. */
export function useVoice(): void {
  const onScreen = useOnScreen();
  useEffect(() => {
    if (!onScreen) return;
    ensureVoice();
    return silence;
  }, [onScreen]);
}
