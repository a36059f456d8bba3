import AsyncStorage from "@react-native-async-storage/async-storage";
import { bucketOf, decodeBucket, encodeBucket, type Bucket } from "@/lib/rules/record-layout";
import type { Change } from "@/lib/rules/records";
import { storageKey } from "./record-upgrades";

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
  if (buckets.length === 0) return [];
  const texts = new Map(await AsyncStorage.multiGet(buckets.map((bucket) => storageKey(bucket))));
  return buckets.map((bucket) => ({ bucket, ...decodeBucket(bucket, texts.get(storageKey(bucket)) ?? "") }));
}

async function flush(): Promise<number> {
  const batch = new Map(unsaved);
  const stored = await readBuckets([...batch.keys()]);
  if (stored.length === 0) return 0;

  const damaged = stored.filter(({ unreadable }) => unreadable.length > 0);
  for (const { bucket, unreadable } of damaged) {
    await AsyncStorage.setItem(`reading:set-aside:${bucket}:${Date.now()}`, unreadable.join("\n"));
  }
  await AsyncStorage.multiSet(
    stored.map(({ bucket, rows }) => {
      const latest = new Map([...rows, ...(batch.get(bucket) ?? [])].map((change) => [change.key, change]));
      return [storageKey(bucket), encodeBucket([...latest.values()].filter(({ row }) => row))];
    }),
  );
  for (const [bucket, changes] of batch) if (unsaved.get(bucket) === changes) unsaved.delete(bucket);
  return damaged.reduce((sum, { unreadable }) => sum + unreadable.length, 0);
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

export function eraseRecords(): Promise<void> {
  return inTurn(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("reading:"));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    unsaved.clear();
  });
}
