import { rankBy, shuffled, type Random } from "../random";
import type { Records } from "../records";
import type { Lexicon, QuizWord } from "./lexicon";
import { weakness } from "./recall";
import { ROUND_LENGTH } from "./scoring";
import { pickWrongOptions, WRONG_OPTIONS, type Direction } from "./wrong-options";

export type QuizQuestion = { word: QuizWord; direction: Direction; options: QuizWord[]; answerIndex: number };

export type RoundContext = { lexicon: Lexicon; records: Pick<Records, "recall" | "words">; random: Random };

/** Goes through the whole pool, weak words likelier first, before any word comes again. */
function drawWords(pool: readonly QuizWord[], { records, random }: RoundContext): QuizWord[] {
  const drawn: QuizWord[] = [];
  while (pool.length > 0 && drawn.length < ROUND_LENGTH) {
    const pass = rankBy(pool, (word) => Math.log(random()) / weakness(word, records));
    if (pass[0] === drawn.at(-1)) pass.reverse();
    drawn.push(...pass.slice(0, ROUND_LENGTH));
  }
  return drawn.slice(0, ROUND_LENGTH);
}

/** Half each way. A word that comes again is asked the other way while that half has room. */
function drawDirections(words: readonly QuizWord[], random: Random): Direction[] {
  const left = shuffled(
    words.map((_, at): Direction => (at % 2 ? "en-tr" : "tr-en")),
    random,
  );
  const lastAsked = new Map<QuizWord, Direction | undefined>();
  return words.flatMap((word) => {
    const taken = left.splice(
      Math.max(
        0,
        left.findIndex((direction) => direction !== lastAsked.get(word)),
      ),
      1,
    );
    lastAsked.set(word, taken[0]);
    return taken;
  });
}

function askInTurn(
  asked: readonly Pick<QuizQuestion, "word" | "direction">[],
  { lexicon, records, random }: RoundContext,
): QuizQuestion[] {
  return asked.map(({ word, direction }, at) => {
    const confusedWith = records.recall.get(word.key)?.confusedWith ?? [];
    const askedAlready = asked.slice(0, at).map((earlier) => earlier.word.key);
    const options = shuffled(
      [word, ...pickWrongOptions(word, direction, { lexicon, confusedWith, askedAlready, random })],
      random,
    );
    return { word, direction, options, answerIndex: options.indexOf(word) };
  });
}

/** Ten questions, or none if the lexicon can't give each of them three fair wrong options. */
export function buildRound(pool: readonly QuizWord[], context: RoundContext): QuizQuestion[] {
  const words = drawWords(pool, context);
  const directions = drawDirections(words, context.random);
  const questions = askInTurn(
    words.map((word, at) => ({ word, direction: directions[at] ?? "en-tr" })),
    context,
  );
  return questions.every(({ options }) => options.length > WRONG_OPTIONS) ? questions : [];
}

/** Each missed word once, asked the same way with its options drawn afresh. */
export function buildDrill(missed: readonly QuizQuestion[], context: RoundContext): QuizQuestion[] {
  const distinct = new Map(missed.map((question) => [question.word.key, question]));
  return askInTurn(shuffled([...distinct.values()], context.random), context);
}
