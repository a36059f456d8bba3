import { levelRank, LEVELS, type Level } from "@/lib/rules/taxonomy";
import { fold, wordsOf } from "@/lib/rules/text";
import type { Entry } from "./dictionary/entry";
import type { Lexicon } from "./dictionary/lexicon";
import { memoised } from "./memoised";
import { phraseCandidates, sensesOfToken } from "./senses/candidates";
import { tokenize, type Token } from "./senses/tokens";

/** A word on neither word list counts as harder than C2, whatever level its sense was given. */
const UNLISTED = LEVELS.length;

/** A running word that is no name or number, with the rank of its easiest reading. */
export type LevelledWord = { text: string; lemmas: string[]; rank: number };

function easiest(senses: readonly Entry[]): number {
  return Math.min(UNLISTED, ...senses.filter(({ listed }) => listed).map(({ level }) => levelRank(level)));
}

function lemmasOf({ plain, lemmas }: Token): string[] {
  return [...plain, ...Object.values(lemmas).flat()];
}

function rankOfToken(token: Token, { singleWords }: Lexicon): number {
  const rankOf = (words: string[]): number =>
    easiest(words.flatMap((word) => singleWords.get(word) ?? []).map(({ entry }) => entry));
  const rank = rankOf(lemmasOf(token));
  const { text } = token;
  if (rank < UNLISTED || !text.endsWith("ly")) return rank;
  // The lists leave out most -ly adverbs, which are clear from B1 to whoever knows the adjective.
  const adjectives = [
    text.slice(0, -2),
    text.replace(/ily$/, "y"),
    text.replace(/y$/, "e"),
    text.replace(/ally$/, ""),
  ];
  return Math.max(levelRank("B1"), rankOf(adjectives));
}

function levelWord(written: string, opensSentence: boolean, lexicon: Lexicon): LevelledWord[] {
  const text = fold(written);
  const tokens = tokenize(text);
  const isOnly = (token: Token, pos: Entry["pos"]): boolean => sensesOfToken(token, lexicon)[0]?.pos === pos;
  if (/\d/.test(text) || tokens.every((token) => isOnly(token, "number"))) return [];

  const whole = phraseCandidates(tokens, lexicon).filter(({ places }) => places.length === tokens.length);
  const listedWhole = easiest(whole.flatMap(({ senses }) => senses));
  const parts = tokens.filter((token) => !isOnly(token, "number") && !isOnly(token, "affix"));
  const rank =
    listedWhole < UNLISTED ? listedWhole : Math.max(0, ...parts.map((token) => rankOfToken(token, lexicon)));
  const isName = /^\p{Lu}/u.test(written) && !/^I\b/.test(written) && (!opensSentence || rank === UNLISTED);
  return isName ? [] : [{ text, lemmas: [text, ...tokens.flatMap(lemmasOf)], rank }];
}

const levellerOf = memoised((lexicon: Lexicon) =>
  memoised((word: string) => levelWord(word, false, lexicon)),
);

export function levelWords(sentences: readonly string[], lexicon: Lexicon): LevelledWord[] {
  return sentences.flatMap((sentence) =>
    wordsOf(sentence).flatMap((word, at) =>
      at === 0 ? levelWord(word, true, lexicon) : levellerOf(lexicon)(word),
    ),
  );
}

export function wordsAbove(words: readonly LevelledWord[], level: Level): LevelledWord[] {
  return words.filter(({ rank }) => rank > levelRank(level));
}
