import { concatBytes } from "@noble/hashes/utils.js";
import * as v from "valibot";
import {
  articleBodySchema,
  BUNDLE_ENTRY,
  countSchema,
  type Article,
  type ArticleBody,
} from "@/lib/rules/content";
import { LISTS, markOf, type ListName } from "@/lib/rules/edition";
import type { ListItem, ListNews } from "@/lib/rules/list-sync";
import { get, textOf } from "./http";
import { readZipEntry } from "./unzip";

const MAX_LIST_MIB: Record<ListName, number> = { catalogue: 16, dictionary: 16, "word-index": 32 };
const MAX_ARTICLE_BYTES = 2 * 2 ** 20;

const newsSchema = v.looseObject({
  version: countSchema,
  digest: v.optional(v.number()),
  removed: v.array(v.string()),
});

/** The JSON is what gets stored, so that a later app finds the fields that this one doesn't know. */
export type FetchedBody = { body: ArticleBody; json: string };

export function parseBody(json: string, id: string): ArticleBody {
  const body = v.parse(articleBodySchema, JSON.parse(json));
  if (body.id !== id) throw new Error(`Asked for ${id} but got ${body.id}`);
  return body;
}

function parseNews(name: ListName, json: string): ListNews {
  const { version, digest, removed, [LISTS[name].field]: listed } = v.parse(newsSchema, JSON.parse(json));
  if (!Array.isArray(listed)) throw new Error(`/${name} has no list of ${LISTS[name].field}`);
  const items = (listed as (Partial<ListItem> | null)[]).filter(
    (item): item is ListItem => typeof item?.id === "string",
  );
  return { version, digest, items, removed };
}

/** Without `since`, the whole list. */
export function fetchNews(name: ListName, since?: number): Promise<ListNews> {
  return get({
    path: since === undefined ? `/${name}` : `/${name}?since=${since}`,
    maxBytes: MAX_LIST_MIB[name] * 2 ** 20,
    read: async (body) => parseNews(name, await textOf(body)),
  });
}

function versionQuery(article: Article): string {
  return `?v=${article.version}&mark=${markOf(article)}`;
}

export function fetchBody(article: Article): Promise<FetchedBody> {
  return get({
    path: `/articles/${article.id}${versionQuery(article)}`,
    maxBytes: MAX_ARTICLE_BYTES,
    read: async (body) => {
      const json = await textOf(body);
      return { json, body: parseBody(json, article.id) };
    },
  });
}

export function fetchBundle(article: Article): Promise<FetchedBody> {
  const { id } = article;
  return get({
    path: `/articles/${id}/bundle${versionQuery(article)}`,
    maxBytes: MAX_ARTICLE_BYTES,
    checksum: article.bundleSha256,
    read: async (zip) => {
      const json = await readZipEntry(concatBytes(...zip), BUNDLE_ENTRY, MAX_ARTICLE_BYTES);
      if (json === undefined)
        throw new Error(`The bundle of ${id} has no ${BUNDLE_ENTRY} within ${MAX_ARTICLE_BYTES} bytes`);
      return { json, body: parseBody(json, id) };
    },
  });
}
