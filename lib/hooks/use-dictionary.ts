import { useEffect } from "react";
import type { Dictionary } from "@/lib/rules/dictionary";
import { loadDictionary, useDictionaryStore } from "@/lib/state/dictionary";

/** Loads the dictionary when a screen first wants it, and gives nothing until then. */
export function useDictionary(wanted: boolean = true): Dictionary | undefined {
  useEffect(() => {
    if (wanted) void loadDictionary();
  }, [wanted]);
  return useDictionaryStore(({ dictionary }) => dictionary);
}
