import type { KeyWord, Sentence, TextRange } from "@/lib/rules/content";
import { isVerb, levelRank, type Level } from "@/lib/rules/taxonomy";
import { meaningsOf, rangesOverlap, wordRanges, wordsOf } from "@/lib/rules/text";
import type { CompiledArticle } from "../compile-article";
import { LEVEL_STANDARDS, type Band } from "../level-standards";
import type { FieldPath, Finding } from "../problem";

const MAX_PHRASES = 10;
const MAX_PHRASE_WORDS = 9;
const MAX_UNLINKED_WORDS = 3;
const MAX_SUMMARY_LETTERS = 90;
const MAX_MEANING_LETTERS = 45;

/** A rule that is broken gives its cause; one that holds gives `false`. */
type Verdict = string | false;

function outside(name: string, value: number, [low, high]: Band): Verdict {
  return (value < low || value > high) && `${name} is ${Number(value.toFixed(2))}, outside ${low}–${high}`;
}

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

function keyWordVerdicts(word: KeyWord, sentences: Sentence[]): Verdict[] {
  const { lemma, pos, tr, example, synonymsEn, synonymsTr } = word;
  return [
    /^\p{Lu}/u.test(lemma) || /^\p{Lu}/u.test(tr) ? "a lemma and its meaning start in lower case" : false,
    tr.length > MAX_MEANING_LETTERS && `the meaning is over ${MAX_MEANING_LETTERS} characters`,
    isVerb(pos) &&
      !meaningsOf(tr).every((meaning) => /m[ae]k$/.test(meaning)) &&
      "a verb's meanings end in -mek or -mak",
    sentences.some(({ en }) => en === example) && "the example must be a new sentence",
    synonymsEn.length + synonymsTr.length === 0 && "give at least one near-synonym",
  ];
}

/** Holds an article to its level's length, counts and linking rules. */
export function checkStandards({
  source,
  sentences,
  keyWords,
  questions,
  wordCount,
  pathOf,
}: CompiledArticle): Finding[] {
  const standard = LEVEL_STANDARDS[source.level];
  const bands = standard[source.length];
  const notes = sentences.filter((sentence) => sentence.note).length;
  const leastNotes =
    levelRank(source.level) < levelRank("B1") ? 2 : Math.max(2, Math.floor(sentences.length / 5));
  const at = (path: FieldPath, verdicts: Verdict[]): Finding[] =>
    verdicts.flatMap((cause) => (cause ? [{ path, cause }] : []));

  return [
    ...at(["length"], [!bands && "exam length starts at B2"]),
    ...at(
      ["summary"],
      [
        source.summary.length > MAX_SUMMARY_LETTERS &&
          `the summary is over ${MAX_SUMMARY_LETTERS} characters`,
      ],
    ),
    ...at(
      ["paragraphs"],
      [
        bands ? outside("the word count", wordCount, bands.words) : false,
        bands ? outside("the mean sentence length", wordCount / sentences.length, bands.meanSentence) : false,
        notes < leastNotes && `has ${notes} notes; needs at least ${leastNotes}`,
      ],
    ),
    ...sentences.flatMap((sentence) => at(pathOf(sentence.id), sentenceVerdicts(sentence, source.level))),
    ...at(["keyWords"], [wrongCount("key words", keyWords.length, standard.keyWords)]),
    ...keyWords.flatMap((word) => at(pathOf(word.id), keyWordVerdicts(word, sentences))),
    ...at(
      ["questions"],
      (["comprehension", "gap"] as const).map((type) =>
        wrongCount(
          `${type} questions`,
          questions.filter((question) => question.type === type).length,
          standard[type],
        ),
      ),
    ),
    ...questions.flatMap(({ id, explanation }) =>
      at(pathOf(id), [
        /(^|[\s(])[A-D]\)? (şıkk|seçene)/.test(explanation) &&
          "an explanation must not name an option by letter",
      ]),
    ),
  ];
}
