import { create } from "zustand";
import { articleSchema, type Article, type Catalogue } from "@/lib/rules/content";
import { inLibraryOrder } from "@/lib/rules/library-order";
import { listCopies, type Copy } from "@/lib/services/article-files";
import { logFailure } from "@/lib/services/log";
import { moveOldCatalogue } from "@/lib/services/old-catalogue";
import { joinable } from "@/lib/services/once";
import { holdPack } from "@/lib/services/pack";
import { SyncedList } from "@/lib/services/synced-list";

/** The texts on the device, by article id. An article of the pack may also have a newer file. */
export type StoredCopies = ReadonlyMap<string, readonly Copy[]>;

type CatalogueState = {
  catalogue: Catalogue;
  /** Also true of an article that this app can't understand, and so does not list. */
  isPublished?: (id: string) => boolean;
  stored: StoredCopies;
  refresh: "idle" | "running" | "failed";
};

export const useCatalogue = create<CatalogueState>(() => ({
  catalogue: { version: 0, articles: [] },
  stored: new Map(),
  refresh: "idle",
}));

const list = new SyncedList("catalogue", articleSchema);

async function readCatalogue(): Promise<Pick<CatalogueState, "catalogue" | "isPublished">> {
  const { version, items, has } = await list.read();
  return { catalogue: { version, articles: inLibraryOrder(items) }, isPublished: has };
}

export async function loadCatalogue(): Promise<void> {
  try {
    const moved = moveOldCatalogue((old) => list.adopt(old)).catch(logFailure);
    const [listed, copies, wasOld] = await Promise.all([readCatalogue(), listCopies(), moved]);
    const stored = new Map<string, Copy[]>();
    for (const copy of copies) stored.set(copy.id, [...(stored.get(copy.id) ?? []), copy]);
    useCatalogue.setState({ ...(wasOld ? await readCatalogue() : listed), stored });
    holdPack().catch(logFailure);
  } catch (error) {
    logFailure(error);
    useCatalogue.setState({ refresh: "failed" });
  }
}

export function listedArticle(id: string): Article | undefined {
  return useCatalogue.getState().catalogue.articles.find((article) => article.id === id);
}

export const refreshCatalogue = joinable(async () => {
  useCatalogue.setState({ refresh: "running" });
  try {
    // A browser can lose its connection between the page and the pack.
    if (!useCatalogue.getState().isPublished) await loadCatalogue();
    useCatalogue.setState({ ...((await list.sync()) && (await readCatalogue())), refresh: "idle" });
  } catch (error) {
    logFailure(error);
    useCatalogue.setState({ refresh: "failed" });
  }
});
