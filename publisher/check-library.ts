import { checkAnswerBias } from "./checks/answer-bias";
import { checkRepeats } from "./checks/repeats";
import { checkSpelling, loadSpellers } from "./checks/spelling";
import { checkStandards } from "./checks/standards";
import type { Problem } from "./problem";
import { readLibrary, type ArticleFile } from "./read-article";

/** Checks the named files against the rest of the library, or with none named, the whole library. */
export async function checkLibrary(
  named: string[] = [],
): Promise<{ articles: ArticleFile[]; problems: Problem[] }> {
  const wholeLibrary = named.length === 0;
  const { articles, problems: unreadable } = readLibrary(wholeLibrary ? undefined : named);

  // A named file with a library article's id is a draft of that article, not a repeat of it.
  const namedIds = new Set(articles.map(({ source }) => source.id));
  const others = wholeLibrary ? [] : readLibrary().articles.filter(({ source }) => !namedIds.has(source.id));

  const spellers = await loadSpellers();
  const problems = [
    ...unreadable,
    ...articles.flatMap((article) =>
      [...checkStandards(article), ...checkSpelling(article, spellers)].map(article.locate),
    ),
    ...checkRepeats(articles, others),
    ...(wholeLibrary ? checkAnswerBias(articles) : []),
  ];
  return { articles, problems };
}
