import { EXAM_TAGS, FIELD_OF_TOPIC, LEVELS, TOPICS, YOKDIL_FIELDS } from "@/lib/rules/taxonomy";
import { describeShare, questionShares } from "../checks/answer-bias";
import type { ArticleFile } from "../read-article";
import { readLibrary } from "../read-library";
import type { ArticleSource } from "../source-schema";
import { exitOnProblems } from "./exit-on-problems";

const { articles: library, problems } = readLibrary();
exitOnProblems(problems);

function measure(articles: ArticleFile[]): Record<string, number | string> {
  const sentences = articles.flatMap((article) => article.sentences);
  const words = articles.reduce((sum, { wordCount }) => sum + wordCount, 0);
  const [bestGuess] = questionShares(articles);
  return {
    articles: articles.length,
    "exam length": articles.filter(({ source }) => source.length === "exam").length,
    words,
    sentences: sentences.length,
    "mean sentence": Number((words / Math.max(1, sentences.length)).toFixed(1)),
    notes: sentences.filter(({ note }) => note).length,
    lemmas: new Set(articles.flatMap(({ keyWords }) => keyWords.map(({ lemma }) => lemma))).size,
    questions: articles.flatMap(({ questions }) => questions).length,
    drills: articles.flatMap(({ drills }) => drills).length,
    "best blind guess": bestGuess ? describeShare(bestGuess) : "",
  };
}

function printTable<Group extends string>(
  title: string,
  groups: readonly Group[],
  holds: (source: ArticleSource, group: Group) => boolean,
): void {
  console.log(title);
  console.table(
    Object.fromEntries(
      groups.map((group) => [group, measure(library.filter(({ source }) => holds(source, group)))]),
    ),
  );
}

printTable("Library", ["all"], () => true);
printTable("By level", LEVELS, (source, level) => source.level === level);
printTable("By topic", TOPICS, (source, topic) => source.topic === topic);
printTable("By exam", EXAM_TAGS, (source, exam) => source.exams.includes(exam));
printTable(
  "By YÖKDİL field",
  YOKDIL_FIELDS,
  (source, field) => source.exams.includes("YÖKDİL") && FIELD_OF_TOPIC[source.topic] === field,
);
