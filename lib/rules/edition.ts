import type { Article } from "./content";

/** Articles and senses share one run of versions, and each has the version of its last change. */
export type Versioned = { id: string; version: number };

/** What a content build tells the server about its articles. */
export type EditionIndex = { version: number; articles: Article[]; withdrawn: Versioned[] };

/** The lists that the app keeps in step with the server, by route: their built files, and the field of their items. */
export const LISTS = {
  catalogue: { file: "index.json", packFile: "entries", field: "articles" },
  dictionary: { file: "dictionary.json", packFile: "senses", field: "senses" },
  "word-index": { file: "word-index.json", packFile: "search", field: "articles" },
} as const;
export type ListName = keyof typeof LISTS;
export const LIST_NAMES = Object.keys(LISTS) as ListName[];

/** Carries the SHA-256 of a reply's uncompressed body, so that the app can tell when it was damaged. */
export const CHECKSUM_HEADER = "X-Content-SHA256";

export const DEVELOPMENT_PORT = 8787;

/** Tells two texts of one version apart, as a release that was rolled back and made again can have. */
export function markOf({ bundleSha256 }: Pick<Article, "bundleSha256">): string {
  return bundleSha256.slice(0, 12);
}
