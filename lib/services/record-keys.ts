import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Bucket } from "@/lib/rules/record-layout";
import { FORMAT } from "@/lib/rules/record-upgrades";

export function storageKey(bucket: Bucket, format: number = FORMAT): string {
  return `reading:v${format}:${bucket}`;
}

export type BucketKey = { key: string; format: number; bucket: Bucket };

export function bucketKeysIn(keys: readonly string[]): BucketKey[] {
  return keys.flatMap((key) => {
    const [, format, bucket] = /^reading:v(\d+):(.+)$/.exec(key) ?? [];
    return bucket ? [{ key, bucket, format: Number(format) }] : [];
  });
}

export async function readTexts(buckets: readonly Bucket[], format?: number): Promise<[Bucket, string][]> {
  if (buckets.length === 0) return [];
  const texts = new Map(await AsyncStorage.multiGet(buckets.map((bucket) => storageKey(bucket, format))));
  return buckets.map((bucket) => [bucket, texts.get(storageKey(bucket, format)) ?? ""]);
}

export async function removeKeys(keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function setAside(from: string, lines: readonly string[]): Promise<void> {
  if (lines.length > 0)
    await AsyncStorage.setItem(`reading:set-aside:${from}:${Date.now()}`, lines.join("\n"));
}
