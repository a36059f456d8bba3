import type { Random } from "../random";
import type { Change, Records } from "../records";
import { deckOf } from "./decks";
import type { ArticleDrill } from "./kinds/drill";
import { gapKind, gapQuestion, type GapQuestion } from "./kinds/gap";
import type { Lesson, QuestionKind } from "./kinds/shape";
import { translationKind, translationQuestion, type TranslationQuestion } from "./kinds/translation";
import { wordKind, type WordQuestion } from "./kinds/word";
import type { Moment } from "./schedule";
import type { Answer } from "./scoring";

type Questions = { word: WordQuestion; gap: GapQuestion; translation: TranslationQuestion };
export type QuizQuestion = Questions[keyof Questions];

const KINDS: { [Name in keyof Questions]: QuestionKind<Questions[Name]> } = {
  word: wordKind,
  gap: gapKind,
  translation: translationKind,
};

function kindOf<Name extends keyof Questions>({ kind }: { kind: Name }): QuestionKind<Questions[Name]> {
  return KINDS[kind];
}

export function drillQuestion(source: ArticleDrill, random: Random): QuizQuestion {
  return (deckOf(source.drill.kind) === "translation" ? translationQuestion : gapQuestion)(source, random);
}

export function lessonOf(question: QuizQuestion, { choice = -1, right }: Answer): Lesson {
  return kindOf(question).lesson(question, right ? undefined : question.options[choice]);
}

export function remember(question: QuizQuestion, answer: Answer, records: Records, moment: Moment): Change {
  return kindOf(question).remember(question, answer, records, moment);
}
