import { profileOf, type Records } from "./records";
import { completedArticles } from "./statistics";
import { levelAbove, levelRank, LEVELS, type Level } from "./taxonomy";

const STRONG_SCORE = 80;
const STRONG_TESTS_TO_MOVE_UP = 5;
const WEAK_SHARE = 0.5;
const WEAK_TESTS_TO_MOVE_DOWN = 3;

/** The level above after strong tests, or the one below after weak ones, unless the learner has declined it. */
export function suggestedLevel(records: Records): Level | undefined {
  const { level, declinedLevel } = profileOf(records);
  const { progress, tests } = records;
  const strong = completedArticles(progress).filter(
    (done) => done.level === level && done.bestScore >= STRONG_SCORE,
  );
  const weak = [...tests].filter(
    ([id, { result }]) =>
      result && result.correct < WEAK_SHARE * result.total && progress.get(id)?.level === level,
  );
  const offered =
    strong.length >= STRONG_TESTS_TO_MOVE_UP
      ? levelAbove(level)
      : weak.length >= WEAK_TESTS_TO_MOVE_DOWN
        ? LEVELS[levelRank(level) - 1]
        : undefined;
  return offered === declinedLevel ? undefined : offered;
}
