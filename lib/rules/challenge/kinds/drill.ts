import type { Drill } from "../../content";
import { shuffled, type Random } from "../../random";
import { deckOf } from "../decks";
import { historyAfter } from "../schedule";
import type { Asked, Lesson, QuestionKind } from "./shape";

export type ArticleDrill = { articleId: string; drill: Drill };

/** What all questions made from a drill share. The options move, so a returning miss can't be answered by place. */
export function askDrill(
  { articleId, drill }: ArticleDrill,
  random: Random,
): ArticleDrill & Omit<Asked, "prompt" | "optionLang" | "limitMs"> {
  const options = drill.options.map((text, at) => ({
    text,
    right: at === drill.correctIndex,
    note: drill.optionNotes[at] ?? "",
  }));
  return {
    id: drill.id,
    deck: deckOf(drill.kind),
    task: drill.kind,
    options: shuffled(options, random),
    lockedWith: articleId,
    articleId,
    drill,
  };
}

export function placeOf({ articleId, drill: { sentenceId } }: ArticleDrill): Lesson["place"] {
  return sentenceId ? { articleId, sentenceId } : undefined;
}

export const rememberDrill: QuestionKind<Asked & ArticleDrill>["remember"] = (
  { articleId, drill: { id, kind } },
  { right },
  { drills },
  moment,
) => ({ table: "drills", key: id, row: { ...historyAfter(drills.get(id), right, moment), articleId, kind } });
