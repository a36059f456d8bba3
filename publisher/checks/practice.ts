import { DRILL_KINDS, levelRank } from "@/lib/rules/taxonomy";
import { wordsOf } from "@/lib/rules/text";
import type { CompiledArticle } from "../compile-article";
import type { Finding } from "../problem";
import { findingsAt } from "./verdict";

const LEAST_KINDS_BELOW_B1 = 3;
const LONG_SENTENCE_WORDS = 30;

/** Holds an article to what makes it exam practice: drills, Turkish for its questions, and help with long sentences. */
export function checkPractice({ source, sentences, questions, drills, pathOf }: CompiledArticle): Finding[] {
  const lacking = DRILL_KINDS.filter((kind) => !drills.some((drill) => drill.kind === kind));
  const leastKinds = levelRank(source.level) < levelRank("B1") ? LEAST_KINDS_BELOW_B1 : DRILL_KINDS.length;
  return [
    ...sentences.flatMap(({ id, en, note }) =>
      findingsAt(pathOf(id), [
        !note &&
          wordsOf(en).length >= LONG_SENTENCE_WORDS &&
          `a sentence of ${LONG_SENTENCE_WORDS} words or more needs a note`,
      ]),
    ),
    ...questions.flatMap(({ id, promptTr, optionNotes }) =>
      findingsAt(pathOf(id), [
        !promptTr && "add the question's Turkish after a |, and a note to each wrong option",
        !!optionNotes &&
          new Set(optionNotes).size < optionNotes.length &&
          "each wrong option needs its own note",
      ]),
    ),
    ...findingsAt(
      ["drills"],
      [
        DRILL_KINDS.length - lacking.length < leastKinds &&
          `needs ${leastKinds} kinds of drill, and lacks ${lacking.join(", ")}`,
      ],
    ),
    ...drills.flatMap(({ id, en }, at) =>
      findingsAt(pathOf(id), [
        drills.slice(0, at).some((earlier) => earlier.en === en) &&
          "another drill already uses this sentence",
      ]),
    ),
  ];
}
