import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Sentence, TextRange, Word } from "@/lib/rules/content";
import { shortHash } from "../hash";

/** The words that a sentence was published with, if its English has not changed since. */
export type Pins = (english: string) => Word[] | undefined;

export const NO_PINS: Pins = () => undefined;

/** A line is a hash of the English, then each word as "5-12+22-25=carry_out.pv". */
export function encodePins(sentences: readonly Sentence[]): string {
  const encodeWord = ({ spans, senseId }: Word): string =>
    `${spans.map((span) => span.join("-")).join("+")}=${senseId}`;
  return sentences
    .map(({ en, words }) => `${[shortHash(en), ...words.map(encodeWord)].join(" ")}\n`)
    .join("");
}

export function decodePins(text: string): Pins {
  const lines = text.split(/\r?\n/).map((line) => line.split(" "));
  const wordsByHash = new Map(lines.map(([hash, ...words]) => [hash, words]));
  return (english) =>
    wordsByHash.get(shortHash(english))?.map((word) => {
      const [spans = "", senseId = ""] = word.split("=");
      return { spans: spans.split("+").map((span) => span.split("-").map(Number) as TextRange), senseId };
    });
}

export function readPins(folder: string, articleId: string): Pins {
  const file = join(folder, `${articleId}.pins`);
  return existsSync(file) ? decodePins(readFileSync(file, "utf8")) : NO_PINS;
}

export function writePins(
  articles: readonly { source: { id: string }; sentences: readonly Sentence[] }[],
  folder: string,
): void {
  const files = new Map(
    articles.map(({ source, sentences }) => [`${source.id}.pins`, encodePins(sentences)]),
  );
  mkdirSync(folder, { recursive: true });
  for (const [name, pins] of files) writeFileSync(join(folder, name), pins);
  for (const name of readdirSync(folder))
    if (name.endsWith(".pins") && !files.has(name)) rmSync(join(folder, name));
}
