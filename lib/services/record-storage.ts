import AsyncStorage from "@react-native-async-storage/async-storage";
import { bucketOf, decodeBucket, encodeBucket, type Bucket } from "@/lib/rules/record-layout";
import type { Change } from "@/lib/rules/records";
import { readTexts, removeKeys, setAside, storageKey } from "./record-keys";
import { swapRecords } from "./record-swap";
import { removeSafetyCopy } from "./safety-copy";

export type StoredBucket = { bucket: Bucket; rows: Change[]; unreadable: string[] };

/** Changes stay here until they are on disk, so a failed write is made good by the next one. */
const unsaved = new Map<Bucket, Change[]>();
let lastJob: Promise<unknown> = Promise.resolve();

function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = lastJob.then(job);
  lastJob = result.catch(() => undefined);
  return result;
}

export async function readBuckets(buckets: readonly Bucket[]): Promise<StoredBucket[]> {
  return (await readTexts(buckets)).map(([bucket, text]) => ({ bucket, ...decodeBucket(bucket, text) }));
}

async function flush(): Promise<number> {
  const batch = new Map(unsaved);
  const stored = await readBuckets([...batch.keys()]);
  if (stored.length === 0) return 0;

  for (const { bucket, unreadable } of stored) await setAside(bucket, unreadable);
  await AsyncStorage.multiSet(
    stored.map(({ bucket, rows }) => {
      const latest = new Map([...rows, ...(batch.get(bucket) ?? [])].map((change) => [change.key, change]));
      return [storageKey(bucket), encodeBucket([...latest.values()].filter(({ row }) => row))];
    }),
  );
  for (const [bucket, changes] of batch) if (unsaved.get(bucket) === changes) unsaved.delete(bucket);
  return stored.reduce((sum, { unreadable }) => sum + unreadable.length, 0);
}

/**
 * Stores an action's changes in one write that touches only their buckets and those to `tidy`.
 * Unreadable rows in them are set aside first; the result is how many.
 */
export function storeChanges(changes: readonly Change[], tidy: readonly Bucket[] = []): Promise<number> {
  for (const bucket of tidy) unsaved.set(bucket, unsaved.get(bucket) ?? []);
  for (const change of changes) {
    const bucket = bucketOf(change);
    unsaved.set(bucket, [...(unsaved.get(bucket) ?? []).filter(({ key }) => key !== change.key), change]);
  }
  return inTurn(flush);
}

export function forgetUnsaved(): void {
  unsaved.clear();
}

export function replaceStored(rows: readonly Change[]): Promise<void> {
  return inTurn(() => swapRecords(rows).then(forgetUnsaved));
}

export function eraseRecords(): Promise<void> {
  return inTurn(async () => {
    // First, so that nothing can be stored between erasing the keys and emptying the memory.
    await removeSafetyCopy();
    await removeKeys((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("reading:")));
    forgetUnsaved();
  });
}
