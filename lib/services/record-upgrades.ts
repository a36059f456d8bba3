import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Bucket } from "@/lib/rules/record-layout";

export type Upgrade = (bucket: Bucket, text: string) => string;

/** Entry n turns a bucket of format n + 1 into the next format. Only ever append. */
const UPGRADES: readonly Upgrade[] = [];

const FORMAT_VERSION = UPGRADES.length + 1;

export class NewerFormatError extends Error {}

export function storageKey(bucket: Bucket, version: number = FORMAT_VERSION): string {
  return `reading:v${version}:${bucket}`;
}

/** Brings every bucket to the current format and lists them. Safe to run again after a kill. */
export async function upgradeBuckets(upgrades: readonly Upgrade[] = UPGRADES): Promise<Bucket[]> {
  const current = upgrades.length + 1;
  const stored = (await AsyncStorage.getAllKeys()).flatMap((key) => {
    const [, version, bucket] = /^reading:v(\d+):(.+)$/.exec(key) ?? [];
    return bucket ? [{ key, bucket, version: Number(version) }] : [];
  });
  if (stored.some(({ version }) => version > current))
    throw new NewerFormatError("The records are from a newer app");

  for (const { key, bucket, version } of stored.filter((entry) => entry.version < current)) {
    const text = (await AsyncStorage.getItem(key)) ?? "";
    const upgraded = upgrades.slice(version - 1).reduce((older, upgrade) => upgrade(bucket, older), text);
    await AsyncStorage.setItem(storageKey(bucket, current), upgraded);
    await AsyncStorage.removeItem(key);
  }
  return [...new Set(stored.map(({ bucket }) => bucket))];
}
