import type { TextRange } from "./content";

const WORD = /[\p{L}\p{N}]+(?:['’-][\p{L}\p{N}]+|[.,:]\d+)*/gu;

/** Where each word lies. "doesn’t", "well-being" and "3.5" are one word each. */
export function wordRanges(text: string): TextRange[] {
  return [...text.matchAll(WORD)].map((match) => [match.index, match.index + match[0].length]);
}

export function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** Drops case and Turkish letters, so that "IŞIK", "ışık" and "isik" compare equal. */
export function fold(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ı/g, "i")
    .replace(/’/g, "'")
    .replace(/\s+/g, " ")
    .trim();
}

/** The separate meanings in a gloss such as "önemli, kayda değer". */
export function meaningsOf(gloss: string): string[] {
  return gloss
    .replace(/\([^)]*\)/g, "")
    .split(/[,;]/)
    .map((meaning) => meaning.trim())
    .filter(Boolean);
}

export function rangesOverlap(a: TextRange, b: TextRange): boolean {
  return a[0] < b[1] && b[0] < a[1];
}

/** Makes one range of those that only a space parts. They must be in order. */
export function joinNeighbours(ranges: readonly TextRange[], text: string): TextRange[] {
  const joined: TextRange[] = [];
  for (const [start, end] of ranges) {
    const last = joined.at(-1);
    if (last && text.slice(last[1], start) === " ") last[1] = end;
    else joined.push([start, end]);
  }
  return joined;
}
