import type { Dictionary } from "../dictionary";
import type { Recall, Records } from "../records";
import { isOpenMiss } from "./schedule";
import { savedQuizWord, type QuizWord } from "./word-pool";

const MOST_LISTED = 5;

export type HardWord = QuizWord & { missed: number };

/** A row stored before there were senses has only the lemma, which was some article's key word. */
function unsavedWord(
  key: string,
  { senseId = "", source }: Recall,
  dictionary: Dictionary,
): QuizWord | undefined {
  const sense = dictionary.sense(senseId) ?? dictionary.sensesOf(key).find(({ example }) => example);
  return sense && { key, sense, source };
}

/** The words missed most and not yet recovered, saved or not. */
export function hardestWords(
  { recall, words }: Pick<Records, "recall" | "words">,
  dictionary: Dictionary,
  isUnlocked: (articleId: string) => boolean,
): HardWord[] {
  const missed = [...recall]
    .filter(([, history]) => isOpenMiss(history))
    .sort(([, a], [, b]) => b.missed - a.missed || a.run - b.run);
  const hardest: HardWord[] = [];
  for (const [key, history] of missed) {
    const card = words.get(key);
    const word = card ? savedQuizWord(key, card, recall, dictionary) : unsavedWord(key, history, dictionary);
    if (!word) continue;
    const source = word.source && (card || isUnlocked(word.source.articleId)) ? word.source : undefined;
    if (hardest.push({ ...word, source, missed: history.missed }) === MOST_LISTED) break;
  }
  return hardest;
}
