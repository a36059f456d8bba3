import { create } from "zustand";
import type { Dictionary } from "@/lib/rules/dictionary";
import { DictionaryIndex } from "@/lib/rules/dictionary-index";
import { inSlices } from "@/lib/services/slices";

/** Empty until the first look-up. */
export const useDictionaryIndexStore = create<{ index?: DictionaryIndex }>(() => ({}));

let latest: Dictionary | undefined;

/** Indexes this dictionary, unless that has been done. An earlier index serves meanwhile. */
export async function indexDictionary(dictionary: Dictionary): Promise<void> {
  if (latest === dictionary) return;
  latest = dictionary;
  const index = new DictionaryIndex();
  await inSlices(dictionary.senses, (sense) => index.add(sense));
  if (latest === dictionary) useDictionaryIndexStore.setState({ index });
}
