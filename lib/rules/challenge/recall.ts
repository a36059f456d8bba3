import type { Recall, Records } from "../records";
import type { QuizWord } from "./lexicon";
import { QUESTION_MS, type Answer } from "./scoring";

const REMEMBERED_CONFUSIONS = 3;
const RIGHT_ANSWERS_TO_RECOVER = 3;

export function recallAfter(
  earlier: Recall | undefined,
  word: QuizWord,
  { right, ms }: Answer,
  chosen?: QuizWord,
): Recall {
  const { asked = 0, missed = 0, run = 0, confusedWith = [] } = earlier ?? {};
  const confusions = !right && chosen ? [...new Set([chosen.key, ...confusedWith])] : confusedWith;
  return {
    ...earlier,
    lemma: word.sense.lemma,
    asked: asked + 1,
    missed: missed + Number(!right),
    run: right ? run + 1 : 0,
    lastMs: Math.round(ms),
    confusedWith: confusions.slice(0, REMEMBERED_CONFUSIONS),
  };
}

/** 1 just after a miss, falling to 0 as right answers follow. */
function missWeight({ missed, run }: Recall): number {
  return missed === 0 ? 0 : Math.max(0, 1 - run / RIGHT_ANSWERS_TO_RECOVER);
}

/** How much more often than a well-known word this one should come up. */
export function weakness({ key }: QuizWord, { recall, words }: Pick<Records, "recall" | "words">): number {
  const history = recall.get(key);
  const lowBox = (5 - (words.get(key)?.box ?? 1)) / 2;
  return (
    1 + lowBox + (history ? 10 * missWeight(history) + 3 * Math.min(1, history.lastMs / QUESTION_MS) : 4)
  );
}

export function hardestWords(recall: Records["recall"], count: number): Recall[] {
  return [...recall.values()]
    .filter((history) => missWeight(history) > 0)
    .sort((a, b) => b.missed - a.missed || a.run - b.run)
    .slice(0, count);
}
