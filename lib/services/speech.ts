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
/** iOS reports each word, but nothing when a call or Siri cuts the voice off. */
const LONGEST_WORD_MS = 5000;

/** Android's engine stops for good when the system rebuilds the app's window, as on a change of font size. */
export type VoiceSearch = { voice?: string; lack?: "noVoice" | "needsRestart" };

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
export async function listedEnglishVoice(): Promise<VoiceSearch> {
  const voices = await Speech.getAvailableVoicesAsync().catch(logFailure);
  const [best] = (voices ?? [])
    .filter(({ language }) => /^eng?([-_]|$)/i.test(language))
    .sort((a, b) => voiceRank(a) - voiceRank(b));
  if (!best) return { lack: !voices && Platform.OS === "android" ? "needsRestart" : "noVoice" };
  // Otherwise the silent switch mutes the voice. On Android this call would turn the speakerphone on.
  if (Platform.OS === "ios")
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" }).catch(logFailure);
  return { voice: best.identifier };
}

/** Gives up within seconds. It asks more than once, since the list can be empty while the engine starts. */
export async function findEnglishVoice(): Promise<VoiceSearch> {
  let found: VoiceSearch | undefined;
  for (let attempt = 0; attempt < VOICE_TRIES; attempt += 1) {
    const waited = pause(VOICE_WAIT_MS);
    found = await Promise.race([listedEnglishVoice(), pause(VOICE_LIST_MS)]);
    if (found?.voice) break;
    await waited;
  }
  return found ?? { lack: "noVoice" };
}

/** Above the normal speed, iOS's scale climbs about three times as steeply as the others. */
function engineRate(speed: number): number {
  return Platform.OS === "ios" && speed > 1 ? 1 + (speed - 1) / 3 : speed;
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
  { voice, rate }: { voice: string; rate: number },
  onEnd: (outcome: SpeechOutcome) => void,
): void {
  silence();
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  const end = (outcome: SpeechOutcome): void => {
    if (endCurrent !== end) return;
    endCurrent = undefined;
    clearTimeout(watchdog);
    onEnd(outcome);
  };
  const giveUpAfter = (ms: number, outcome: SpeechOutcome): void => {
    if (endCurrent !== end) return;
    clearTimeout(watchdog);
    watchdog = setTimeout(() => {
      // Or the utterance would stay queued, and speak later.
      Speech.stop().catch(logFailure);
      end(outcome);
    }, ms);
  };
  const onSound = (): void =>
    Platform.OS === "ios" ? giveUpAfter(LONGEST_WORD_MS, "interrupted") : clearTimeout(watchdog);

  endCurrent = end;
  giveUpAfter(START_WITHIN_MS, "failed");
  Speech.speak(text, {
    language: "en",
    // Android lists voices that are not downloaded, and chooses an installed one for a language alone.
    voice: Platform.OS === "android" ? undefined : voice,
    rate: engineRate(rate),
    onStart: onSound,
    onBoundary: onSound,
    onDone: () => end("done"),
    onStopped: () => end("interrupted"),
    onError: () => end("failed"),
  });
}
