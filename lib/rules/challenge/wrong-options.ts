import type { WordSense } from "../content";
import { bestFirst, type Random } from "../random";
import { isVerb } from "../taxonomy";
import { termsOf } from "./clash";
import type { Lexicon, QuizWord } from "./lexicon";

export const WRONG_OPTIONS = 3;

export type Direction = "en-tr" | "tr-en";

export function promptText({ lemma, tr }: WordSense, direction: Direction): string {
  return direction === "en-tr" ? lemma : tr;
}

export function optionText({ lemma, tr }: WordSense, direction: Direction): string {
  return direction === "en-tr" ? tr : lemma;
}

function shapeOf(text: string): "list" | "phrase" | "word" {
  if (text.includes(",")) return "list";
  return text.includes(" ") ? "phrase" : "word";
}

/** The share of letters that two words have in common at their starts and ends: 0.8 for adapt and adopt. */
function likeness(a: string, b: string): number {
  const shortest = Math.min(a.length, b.length);
  let head = 0;
  while (head < shortest && a[head] === b[head]) head += 1;
  let tail = 0;
  while (head + tail < shortest && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail += 1;
  return (head + tail) / Math.max(a.length, b.length);
}

// Familiarity outweighs the other pulls, or the one word that the learner knows would be the answer.
const PULL = {
  saved: 12,
  read: 6,
  unmet: 0,
  confused: 7,
  askedAlready: -5,
  lookAlike: 4,
  shape: 2,
  topic: 0.5,
  levelStep: -1,
  chance: 3,
};
const LOOK_ALIKE_FROM = 0.55;

export type OptionContext = {
  lexicon: Lexicon;
  confusedWith: readonly string[];
  /** Earlier answers of this round, which a player can rule out without knowing the word. */
  askedAlready: readonly string[];
  random: Random;
};

/** The most tempting words that can't be defended as right. Fewer than three only if the lexicon has no more. */
export function pickWrongOptions(
  answer: QuizWord,
  direction: Direction,
  { lexicon, confusedWith, askedAlready, random }: OptionContext,
): QuizWord[] {
  const answerShape = shapeOf(optionText(answer.sense, direction));
  const hasAnswerShape = (word: QuizWord): boolean =>
    shapeOf(optionText(word.sense, direction)) === answerShape;
  const history = new Map([
    ...confusedWith.map((key) => [key, PULL.confused] as const),
    ...askedAlready.map((key) => [key, PULL.askedAlready] as const),
  ]);
  const pull = (word: QuizWord): number =>
    PULL[word.familiarity] +
    (history.get(word.key) ?? 0) +
    (likeness(word.key, answer.key) >= LOOK_ALIKE_FROM ? PULL.lookAlike : 0) +
    (hasAnswerShape(word) ? PULL.shape : 0) +
    (word.topic === answer.topic ? PULL.topic : 0) +
    PULL.levelStep * Math.abs((word.rank ?? 0) - (answer.rank ?? word.rank ?? 0)) +
    PULL.chance * random();

  const taken = new Set(termsOf(answer, lexicon));
  const picked: QuizWord[] = [];
  function fill(count: number, candidates: Iterable<QuizWord>): void {
    for (const word of candidates) {
      if (picked.length >= count) return;
      const terms = termsOf(word, lexicon);
      if (terms.some((term) => taken.has(term))) continue;
      picked.push(word);
      for (const term of terms) taken.add(term);
    }
  }

  const sameClass = lexicon.byPartOfSpeech.get(answer.sense.pos) ?? [];
  const pulls = sameClass.map(pull);
  // One option has the answer's shape, so that the answer is never the only phrase or single word.
  fill(
    1,
    bestFirst(
      sameClass,
      sameClass.map((word, at) => (hasAnswerShape(word) ? (pulls[at] ?? 0) : -Infinity)),
    ),
  );
  fill(WRONG_OPTIONS, bestFirst(sameClass, pulls));
  if (picked.length < WRONG_OPTIONS) {
    const sameForm = lexicon.words.filter(({ sense }) => isVerb(sense.pos) === isVerb(answer.sense.pos));
    fill(WRONG_OPTIONS, bestFirst(sameForm, sameForm.map(pull)));
  }
  return picked;
}
