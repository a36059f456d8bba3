import { act, fireEvent, renderRouter } from "expo-router/testing-library";
import type { Change } from "@/lib/rules/records";
import { useNetwork } from "@/lib/state/network";
import { useVoiceSearch } from "@/lib/state/voice";
import { useStorageStatus } from "@/lib/state/records";
import { wipeDevice } from "./fakes/device";
import { asStored } from "./learner";

// The router's test library puts in Reanimated's own mock, which lacks these.
Object.assign(jest.requireMock("react-native-reanimated"), {
  useReducedMotion: () => true,
  makeMutable: <Value,>(value: Value) => ({
    value,
    get() {
      return this.value;
    },
    set(next: Value) {
      this.value = next;
    },
    modify() {},
  }),
});

/** In steps, since timers set by one render start only after that render. */
export async function wait(ms: number) {
  for (let step = 0; step < 10; step += 1) await act(() => jest.advanceTimersByTimeAsync(ms / 10));
}

/** A finger's tap at a place on the screen. A bare `fireEvent.press` has no place, like a screen reader's. */
export function touch(element: Parameters<typeof fireEvent.press>[0], pageX = 200, pageY = 700) {
  fireEvent.press(element, { nativeEvent: { pageX, pageY, timestamp: Date.now() } });
}

/** The whole app on fake timers, with no server. */
export async function renderApp(initialUrl: string, records: Change[] = []) {
  wipeDevice(asStored(records));
  await reopenApp(initialUrl);
}

/** The app with what the device holds now, as after a restart. */
export async function reopenApp(initialUrl: string) {
  useStorageStatus.setState(useStorageStatus.getInitialState());
  useNetwork.setState(useNetwork.getInitialState(), true);
  useVoiceSearch.setState({}, true);
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("No server"));
  renderRouter("./app", { initialUrl });
  await wait(200);
}
