import { statusOf } from "./article-status";
import type { Article } from "./content";
import { isLocked } from "./premium-access";
import type { Profile, Records } from "./records";
import { completedArticles } from "./statistics";
import { levelAbove, TOPICS, type Level } from "./taxonomy";

const MAX_RECOMMENDATIONS = 5;
const MAX_TOPIC_POINTS = 3;
const STRONG_SCORE = 80;
const STRONG_TESTS_TO_MOVE_UP = 5;

export function recommend(
  articles: readonly Article[],
  { level, exam }: Pick<Profile, "level" | "exam">,
  progress: Records["progress"],
  premium: boolean,
): Article[] {
  const completed = completedArticles(progress);
  const topicPoints = new Map(
    TOPICS.map((topic) => [
      topic,
      Math.min(MAX_TOPIC_POINTS, completed.filter((done) => done.topic === topic).length),
    ]),
  );
  const levels = [level, levelAbove(level)];
  const scoreOf = (article: Article): number =>
    (article.level === level ? 2 : 0) +
    (topicPoints.get(article.topic) ?? 0) +
    (article.examTags.some((tag) => tag === exam) ? 1 : 0);

  return articles
    .filter((article) => levels.includes(article.level) && statusOf(progress, article.id) === "new")
    .map((article) => ({ article, locked: Number(isLocked(article, premium)), score: scoreOf(article) }))
    .sort((a, b) => a.locked - b.locked || b.score - a.score || a.article.wordCount - b.article.wordCount)
    .slice(0, MAX_RECOMMENDATIONS)
    .map(({ article }) => article);
}

export function suggestedLevel(
  { level, declinedLevel }: Profile,
  progress: Records["progress"],
): Level | undefined {
  const strong = completedArticles(progress).filter(
    (done) => done.level === level && done.bestScore >= STRONG_SCORE,
  );
  const next = levelAbove(level);
  return strong.length >= STRONG_TESTS_TO_MOVE_UP && next !== declinedLevel ? next : undefined;
}
