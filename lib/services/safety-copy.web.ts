import { createStore, del, get, set } from "idb-keyval";

// In IndexedDB, since the records alone may fill localStorage.
const database = createStore("reading-practice-safety", "copies");
const KEY = "records-before";

export function writeSafetyCopy(text: string): Promise<void> {
  return set(KEY, text, database);
}

export async function readSafetyCopy(): Promise<string> {
  return (await get<string>(KEY, database)) ?? "";
}

export function removeSafetyCopy(): Promise<void> {
  return del(KEY, database);
}
