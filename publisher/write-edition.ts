import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { ArticleBody } from "@/lib/rules/content";
import { LIST_NAMES, LISTS, markOf, type ListName, type Versioned } from "@/lib/rules/edition";
import { stampList } from "@/lib/rules/list-sync";
import { itemLines, type PackFile, type PackManifest } from "@/lib/rules/pack-format";
import type { Edition } from "./build-edition";
import { CONTENT_FOLDER } from "./read-library";
import { indexWords } from "./word-index";

type List = { items: readonly Versioned[]; withdrawn: readonly Versioned[] };

function listsOf({ index, articles, dictionary }: Edition): Record<ListName, List> {
  const senses = new Map(dictionary.senses.map((sense) => [sense.id, sense]));
  const indexed = articles.map(({ entry, json }) => ({
    ...indexWords(JSON.parse(json) as ArticleBody, (id) => senses.get(id)),
    version: entry.version,
  }));
  return {
    catalogue: { items: index.articles, withdrawn: index.withdrawn },
    dictionary: { items: dictionary.senses, withdrawn: dictionary.withdrawn },
    "word-index": { items: indexed, withdrawn: index.withdrawn },
  };
}

export function writeServerFiles(edition: Edition, folder: string): void {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(join(folder, "articles"), { recursive: true });
  const lists = listsOf(edition);
  for (const name of LIST_NAMES) {
    const { file, field } = LISTS[name];
    const { items, withdrawn } = lists[name];
    writeFileSync(
      join(folder, file),
      JSON.stringify({ version: edition.index.version, [field]: items, withdrawn }),
    );
  }
  for (const { entry, json, bundle } of edition.articles) {
    writeFileSync(join(folder, "articles", `${entry.id}.json`), json);
    writeFileSync(join(folder, "articles", `${entry.id}.zip`), bundle);
  }
}

/** The files are always the same six, so the app's bundle doesn't grow with the library. */
export function writeAppPack(edition: Edition, folder: string, contentFolder: string = CONTENT_FOLDER): void {
  const write = (file: PackFile, text: string): void =>
    writeFileSync(join(folder, "pack", `${file}.pack`), text);
  mkdirSync(join(folder, "pack"), { recursive: true });

  const lists = listsOf(edition);
  const heads = LIST_NAMES.map((name) => {
    const { head, items } = stampList(edition.index.version, lists[name].items, []);
    write(LISTS[name].packFile, [...itemLines(items)].join(""));
    return [name, head];
  });
  const free = edition.articles.filter(({ entry }) => !entry.isPremium);
  const manifest: PackManifest = {
    lists: Object.fromEntries(heads) as PackManifest["lists"],
    articles: free.map(({ entry }) => ({ id: entry.id, version: entry.version, mark: markOf(entry) })),
  };
  write("manifest", JSON.stringify(manifest));
  write("texts", free.map(({ json }) => `${json}\n`).join(""));
  write("key-word-senses", readFileSync(join(contentFolder, "key-word-senses.json"), "utf8"));
}
