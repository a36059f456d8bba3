import { LEVELS } from "@/lib/rules/taxonomy";
import { fold, wordsOf } from "@/lib/rules/text";
import type { CompiledArticle } from "../compile-article";
import type { Problem } from "../problem";
import { CONTENT_FOLDER } from "../read-article";
import { ANSWER_LETTERS } from "../source-schema";

const MAX_BLIND_SHARE = 0.35;
/** Below this, luck alone often passes the limit. */
const LEAST_QUESTIONS = 40;

const HEDGE =
  /\b(may|might|could|can|some|sometimes|often|usually|perhaps|probably|possibly|likely|partly|largely|mostly|generally|tends?|seems?|appears?|suggests?|not (always|necessarily))\b/i;

/** Scores an option without understanding it. The top scorer is picked, and a tie is a guess. */
type Strategy = (option: string, position: number, articleWords: Set<string>) => number;

function sharedWords(option: string, articleWords: Set<string>): string[] {
  return [...new Set(wordsOf(fold(option)))].filter((word) => articleWords.has(word));
}

const STRATEGIES: Record<string, Strategy> = {
  ...Object.fromEntries(
    ANSWER_LETTERS.map((letter, at): [string, Strategy] => [
      `always ${letter}`,
      (_, position) => Number(position === at),
    ]),
  ),
  longest: (option) => option.length,
  shortest: (option) => -option.length,
  "most shared words": (option, _, articleWords) => sharedWords(option, articleWords).length,
  "most shared long words": (option, _, articleWords) =>
    sharedWords(option, articleWords).filter((word) => word.length > 3).length,
  hedged: (option) => Number(HEDGE.test(option)),
};

/** The share of comprehension questions that each blind strategy gets right. */
export function blindShares(articles: CompiledArticle[]): { questions: number; shares: [string, number][] } {
  const asked = articles.flatMap(({ sentences, questions }) => {
    const articleWords = new Set(sentences.flatMap(({ en }) => wordsOf(fold(en))));
    return questions
      .filter(({ type }) => type === "comprehension")
      .map((question) => ({ ...question, articleWords }));
  });
  const shares = Object.entries(STRATEGIES).map(([name, strategy]): [string, number] => {
    const wins = asked.reduce((sum, { options, correctIndex, articleWords }) => {
      const scores = options.map((option, position) => strategy(option, position, articleWords));
      const top = Math.max(...scores);
      return scores[correctIndex] === top ? sum + 1 / scores.filter((score) => score === top).length : sum;
    }, 0);
    return [name, wins / Math.max(1, asked.length)];
  });
  return { questions: asked.length, shares };
}

export function describeShare([name, share]: [string, number]): string {
  return `${name} ${Math.round(share * 100)}%`;
}

export function checkAnswerBias(library: CompiledArticle[]): Problem[] {
  const groups: [string, CompiledArticle[]][] = [
    [CONTENT_FOLDER, library],
    ...LEVELS.map((level): [string, CompiledArticle[]] => [
      `${CONTENT_FOLDER}/${level}`,
      library.filter(({ source }) => source.level === level),
    ]),
  ];
  return groups.flatMap(([file, articles]) => {
    const { questions, shares } = blindShares(articles);
    return shares
      .filter(([, share]) => questions >= LEAST_QUESTIONS && share > MAX_BLIND_SHARE)
      .map((share) => ({
        file,
        cause: `a blind guess is right too often: ${describeShare(share)}, over ${MAX_BLIND_SHARE * 100}%`,
      }));
  });
}
