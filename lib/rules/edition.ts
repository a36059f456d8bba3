import type { Article, Catalogue } from "./content";

/** What a content build tells the server about itself. */
export type EditionIndex = {
  version: number;
  articles: Article[];
  withdrawn: { id: string; version: number }[];
};

/** Carries the SHA-256 of a reply's uncompressed body, so that the app can tell when it was damaged. */
export const CHECKSUM_HEADER = "X-Content-SHA256";

export const DEVELOPMENT_PORT = 8787;

export function catalogueSince({ version, articles, withdrawn }: EditionIndex, since: number): Catalogue {
  return {
    version,
    articles: articles.filter((article) => article.version > since),
    removed: withdrawn.filter((article) => article.version > since).map(({ id }) => id),
  };
}
