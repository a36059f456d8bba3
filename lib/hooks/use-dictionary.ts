import { useEffect } from "react";
import type { Dictionary } from "@/lib/rules/dictionary";
import type { DictionaryIndex } from "@/lib/rules/dictionary-index";
import { loadDictionary, useDictionaryStore } from "@/lib/state/dictionary";
import { indexDictionary, useDictionaryIndexStore } from "@/lib/state/dictionary-index";

/** Loads the dictionary when a screen first wants it, and gives nothing until then. */
export function useDictionary(wanted: boolean = true): Dictionary | undefined {
  useEffect(() => {
    if (wanted) void loadDictionary();
  }, [wanted]);
  return useDictionaryStore(({ dictionary }) => dictionary);
}

/** The same, for looking words up by their form or their Turkish. */
export function useDictionaryIndex(wanted: boolean): DictionaryIndex | undefined {
  const dictionary = useDictionary(wanted);
  useEffect(() => {
    if (wanted && dictionary) void indexDictionary(dictionary);
  }, [wanted, dictionary]);
  return useDictionaryIndexStore(({ index }) => index);
}
