import { readFileSync } from "node:fs";
import type { ArticleBody } from "@/lib/rules/content";
import type { Sense } from "@/lib/rules/dictionary";
import type { EditionIndex } from "@/lib/rules/edition";
import type { Level } from "@/lib/rules/taxonomy";
import { BUILD } from "./folders";

export const CATALOGUE_FOLDER = `${BUILD}/catalogue`;
export const EDITION = JSON.parse(readFileSync(`${CATALOGUE_FOLDER}/index.json`, "utf8")) as EditionIndex;
export const SENSES = JSON.parse(readFileSync(`${CATALOGUE_FOLDER}/dictionary.json`, "utf8"))
  .senses as Sense[];
export const ARTICLES = EDITION.articles;

export function bodyOf(id: string): ArticleBody {
  return JSON.parse(readFileSync(`${CATALOGUE_FOLDER}/articles/${id}.json`, "utf8")) as ArticleBody;
}

export function articleAt(
  level: Level,
  position: number,
): { article: (typeof ARTICLES)[number]; body: ArticleBody } {
  const article = ARTICLES.find((listed) => listed.level === level && listed.position === position);
  if (!article) throw new Error(`No article at ${level} ${position}`);
  return { article, body: bodyOf(article.id) };
}
