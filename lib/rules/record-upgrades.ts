import * as v from "valibot";
import type { RawTables } from "./record-layout";

/** The dictionary's sense for each key word of the articles that format 1 knew, by their ids. */
export type KeyWordSenses = Readonly<Record<string, string>>;

/** A step sees whole tables, so it may change a row's key or table. A row that it can't read, it passes on. */
export type Upgrade = (tables: RawTables, keyWordSenses: KeyWordSenses) => RawTables;

const format1Word = v.looseObject({
  keyWordId: v.optional(v.string()),
  articleId: v.string(),
  sentenceId: v.string(),
  sentence: v.string(),
});

function cardWithSenses(row: unknown, keyWordSenses: KeyWordSenses): unknown {
  if (!v.is(format1Word, row)) return row;
  const { id, lemma, savedAt, box, dueAt, lastResult, articleId, sentenceId, sentence, ...wording } = row;
  const sense = {
    ...wording,
    senseId: row.keyWordId && keyWordSenses[row.keyWordId],
    source: { articleId, sentenceId, en: sentence },
  };
  return { id, lemma, senses: [sense], savedAt, box, dueAt, lastResult };
}

// Format 1's totals may have been torn from the history. Left out, they are counted again at launch.
const toFormat2: Upgrade = ({ totals: _totals, words = [], ...others }, keyWordSenses) => ({
  ...others,
  words: words.map(([key, row]) => [key, cardWithSenses(row, keyWordSenses)]),
});

/** Entry n turns format n + 1 into the next. Only ever append. */
export const UPGRADES: readonly Upgrade[] = [toFormat2];

export const FORMAT = UPGRADES.length + 1;

export function upgradeTables(tables: RawTables, format: number, keyWordSenses: KeyWordSenses): RawTables {
  return UPGRADES.slice(format - 1).reduce((older, upgrade) => upgrade(older, keyWordSenses), tables);
}
