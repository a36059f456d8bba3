import type { ParseKeys } from "i18next";
import { useEffect } from "react";
import { i18n } from "@/lib/i18n";
import type { Article } from "@/lib/rules/content";
import { LANGUAGES } from "@/lib/rules/records";
import type { SearchIndex } from "@/lib/rules/search-index";
import { termsOf } from "@/lib/rules/search-terms";
import { FIELD_OF_TOPIC } from "@/lib/rules/taxonomy";
import { useCatalogue } from "@/lib/state/catalogue";
import { loadSearch, useSearch } from "@/lib/state/search";

const termsByKey: Partial<Record<ParseKeys, string[]>> = {};

function inBothLanguages(key: ParseKeys): string[] {
  return (termsByKey[key] ??= LANGUAGES.flatMap((lng) => termsOf(i18n.t(key, { lng }))));
}

function labelsOf({ topic, examTags, structures }: Article): string[] {
  const keys: ParseKeys[] = [`topics.${topic}`, ...structures.map((name) => `structures.${name}` as const)];
  if (examTags.includes("YÖKDİL")) keys.push(`fields.${FIELD_OF_TOPIC[topic]}`);
  return [...new Set([...keys.flatMap(inBothLanguages), ...termsOf(examTags.join(" "))])];
}

/** Loads the index once it is wanted, and gives nothing until it is ready. */
export function useSearchIndex(wanted: boolean): SearchIndex | undefined {
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  useEffect(() => {
    if (wanted) void loadSearch(labelsOf);
  }, [wanted, articles]);
  return useSearch(({ index }) => index);
}
