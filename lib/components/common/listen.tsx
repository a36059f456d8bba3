import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { say } from "@/lib/hooks/use-voice";
import { i18n } from "@/lib/i18n";
import { findVoiceAgain, useVoiceSearch } from "@/lib/state/voice";
import { IconAction } from "../base/button";
import { showToast } from "../base/toast";

export function reportSpeechFailure(): void {
  showToast(i18n.t("speech.failed"));
  findVoiceAgain();
}

export function listenTo(text: string): void {
  say(text, (outcome) => {
    if (outcome === "failed") reportSpeechFailure();
  });
}

export function useHasVoice(): boolean {
  return useVoiceSearch(({ voice }) => Boolean(voice));
}

/** Hidden on a device with no English voice. */
export function Listen({ text, testID = "listen" }: { text: string; testID?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useHasVoice()) return null;
  return (
    <IconAction
      icon="listen"
      tone="accent"
      label={t("speech.listen")}
      onPress={() => listenTo(text)}
      testID={testID}
    />
  );
}
