import type { Sentence, TextRange } from "./content";

export type Segment<Owner> = { text: string; start: number; owner?: Owner };

/** Cuts text at its owners' ranges. The segments, joined, are always the text. */
export function segmentText<Owner>(
  text: string,
  owners: readonly Owner[],
  rangesOf: (owner: Owner) => TextRange[],
): Segment<Owner>[] {
  const marks = owners.flatMap((owner) => rangesOf(owner).map(([start, end]) => ({ owner, start, end })));
  const segments: Segment<Owner>[] = [];
  let reached = 0;
  for (const { owner, start, end } of marks.sort((a, b) => a.start - b.start)) {
    if (start < reached || end <= start) continue;
    if (start > reached) segments.push({ text: text.slice(reached, start), start: reached });
    segments.push({ text: text.slice(start, end), start, owner });
    reached = end;
  }
  if (reached < text.length) segments.push({ text: text.slice(reached), start: reached });
  return segments;
}

export function piecesText(text: string, ranges: readonly TextRange[]): string {
  return ranges.map((range) => text.slice(...range)).join(" … ");
}

/** Sentences that flow together: a paragraph, or one sentence when each has its Turkish under it. */
export type Block = { first: Sentence; sentences: Sentence[] };

export function blocksOf(sentences: readonly Sentence[], oneEach: boolean): Block[] {
  const blocks: Block[] = [];
  for (const sentence of sentences) {
    const last = blocks.at(-1);
    if (!oneEach && last?.first.paragraph === sentence.paragraph) last.sentences.push(sentence);
    else blocks.push({ first: sentence, sentences: [sentence] });
  }
  return blocks;
}

export type Extent = { top: number; bottom: number };
export type TextLine = { text: string; y: number; height: number };

/**
 * Where a sentence, or a range of it, lies among its block's lines. Only letters and digits are counted,
 * since platforms differ on spaces at a wrap, and the lines also hold the marks for notes.
 */
export function extentInLines(
  block: Block,
  index: number,
  lines: readonly TextLine[],
  [start, end]: TextRange = [0, Infinity],
): Extent | undefined {
  const letters = (text: string): number => text.replace(/[^\p{L}\p{N}]/gu, "").length;
  const lettersBefore = (offset: number): number =>
    block.sentences
      .filter((sentence) => sentence.index <= index)
      .reduce((sum, { en, index: at }) => sum + letters(at === index ? en.slice(0, offset) : en), 0);
  const lineHolding = (letter: number): TextLine | undefined => {
    let passed = 0;
    return lines.find((line) => (passed += letters(line.text)) > letter) ?? lines.at(-1);
  };
  const first = lineHolding(lettersBefore(start));
  const last = lineHolding(lettersBefore(end) - 1);
  return first && last && { top: first.y, bottom: last.y + last.height };
}

export const REVEAL_MARGIN = 12;

export function isWithin(inner: Extent, outer: Extent): boolean {
  return inner.top >= outer.top && inner.bottom <= outer.bottom;
}

/**
 * The least scroll that shows the sentence. Of one that is too tall it shows the touched part, or else
 * the start. Nothing if that already shows.
 */
export function offsetToReveal(sentence: Extent, visible: Extent, touched?: Extent): number | undefined {
  const room = visible.bottom - visible.top;
  const spare = room - (sentence.bottom - sentence.top);
  if (spare < 0 && touched) return offsetToReveal(touched, visible);
  if (isWithin(sentence, visible)) return undefined;
  const margin = Math.max(0, Math.min(REVEAL_MARGIN, spare / 2));
  const fromTop = sentence.top < visible.top || spare < 0;
  return Math.max(0, fromTop ? sentence.top - margin : sentence.bottom + margin - room);
}

/** Less than a line. The line where one sentence ends and the next begins belongs to the next. */
const SHARED_LINE = 16;

/** The sentence being read at the top of the screen: the first that shows its start, or most of itself. */
export function firstVisibleIndex(
  count: number,
  offset: number,
  extentOf: (index: number) => Extent | undefined,
): number {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const { top, bottom } = extentOf(middle) ?? { top: Infinity, bottom: Infinity };
    if (top > offset - SHARED_LINE / 2 || (top + bottom) / 2 > offset + SHARED_LINE) high = middle;
    else low = middle + 1;
  }
  return low;
}
