import type { Sentence, TextRange } from "@/lib/rules/content";
import { levelRank, type Level } from "@/lib/rules/taxonomy";
import { rangesOverlap, wordRanges, wordsOf } from "@/lib/rules/text";
import type { CompiledArticle } from "../compile-article";
import { LEVEL_STANDARDS } from "../level-standards";
import type { Finding } from "../problem";
import { findingsAt, outside, type Verdict } from "./verdict";

const MAX_PHRASES = 10;
const MAX_PHRASE_WORDS = 9;
const MAX_UNLINKED_WORDS = 3;
const MAX_SUMMARY_LETTERS = 90;

function wrongCount(name: string, found: number, wanted: number): Verdict {
  return found !== wanted && `has ${found} ${name}; this level takes ${wanted}`;
}

function wordsWithin(text: string, ranges: TextRange[]): number {
  return wordRanges(text).filter((word) => ranges.some((range) => rangesOverlap(word, range))).length;
}

function sentenceVerdicts(sentence: Sentence, level: Level): Verdict[] {
  const { en, phrases } = sentence;
  const flags = (role: string): boolean => phrases.some((phrase) => phrase.role?.includes(role));
  return [
    outside("the number of phrases", phrases.length, [wordsOf(en).length > 3 ? 2 : 1, MAX_PHRASES]),
    ...phrases.map(
      (phrase) =>
        wordsWithin(en, phrase.en) > MAX_PHRASE_WORDS &&
        `the phrase "${phrase.en.map((range) => en.slice(...range)).join(" … ")}" is over ${MAX_PHRASE_WORDS} words`,
    ),
    ...(["en", "tr"] as const).map((side) => {
      const linked = wordsWithin(
        sentence[side],
        phrases.flatMap((phrase) => phrase[side]),
      );
      const unlinked = wordsOf(sentence[side]).length - linked;
      return (
        unlinked > MAX_UNLINKED_WORDS &&
        `${side} leaves ${unlinked} words unlinked; at most ${MAX_UNLINKED_WORDS}`
      );
    }),
    levelRank(level) >= levelRank("B1") &&
      !(flags("subject") && flags("verb")) &&
      "flag the main subject and verb: {1s …} and {2v …}, or {1sv …} for one phrase that holds both",
  ];
}

/** Holds an article to its level's counts and linking rules. */
export function checkStandards({
  source,
  sentences,
  keyWords,
  questions,
  pathOf,
}: CompiledArticle): Finding[] {
  const standard = LEVEL_STANDARDS[source.level];
  const notes = sentences.filter((sentence) => sentence.note).length;
  const leastNotes =
    levelRank(source.level) < levelRank("B1") ? 2 : Math.max(2, Math.floor(sentences.length / 5));

  return [
    ...findingsAt(
      ["summary"],
      [
        source.summary.length > MAX_SUMMARY_LETTERS &&
          `the summary is over ${MAX_SUMMARY_LETTERS} characters`,
      ],
    ),
    ...findingsAt(["paragraphs"], [notes < leastNotes && `has ${notes} notes; needs at least ${leastNotes}`]),
    ...sentences.flatMap((sentence) =>
      findingsAt(pathOf(sentence.id), sentenceVerdicts(sentence, source.level)),
    ),
    ...findingsAt(["keyWords"], [wrongCount("key words", keyWords.length, standard.keyWords)]),
    ...findingsAt(
      ["questions"],
      (["comprehension", "gap"] as const).map((type) =>
        wrongCount(
          `${type} questions`,
          questions.filter((question) => question.type === type).length,
          standard[type],
        ),
      ),
    ),
    ...questions.flatMap(({ id, explanation, optionNotes = [] }) =>
      findingsAt(pathOf(id), [
        /(^|[\s(])[A-D]\)? (şıkk|seçene)/.test([explanation, ...optionNotes].join(" ")) &&
          "an explanation must not name an option by letter",
      ]),
    ),
  ];
}
