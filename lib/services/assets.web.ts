import { Asset } from "expo-asset";
import { once } from "./once";

const loaders = new Map<number, () => Promise<Blob>>();

/** Fetches an asset without reading it, so that it is there if the connection drops. */
export function holdAsset(module: number): Promise<Blob> {
  const load =
    loaders.get(module) ??
    once(async () => {
      const response = await fetch(Asset.fromModule(module).uri);
      if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
      return await response.blob();
    });
  loaders.set(module, load);
  return load();
}

export async function readAsset(module: number): Promise<string> {
  return await (await holdAsset(module)).text();
}
