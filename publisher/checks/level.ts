import { levelRank } from "@/lib/rules/taxonomy";
import { fold, wordsOf } from "@/lib/rules/text";
import type { CompiledArticle } from "../compile-article";
import { LEVEL_STANDARDS, type Band } from "../level-standards";
import type { Finding } from "../problem";
import { wordsAbove, type LevelledWord } from "../vocabulary";
import { findingsAt, outside, type Verdict } from "./verdict";

function without(words: readonly LevelledWord[], lemmas: readonly string[]): LevelledWord[] {
  const left = new Set(lemmas.flatMap((lemma) => wordsOf(fold(lemma))));
  return words.filter((word) => !word.lemmas.some((lemma) => left.has(lemma)));
}

/** Holds an article to its level's bands. A published one keeps its level, whatever its difficulty or ease. */
export function checkLevel(article: CompiledArticle, isNew: boolean): Finding[] {
  const { source, sentences, keyWords, wordCount, vocabulary, difficulty } = article;
  const bands = LEVEL_STANDARDS[source.level][source.length];
  if (!bands) return findingsAt(["length"], ["exam length starts at B2"]);

  const counted = without(vocabulary, source.topicTerms);
  const shareVerdict = (name: string, words: LevelledWord[], band: Band): Verdict => {
    const verdict = outside(name, (100 * words.length) / Math.max(1, counted.length), band);
    return verdict && `${verdict}: ${[...new Set(words.map(({ text }) => text))].join(", ")}`;
  };
  const keyLemmas = keyWords.map(({ lemma }) => lemma);
  const hardBand: Band = isNew ? bands.percentHard : [0, bands.percentHard[1]];
  const label = levelRank(source.level) + 1;
  return findingsAt(
    ["paragraphs"],
    [
      outside("the word count", wordCount, bands.words),
      outside("the mean sentence length", wordCount / sentences.length, bands.meanSentence),
      shareVerdict(
        `the percentage of words above ${source.level}`,
        without(wordsAbove(counted, source.level), keyLemmas),
        [0, LEVEL_STANDARDS[source.level].percentAbove],
      ),
      shareVerdict("the percentage of words at B2 or harder", wordsAbove(counted, "B1"), hardBand),
      isNew && outside("the difficulty", difficulty, [label - 0.5, label + 0.5]),
    ],
  );
}
