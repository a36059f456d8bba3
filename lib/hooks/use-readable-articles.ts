import type { Article } from "@/lib/rules/content";
import { recommend } from "@/lib/rules/recommendations";
import { profileOf, type Records } from "@/lib/rules/records";
import { useCatalogue } from "@/lib/state/catalogue";
import { useNetwork } from "@/lib/state/network";
import { usePremium } from "@/lib/state/premium";
import { useRecords } from "@/lib/state/records";
import { useWhileFocused } from "./use-on-screen";

/** The whole catalogue, or with no connection, only what is downloaded. */
export function useReadableArticles(): Article[] {
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  const online = useNetwork((network) => network.online);
  const stored = useCatalogue((state) => (online ? undefined : state.stored));
  return stored ? articles.filter(({ id }) => stored.has(id)) : articles;
}

export function useRecommendations(): Article[] {
  const articles = useReadableArticles();
  const profile = useRecords(profileOf);
  const progress = useAllProgress();
  const premium = usePremium();
  return recommend(articles, profile, progress, premium);
}

/** Progress on every article. Reading changes it often, so a covered screen waits until it is seen again. */
export function useAllProgress(): Records["progress"] {
  return useWhileFocused(useRecords((records) => records.progress));
}
