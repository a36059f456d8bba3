import { create } from "zustand";
import { findEnglishVoice, listedEnglishVoice, type VoiceSearch } from "@/lib/services/speech";

/** Empty until the search has ended. */
export const useVoiceSearch = create<VoiceSearch>(() => ({}));

let searching: Promise<void> | undefined;

/** Looks again while there is none, since the learner may have installed a voice meanwhile. */
export function ensureVoice(): void {
  if (useVoiceSearch.getState().voice) return;
  searching ??= findEnglishVoice().then(async (found) => {
    searching = undefined;
    useVoiceSearch.setState(found, true);
    // A slow engine may still answer.
    const late = found.voice ? undefined : await listedEnglishVoice();
    if (late?.voice) useVoiceSearch.setState(late, true);
  });
}

/** For when speaking fails, since the voice may have been removed. */
export function findVoiceAgain(): void {
  useVoiceSearch.setState({}, true);
  ensureVoice();
}
