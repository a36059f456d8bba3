import { create } from "zustand";
import type { Article } from "@/lib/rules/content";
import type { StoredVersions } from "@/lib/services/catalogue-cache";
import { fetchBundle } from "@/lib/services/catalogue-client";
import { logFailure } from "@/lib/services/log";
import { keepBody, refreshCatalogue, useCatalogue } from "./catalogue";

const AT_ONCE = 3;

export type DownloadState = "queued" | "running" | "failed";

/** Downloads under way or failed, by article id. A finished one is in the catalogue's `stored`. */
export const useDownloads = create<{ states: ReadonlyMap<string, DownloadState> }>(() => ({
  states: new Map(),
}));

function idsIn(wanted: DownloadState): string[] {
  return [...useDownloads.getState().states].filter(([, state]) => state === wanted).map(([id]) => id);
}

function mark(ids: readonly string[], state?: DownloadState): void {
  const states = new Map(useDownloads.getState().states);
  for (const id of ids) {
    if (state) states.set(id, state);
    else states.delete(id);
  }
  useDownloads.setState({ states });
}

export function isCurrent({ id, version }: Article, stored: StoredVersions): boolean {
  return (stored.get(id) ?? -1) >= version;
}

async function work(): Promise<void> {
  for (;;) {
    const [id] = idsIn("queued");
    if (id === undefined || idsIn("running").length >= AT_ONCE) return;
    mark([id], "running");
    try {
      const article = useCatalogue.getState().catalogue.articles.find((listed) => listed.id === id);
      if (article) await keepBody(await fetchBundle(article));
      mark([id]);
    } catch (error) {
      logFailure(error);
      mark([id], "failed");
    }
  }
}

export async function download(articles: readonly Article[]): Promise<void> {
  const { states } = useDownloads.getState();
  const { stored } = useCatalogue.getState();
  const ids = articles
    .filter((article) => !isCurrent(article, stored) && states.get(article.id) !== "running")
    .map(({ id }) => id);
  mark(ids, "queued");
  // A checksum fails when the server has moved on, so a retry starts from a fresh catalogue.
  if (ids.some((id) => states.get(id) === "failed")) await refreshCatalogue();
  await Promise.all(Array.from({ length: AT_ONCE }, work));
}

export function cancelDownloads(): void {
  mark(idsIn("queued"));
}

/** Refreshes the catalogue, then updates the articles on the device that have changed. */
export async function syncLibrary(): Promise<void> {
  await refreshCatalogue();
  const { catalogue, stored, refresh } = useCatalogue.getState();
  if (refresh === "idle") await download(catalogue.articles.filter(({ id }) => stored.has(id)));
}
