import type { Hono } from "hono";
import { cpSync, mkdirSync, mkdtempSync, writeFileSync } from "node:fs";

import { join } from "node:path";
import { zipSync } from "fflate";
import type { Article, ArticleBody } from "@/lib/rules/content";
import { sha256 } from "@/publisher/hash";
import { createSite } from "@/server/site";
import { WEB_FOLDER } from "./folders";
import { CATALOGUE_FOLDER, EDITION } from "./library";

type Revision = { article: Article; body: ArticleBody; entries?: Record<string, Uint8Array> };

/** Writes the catalogue's next version, with some articles changed or added and some withdrawn, and returns its folder. */
export function writeNextEdition(revisions: readonly Revision[], withdrawn: readonly string[] = []): string {
  mkdirSync("dist/editions", { recursive: true });
  const folder = mkdtempSync("dist/editions/next-");
  const version = EDITION.version + 1;
  cpSync(CATALOGUE_FOLDER, folder, { recursive: true });

  const revised = revisions.map(({ article, body, entries }) => {
    const json = JSON.stringify({ ...body, id: article.id, version });
    const bundle = zipSync(entries ?? { "article.json": Buffer.from(json) });
    writeFileSync(join(folder, "articles", `${article.id}.json`), json);
    writeFileSync(join(folder, "articles", `${article.id}.zip`), bundle);
    return { ...article, version, bundleSha256: sha256(bundle), bundleBytes: bundle.length };
  });
  const gone = new Set([...withdrawn, ...revised.map(({ id }) => id)]);
  const articles = [...EDITION.articles.filter(({ id }) => !gone.has(id)), ...revised];
  writeFileSync(
    join(folder, "index.json"),
    JSON.stringify({ version, articles, withdrawn: withdrawn.map((id) => ({ id, version })) }),
  );
  return folder;
}

/** The built web app, with an API whose catalogue is newer than the one inside the app. */
export function siteWithNextEdition(...changes: Parameters<typeof writeNextEdition>): Hono {
  return createSite(writeNextEdition(...changes), WEB_FOLDER);
}
