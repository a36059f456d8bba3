import { setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { findEnglishVoice, silence, speak } from "./speech";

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
  expect(await found()).toBe("en-us-local");
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
});

test("there is no voice when the list has no English, fails or never comes", async () => {
  voices
    .mockResolvedValueOnce([voice("tr", "tr-TR")])
    .mockRejectedValueOnce(new Error("engine"))
    .mockReturnValueOnce(new Promise(() => {}));
  expect(await found()).toBeUndefined();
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
  expect(callbacks(0)).toMatchObject({ voice: "v", rate: 0.75 });
});

test("an utterance that never starts is reported as failed", () => {
  jest.useFakeTimers();
  jest.mocked(Speech.speak).mockImplementationOnce(() => {});
  const onEnd = jest.fn();
  speak("One.", { voice: "removed", rate: 1 }, onEnd);
  jest.runAllTimers();
  expect(onEnd.mock.calls).toEqual([["failed"]]);
});
