import { checksumOf } from "./checksum";
import type { Question } from "./content";
import type { Change, Records, StoredAnswers } from "./records";

const PRINT_LENGTH = 12;

/** The option chosen for each of a test's questions, in their order. */
export type Answers = readonly (number | undefined)[];

/** An answer is stored under this, so that it is never applied to a question that has changed. */
export function questionPrint({ id, prompt, options, correctIndex }: Question): string {
  return checksumOf([id, prompt, options, correctIndex]).slice(0, PRINT_LENGTH);
}

export function storedAnswers(questions: readonly Question[], answers: Answers): StoredAnswers {
  return Object.fromEntries(
    questions.flatMap((question, at) =>
      answers[at] === undefined ? [] : [[questionPrint(question), answers[at]]],
    ),
  );
}

export function countCorrect(questions: readonly Question[], answers: Answers): number {
  return questions.filter(({ correctIndex }, at) => answers[at] === correctIndex).length;
}

export function draftChanges({ tests }: Records, question: Question, choice: number): Change[] {
  const test = tests.get(question.articleId);
  const draft = { ...test?.draft, [questionPrint(question)]: choice };
  return [{ table: "tests", key: question.articleId, row: { ...test, draft } }];
}
