import { GAP_MARK, type Drill, type Sentence } from "@/lib/rules/content";
import { seededRandom, shuffled } from "@/lib/rules/random";
import { requireDistinct } from "./compile-question";
import { shortHash } from "./hash";
import { AuthoringError } from "./problem";
import type { DrillSource } from "./source-schema";
import { splitColumns } from "./typed-text";

const ANSWER_MARK = /<([^<>]+)>/g;
const BETWEEN_ANSWERS = " / ";
const LETTER = /[\p{L}\p{N}]/u;

function unmarked(text: string): string {
  return text.replace(ANSWER_MARK, "$1");
}

/** Marks "rests <on>", or just "Although", in the sentence that it quotes. */
function markAnswer(sentence: string, quoted: string): string {
  const words = unmarked(quoted);
  const starts = Array.from(sentence, (_, at) => at).filter(
    (at) =>
      sentence.startsWith(words, at) &&
      !LETTER.test(sentence.charAt(at - 1) + sentence.charAt(at + words.length)),
  );
  const [start] = starts;
  if (start === undefined)
    throw new AuthoringError(`"${words}" is not in the sentence; copy the words exactly`);
  if (starts.length > 1)
    throw new AuthoringError(
      `"${words}" is in the sentence more than once; add a neighbour, as in depends <on>`,
    );
  return (
    sentence.slice(0, start) +
    (words === quoted ? `<${words}>` : quoted) +
    sentence.slice(start + words.length)
  );
}

function markedPair({ gap, en, tr }: DrillSource, source?: Sentence): { marked: string; tr: string } {
  if (source && !en && !tr)
    return { marked: (gap?.split(BETWEEN_ANSWERS) ?? []).reduce(markAnswer, source.en), tr: source.tr };
  if (!source && en && tr && !gap) return { marked: en, tr };
  throw new AuthoringError("a drill has either from and its gap, or en with the <answer> marked and tr");
}

export function compileDrill(id: string, typed: DrillSource, source?: Sentence): Drill {
  const { kind } = typed;
  const { marked, tr } = markedPair(typed, source);
  const en = unmarked(marked);
  if (/[<>{}]/.test(en + tr))
    throw new AuthoringError("a drill's only marks are < and > round the English answer");
  const answers = [...marked.matchAll(ANSWER_MARK)].map(([, answer]) => answer);

  const translation = { "to-turkish": [en, tr], "to-english": [tr, en] }[kind as string];
  if (translation && answers.length > 0) throw new AuthoringError("a translation has no gap");
  if (!translation && (answers.length < 1 || answers.length > 2))
    throw new AuthoringError("mark one or two answers: with gap for a cut sentence, or <like this> in en");
  const [prompt = "", key = ""] = translation ?? [
    marked.replace(ANSWER_MARK, GAP_MARK),
    answers.join(BETWEEN_ANSWERS),
  ];

  const wrong = typed.wrong.map((line) => {
    const [option, note, ...surplus] = splitColumns(line);
    if (!option || !note || surplus.length > 0)
      throw new AuthoringError(`write "${line}" as option | why it is wrong`);
    if (!translation && option.split(BETWEEN_ANSWERS).length !== answers.length)
      throw new AuthoringError(`"${option}" must fill as many gaps as "${key}"`);
    return { option, note };
  });
  // Seeded by the id, so that the order is even across the library and the same in every build.
  const choices = shuffled([{ option: key, note: "" }, ...wrong], seededRandom(parseInt(shortHash(id), 16)));
  const options = choices.map(({ option }) => option);
  requireDistinct(options);

  return {
    id,
    kind,
    prompt,
    options,
    correctIndex: options.indexOf(key),
    optionNotes: choices.map(({ note }) => note),
    en,
    tr,
    sentenceId: source?.id,
  };
}
