import type { KeyWord, Sentence, TextRange } from "./content";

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

export function keyWordsIn(sentence: Sentence, keyWords: readonly KeyWord[]): KeyWord[] {
  return keyWords.filter(({ sentenceIndex }) => sentenceIndex === sentence.index);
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

/** Where a sentence lies among its block's lines. Platforms differ on spaces at a wrap, so those are not counted. */
export function extentInLines(block: Block, index: number, lines: readonly TextLine[]): Extent | undefined {
  const letters = (text: string): number => text.replace(/\s/g, "").length;
  const lettersBefore = (limit: number): number =>
    block.sentences.reduce((sum, sentence) => sum + (sentence.index < limit ? letters(sentence.en) : 0), 0);
  const lineHolding = (letter: number): TextLine | undefined => {
    let passed = 0;
    return lines.find((line) => (passed += letters(line.text)) > letter) ?? lines.at(-1);
  };
  const first = lineHolding(lettersBefore(index));
  const last = lineHolding(lettersBefore(index + 1) - 1);
  return first && last && { top: first.y, bottom: last.y + last.height };
}

const REVEAL_MARGIN = 12;

/** The least scroll that shows the sentence, or its start if it is too tall. Nothing if it already shows. */
export function offsetToReveal(sentence: Extent, visible: Extent): number | undefined {
  if (sentence.top >= visible.top && sentence.bottom <= visible.bottom) return undefined;
  const atTop = sentence.top - REVEAL_MARGIN;
  const atBottom = sentence.bottom + REVEAL_MARGIN - (visible.bottom - visible.top);
  return Math.max(0, sentence.top < visible.top ? atTop : Math.min(atTop, atBottom));
}

/** The first sentence that has not scrolled off the top. */
export function firstVisibleIndex(
  count: number,
  offset: number,
  extentOf: (index: number) => Extent | undefined,
): number {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((extentOf(middle)?.bottom ?? Infinity) > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}
