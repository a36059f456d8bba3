import { isUtf8 } from "node:buffer";
import { readFileSync, statSync } from "node:fs";
import { AuthoringError } from "./problem";

/** Undoes what editors and word processors add unseen. */
export function tidyTyping(text: string): string {
  return text
    .replace(/[\0\u00ad\u200b\u200c\u200e\u200f\u2060\ufeff]|\u200d(?!\p{Extended_Pictographic})/gu, "")
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(/[\u00a0\u2007\u202f]/g, " ");
}

export function readTypedFile(file: string, maxKilobytes: number): string {
  const found = statSync(file, { throwIfNoEntry: false });
  if (!found?.isFile()) throw new AuthoringError("there is no such file");
  if (found.size > maxKilobytes * 1024) throw new AuthoringError(`it is larger than ${maxKilobytes} KB`);
  const bytes = readFileSync(file);
  if (!isUtf8(bytes)) throw new AuthoringError("it is not UTF-8; save it again with the encoding UTF-8");
  return bytes.toString();
}

/** Curly quotes round a whole value may be part of it, or an editor's rewriting of straight ones. */
export function hasCurlyOuterQuotes(value: string): boolean {
  return /^(“([^“”]|“[^“”]*”)*”|‘[^‘]*’)$/.test(value);
}

export function splitList(text: string): string[] {
  return text
    .replace(/^\s*\[(.*)\]\s*$/, "$1")
    .split(/[,;]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function splitColumns(line: string): string[] {
  return line.split("|").map((column) => column.replace(/\s+/g, " ").trim());
}
