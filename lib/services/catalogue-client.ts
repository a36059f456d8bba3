import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes } from "@noble/hashes/utils.js";
import Constants from "expo-constants";
import * as v from "valibot";
import {
  articleBodySchema,
  BUNDLE_ENTRY,
  catalogueSchema,
  type Article,
  type ArticleBody,
  type Catalogue,
} from "@/lib/rules/content";
import { CHECKSUM_HEADER, DEVELOPMENT_PORT } from "@/lib/rules/edition";
import { readZipEntry } from "./unzip";

const TIMEOUT_MS = 10_000;
const MAX_CATALOGUE_BYTES = 16 * 2 ** 20;
const MAX_ARTICLE_BYTES = 2 * 2 ** 20;

function serverAddress(): string {
  const setting = process.env.EXPO_PUBLIC_CATALOGUE_URL;
  if (setting) return setting.replace(/\/+$/, "");
  if (!__DEV__) return "";
  // On a phone, localhost is the phone: the server is wherever the bundle came from.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? globalThis.location?.hostname;
  return `http://${host}:${DEVELOPMENT_PORT}`;
}

/** One anonymous GET, bounded in time and size, and checked against its checksum. */
async function getBytes(path: string, maxBytes: number, checksum?: string): Promise<Uint8Array> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(serverAddress() + path, { signal: request.signal, credentials: "omit" });
    if (!response.ok || !response.body) throw new Error(`${path} answered ${response.status}`);

    const reader = response.body.getReader();
    const chunks: Uint8Array[] = [];
    let size = 0;
    for (let part = await reader.read(); !part.done; part = await reader.read()) {
      size += part.value.length;
      if (size > maxBytes) {
        request.abort();
        throw new Error(`${path} is larger than ${maxBytes} bytes`);
      }
      chunks.push(part.value);
    }

    const bytes = concatBytes(...chunks);
    const expected = checksum ?? response.headers.get(CHECKSUM_HEADER);
    if (expected !== null && bytesToHex(sha256(bytes)) !== expected)
      throw new Error(`${path} arrived damaged`);
    return bytes;
  } finally {
    clearTimeout(timer);
  }
}

export function parseBody(json: string, id: string): ArticleBody {
  const body = v.parse(articleBodySchema, JSON.parse(json));
  if (body.id !== id) throw new Error(`Asked for ${id} but got ${body.id}`);
  return body;
}

export async function fetchCatalogue(since: number): Promise<Catalogue> {
  const bytes = await getBytes(`/catalogue?since=${since}`, MAX_CATALOGUE_BYTES);
  return v.parse(catalogueSchema, JSON.parse(new TextDecoder().decode(bytes)));
}

export async function fetchBody({ id, version }: Article): Promise<ArticleBody> {
  return parseBody(
    new TextDecoder().decode(await getBytes(`/articles/${id}?v=${version}`, MAX_ARTICLE_BYTES)),
    id,
  );
}

export async function fetchBundle({ id, version, bundleSha256 }: Article): Promise<ArticleBody> {
  const zip = await getBytes(`/articles/${id}/bundle?v=${version}`, MAX_ARTICLE_BYTES, bundleSha256);
  const json = await readZipEntry(zip, BUNDLE_ENTRY, MAX_ARTICLE_BYTES);
  if (json === undefined)
    throw new Error(`The bundle of ${id} has no ${BUNDLE_ENTRY} within ${MAX_ARTICLE_BYTES} bytes`);
  return parseBody(json, id);
}
