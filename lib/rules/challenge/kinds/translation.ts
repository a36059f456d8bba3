import diff from "diff-sequences";
import type { TextRange } from "../../content";
import type { Random } from "../../random";
import { joinNeighbours, wordRanges } from "../../text";
import { askDrill, placeOf, rememberDrill, type ArticleDrill } from "./drill";
import type { Asked, QuestionKind } from "./shape";

const TRANSLATION_MS = 60_000;

export type TranslationQuestion = Asked & ArticleDrill & { kind: "translation" };

export function translationQuestion(source: ArticleDrill, random: Random): TranslationQuestion {
  const { kind, prompt } = source.drill;
  const [from, to] = kind === "to-turkish" ? (["en", "tr"] as const) : (["tr", "en"] as const);
  return {
    ...askDrill(source, random),
    kind: "translation",
    prompt: { text: prompt, lang: from },
    optionLang: to,
    limitMs: TRANSLATION_MS,
  };
}

type Side = { text: string; ranges: TextRange[]; words: string[]; shared: boolean[] };

function sideOf(text: string): Side {
  const ranges = wordRanges(text);
  // Turkish capitalises i and ı differently from English, and a word may have moved to the front.
  const words = ranges.map((range) =>
    text
      .slice(...range)
      .replace(/[İIı]/g, "i")
      .toLowerCase(),
  );
  return { text, ranges, words, shared: words.map(() => false) };
}

function unshared({ text, ranges, shared }: Side): TextRange[] {
  return joinNeighbours(
    ranges.filter((_, at) => !shared[at]),
    text,
  );
}

/** The words of each text that the other lacks, or has in another place. */
function differingWords(first: string, second: string): [TextRange[], TextRange[]] {
  const [a, b] = [sideOf(first), sideOf(second)];
  diff(
    a.words.length,
    b.words.length,
    (inA, inB) => a.words[inA] === b.words[inB],
    (count, inA, inB) => {
      a.shared.fill(true, inA, inA + count);
      b.shared.fill(true, inB, inB + count);
    },
  );
  return [unshared(a), unshared(b)];
}

export const translationKind: QuestionKind<TranslationQuestion> = {
  lesson(question, wrong) {
    const { drill, prompt, optionLang: lang } = question;
    const [inRight, inWrong] = wrong ? differingWords(drill[lang], wrong.text) : [];
    return {
      chosen: wrong && { text: wrong.text, lang, marks: inWrong },
      note: wrong?.note,
      sentences: [{ text: drill[lang], lang, marks: inRight }, prompt],
      place: placeOf(question),
    };
  },
  remember: rememberDrill,
};
