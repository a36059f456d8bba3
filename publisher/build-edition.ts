import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { EditionIndex } from "@/lib/rules/edition";
import { inLibraryOrder } from "@/lib/rules/library-search";
import type { CompiledArticle } from "./compile-article";
import { catalogueVersion, type Ledger } from "./ledger";
import { packageArticle, type PackagedArticle } from "./package-article";

export type Edition = { index: EditionIndex; articles: PackagedArticle[] };

export function buildEdition(compiled: readonly CompiledArticle[], ledger: Ledger): Edition {
  const versions = new Map(ledger.map(({ id, version }) => [id, version]));
  const articles = compiled
    .map((article) => packageArticle(article, versions.get(article.source.id) ?? 0))
    .sort((a, b) => inLibraryOrder(a.entry, b.entry));
  const withdrawn = ledger.filter((line) => line.withdrawn).map(({ id, version }) => ({ id, version }));
  return {
    index: { version: catalogueVersion(ledger), articles: articles.map(({ entry }) => entry), withdrawn },
    articles,
  };
}

export function writeServerFiles({ index, articles }: Edition, folder: string): void {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(join(folder, "articles"), { recursive: true });
  writeFileSync(join(folder, "index.json"), JSON.stringify(index));
  for (const { entry, json, bundle } of articles) {
    writeFileSync(join(folder, "articles", `${entry.id}.json`), json);
    writeFileSync(join(folder, "articles", `${entry.id}.zip`), bundle);
  }
}

/** Hermes stores a string at two bytes a character unless all of it is ASCII. */
function asciiOnly(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** The pack inside the app keeps its JSON as strings and its words and texts apart, so nothing is read before it is needed. */
export function writeAppPack({ index, articles }: Edition, folder: string): void {
  const free = articles.filter(({ entry }) => !entry.isPremium);
  const pack = {
    version: index.version,
    entries: asciiOnly(JSON.stringify(index.articles.map((article) => ({ ...article, words: undefined })))),
    articles: free.map(({ entry: { id, version } }) => ({ id, version })),
  };
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "pack.json"), JSON.stringify(pack));
  writeFileSync(
    join(folder, "pack-words.json"),
    JSON.stringify({ words: index.articles.map(({ words }) => asciiOnly(JSON.stringify(words))) }),
  );
  writeFileSync(
    join(folder, "pack-texts.json"),
    JSON.stringify({ texts: free.map(({ json }) => asciiOnly(json)) }),
  );
}
