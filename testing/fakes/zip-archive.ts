import { unzipSync } from "fflate";
import { device } from "./device";

const uriOf = (path: string) => `file://${encodeURI(path)}`;
const entriesOf = (path: string) => Object.entries(unzipSync(device.files.get(uriOf(path)) as Uint8Array));

export function listContents(source: string) {
  return Promise.resolve(entriesOf(source).map(([path, bytes]) => ({ path, size: bytes.length })));
}

export function unzip(source: string, target: string, options?: { entries?: string[] }) {
  for (const [path, bytes] of entriesOf(source)) {
    if (options?.entries?.includes(path) ?? true)
      device.files.set(uriOf(`${target}/${path}`), Buffer.from(bytes).toString());
  }
  return Promise.resolve(target);
}
