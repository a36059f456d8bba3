import type { Dictionary } from "../dictionary";
import { groupedBy } from "../grouping";
import { bestFirst, type Random } from "../random";
import { lemmaKey } from "../saved-words";
import { isVerb, levelRank, type PartOfSpeech } from "../taxonomy";
import { termFinder } from "./clash";
import type { Direction } from "./kinds/shape";
import type { Pool, QuizSense } from "./word-pool";

const WRONG_OPTIONS = 3;
/** Of a longer list, only this many words and the look-alikes are weighed. */
const SAMPLE = 60;
const LOOK_ALIKE_FROM = 0.55;
const PULL = { confused: 8, askedAlready: -7, lookAlike: 4, shape: 2, length: -2, levelStep: -1, chance: 3 };

export function optionText({ lemma, tr }: QuizSense, direction: Direction): string {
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

type Shelf = (pos: PartOfSpeech) => readonly QuizSense[];

/** Sorts the senses by class only if they are ever needed. */
function shelfOf(senses: readonly QuizSense[]): Shelf {
  let byClass: Map<PartOfSpeech, QuizSense[]> | undefined;
  return (pos) => (byClass ??= groupedBy(senses, (sense) => sense.pos)).get(pos) ?? [];
}

export type WantedOptions = {
  answer: QuizSense;
  direction: Direction;
  confusedWith: readonly string[];
  /** Earlier answers of this round, which a player can rule out without knowing the word. */
  askedAlready: readonly string[];
};

/** Gives the three most tempting words that can't be defended as right, or nothing if there are too few. */
export function wrongOptionPicker(
  pool: Pool,
  dictionary: Dictionary,
  random: Random,
): (wanted: WantedOptions) => QuizSense[] | undefined {
  const termsOf = termFinder(dictionary);
  const familiar = pool.words.map(({ sense }) => sense);
  const [inPool, ...further] = [
    shelfOf(familiar),
    shelfOf(pool.alsoMet),
    shelfOf(dictionary.senses),
  ] as const;

  function shortlist(
    senses: readonly QuizSense[],
    { answer, confusedWith }: WantedOptions,
  ): readonly QuizSense[] {
    if (senses.length <= SAMPLE) return senses;
    const start = answer.lemma.slice(0, 2);
    const alike = senses.filter(
      ({ lemma }) => lemma.startsWith(start) && likeness(lemma, answer.lemma) >= LOOK_ALIKE_FROM,
    );
    const confused = confusedWith.flatMap(dictionary.sensesOf).filter((sense) => senses.includes(sense));
    const sample = Array.from(
      { length: SAMPLE },
      () => senses[Math.floor(random() * senses.length)] ?? answer,
    );
    return [...alike, ...confused, ...sample];
  }

  return (wanted) => {
    const { answer, direction, confusedWith, askedAlready } = wanted;
    const answerText = optionText(answer, direction);
    const hasAnswerShape = (sense: QuizSense): boolean =>
      shapeOf(optionText(sense, direction)) === shapeOf(answerText);
    const pull = (sense: QuizSense): number =>
      (confusedWith.includes(lemmaKey(sense.lemma)) ? PULL.confused : 0) +
      (askedAlready.includes(sense.lemma) ? PULL.askedAlready : 0) +
      (likeness(sense.lemma, answer.lemma) >= LOOK_ALIKE_FROM ? PULL.lookAlike : 0) +
      (hasAnswerShape(sense) ? PULL.shape : 0) +
      PULL.length * Math.abs(Math.log(optionText(sense, direction).length / answerText.length)) +
      (sense.level && answer.level
        ? PULL.levelStep * Math.abs(levelRank(sense.level) - levelRank(answer.level))
        : 0) +
      PULL.chance * random();

    const taken = new Set(termsOf(answer));
    const picked: QuizSense[] = [];
    /** Takes up to `count` more from these lists, the first list first. */
    function take(
      count: number,
      lists: (() => readonly QuizSense[])[],
      fits?: (sense: QuizSense) => boolean,
    ): void {
      const enough = Math.min(WRONG_OPTIONS, picked.length + count);
      for (const list of lists) {
        if (picked.length === enough) return;
        const candidates = shortlist(list(), wanted).filter((sense) => fits?.(sense) ?? true);
        for (const sense of bestFirst(candidates, candidates.map(pull))) {
          const terms = termsOf(sense);
          if (terms.some((term) => taken.has(term))) continue;
          for (const term of terms) taken.add(term);
          if (picked.push(sense) === enough) return;
        }
      }
    }
    const ofClass = (pos: PartOfSpeech): (() => readonly QuizSense[])[] =>
      [inPool, ...further].map((shelf) => () => shelf(pos));

    // The answer is never the only phrase or single word of its class,
    take(1, ofClass(answer.pos), hasAnswerShape);
    take(WRONG_OPTIONS, [() => inPool(answer.pos)]);
    // nor the only familiar word. One of another class brings a partner, or its class would rule it out.
    if (!picked.some((sense) => familiar.includes(sense))) {
      take(1, [() => familiar]);
      take(1, ofClass(picked.at(-1)?.pos ?? answer.pos));
    }
    take(WRONG_OPTIONS, ofClass(answer.pos));
    take(WRONG_OPTIONS, [() => dictionary.senses], ({ pos }) => isVerb(pos) === isVerb(answer.pos));
    return picked.length === WRONG_OPTIONS ? picked : undefined;
  };
}
