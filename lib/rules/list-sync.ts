import { sha256 } from "@noble/hashes/sha2.js";
import type { Versioned } from "./edition";

/** All that syncing reads of an item. The rest is kept as it came, whether this app understands it or not. */
export type ListItem = { id: string; version?: number; stamp?: number };

/** A list's digest is the sum of its items' stamps, so it can be checked without hashing anything again. */
export type ListHead = { version: number; digest?: number };

/** The reply to `?since=`. */
export type ListNews = ListHead & { items: readonly ListItem[]; removed: readonly string[] };

export type StampedList = {
  head: Required<ListHead>;
  items: Required<ListItem>[];
  withdrawn: readonly Versioned[];
};

export function digestOf(items: Iterable<ListItem>): number {
  let sum = 0;
  for (const { stamp } of items) sum += stamp ?? NaN;
  return sum;
}

export function stampList(
  version: number,
  published: readonly Versioned[],
  withdrawn: readonly Versioned[],
): StampedList {
  const items = published.map((item) => {
    const hash = sha256(new TextEncoder().encode(JSON.stringify(item)));
    return { ...item, stamp: new DataView(hash.buffer).getUint32(0) };
  });
  return { head: { version, digest: digestOf(items) }, items, withdrawn };
}

export function newsSince({ head, items, withdrawn }: StampedList, since: number): ListNews {
  return {
    ...head,
    items: items.filter(({ version }) => version > since),
    removed: withdrawn.filter(({ version }) => version > since).map(({ id }) => id),
  };
}

export function changesNothing(news: ListNews, known: ListHead): boolean {
  const same = news.digest === undefined ? news.version === known.version : news.digest === known.digest;
  return same && news.items.length === 0 && news.removed.length === 0;
}

/** False when the server's history is not the one that the app followed. */
export function isInStep(held: ReadonlyMap<string, ListItem>, news: ListHead, known: ListHead): boolean {
  return news.digest === undefined ? news.version >= known.version : digestOf(held.values()) === news.digest;
}

export function isSameItem(a: ListItem, b: ListItem | undefined): boolean {
  return a === b || (a.stamp !== undefined && a.stamp === b?.stamp && a.version === b.version);
}
