import type { ArticleBody, Question } from "./content";
import { shuffled, type Random } from "./random";
import { levelRank, LEVELS, type DrillKind, type Level } from "./taxonomy";

/** About two minutes, at one sentence a question. */
export const PLACEMENT_LENGTH = 10;

const SHORT_DRILLS: readonly DrillKind[] = ["phrasal-verb", "linker", "verb-form"];
const LUCKY_GUESS = 0.25;
/** The chance of knowing a question that is this many levels above one's own, from two below. */
const CHANCE_OF_KNOWING = [0.96, 0.9, 0.72, 0.3, 0.1, 0.04];

export type PlacementQuestion = Pick<Question, "id" | "prompt" | "options" | "correctIndex"> & {
  level: Level;
};
export type PlacementAnswer = { question: PlacementQuestion; outcome: "right" | "wrong" | "unknown" };

/** In the order in which to ask them. Gap items come first, since their words are chosen for the level. */
export function placementPool(
  texts: readonly { level: Level; body: ArticleBody }[],
  random: Random,
): PlacementQuestion[] {
  const drawn = (itemsOf: (body: ArticleBody) => Omit<PlacementQuestion, "level">[]): PlacementQuestion[] =>
    shuffled(
      texts.flatMap(({ level, body }) => itemsOf(body).map((item) => ({ ...item, level }))),
      random,
    );
  return [
    ...drawn(({ questions }) => questions.filter(({ type }) => type === "gap")),
    ...drawn(({ drills }) => drills.filter(({ kind }) => SHORT_DRILLS.includes(kind))),
  ];
}

function chanceOf({ question, outcome }: PlacementAnswer, rank: number): number {
  const step = Math.min(Math.max(levelRank(question.level) - rank + 2, 0), CHANCE_OF_KNOWING.length - 1);
  const knows = CHANCE_OF_KNOWING[step] ?? 0;
  return outcome === "right" ? knows + (1 - knows) * LUCKY_GUESS : 1 - knows;
}

/** The mean of the levels' ranks, each weighted by how well it explains the answers. */
function estimatedRank(answers: readonly PlacementAnswer[]): number {
  const weights = LEVELS.map((_, rank) =>
    answers.reduce((weight, answer) => weight * chanceOf(answer, rank), 1),
  );
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.reduce((mean, weight, rank) => mean + (rank * weight) / total, 0);
}

export function estimatedLevel(answers: readonly PlacementAnswer[]): Level {
  return LEVELS[Math.round(estimatedRank(answers))] ?? "A1";
}

/** The unasked question that best tells the likeliest levels apart, or none once enough are answered. */
export function nextPlacementQuestion(
  pool: readonly PlacementQuestion[],
  answers: readonly PlacementAnswer[],
): PlacementQuestion | undefined {
  if (answers.length >= PLACEMENT_LENGTH) return undefined;
  // A level's questions part its learners from those of the level below. The first is a gentle one.
  const aim = answers.length === 0 ? levelRank("B1") : estimatedRank(answers) + 0.5;
  const distance = ({ level }: PlacementQuestion): number => Math.abs(levelRank(level) - aim);
  return pool
    .filter((question) => !answers.some((answer) => answer.question === question))
    .sort((a, b) => distance(a) - distance(b))[0];
}
