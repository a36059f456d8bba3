import { GAP_MARK, type TextRange } from "../../content";
import type { Dictionary } from "../../dictionary";
import { shuffled, type Random } from "../../random";
import { lemmaKey, type MetWord } from "../../saved-words";
import { findLemma } from "../find-lemma";
import { historyAfter } from "../schedule";
import { metWordOf, type QuizSense, type QuizWord } from "../word-pool";
import { optionText } from "../wrong-options";
import type { Asked, Direction, MarkedText, QuestionKind } from "./shape";

export const WORD_MS = 15_000;
const REMEMBERED_CONFUSIONS = 3;

export type WordQuestion = Asked & {
  kind: "word";
  word: MetWord;
  /** Its article's sentence or else its example, in English and then Turkish. */
  sentences: MarkedText[];
};

/** A word with its wrong options chosen. Its sentence may still have to be read from its article. */
export type DraftedWord = { word: QuizWord; direction: Direction; wrong: QuizSense[] };

function sentencesOf({ lemma, source, example, exampleTr }: MetWord, dictionary: Dictionary): MarkedText[] {
  const { en, tr } = source ?? { en: example, tr: exampleTr };
  if (!en) return [];
  const english: MarkedText = { text: en, lang: "en", marks: findLemma(lemma, en, dictionary) };
  return tr ? [english, { text: tr, lang: "tr" }] : [english];
}

function withGaps(text: string, gaps: readonly TextRange[]): string {
  return gaps.reduceRight((rest, [start, end]) => rest.slice(0, start) + GAP_MARK + rest.slice(end), text);
}

/** When the English word is the answer, the sentence must not show it. */
function contextOf([english, turkish]: MarkedText[], direction: Direction): MarkedText | undefined {
  if (direction === "en-tr") return english;
  return english?.marks?.length ? { text: withGaps(english.text, english.marks), lang: "en" } : turkish;
}

export function wordQuestion(
  { word, direction, wrong }: DraftedWord,
  dictionary: Dictionary,
  random: Random,
): WordQuestion {
  const { key, sense } = word;
  const met = metWordOf(word);
  const sentences = sentencesOf(met, dictionary);
  const options = shuffled([sense, ...wrong], random).map((option) => ({
    text: optionText(option, direction),
    right: option === sense,
    note: optionText(option, direction === "en-tr" ? "tr-en" : "en-tr"),
    lemma: option.lemma,
  }));
  const hasOtherSenses = word.sharesCard || dictionary.sensesOf(key).length > 1;
  return {
    kind: "word",
    id: key,
    deck: "words",
    task: direction,
    // Among options of several classes, the label would give the answer away.
    pos: wrong.every(({ pos }) => pos === sense.pos) ? sense.pos : undefined,
    prompt: direction === "en-tr" ? { text: sense.lemma, lang: "en" } : { text: sense.tr, lang: "tr" },
    context: hasOtherSenses ? contextOf(sentences, direction) : undefined,
    options,
    optionLang: direction === "en-tr" ? "tr" : "en",
    limitMs: WORD_MS,
    lockedWith: word.saved ? undefined : word.source?.articleId,
    word: met,
    sentences,
  };
}

export const wordKind: QuestionKind<WordQuestion> = {
  lesson: ({ word, sentences, optionLang }, wrong) => ({
    chosen: wrong && { text: `${wrong.text} = ${wrong.note}`, lang: optionLang },
    word,
    // The word's entry shows its example.
    sentences: word.source ? sentences : [],
    place: word.source,
  }),

  remember({ id, word, options }, { choice = -1, right, ms }, { recall, words }, moment) {
    const earlier = recall.get(id);
    const mistakenFor = right ? undefined : options[choice]?.lemma;
    const confusions = new Set([
      ...(mistakenFor ? [lemmaKey(mistakenFor)] : []),
      ...(earlier?.confusedWith ?? []),
    ]);
    return {
      table: "recall",
      key: id,
      row: {
        ...historyAfter(earlier, right, moment),
        lemma: word.lemma,
        lastMs: Math.round(ms),
        confusedWith: [...confusions].slice(0, REMEMBERED_CONFUSIONS),
        ...(!right && { senseId: word.senseId, source: words.has(id) ? undefined : word.source }),
      },
    };
  },
};
