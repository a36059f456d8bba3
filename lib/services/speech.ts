import { setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { logFailure } from "./log";

const VOICE_TRIES = 3;
const VOICE_WAIT_MS = 700;
/** Android answers only once its engine has started; a browser with no voices never does. */
const VOICE_LIST_MS = Platform.OS === "web" ? VOICE_WAIT_MS : 4000;
/** A dead engine or a removed voice reports nothing at all. */
const START_WITHIN_MS = 8000;

export type SpeechOutcome = "done" | "interrupted" | "failed";

function pause(ms: number): Promise<undefined> {
  return new Promise((resolve) => setTimeout(() => resolve(undefined), ms));
}

/** Voices that work offline and send the text nowhere come first, then British and American ones. */
function voiceRank(voice: Speech.Voice): number {
  const remote =
    (voice as Partial<Speech.WebVoice>).localService === false || voice.identifier.endsWith("-network");
  const novelty = /eloquence|speech\.synthesis\.voice/.test(voice.identifier);
  return 4 * Number(remote) + 2 * Number(novelty) + Number(!/^en[-_](GB|US)/i.test(voice.language));
}

/** Waits for as long as the engine takes to list its voices, which on the web may be for ever. */
export async function listedEnglishVoice(): Promise<string | undefined> {
  const voices = await Speech.getAvailableVoicesAsync().catch(logFailure);
  const [best] = (voices ?? [])
    .filter(({ language }) => /^eng?([-_]|$)/i.test(language))
    .sort((a, b) => voiceRank(a) - voiceRank(b));
  // Otherwise the iPhone's silent switch mutes the voice.
  if (best) setAudioModeAsync({ playsInSilentMode: true }).catch(logFailure);
  return best?.identifier;
}

/** Gives up within seconds. It asks more than once, since the list can be empty while the engine starts. */
export async function findEnglishVoice(): Promise<string | undefined> {
  for (let attempt = 0; attempt < VOICE_TRIES; attempt += 1) {
    const waited = pause(VOICE_WAIT_MS);
    const voice = await Promise.race([listedEnglishVoice(), pause(VOICE_LIST_MS)]);
    if (voice) return voice;
    await waited;
  }
  return undefined;
}

let endCurrent: ((outcome: SpeechOutcome) => void) | undefined;

export function silence(): void {
  if (!endCurrent) return;
  endCurrent("interrupted");
  Speech.stop().catch(logFailure);
}

/** One utterance at a time. `onEnd` is called once; anything that the engine reports after that is ignored. */
export function speak(
  text: string,
  options: { voice: string; rate: number },
  onEnd: (outcome: SpeechOutcome) => void,
): void {
  silence();
  const end = (outcome: SpeechOutcome): void => {
    if (endCurrent !== end) return;
    endCurrent = undefined;
    clearTimeout(unstarted);
    onEnd(outcome);
  };
  const unstarted = setTimeout(() => end("failed"), START_WITHIN_MS);
  endCurrent = end;
  Speech.speak(text, {
    ...options,
    language: "en",
    onStart: () => clearTimeout(unstarted),
    onDone: () => end("done"),
    onStopped: () => end("interrupted"),
    onError: () => end("failed"),
  });
}
