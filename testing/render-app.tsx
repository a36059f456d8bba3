import { act, renderRouter } from "expo-router/testing-library";
import type { Change } from "@/lib/rules/records";
import { useDevice } from "@/lib/state/device";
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

/** The whole app on fake timers, with no server. */
export async function renderApp(initialUrl: string, records: Change[] = []) {
  wipeDevice(asStored(records));
  useStorageStatus.setState(useStorageStatus.getInitialState());
  useDevice.setState(useDevice.getInitialState(), true);
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("No server"));
  renderRouter("./app", { initialUrl });
  await wait(200);
}
