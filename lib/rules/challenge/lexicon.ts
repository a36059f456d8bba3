import type { Article, WordSense } from "../content";
import { statusOf } from "../article-status";
import type { Records } from "../records";
import { lemmaKey, sensesOf } from "../saved-words";
import { levelRank, type PartOfSpeech, type Topic } from "../taxonomy";

export const LEAST_POOL = 4;

export type QuizWord = {
  key: string;
  sense: WordSense;
  articleId: string;
  /** The level's rank and the topic are unknown once a saved word's article is withdrawn. */
  rank?: number;
  topic?: Topic;
  familiarity: "saved" | "read" | "unmet";
};

export type Lexicon = {
  /** Saved words first, then every article's key words, in every sense. */
  words: QuizWord[];
  byPartOfSpeech: Map<PartOfSpeech, QuizWord[]>;
  byLemma: Map<string, QuizWord[]>;
};

function groupedBy<Key>(words: readonly QuizWord[], keyOf: (word: QuizWord) => Key): Map<Key, QuizWord[]> {
  const groups = new Map<Key, QuizWord[]>();
  for (const word of words) {
    const group = groups.get(keyOf(word));
    if (group) group.push(word);
    else groups.set(keyOf(word), [word]);
  }
  return groups;
}

export function buildLexicon(
  articles: readonly Article[],
  { words: saved, progress }: Pick<Records, "words" | "progress">,
): Lexicon {
  const articleById = new Map(articles.map((article) => [article.id, article]));
  const savedSenses = [...saved.values()].flatMap(sensesOf);
  const savedFrom = new Set(savedSenses.map(({ source }) => source?.articleId));

  function quizWord(sense: WordSense, articleId: string, familiarity: QuizWord["familiarity"]): QuizWord {
    const article = articleById.get(articleId);
    return {
      key: lemmaKey(sense.lemma),
      sense,
      articleId,
      rank: article && levelRank(article.level),
      topic: article?.topic,
      familiarity,
    };
  }

  const words = [
    ...savedSenses.map(({ lemma, pos, tr, synonymsEn = [], synonymsTr = [], otherSensesTr = [], source }) =>
      quizWord({ lemma, pos, tr, synonymsEn, synonymsTr, otherSensesTr }, source?.articleId ?? "", "saved"),
    ),
    ...articles.flatMap(({ id, words: senses }) => {
      const read = savedFrom.has(id) || statusOf(progress, id) !== "new";
      return senses.map((sense) => quizWord(sense, id, read ? "read" : "unmet"));
    }),
  ];
  return {
    words,
    byPartOfSpeech: groupedBy(words, ({ sense }) => sense.pos),
    byLemma: groupedBy(words, ({ key }) => key),
  };
}

export type Pool = { source: "saved" | "read" | "article"; words: QuizWord[] };

/** The words that a round asks about, one for each lemma. */
export function poolOf({ words }: Lexicon, articleId?: string): Pool {
  const pool = (source: Pool["source"], keep: (word: QuizWord) => boolean): Pool => ({
    source,
    words: [...groupedBy(words.filter(keep), ({ key }) => key).values()].flatMap((senses) =>
      senses.slice(0, 1),
    ),
  });
  if (articleId) return pool("article", (word) => word.articleId === articleId);
  const saved = pool("saved", ({ familiarity }) => familiarity === "saved");
  return saved.words.length >= LEAST_POOL
    ? saved
    : pool("read", ({ familiarity }) => familiarity !== "unmet");
}
