import * as v from "valibot";
import { articleSchema, catalogueSchema, type Article, type Catalogue, type WordSense } from "./content";

const headSchema = v.object({
  ...catalogueSchema.entries,
  articles: v.array(v.omit(articleSchema, ["words"])),
});

/** Key words are most of the catalogue and the first screen needs few, so each article's are read on first use. */
export function withWordsOnDemand(
  entries: readonly Omit<Article, "words">[],
  readWords: (at: number) => WordSense[],
): Article[] {
  return entries.map((entry, at) => {
    let words: WordSense[] | undefined;
    return {
      ...entry,
      get words() {
        return (words ??= readWords(at));
      },
    };
  });
}

/** A line for the catalogue without its key words, then a line for each article's. */
export function encodeCatalogue({ articles, ...edition }: Catalogue): string {
  const head = { ...edition, articles: articles.map(({ words: _words, ...entry }) => entry) };
  return [head, ...articles.map(({ words }) => words)].map((line) => `${JSON.stringify(line)}\n`).join("");
}

/** Throws if the file is cut short or its first line is damaged. A damaged later line is found only on use. */
export function decodeCatalogue(text: string, onDamage: (error: unknown) => void): Catalogue {
  const [first = "", ...wordLines] = text.split("\n");
  // Version 1.0.0 wrote the whole catalogue as one line.
  if (wordLines.length === 0) return v.parse(catalogueSchema, JSON.parse(first));

  const head = v.parse(headSchema, JSON.parse(first));
  if (wordLines.length !== head.articles.length + 1) throw new Error("The cached catalogue is cut short");
  const articles = withWordsOnDemand(head.articles, (at) => {
    try {
      return v.parse(articleSchema.entries.words, JSON.parse(wordLines[at] ?? ""));
    } catch (error) {
      onDamage(error);
      return [];
    }
  });
  return { ...head, articles };
}
