import { shuffled, type Random } from "../random";
import { applyChanges, type Attempt, type Change, type Records } from "../records";
import { attemptChanges } from "../study-changes";
import { roundsOf, type Deck } from "./decks";
import { remember, type QuizQuestion } from "./question";
import { tally, type Answer } from "./scoring";

/** A deck's accuracy is taken over this many of its latest answers. */
const RECENT_ANSWERS = 30;

/** "mistakes" goes over the round just played, and "hardest" over the hardest words. Neither is scored. */
export type RoundMode = "timed" | "untimed" | "mistakes" | "hardest";

export type Round = { id: string; deck: Deck; mode: RoundMode; questions: QuizQuestion[]; startedAt: number };

export function isScored({ mode }: Round): boolean {
  return mode === "timed" || mode === "untimed";
}

/** Each question once, with its options in a new order. */
export function askAgain(questions: readonly QuizQuestion[], random: Random): QuizQuestion[] {
  const distinct = new Map(questions.map((question) => [question.id, question]));
  return shuffled([...distinct.values()], random).map((question) => ({
    ...question,
    options: shuffled(question.options, random),
  }));
}

function attemptOf({ id, deck, mode, startedAt }: Round, answers: readonly Answer[]): Attempt {
  const { correct, points } = tally(answers);
  return {
    id,
    kind: "challenge",
    correct,
    total: answers.length,
    at: startedAt,
    ...(mode === "timed" && { points }),
    ...(deck !== "words" && { deck }),
  };
}

/** What the last of these answers changes. An answer in Mixed also counts for the deck of its kind. */
export function answerChanges(
  records: Records,
  round: Round,
  answers: readonly Answer[],
  now: number,
): Change[] {
  const question = round.questions[answers.length - 1];
  const answer = answers.at(-1);
  if (!question || !answer) return [];

  const opensRound = answers.length === 1 && round.mode !== "mistakes";
  const deckChanges = [...new Set([round.deck, question.deck])].map((deck): Change => {
    const earlier = records.decks.get(deck) ?? { rounds: 0, recent: [] };
    const rounds = earlier.rounds + Number(opensRound && deck === round.deck);
    const recent = isScored(round)
      ? [...earlier.recent, answer.right].slice(-RECENT_ANSWERS)
      : earlier.recent;
    return { table: "decks", key: deck, row: { ...earlier, rounds, recent } };
  });
  const { decks } = applyChanges(records, deckChanges);
  return [
    ...deckChanges,
    remember(question, answer, records, { now, round: roundsOf(question.deck, decks) }),
    ...(isScored(round) ? attemptChanges(records, attemptOf(round, answers)) : []),
  ];
}
