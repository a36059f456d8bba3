import AsyncStorage from "@react-native-async-storage/async-storage";
import { encodeBuckets } from "@/lib/rules/record-layout";
import type { Change } from "@/lib/rules/records";
import { logFailure } from "./log";
import { bucketKeysIn, removeKeys, storageKey } from "./record-keys";
import { readSafetyCopy, removeSafetyCopy, writeSafetyCopy } from "./safety-copy";

/** While this key exists the buckets can't be trusted, and the safety copy holds the records. */
export const SWAPPING_KEY = "reading:swapping";

type Pairs = [key: string, text: string][];

async function liveKeys(): Promise<string[]> {
  return bucketKeysIn(await AsyncStorage.getAllKeys()).map(({ key }) => key);
}

async function finishWith(pairs: Pairs): Promise<void> {
  await removeKeys(await liveKeys());
  if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  await AsyncStorage.removeItem(SWAPPING_KEY);
  await removeSafetyCopy().catch(logFailure);
}

export async function undoSwap(): Promise<void> {
  await finishWith(JSON.parse(await readSafetyCopy()) as Pairs);
}

/** Replaces every record. If it fails or is killed, `undoSwap` brings the old ones back at the next opening. */
export async function swapRecords(rows: readonly Change[]): Promise<void> {
  const pairs: Pairs = encodeBuckets(rows).map(([bucket, text]) => [storageKey(bucket), text]);
  const keys = await liveKeys();
  await writeSafetyCopy(JSON.stringify(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []));
  await AsyncStorage.setItem(SWAPPING_KEY, "1");
  await finishWith(pairs);
}
