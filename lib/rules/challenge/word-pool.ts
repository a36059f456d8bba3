import { statusOf } from "../article-status";
import type { Article } from "../content";
import type { Dictionary, Sense } from "../dictionary";
import type { Records, SavedSense, SavedWord } from "../records";
import { lemmaKey, type MetWord } from "../saved-words";
import { isOpenMiss } from "./schedule";

export const LEAST_POOL = 4;

/** A sense of the dictionary, or a card's own copy of one that the dictionary lacks. */
export type QuizSense = Partial<Sense> & Pick<Sense, "lemma" | "pos" | "tr">;

export type QuizWord = {
  key: string;
  sense: QuizSense;
  saved?: boolean;
  /** Its card has other senses too. */
  sharesCard?: boolean;
  source?: SavedSense["source"];
  /** The article that has it as a key word, if its sentence is still to be read from there. */
  articleId?: string;
};

/** The words that a round asks about, one for each lemma, and other words that the learner has met. */
export type Pool = { words: QuizWord[]; alsoMet: QuizSense[] };

export type PoolSource = { name: "saved" | "read" | "article"; size: number };

type Known = Pick<Records, "words" | "progress">;

export function metWordOf({ sense, source }: QuizWord): MetWord {
  const { id, lemma, pos, tr, synonymsEn, synonymsTr, example, exampleTr, pattern } = sense;
  return { senseId: id, lemma, pos, tr, synonymsEn, synonymsTr, example, exampleTr, pattern, source };
}

/** Begun or completed, or while the saved words are too few for a round, saved from. */
function articlesRead(articles: readonly Article[], { words, progress }: Known): Article[] {
  const few = words.size < LEAST_POOL ? [...words.values()] : [];
  const savedFrom = few.flatMap(({ senses }) => senses.map(({ source }) => source?.articleId));
  return articles.filter(({ id }) => savedFrom.includes(id) || statusOf(progress, id) !== "new");
}

/** Needs no dictionary, so the start screen does not wait for one. */
export function poolSourceOf(articles: readonly Article[], known: Known, article?: Article): PoolSource {
  if (article) return { name: "article", size: article.keySenseIds.length };
  if (known.words.size >= LEAST_POOL) return { name: "saved", size: known.words.size };
  const senseIds = new Set([
    ...[...known.words].map(([key, { senses }]) => senses[0].senseId ?? key),
    ...articlesRead(articles, known).flatMap(({ keySenseIds }) => keySenseIds),
  ]);
  return { name: "read", size: senseIds.size };
}

/** A card's senses take turns, unless one of them was missed. */
function senseToAsk(key: string, { senses }: SavedWord, recall: Records["recall"]): SavedSense {
  const history = senses.length > 1 ? recall.get(key) : undefined;
  if (!history) return senses[0];
  const missed = isOpenMiss(history) && senses.find(({ senseId }) => senseId === history.senseId);
  return (missed || senses[history.asked % senses.length]) ?? senses[0];
}

export function savedQuizWord(
  key: string,
  card: SavedWord,
  recall: Records["recall"],
  dictionary: Dictionary,
): QuizWord {
  const saved = senseToAsk(key, card, recall);
  const sense = dictionary.sense(saved.senseId ?? "") ?? { ...saved, id: saved.senseId, lemma: card.lemma };
  return { key, sense, saved: true, sharesCard: card.senses.length > 1, source: saved.source };
}

export function poolOf(
  articles: readonly Article[],
  records: Known & Pick<Records, "recall">,
  dictionary: Dictionary,
  article?: Article,
): Pool {
  const keySenses = ({ keySenseIds }: Article): Sense[] =>
    keySenseIds.map(dictionary.sense).filter((sense) => sense !== undefined);
  const keyWords = (from: Article): QuizWord[] =>
    keySenses(from).map((sense) => ({ key: lemmaKey(sense.lemma), sense, articleId: from.id }));
  const saved = [...records.words].map(([key, card]) => savedQuizWord(key, card, records.recall, dictionary));
  const read = articlesRead(articles, records);

  if (article) return { words: keyWords(article), alsoMet: saved.map(({ sense }) => sense) };
  if (saved.length >= LEAST_POOL) return { words: saved, alsoMet: read.flatMap(keySenses) };
  const byLemma = new Map([...read.flatMap(keyWords), ...saved].map((word) => [word.key, word]));
  return { words: [...byLemma.values()], alsoMet: [] };
}
