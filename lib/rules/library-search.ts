import type { Article } from "./content";
import { statusOf } from "./article-status";
import type { ArticleStatus, Records } from "./records";
import {
  FIELD_OF_TOPIC,
  levelRank,
  type ExamTag,
  type Level,
  type Structure,
  type Topic,
  type YokdilField,
} from "./taxonomy";
import { fold } from "./text";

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

export function inLibraryOrder(a: Article, b: Article): number {
  return levelRank(a.level) - levelRank(b.level) || a.position - b.position;
}

/** `structureNames` gives a structure's name in both languages. */
export function searchableText(article: Article, structureNames: (structure: Structure) => string): string {
  const words = article.words.map(({ lemma, tr }) => `${lemma} ${tr}`);
  return fold(
    [article.title, article.summaryTr, ...words, ...article.structures.map(structureNames)].join(" "),
  );
}

export function searchArticles(
  articles: readonly Article[],
  query: string,
  textOf: (article: Article) => string,
): readonly Article[] {
  const terms = fold(query).split(" ").filter(Boolean);
  return terms.length === 0
    ? articles
    : articles.filter((article) => terms.every((term) => textOf(article).includes(term)));
}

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

/** The catalogue is already in library order, which breaks ties. */
export function sortArticles(articles: readonly Article[], sort: ArticleSort): readonly Article[] {
  if (sort === "order") return articles;
  return [...articles].sort((a, b) => (a.wordCount - b.wordCount) * (sort === "shortest" ? 1 : -1));
}
