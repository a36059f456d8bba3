import type { Dictionary } from "../dictionary";
import { bestFirst, shuffled, type Random } from "../random";
import type { Recall, Records } from "../records";
import { TOP_BOX } from "../saved-words";
import { roundsOf } from "./decks";
import type { Direction } from "./kinds/shape";
import { WORD_MS, type DraftedWord } from "./kinds/word";
import { byUrgency, isDue, isOpenMiss } from "./schedule";
import { ROUND_LENGTH } from "./scoring";
import type { Pool, QuizWord } from "./word-pool";
import { wrongOptionPicker } from "./wrong-options";

/** Below any word's luck of the draw. */
const LAST_OF_ALL = -1e6;

export type WordContext = {
  dictionary: Dictionary;
  records: Pick<Records, "recall" | "words" | "decks">;
  now: number;
  random: Random;
};

/** How much more often than a well-known word this one should come up. */
function weakness(box: number, history?: Recall): number {
  return 1 + (TOP_BOX - box) / 2 + (history ? 3 * Math.min(1, history.lastMs / WORD_MS) : 4);
}

/** Due misses, then the rest with weak words likelier first, and last the misses whose gap has not passed. */
function* inTurn(words: readonly QuizWord[], { records, now, random }: WordContext): Generator<QuizWord> {
  const moment = { now, round: roundsOf("words", records.decks) + 1 };
  const due: { word: QuizWord; history: Recall }[] = [];
  const luck = words.map((word) => {
    const history = records.recall.get(word.key);
    if (!history || !isOpenMiss(history))
      return Math.log(1 - random()) / weakness(records.words.get(word.key)?.box ?? 1, history);
    if (!isDue(history, moment)) return LAST_OF_ALL + random();
    due.push({ word, history });
    return -Infinity;
  });
  for (const { word } of due.sort((a, b) => byUrgency(a.history, b.history))) yield word;
  yield* bestFirst(words, luck);
}

/**
 * Questions on the `asked` words, half each way. All are used before one comes again, the other way round if
 * it can be. A word with too few fair wrong options gives its place to the next.
 */
export function draftWordRound(
  pool: Pool,
  context: WordContext,
  asked: readonly QuizWord[] = pool.words,
  length: number = ROUND_LENGTH,
): DraftedWord[] {
  const { dictionary, records, random } = context;
  const pickWrong = wrongOptionPicker(pool, dictionary, random);
  const directions = shuffled(
    Array.from({ length }, (_, at): Direction => (at % 2 ? "tr-en" : "en-tr")),
    random,
  );
  const drafts: DraftedWord[] = [];

  function draft(word: QuizWord): void {
    const lastTime = drafts.findLast((earlier) => earlier.word === word)?.direction;
    const at = Math.max(
      0,
      directions.findIndex((direction) => direction !== lastTime),
    );
    const direction = directions[at];
    if (!direction) return;
    const wrong = pickWrong({
      answer: word.sense,
      direction,
      confusedWith: records.recall.get(word.key)?.confusedWith ?? [],
      askedAlready: drafts.map((earlier) => earlier.word.sense.lemma),
    });
    if (!wrong) return;
    directions.splice(at, 1);
    drafts.push({ word, direction, wrong });
  }

  for (const word of inTurn(asked, context)) {
    draft(word);
    if (drafts.length === length) break;
  }
  const askable = drafts.map(({ word }) => word);
  for (let pass = 1; pass < length && drafts.length < length; pass += 1) {
    const again = shuffled(askable, random);
    if (again[0] === drafts.at(-1)?.word) again.reverse();
    again.forEach(draft);
  }
  return drafts;
}
