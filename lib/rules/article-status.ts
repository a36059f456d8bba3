import type { Article } from "./content";
import type { ArticleStatus, Records } from "./records";

export function statusOf(progress: Records["progress"], articleId: string): ArticleStatus {
  return progress.get(articleId)?.status ?? "new";
}

/** Articles in progress, the last one read first. */
export function unfinished(articles: readonly Article[], progress: Records["progress"]): Article[] {
  const readAt = ({ id }: Article): number => progress.get(id)?.readAt ?? 0;
  return articles
    .filter(({ id }) => statusOf(progress, id) === "in_progress")
    .sort((a, b) => readAt(b) - readAt(a));
}
