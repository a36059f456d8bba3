import { logFailure } from "@/lib/services/log";
import { joinable } from "@/lib/services/once";
import { discardWithdrawn } from "./article-texts";
import { refreshCatalogue, useCatalogue } from "./catalogue";
import { syncDictionary } from "./dictionary";
import { download } from "./downloads";
import { syncWordIndex } from "./search";

const syncWords = joinable(async () => {
  try {
    await syncDictionary();
    await syncWordIndex();
  } catch (error) {
    logFailure(error);
    useCatalogue.setState({ refresh: "failed" });
  }
});

/** Refreshes the lists, and brings the free and the downloaded articles up to date. */
export async function syncLibrary(): Promise<void> {
  await refreshCatalogue();
  const { catalogue, stored, refresh } = useCatalogue.getState();
  if (refresh === "failed") return;
  await discardWithdrawn();
  await Promise.all([
    download(catalogue.articles.filter(({ id, isPremium }) => stored.has(id) || !isPremium)),
    syncWords(),
  ]);
}
