import { statusOf } from "./article-status";
import type { Article } from "./content";
import { isLocked } from "./premium-access";
import type { Profile, Records } from "./records";
import { completedArticles } from "./statistics";
import { FIELD_OF_TOPIC, levelAbove, TOPICS } from "./taxonomy";

const MAX_RECOMMENDATIONS = 5;
const MAX_TOPIC_POINTS = 3;

export function recommend(
  articles: readonly Article[],
  { level, exam, field }: Pick<Profile, "level" | "exam" | "field">,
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
  const suitsExam = ({ examTags, topic }: Article): boolean =>
    examTags.some((tag) => tag === exam) && (exam !== "YÖKDİL" || !field || FIELD_OF_TOPIC[topic] === field);
  const scoreOf = (article: Article): number =>
    (article.level === level ? 2 : 0) + (topicPoints.get(article.topic) ?? 0) + Number(suitsExam(article));

  return articles
    .filter((article) => levels.includes(article.level) && statusOf(progress, article.id) === "new")
    .map((article) => ({ article, locked: Number(isLocked(article, premium)), score: scoreOf(article) }))
    .sort((a, b) => a.locked - b.locked || b.score - a.score || a.article.wordCount - b.article.wordCount)
    .slice(0, MAX_RECOMMENDATIONS)
    .map(({ article }) => article);
}
