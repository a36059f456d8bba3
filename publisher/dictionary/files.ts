import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fold, meaningsOf } from "@/lib/rules/text";
import { groupedBy } from "@/lib/rules/grouping";
import { attempt, AuthoringError, type Problem } from "../problem";
import { readTypedFile, tidyTyping } from "../typed-text";
import { senseId, type Entry } from "./entry";
import { formatEntry, parseLine, type DictionaryLine } from "./lines";

const MAX_FILE_KB = 2000;

type Place = Omit<Problem, "cause">;
export type TypedFile = { file: string; text: string };

function applyLine(line: DictionaryLine, entries: Map<string, Entry>): void {
  const { id } = line;
  const known = entries.get(id);
  if (line.does === "add") {
    if (known) {
      throw new AuthoringError(
        `${id} is already written, as "${known.tr}"; delete this line, or give another meaning a label of its own`,
      );
    }
    entries.set(id, line.entry);
  } else if (!known) {
    throw new AuthoringError(`no sense above or in the dictionary has the id ${id}`);
  } else if ("entry" in line) {
    const { level, listed } = known.listed && !line.entry.listed ? known : line.entry;
    entries.set(id, { ...line.entry, level, listed, teaching: known.teaching });
  } else if ("teaching" in line) {
    if (known.teaching && line.does === "teach")
      throw new AuthoringError(
        `${id} already has an example; delete this line, or start it with !+ to replace that one`,
      );
    entries.set(id, { ...known, teaching: line.teaching });
  } else {
    entries.delete(id);
  }
}

/** Two senses of one lemma and class are the same if one's first gloss is among the other's, under the same hint. */
function findTwins(entries: readonly Entry[]): [Entry, Entry][] {
  const hintOf = ({ tr }: Entry): string | undefined => /\(.*?\)/.exec(tr)?.[0];
  const leads = (a: Entry, b: Entry): boolean =>
    hintOf(a) === hintOf(b) && meaningsOf(b.tr).includes(meaningsOf(a.tr)[0] ?? "");
  return [...groupedBy(entries, ({ lemma, pos }) => lemma + senseId({ lemma, pos })).values()].flatMap(
    (senses) =>
      senses.flatMap((later, at): [Entry, Entry][] => {
        const earlier = senses.slice(0, at).find((other) => leads(later, other) || leads(other, later));
        return earlier ? [[later, earlier]] : [];
      }),
  );
}

/** Later files build on earlier ones, so the published ones come first. */
export function parseDictionary(files: readonly TypedFile[]): { entries: Entry[]; problems: Problem[] } {
  const entries = new Map<string, Entry>();
  const places = new Map<string, Place>();
  const problems: Problem[] = [];
  for (const { file, text } of files) {
    tidyTyping(text)
      .split("\n")
      .forEach((typed, at) => {
        if (/^\s*(#|$)/.test(typed)) return;
        const place = { file, line: at + 1 };
        const take = (): void => {
          const line = parseLine(typed);
          applyLine(line, entries);
          if ("entry" in line) places.set(line.id, place);
        };
        attempt(take, (cause) => problems.push({ ...place, cause }));
      });
  }
  const twins = findTwins([...entries.values()]).map(([later, earlier]) => ({
    file: "",
    ...places.get(later.id),
    cause: `${later.id} "${later.tr}" repeats ${earlier.id} "${earlier.tr}"; keep one, or word them apart`,
  }));
  return { entries: [...entries.values()], problems: [...problems, ...twins] };
}

export function readDictionary(files: readonly string[]): { entries: Entry[]; problems: Problem[] } {
  const unreadable: Problem[] = [];
  const typed = files.map((file) => ({
    file,
    text:
      attempt(
        () => readTypedFile(file, MAX_FILE_KB),
        (cause) => unreadable.push({ file, cause }),
      ) ?? "",
  }));
  const { entries, problems } = parseDictionary(typed);
  return { entries, problems: [...unreadable, ...problems] };
}

/** By lemma. A lemma's senses keep their order, commonest first. */
export function inDictionaryOrder(entries: readonly Entry[]): Entry[] {
  return [...groupedBy(entries, ({ lemma }) => fold(lemma))]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, senses]) => senses);
}

/** Files every sense under its first letter. */
export function writeDictionary(entries: readonly Entry[], folder: string): void {
  const files = groupedBy(inDictionaryOrder(entries), ({ lemma }) => `${fold(lemma).charAt(0)}.txt`);
  mkdirSync(folder, { recursive: true });
  for (const [name, senses] of files)
    writeFileSync(join(folder, name), `${senses.map(formatEntry).join("\n")}\n`);
  for (const name of readdirSync(folder))
    if (name.endsWith(".txt") && !files.has(name)) rmSync(join(folder, name));
}
