import type { Article, ArticleBody } from "@/lib/rules/content";
import { markOf } from "@/lib/rules/edition";
import {
  loadPackedTexts,
  readCopy,
  readCopyAtOnce,
  removeCopy,
  writeCopy,
  type Copy,
} from "@/lib/services/article-files";
import { fetchBody, type FetchedBody } from "@/lib/services/catalogue-client";
import { logFailure } from "@/lib/services/log";
import { listedArticle, refreshCatalogue, useCatalogue, type StoredCopies } from "./catalogue";
import { useNetwork } from "./network";

function isCopyOf(article: Article, { version, mark = markOf(article) }: Copy): boolean {
  return version === article.version && mark === markOf(article);
}

export function isCurrent(article: Article, stored: StoredCopies): boolean {
  return stored.get(article.id)?.some((copy) => isCopyOf(article, copy)) ?? false;
}

function copiesOf(id: string): readonly Copy[] {
  return useCatalogue.getState().stored.get(id) ?? [];
}

function noteCopies(id: string, copies: readonly Copy[]): void {
  const stored = new Map(useCatalogue.getState().stored);
  if (copies.length === 0) stored.delete(id);
  else stored.set(id, copies);
  useCatalogue.setState({ stored });
}

async function discard(copy: Copy): Promise<void> {
  if (copy.packLine !== undefined) return;
  noteCopies(
    copy.id,
    copiesOf(copy.id).filter((other) => other !== copy),
  );
  await removeCopy(copy).catch(logFailure);
}

/** The file that this replaces goes only once the new one is whole. */
export async function keepBody(article: Article, { json }: FetchedBody): Promise<void> {
  const copy = { id: article.id, version: article.version, mark: markOf(article) };
  await writeCopy(copy, json);
  const others = copiesOf(copy.id).filter((other) => !isCopyOf(article, other));
  noteCopies(copy.id, [...others, copy]);
  await Promise.all(others.map(discard));
}

/** The current copy on the device, or else the newest. A damaged file is dropped, so it can be downloaded again. */
export async function storedBody(
  id: string,
  article: Article | undefined = listedArticle(id),
): Promise<ArticleBody | undefined> {
  const worth = (copy: Copy): number =>
    article && isCopyOf(article, copy) ? Number.MAX_VALUE : copy.version;
  for (const copy of [...copiesOf(id)].sort((a, b) => worth(b) - worth(a))) {
    try {
      return await readCopy(copy);
    } catch (error) {
      logFailure(error);
      await discard(copy);
    }
  }
  return undefined;
}

/** The text, if it is in the app's own pack and so needs no wait. */
export function instantBody(article: Article): ArticleBody | undefined {
  const copy = copiesOf(article.id).find((stored) => isCopyOf(article, stored));
  return copy && readCopyAtOnce(copy);
}

/** A text of another version shows that the catalogue has fallen behind the server. */
async function keepOpened({ id, version }: Article, fetched: FetchedBody): Promise<void> {
  if (fetched.body.version !== version) await refreshCatalogue();
  const article = listedArticle(id);
  if (article?.version === fetched.body.version) await keepBody(article, fetched);
}

/** Prefers the current version, and settles for another when that can't be fetched. */
export async function openBody(article: Article): Promise<ArticleBody | undefined> {
  const stored = await storedBody(article.id, article);
  const current = stored && isCurrent(article, useCatalogue.getState().stored);
  if (current || !useNetwork.getState().online) return stored;
  const fetched = await fetchBody(article).catch(logFailure);
  if (fetched) keepOpened(article, fetched).catch(logFailure);
  return fetched?.body ?? stored;
}

/** Reads the free articles without parsing them, so that one opens with no wait. */
export function preloadTexts(): void {
  loadPackedTexts().catch(logFailure);
}

/** Removes the files of withdrawn articles. An open test holds its text in memory. */
export async function discardWithdrawn(): Promise<void> {
  const { stored, isPublished } = useCatalogue.getState();
  const unwanted = [...stored].filter(([id]) => isPublished?.(id) === false);
  await Promise.all(unwanted.flatMap(([, copies]) => copies).map(discard));
}
