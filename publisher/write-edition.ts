import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Edition } from "./build-edition";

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
