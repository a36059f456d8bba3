import { device } from "./device";

const later = <Result>(work: () => Result) => Promise.resolve().then(work);

function read(key: string) {
  if (device.failReads) throw new Error("The disk is unreadable");
  return device.storage.get(key) ?? null;
}

// Key by key, as on iOS and the web, where a multi-key write is not atomic.
function write(key: string, value?: string) {
  device.beforeWrite?.(key);
  if (value === undefined) device.storage.delete(key);
  else device.storage.set(key, value);
}

export default {
  getAllKeys: () => later(() => [...device.storage.keys()]),
  getItem: (key: string) => later(() => read(key)),
  multiGet: (keys: string[]) => later(() => keys.map((key) => [key, read(key)])),
  setItem: (key: string, value: string) => later(() => write(key, value)),
  multiSet: (pairs: [string, string][]) => later(() => pairs.forEach(([key, value]) => write(key, value))),
  removeItem: (key: string) => later(() => write(key)),
  multiRemove: (keys: string[]) => later(() => keys.forEach((key) => write(key))),
};
