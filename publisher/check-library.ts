import { resolve } from "node:path";
import { checkAnswerBias } from "./checks/answer-bias";
import { checkRepeats } from "./checks/repeats";
import { checkSpelling, loadSpellers } from "./checks/spelling";
import { checkStandards } from "./checks/standards";
import type { Problem } from "./problem";
import { listArticleFiles, readArticle, type ArticleFile } from "./read-article";

/** Checks the named files against the rest of the library, or with none named, the whole library. */
export async function checkLibrary(named: string[] = []): Promise<{ articles: ArticleFile[]; problems: Problem[] }> {
  const wholeLibrary = named.length === 0;
  const readings = (wholeLibrary ? listArticleFiles() : named).map(readArticle);
  const articles = readings.flatMap(({ article }) => article ?? []);

  // A named file with a library article's id is a draft of that article, not a repeat of it.
  const namedPaths = new Set(named.map((file) => resolve(file)));
  const namedIds = new Set(articles.map(({ source }) => source.id));
  const others = (wholeLibrary ? [] : listArticleFiles())
    .filter((file) => !namedPaths.has(resolve(file)))
    .flatMap((file) => readArticle(file).article ?? [])
    .filter(({ source }) => !namedIds.has(source.id));

  const spellers = await loadSpellers();
  const problems = [
    ...readings.flatMap((reading) => reading.problems),
    ...articles.flatMap((article) => [...checkStandards(article), ...checkSpelling(article, spellers)].map(article.locate)),
    ...checkRepeats(articles, others),
    ...(wholeLibrary ? checkAnswerBias(articles) : []),
  ];
  return { articles, problems };
}
