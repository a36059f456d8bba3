import { GAP_MARK, type Question, type Sentence } from "@/lib/rules/content";
import { AuthoringError } from "./problem";
import { ANSWER_LETTERS, type QuestionSource } from "./source-schema";
import { splitColumns } from "./typed-text";

export function requireDistinct(options: readonly string[]): void {
  if (new Set(options.map((option) => option.toLowerCase())).size < options.length)
    throw new AuthoringError("two options are the same");
}

export function compileQuestion(
  { id, articleId }: Pick<Question, "id" | "articleId">,
  { ask, gap, skill, options, answer, why }: QuestionSource,
  evidence?: Sentence,
): Question {
  const [prompt, promptTr, ...surplus] = splitColumns(ask ?? gap?.replace(/_{2,}/g, GAP_MARK) ?? "");
  if (!prompt || (ask && gap)) throw new AuthoringError("a question has either ask or gap");
  if (surplus.length > 0) throw new AuthoringError("write the question as English | Turkish");
  if (gap && prompt.split(GAP_MARK).length !== 2)
    throw new AuthoringError(`a gap item needs one ${GAP_MARK}`);
  if (ask && !evidence) throw new AuthoringError("a comprehension question needs its evidence sentence");
  if (promptTr && ask && !skill)
    throw new AuthoringError("a comprehension question needs its skill, such as detail");

  const correctIndex = ANSWER_LETTERS.indexOf(answer);
  const rows = options.map((line, at) => {
    const wanted = [
      "option",
      ...(ask ? ["its Turkish"] : []),
      ...(at === correctIndex ? [] : ["why it is wrong"]),
    ];
    const columns = splitColumns(line);
    if (promptTr && (columns.length !== wanted.length || columns.includes(""))) {
      const role = at === correctIndex ? "the answer" : "wrong";
      throw new AuthoringError(
        `option ${ANSWER_LETTERS[at]} is ${role}, so write it as ${wanted.join(" | ")}`,
      );
    }
    return columns;
  });
  const column = (at: number): string[] => rows.map((row) => row[at] ?? "");
  requireDistinct(column(0));

  return {
    id,
    articleId,
    type: gap ? "gap" : "comprehension",
    skill,
    prompt,
    promptTr,
    options: column(0),
    optionsTr: promptTr && ask ? column(1) : undefined,
    optionNotes: promptTr ? column(ask ? 2 : 1) : undefined,
    correctIndex,
    explanation: why,
    evidenceSentenceId: evidence?.id,
  };
}
