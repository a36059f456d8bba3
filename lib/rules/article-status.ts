import type { Article } from "./content";
import type { ArticleStatus, Records } from "./records";
import { LEVELS, type Level } from "./taxonomy";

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

export type Tally = { done: number; total: number };

/** A completed article still counts, on both sides, after it is withdrawn. */
export function tallyByLevel(
  articles: readonly Article[],
  progress: Records["progress"],
): Record<Level, Tally> {
  const tallies = Object.fromEntries(LEVELS.map((level) => [level, { done: 0, total: 0 }])) as Record<
    Level,
    Tally
  >;
  const completed = new Map([...progress].filter(([, { status }]) => status === "completed"));
  for (const { id, level } of articles) {
    tallies[level].total += 1;
    if (completed.delete(id)) tallies[level].done += 1;
  }
  for (const { level } of completed.values()) {
    tallies[level].total += 1;
    tallies[level].done += 1;
  }
  return tallies;
}
