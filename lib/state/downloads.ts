import { create } from "zustand";
import type { Article } from "@/lib/rules/content";
import { fetchBundle } from "@/lib/services/catalogue-client";
import { UnusableReply } from "@/lib/services/http";
import { logFailure } from "@/lib/services/log";
import { isCurrent, keepBody } from "./article-texts";
import { listedArticle, refreshCatalogue, useCatalogue } from "./catalogue";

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

async function downloadListed(id: string): Promise<void> {
  const article = listedArticle(id);
  if (!article) return;
  try {
    await keepBody(article, await fetchBundle(article));
  } catch (error) {
    // The article may have been corrected or withdrawn since the catalogue was read.
    if (error instanceof UnusableReply) await refreshCatalogue();
    if (listedArticle(id)?.bundleSha256 === article.bundleSha256) throw error;
    await downloadListed(id);
  }
}

async function work(): Promise<void> {
  for (;;) {
    const [id] = idsIn("queued");
    if (id === undefined || idsIn("running").length >= AT_ONCE) return;
    mark([id], "running");
    try {
      await downloadListed(id);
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
  const wanted = articles.filter(
    (article) => !isCurrent(article, stored) && states.get(article.id) !== "running",
  );
  mark(
    wanted.map(({ id }) => id),
    "queued",
  );
  await Promise.all(Array.from({ length: AT_ONCE }, work));
}

/** Stops those of these articles that have not begun. */
export function cancelDownloads(articles: readonly Article[]): void {
  const { states } = useDownloads.getState();
  mark(articles.map(({ id }) => id).filter((id) => states.get(id) === "queued"));
}
