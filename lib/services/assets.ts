import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function readAsset(module: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return await new File(localUri ?? uri).text();
}

/** A phone's assets are inside the app already. */
export const holdAsset: (module: number) => Promise<unknown> = () => Promise.resolve();
