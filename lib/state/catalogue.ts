import { create } from "zustand";
import type { Article, ArticleBody, Catalogue } from "@/lib/rules/content";
import { mergeCatalogue } from "@/lib/rules/library-search";
import {
  cacheBody,
  cacheCatalogue,
  discardBody,
  packedBody,
  readCache,
  readCachedBody,
  type StoredVersions,
} from "@/lib/services/catalogue-cache";
import { fetchBody, fetchCatalogue } from "@/lib/services/catalogue-client";
import { logFailure } from "@/lib/services/log";
import { useDevice } from "./device";

type CatalogueState = {
  catalogue: Catalogue;
  stored: StoredVersions;
  refresh: "idle" | "running" | "failed";
};

export const useCatalogue = create<CatalogueState>(() => ({
  catalogue: { version: 0, articles: [], removed: [] },
  stored: new Map(),
  refresh: "idle",
}));

export async function loadCatalogue(): Promise<void> {
  useCatalogue.setState(await readCache());
}

export async function refreshCatalogue(): Promise<void> {
  const { catalogue: known, refresh } = useCatalogue.getState();
  if (refresh === "running") return;
  useCatalogue.setState({ refresh: "running" });
  try {
    const catalogue = mergeCatalogue(known, await fetchCatalogue(known.version));
    useCatalogue.setState({ catalogue, refresh: "idle" });
    if (catalogue !== known) await cacheCatalogue(catalogue).catch(logFailure);
  } catch (error) {
    logFailure(error);
    useCatalogue.setState({ refresh: "failed" });
  }
}

function noteStored(id: string, version: number | undefined): void {
  const stored = new Map(useCatalogue.getState().stored);
  if (version === undefined) stored.delete(id);
  else stored.set(id, version);
  useCatalogue.setState({ stored });
}

export async function keepBody(body: ArticleBody): Promise<void> {
  const kept = useCatalogue.getState().stored.get(body.id);
  if (kept !== undefined && kept > body.version) return;
  await cacheBody(body, kept);
  noteStored(body.id, body.version);
}

/** The copy on the device, of any version. A damaged file is dropped, so it can be downloaded again. */
export async function storedBody(id: string): Promise<ArticleBody | undefined> {
  const version = useCatalogue.getState().stored.get(id);
  if (version === undefined) return undefined;
  try {
    return await readCachedBody(id, version);
  } catch (error) {
    logFailure(error);
    await discardBody(id, version).catch(logFailure);
    const packed = packedBody(id);
    noteStored(id, packed?.version);
    return packed;
  }
}

/** The text, if it is in the app's own pack and so needs no wait. */
export function instantBody({ id, version }: Article): ArticleBody | undefined {
  return packedBody(id, version);
}

/** Prefers the current version, and settles for an older copy when that can't be fetched. */
export async function openBody(article: Article): Promise<ArticleBody | undefined> {
  const stored = await storedBody(article.id);
  if ((stored && stored.version >= article.version) || !useDevice.getState().online) return stored;
  const fetched = await fetchBody(article).catch(logFailure);
  if (fetched) keepBody(fetched).catch(logFailure);
  return fetched ?? stored;
}
