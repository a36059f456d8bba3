// Unlike a default import, a named one loads its file only on first use.
import { texts as packTexts } from "@/generated/pack-texts.json";
import { words as packWords } from "@/generated/pack-words.json";
import pack from "@/generated/pack.json";
import { decodeCatalogue, encodeCatalogue, withWordsOnDemand } from "@/lib/rules/catalogue-file";
import type { Article, ArticleBody, Catalogue, WordSense } from "@/lib/rules/content";
import { parseBody } from "./catalogue-client";
import { listFiles, readFile, removeFile, writeFile } from "./files";
import { logFailure } from "./log";

const CATALOGUE_FILE = "catalogue.json";

/** The version of each article whose text is on the device. */
export type StoredVersions = ReadonlyMap<string, number>;

function bodyFile(id: string, version: number): string {
  return `${id}.v${version}.json`;
}

function bodyFiles(names: readonly string[]): { id: string; version: number }[] {
  return names.flatMap((name) => {
    const [, id, version] = /^(.+)\.v(\d+)\.json$/.exec(name) ?? [];
    return id ? [{ id, version: Number(version) }] : [];
  });
}

function packedCatalogue(): Catalogue {
  const entries = JSON.parse(pack.entries) as Omit<Article, "words">[];
  const articles = withWordsOnDemand(entries, (at) => JSON.parse(packWords[at] ?? "[]") as WordSense[]);
  return { version: pack.version, articles, removed: [] };
}

/** Without the file, the next launch asks the server for all that is newer than the pack. */
function dropCatalogue(damage: unknown): void {
  logFailure(damage);
  removeFile(CATALOGUE_FILE).catch(logFailure);
}

/** The newer of the app's own pack and what was cached. A cache that can't be read is only a cache. */
export async function readCache(): Promise<{ catalogue: Catalogue; stored: StoredVersions }> {
  const listing = listFiles().catch(logFailure);
  // Parsed while the disk is busy.
  const packed = packedCatalogue();
  const names = (await listing) ?? [];
  const cached = names.includes(CATALOGUE_FILE)
    ? await readFile(CATALOGUE_FILE)
        .then((text) => decodeCatalogue(text, dropCatalogue))
        .catch(logFailure)
    : undefined;
  const oldestFirst = [...pack.articles, ...bodyFiles(names)].sort((a, b) => a.version - b.version);
  return {
    catalogue: cached && cached.version > pack.version ? cached : packed,
    stored: new Map(oldestFirst.map(({ id, version }) => [id, version])),
  };
}

export function cacheCatalogue(catalogue: Catalogue): Promise<void> {
  return writeFile(CATALOGUE_FILE, encodeCatalogue(catalogue));
}

export function packedBody(id: string, version?: number): ArticleBody | undefined {
  const at = pack.articles.findIndex(
    (article) => article.id === id && article.version === (version ?? article.version),
  );
  const json = packTexts[at];
  return json === undefined ? undefined : (JSON.parse(json) as ArticleBody);
}

export async function readCachedBody(id: string, version: number): Promise<ArticleBody> {
  return packedBody(id, version) ?? parseBody(await readFile(bodyFile(id, version)), id);
}

/** The version that this replaces goes only once the new one is whole. */
export async function cacheBody(body: ArticleBody, replaces?: number): Promise<void> {
  await writeFile(bodyFile(body.id, body.version), JSON.stringify(body));
  if (replaces !== undefined && replaces < body.version) await discardBody(body.id, replaces);
}

export async function discardBody(id: string, version: number): Promise<void> {
  const name = bodyFile(id, version);
  if ((await listFiles()).includes(name)) await removeFile(name);
}
