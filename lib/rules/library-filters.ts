import type { Article } from "./content";
import { statusOf } from "./article-status";
import type { ArticleStatus, Records } from "./records";
import { FIELD_OF_TOPIC, type ExamTag, type Level, type Topic, type YokdilField } from "./taxonomy";

export const ARTICLE_SORTS = ["order", "shortest", "longest"] as const;
export type ArticleSort = (typeof ARTICLE_SORTS)[number];

export type LibraryFilters = {
  level?: Level;
  topic?: Topic;
  status?: ArticleStatus;
  exam?: ExamTag;
  field?: YokdilField;
  length?: "exam" | "full";
};

export function filterArticles(
  articles: readonly Article[],
  filters: LibraryFilters,
  progress: Records["progress"],
): Article[] {
  const { level, topic, status, exam, field, length } = filters;
  return articles.filter(
    (article) =>
      (!level || article.level === level) &&
      (!topic || article.topic === topic) &&
      (!status || statusOf(progress, article.id) === status) &&
      (!exam || article.examTags.includes(exam)) &&
      (!field || FIELD_OF_TOPIC[article.topic] === field) &&
      (!length || article.examLength === (length === "exam")),
  );
}

/** The articles come in library order, or the best match first, and that breaks ties. */
export function sortArticles(articles: readonly Article[], sort: ArticleSort): readonly Article[] {
  if (sort === "order") return articles;
  return [...articles].sort((a, b) => (a.wordCount - b.wordCount) * (sort === "shortest" ? 1 : -1));
}
