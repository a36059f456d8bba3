import type { ListName, LISTS } from "./edition";
import type { ListHead, ListItem } from "./list-sync";

const ITEMS_A_LINE = 100;

/** The files of content that ship inside the app. */
export type PackFile = (typeof LISTS)[ListName]["packFile"] | "manifest" | "texts" | "key-word-senses";

/** One text of an article. A file stored by version 1.0 has no mark. */
export type TextVersion = { id: string; version: number; mark?: string };

/** `articles` names the lines of the pack's file of free articles. */
export type PackManifest = { lists: Record<ListName, ListHead>; articles: TextVersion[] };

/** A long list is stored as short JSON arrays, one a line, so that it can be parsed a little at a time. */
export function* itemLines(items: readonly ListItem[]): Generator<string> {
  for (let at = 0; at < items.length; at += ITEMS_A_LINE)
    yield `${JSON.stringify(items.slice(at, at + ITEMS_A_LINE))}\n`;
}

export function* linesOf(text: string): Generator<string> {
  for (let start = 0; start < text.length;) {
    const end = text.indexOf("\n", start);
    if (end < 0) throw new Error("The file is cut short");
    yield text.slice(start, end);
    start = end + 1;
  }
}
