import { create } from "zustand";
import { growingDictionary, senseSchema, type Dictionary } from "@/lib/rules/dictionary";
import { logFailure } from "@/lib/services/log";
import { once } from "@/lib/services/once";
import { inSlices } from "@/lib/services/slices";
import { SyncedList } from "@/lib/services/synced-list";

/** Empty until `loadDictionary` is first called, which the launch never does. */
export const useDictionaryStore = create<{ dictionary?: Dictionary; failed: boolean }>(() => ({
  failed: false,
}));

const list = new SyncedList("dictionary", senseSchema);

async function read(): Promise<void> {
  const dictionary = growingDictionary();
  await inSlices((await list.read()).items, dictionary.add);
  useDictionaryStore.setState({ dictionary, failed: false });
}

let wanted = false;
const readOnce = once(read);

/** Gives nothing if the app's own file can't be read, as when a browser went offline before it had it. */
export async function loadDictionary(): Promise<Dictionary | undefined> {
  wanted = true;
  await readOnce().catch((error: unknown) => {
    logFailure(error);
    useDictionaryStore.setState({ failed: true });
  });
  return useDictionaryStore.getState().dictionary;
}

export async function syncDictionary(): Promise<void> {
  const changed = await list.sync();
  if (!wanted) return;
  // Retries a first read that failed, and keeps one that is under way from landing after the next.
  await loadDictionary();
  if (changed) await read();
}
