import { createStore, del, get, keys, set } from "idb-keyval";

const store = createStore("reading-practice", "catalogue");

export function listFiles(): Promise<string[]> {
  return keys<string>(store);
}

export async function readFile(name: string): Promise<string> {
  return (await get<string>(name, store)) ?? "";
}

export function writeFile(name: string, text: string): Promise<void> {
  return set(name, text, store);
}

export function removeFile(name: string): Promise<void> {
  return del(name, store);
}
