import AsyncStorage from "@react-native-async-storage/async-storage";
import { checkTables, decodeTables, type Bucket } from "@/lib/rules/record-layout";
import { FORMAT, upgradeTables } from "@/lib/rules/record-upgrades";
import { readKeyWordSenses } from "./pack";
import { bucketKeysIn, readTexts, setAside } from "./record-keys";
import { SWAPPING_KEY, swapRecords, undoSwap } from "./record-swap";

export class NewerFormatError extends Error {}

async function upgrade(buckets: readonly Bucket[], format: number): Promise<number> {
  const decoded = decodeTables(await readTexts(buckets, format));
  const checked = checkTables(upgradeTables(decoded.tables, format, await readKeyWordSenses()));
  const unreadable = [...decoded.unreadable, ...checked.unreadable];
  await setAside(`v${format}`, unreadable);
  await swapRecords(checked.rows);
  return unreadable.length;
}

export type OpenedStorage = { buckets: Bucket[]; setAside: number; restoreUndone?: boolean };

/** Undoes a swap that was cut short, brings the records to the current format, and lists their buckets. */
export async function openStorage(): Promise<OpenedStorage> {
  const keys = await AsyncStorage.getAllKeys();
  const stored = bucketKeysIn(keys);
  // A browser tab of an older app can still write its own keys, which are then ignored.
  const format = Math.max(0, ...stored.map((entry) => entry.format)) || FORMAT;
  if (format > FORMAT) throw new NewerFormatError("The records are from a newer app");
  if (keys.includes(SWAPPING_KEY)) {
    await undoSwap();
    return { restoreUndone: true, ...(await openStorage()) };
  }
  const buckets = stored.filter((entry) => entry.format === format).map(({ bucket }) => bucket);
  if (format === FORMAT) return { buckets, setAside: 0 };
  const unreadable = await upgrade(buckets, format);
  // If a swap was undone on the way here, it was this upgrade and not a restore.
  return { ...(await openStorage()), setAside: unreadable, restoreUndone: false };
}
