import { setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { findEnglishVoice, silence, speak } from "./speech";

const onIos = Platform.OS === "ios";
const voices = jest.mocked(Speech.getAvailableVoicesAsync);
const voice = (identifier: string, language: string) => ({ identifier, language }) as Speech.Voice;
const callbacks = (call: number) =>
  jest.mocked(Speech.speak).mock.calls[call]![1] as Record<string, () => void>;

async function found() {
  jest.useFakeTimers();
  const search = findEnglishVoice();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  return search;
}

test("a voice list that is empty at first is asked for again, and an offline voice is preferred", async () => {
  voices
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce([
      voice("tr", "tr-TR"),
      voice("en-gb-network", "en-GB"),
      voice("en-us-local", "en-US"),
    ]);
  expect(await found()).toEqual({ voice: "en-us-local" });
  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual(
    onIos ? [[{ playsInSilentMode: true, interruptionMode: "doNotMix" }]] : [],
  );
});

test("there is no voice when the list has no English, fails or never comes", async () => {
  voices
    .mockResolvedValueOnce([voice("tr", "tr-TR")])
    .mockRejectedValueOnce(new Error("engine"))
    .mockReturnValueOnce(new Promise(() => {}));
  expect(await found()).toEqual({ lack: "noVoice" });
});

test("Android's engine, once shut down, needs a restart", async () => {
  for (let tries = 0; tries < 3; tries += 1) voices.mockRejectedValueOnce(new Error("Unable to get voices"));
  expect(await found()).toEqual({ lack: onIos ? "noVoice" : "needsRestart" });
});

test("one utterance speaks at a time, with its voice and rate, and late callbacks are ignored", () => {
  const ended: string[] = [];
  speak("One.", { voice: "v", rate: 0.75 }, (outcome) => ended.push(`one ${outcome}`));
  speak("Two.", { voice: "v", rate: 1 }, (outcome) => ended.push(`two ${outcome}`));
  callbacks(0).onDone!();
  silence();
  callbacks(1).onError!();
  callbacks(1).onDone!();
  expect(ended).toEqual(["one interrupted", "two interrupted"]);
  expect(Speech.stop).toHaveBeenCalledTimes(2);
  expect(callbacks(0)).toMatchObject({ language: "en", voice: onIos ? "v" : undefined, rate: 0.75 });
});

test("a faster rate is mapped to the platform's scale", () => {
  speak("One.", { voice: "v", rate: 1.25 }, () => {});
  silence();
  expect(callbacks(0).rate).toBeCloseTo(onIos ? 1.083 : 1.25);
});

test("on iOS, a voice that falls silent between words was interrupted", () => {
  jest.useFakeTimers();
  const onEnd = jest.fn();
  speak("One two.", { voice: "v", rate: 1 }, onEnd);
  jest.advanceTimersByTime(4000);
  callbacks(0).onBoundary!();
  jest.advanceTimersByTime(4000);
  expect(onEnd).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(onEnd.mock.calls).toEqual(onIos ? [["interrupted"]] : []);
  silence();
  jest.useRealTimers();
});

test("an utterance that never starts is cancelled, and reported as failed", () => {
  jest.useFakeTimers();
  jest.mocked(Speech.speak).mockImplementationOnce(() => {});
  const onEnd = jest.fn();
  speak("One.", { voice: "removed", rate: 1 }, onEnd);
  jest.runAllTimers();
  expect(onEnd.mock.calls).toEqual([["failed"]]);
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
