import type { Drill } from "@/lib/rules/content";
import { DRILL_KINDS, LEVELS } from "@/lib/rules/taxonomy";
import { fold, wordsOf } from "@/lib/rules/text";
import type { CompiledArticle } from "../compile-article";
import { memoised } from "../memoised";
import type { Problem } from "../problem";
import { ANSWER_LETTERS } from "../source-schema";

const MAX_BLIND_SHARE = 0.35;
/** Below this, luck alone often passes the limit. */
const LEAST_ITEMS = 100;

const HEDGE =
  /\b(may|might|could|can|some|sometimes|often|usually|perhaps|probably|possibly|likely|partly|largely|mostly|generally|tends?|seems?|appears?|suggests?|not (always|necessarily))\b/i;
const CONTRAST =
  /\b(but|yet|although|though|whereas|while|despite|in spite of|however|nevertheless|nonetheless|rather than|instead|unlike)\b/i;

/** A question or drill, with the words that a guesser can see beside its options. */
type Item = Pick<Drill, "options" | "correctIndex"> & { seen: Set<string> };

/** Scores an option without understanding it. The top scorer is picked, and a tie is a guess. */
type Strategy = (option: string, position: number, item: Item) => number;

export type BlindShare = { strategy: string; items: number; share: number };

const wordSet = memoised((text: string) => new Set(wordsOf(fold(text))));

function sharedWords(option: string, seen: Set<string>): string[] {
  return [...wordSet(option)].filter((word) => seen.has(word));
}

function likeness(option: string, position: number, { options }: Item): number {
  return options.reduce((sum, other, at) => {
    const shared = sharedWords(option, wordSet(other)).length;
    return at === position ? sum : sum + shared / (wordSet(option).size + wordSet(other).size - shared);
  }, 0);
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
  "most shared words": (option, _, { seen }) => sharedWords(option, seen).length,
  "most shared long words": (option, _, { seen }) =>
    sharedWords(option, seen).filter((word) => word.length > 3).length,
  "fewest shared words": (option, _, { seen }) => -sharedWords(option, seen).length,
  hedged: (option) => Number(HEDGE.test(option)),
  "a contrast word": (option) => Number(CONTRAST.test(option)),
  "most like the others": likeness,
  "least like the others": (...choice) => -likeness(...choice),
};

/** How often each strategy is right, among the items where it prefers some option to another. The best is first. */
function blindShares(items: readonly Item[]): BlindShare[] {
  const shares = Object.entries(STRATEGIES).map(([strategy, score]) => {
    const chances = items.flatMap((item) => {
      const scores = item.options.map((option, position) => score(option, position, item));
      const top = Math.max(...scores);
      const tied = scores.filter((other) => other === top).length;
      return tied === scores.length ? [] : [Number(scores[item.correctIndex] === top) / tied];
    });
    const wins = chances.reduce((sum, chance) => sum + chance, 0);
    return { strategy, items: chances.length, share: wins / Math.max(1, chances.length) };
  });
  return shares.sort((a, b) => b.share - a.share);
}

export function questionShares(articles: readonly CompiledArticle[]): BlindShare[] {
  return blindShares(
    articles.flatMap(({ sentences, questions }) => {
      const seen = wordSet(sentences.map(({ en }) => en).join(" "));
      return questions
        .filter(({ type }) => type === "comprehension")
        .map((question) => ({ ...question, seen }));
    }),
  );
}

/** The shares for comprehension questions, gap items and each kind of drill. */
export function sharesByKind(articles: readonly CompiledArticle[]): [kind: string, shares: BlindShare[]][] {
  const alone = (items: Pick<Drill, "prompt" | "options" | "correctIndex">[]): BlindShare[] =>
    blindShares(items.map((item) => ({ ...item, seen: wordSet(item.prompt) })));
  const drills = articles.flatMap((article) => article.drills);
  return [
    ["comprehension questions", questionShares(articles)],
    ["gap items", alone(articles.flatMap(({ questions }) => questions.filter(({ type }) => type === "gap")))],
    ...DRILL_KINDS.map((kind): [string, BlindShare[]] => [
      `${kind} drills`,
      alone(drills.filter((drill) => drill.kind === kind)),
    ]),
  ];
}

export function describeShare({ strategy, share, items }: BlindShare): string {
  return `${strategy} ${Math.round(share * 100)}% of ${items}`;
}

export function checkAnswerBias(library: readonly CompiledArticle[], folder: string): Problem[] {
  const groups = [
    ...sharesByKind(library),
    ...LEVELS.map((level): [string, BlindShare[]] => [
      `${level} comprehension questions`,
      questionShares(library.filter(({ source }) => source.level === level)),
    ]),
  ];
  return groups.flatMap(([kind, shares]) =>
    shares
      .filter(({ items, share }) => items >= LEAST_ITEMS && share > MAX_BLIND_SHARE)
      .map((share) => ({
        file: folder,
        cause: `a blind guess at ${kind} is right too often: ${describeShare(share)}, over ${MAX_BLIND_SHARE * 100}%`,
      })),
  );
}
