import { readdirSync, statSync } from "node:fs";
import { join, resolve } from "node:path";
import { inDictionaryOrder, readDictionary } from "./dictionary/files";
import { indexEntries, type Lexicon } from "./dictionary/lexicon";
import type { Problem } from "./problem";
import { readArticle, type ArticleFile, type WordSources } from "./read-article";
import { readPins } from "./senses/pins";

export const CONTENT_FOLDER = "content";
export const DICTIONARY_FOLDER = "dictionary";
export const PINS_FOLDER = "pins";

export type Library = { articles: ArticleFile[]; lexicon: Lexicon; problems: Problem[] };

const isSenseFile = (file: string): boolean => /\.txt$/i.test(file);

/** The article and dictionary files in a folder, or the file itself. */
export function authoredFiles(path: string): string[] {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) return [path];
  return readdirSync(path, { recursive: true, encoding: "utf8" })
    .filter((name) => /\.(ya?ml|txt)$/i.test(name))
    .sort()
    .map((name) => join(path, name));
}

/** The published dictionary, with what the drafts add to it. */
export function readWords(
  folder: string,
  drafts: readonly string[] = [],
): WordSources & { problems: Problem[] } {
  const files = [...authoredFiles(join(folder, DICTIONARY_FOLDER)), ...drafts.flatMap(authoredFiles)].filter(
    isSenseFile,
  );
  const { entries, problems } = readDictionary([
    ...new Map(files.map((file) => [resolve(file), file])).values(),
  ]);
  return {
    lexicon: indexEntries(inDictionaryOrder(entries)),
    pinsOf: (articleId) => readPins(join(folder, PINS_FOLDER), articleId),
    problems,
  };
}

export function readArticles(paths: readonly string[], words: WordSources): Library {
  const readings = paths
    .flatMap(authoredFiles)
    .filter((file) => !isSenseFile(file))
    .map((file) => readArticle(file, words));
  return {
    articles: readings.flatMap(({ article }) => article ?? []),
    lexicon: words.lexicon,
    problems: readings.flatMap(({ problems }) => problems),
  };
}

export function readLibrary(folder: string = CONTENT_FOLDER): Library {
  const words = readWords(folder);
  const library = readArticles([folder], words);
  return { ...library, problems: [...words.problems, ...library.problems] };
}
