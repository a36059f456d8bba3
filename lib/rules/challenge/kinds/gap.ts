import { GAP_MARK, type Drill, type TextRange } from "../../content";
import type { Random } from "../../random";
import { askDrill, placeOf, rememberDrill, type ArticleDrill } from "./drill";
import type { Asked, QuestionKind } from "./shape";

const GAP_MS = 30_000;
const COMPLETION_MS = 60_000;
const BETWEEN_ANSWERS = " / ";

export type GapQuestion = Asked & ArticleDrill & { kind: "gap" };

/** A sentence with one or two gaps, which in a completion is a whole clause. */
export function gapQuestion(source: ArticleDrill, random: Random): GapQuestion {
  const { kind, prompt } = source.drill;
  return {
    ...askDrill(source, random),
    kind: "gap",
    prompt: { text: prompt, lang: "en" },
    optionLang: "en",
    limitMs: kind === "completion" ? COMPLETION_MS : GAP_MS,
  };
}

/** Where the right words lie in the whole sentence. */
function filledGaps({ prompt, options, correctIndex }: Drill): TextRange[] {
  const answers = options[correctIndex]?.split(BETWEEN_ANSWERS) ?? [];
  let end = 0;
  return prompt
    .split(GAP_MARK)
    .slice(0, -1)
    .map((before, at) => {
      const start = end + before.length;
      end = start + (answers[at]?.length ?? 0);
      return [start, end];
    });
}

export const gapKind: QuestionKind<GapQuestion> = {
  lesson: (question, wrong) => ({
    chosen: wrong && { text: wrong.text, lang: "en" },
    note: wrong?.note,
    sentences: [
      { text: question.drill.en, lang: "en", marks: filledGaps(question.drill) },
      { text: question.drill.tr, lang: "tr" },
    ],
    place: placeOf(question),
  }),
  remember: rememberDrill,
};
