import { device } from "./fakes/device";

export const snapshot = () => Object.fromEntries(device.storage);

/** Each stored row as [table, key, row], read without the app's own code. */
export const rowsIn = (stored: Record<string, string>) =>
  Object.entries(stored).flatMap(([key, text]) =>
    /^reading:v\d/.test(key) && text
      ? text.split("\n").map((line) => [key.split(":")[2], ...JSON.parse(line)])
      : [],
  );

/** Lets this many writes through and fails all later ones, as a kill would. Says whether it came to that. */
export function killAfter(writes: number) {
  let left = writes;
  device.beforeWrite = () => {
    if (left-- <= 0) throw new Error("killed");
  };
  return () => {
    device.beforeWrite = undefined;
    return left < 0;
  };
}
