import type { Article } from "./content";
import { groupedBy } from "./grouping";
import { levelRank, LEVELS } from "./taxonomy";

export const FREE_ARTICLES_A_LEVEL = 3;
/** A level's range of difficulty is one point wide, so this cuts it in three. */
const MIDDLE_REACH = 1 / 6;

type Placed = Pick<Article, "level" | "position" | "difficulty">;

/** By level. Each begins with its three free articles, and goes on from the easiest. */
export function inLibraryOrder<Item extends Placed>(articles: readonly Item[]): Item[] {
  const byLevel = groupedBy(articles, ({ level }) => level);
  return LEVELS.flatMap((level) => {
    const listed = (byLevel.get(level) ?? []).sort((a, b) => a.position - b.position);
    const rest = listed.splice(FREE_ARTICLES_A_LEVEL);
    return [...listed, ...rest.sort((a, b) => (a.difficulty ?? 0) - (b.difficulty ?? 0))];
  });
}

/** How hard an article is within its level. A1 and C2 have half a range, at the ends of the scale. */
export function hardnessOf({ level, difficulty }: Placed): "easy" | "middling" | "hard" | undefined {
  if (difficulty === undefined) return undefined;
  const label = levelRank(level) + 1;
  const [low, high] = [Math.max(1, label - 0.5), Math.min(LEVELS.length, label + 0.5)];
  const offset = (difficulty - (low + high) / 2) / (high - low);
  return offset < -MIDDLE_REACH ? "easy" : offset > MIDDLE_REACH ? "hard" : "middling";
}
