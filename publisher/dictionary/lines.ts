import { isVerb, LEVELS, PARTS_OF_SPEECH } from "@/lib/rules/taxonomy";
import { meaningsOf } from "@/lib/rules/text";
import { AuthoringError } from "../problem";
import { hasCurlyOuterQuotes, splitColumns, splitList } from "../typed-text";
import { CLASS_CODES, isGrammarWord, senseId, type Entry, type Teaching } from "./entry";

const MAX_GLOSS_LETTERS = { content: 45, grammar: 70 };
const LEMMA = /^\p{L}[\p{L}\p{N} .'’…-]*$/u;

export type DictionaryLine =
  | { does: "add" | "correct"; id: string; entry: Entry }
  | { does: "teach" | "reteach"; id: string; teaching: Teaching }
  | { does: "remove"; id: string };

function parseSense(columns: string[]): Entry {
  const [head = "", typedClass = "", typedLevel = "", tr = "", near = ""] = columns;
  if (!tr || columns.length > 5)
    throw new AuthoringError("a sense is written lemma | class | level | Turkish | near-synonyms");

  const [lemma = "", ...spellings] = head
    .split("/")
    .map((spelling) => spelling.trim().replace("...", "…").replace(/'/g, "’"));
  if (![lemma, ...spellings].every((spelling) => LEMMA.test(spelling)))
    throw new AuthoringError(`"${head}" is not a lemma; use letters, spaces, hyphens and apostrophes`);

  const [, code, label] = /^([a-z ]+)(?:\.([a-z][a-z0-9-]*))?$/.exec(typedClass.toLowerCase()) ?? [];
  const pos = PARTS_OF_SPEECH.find((name) => name === code || CLASS_CODES[name] === code);
  if (!pos) {
    throw new AuthoringError(
      `"${typedClass}" is not a class; use ${Object.values(CLASS_CODES).join(", ")}, with any one-word label after a dot`,
    );
  }

  const level = LEVELS.find((name) => name === typedLevel.toUpperCase().replace(/\*$/, ""));
  if (!level) throw new AuthoringError(`"${typedLevel}" is not a level; use ${LEVELS.join(", ")}`);

  const related = splitList(near);
  const entry: Entry = {
    id: senseId({ lemma, pos, label }),
    lemma,
    spellings,
    pos,
    label,
    level,
    listed: typedLevel.endsWith("*"),
    tr,
    synonymsEn: related.filter((word) => !word.startsWith("~")),
    group: related
      .find((word) => word.startsWith("~"))
      ?.slice(1)
      .trim(),
  };

  const kind = isGrammarWord(entry) ? "grammar" : "content";
  if (tr.length > MAX_GLOSS_LETTERS[kind])
    throw new AuthoringError(`the Turkish of ${entry.id} is over ${MAX_GLOSS_LETTERS[kind]} characters`);
  if (kind === "content" && related.length === 0)
    throw new AuthoringError(`${entry.id} needs a near-synonym, or a meaning group such as ~fruit`);
  if (isVerb(pos) && !meaningsOf(tr).every((meaning) => /m[ae]k$/.test(meaning)))
    throw new AuthoringError(`each meaning of the verb ${entry.id} must end in -mek or -mak`);
  return entry;
}

function parseTeaching(columns: string[]): Teaching {
  const [, synonyms, example, exampleTr, pattern] = columns;
  if (!synonyms || !example || !exampleTr || columns.length > 5) {
    throw new AuthoringError(
      "an example is written + sense id | Turkish near-synonyms | example | its Turkish | pattern, if it has one",
    );
  }
  return {
    synonymsTr: splitList(synonyms).filter((word) => word !== "-"),
    example,
    exampleTr,
    ...(pattern && { pattern }),
  };
}

export function parseLine(line: string): DictionaryLine {
  const [, sign = "", rest = ""] = /^(!\+|[!+-]?)(.*)$/s.exec(line.trim()) ?? [];
  const columns = splitColumns(rest.replace(/[|\s]+$/, ""));
  const quoted = columns.find((column) => hasCurlyOuterQuotes(column) || /^".*"$/.test(column));
  if (quoted) throw new AuthoringError(`remove the quotes round ${quoted}; a column needs none`);

  const id = columns[0]?.toLowerCase().replace(/’/g, "'") ?? "";
  if (sign === "-") {
    if (columns.length > 1)
      throw new AuthoringError("a line that starts with - removes a sense, and holds only its id");
    return { does: "remove", id };
  }
  if (sign.endsWith("+"))
    return { does: sign === "+" ? "teach" : "reteach", id, teaching: parseTeaching(columns) };
  const entry = parseSense(columns);
  return { does: sign ? "correct" : "add", id: entry.id, entry };
}

export function formatEntry(entry: Entry): string {
  const { id, lemma, spellings, pos, label, level, listed, tr, synonymsEn, group, teaching } = entry;
  const sense = [
    [lemma, ...spellings].join("/"),
    CLASS_CODES[pos] + (label ? `.${label}` : ""),
    level + (listed ? "*" : ""),
    tr,
    [...synonymsEn, ...(group ? [`~${group}`] : [])].join(", "),
  ];
  const taught = teaching && [
    `+ ${id}`,
    teaching.synonymsTr.join(", ") || "-",
    teaching.example,
    teaching.exampleTr,
    teaching.pattern,
  ];
  return [sense, taught].flatMap((columns) => columns?.filter(Boolean).join(" | ") ?? []).join("\n");
}
