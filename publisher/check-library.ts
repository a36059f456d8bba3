import { checkAnswerBias } from "./checks/answer-bias";
import { checkLevel } from "./checks/level";
import { checkPractice } from "./checks/practice";
import { checkRepeats } from "./checks/repeats";
import { checkSpelling, loadSpellers } from "./checks/spelling";
import { checkStandards } from "./checks/standards";
import { readLedger } from "./ledger";
import type { Problem } from "./problem";
import type { ArticleFile } from "./read-article";
import { readArticles, readWords, type Library } from "./read-library";

/** The library as it would be with the drafts published. */
export type DraftedLibrary = Library & { drafts: ArticleFile[]; replaced: string[] };

export function readWithDrafts(folder: string, draftPaths: readonly string[]): DraftedLibrary {
  const { problems: dictionaryProblems, ...words } = readWords(folder, draftPaths);
  const drafted = readArticles(draftPaths, words);
  const published = readArticles([folder], words);
  // A draft with a published article's id is that article's next version, not a repeat of it.
  const draftIds = new Set(drafted.articles.map(({ source }) => source.id));
  const replaced = published.articles.filter(({ source }) => draftIds.has(source.id)).map(({ file }) => file);
  const isKept = ({ file }: { file: string }): boolean => !replaced.includes(file);
  return {
    articles: [...published.articles.filter(isKept), ...drafted.articles],
    drafts: drafted.articles,
    replaced,
    lexicon: words.lexicon,
    problems: [...dictionaryProblems, ...published.problems.filter(isKept), ...drafted.problems],
  };
}

/** Holds some of the library's articles to the standards. Bias shows only in the whole of it. */
export async function checkArticles(
  checked: readonly ArticleFile[],
  library: Library,
  folder: string,
): Promise<Problem[]> {
  const spellers = await loadSpellers(library.lexicon);
  const publishedIds = new Set(readLedger(folder).articles.map(({ id }) => id));
  const others = library.articles.filter((article) => !checked.includes(article));
  return [
    ...library.problems,
    ...checked.flatMap((article) => {
      const isNew = !publishedIds.has(article.source.id);
      return [
        ...checkLevel(article, isNew),
        ...checkStandards(article),
        ...checkPractice(article),
        ...checkSpelling(article, spellers),
      ].map(article.locate);
    }),
    ...checkRepeats(checked, others),
    ...(others.length === 0 ? checkAnswerBias(checked, folder) : []),
  ];
}
