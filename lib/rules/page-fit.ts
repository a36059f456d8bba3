import type { ArticleBody } from "./content";

/** The page's room on the screen, and the size of its text in points. */
export type PageRoom = { width: number; height: number; textSize: number; fontScale: number };

// Estimates in points, from the sheet's and the page's layout. They only need to be near.
const LETTER_WIDTH = 0.53;
const LINE_HEIGHT = 1.58;
const SIDE_MARGINS = 40;
const BUTTONS_AND_PADDING = 120;
const WORD_HEAD = 48;
const ENTRY = 120;
const NOTE = { size: 14, lineHeight: 19, gap: 8 };
const PAGE_MARGINS = 16;
/** The word, two lines of Turkish and the buttons. */
const LEAST_USABLE = 220;
/** The sheet keeps this share even if a sentence then can't show whole, and never takes more than that. */
const SHARE = { least: 0.46, most: 0.62 };

/**
 * One height for the whole article, so that the buttons stay put from one sentence to the next: enough
 * for the fullest sheet, if that leaves room above it for the longest sentence.
 */
export function sheetHeightFor({ sentences, keyWords }: ArticleBody, room: PageRoom): number {
  const { width, height, textSize, fontScale } = room;
  const linesOf = (text: string, size: number): number =>
    Math.ceil((text.length * size * fontScale * LETTER_WIDTH) / (width - SIDE_MARGINS));
  const withKeyWord = new Set(keyWords.map(({ sentenceIndex }) => sentenceIndex));

  let fullest = 0;
  let longest = 0;
  for (const { index, en, tr, note } of sentences) {
    const turkish = linesOf(tr, textSize - 2) * (textSize - 2) * LINE_HEIGHT;
    const noted = note ? (linesOf(note.text, NOTE.size) + 1) * NOTE.lineHeight + NOTE.gap : 0;
    fullest = Math.max(fullest, WORD_HEAD + turkish + Math.max(noted, withKeyWord.has(index) ? ENTRY : 0));
    // A sentence starts part of the way along a line.
    longest = Math.max(longest, (linesOf(en, textSize) + 1) * textSize * LINE_HEIGHT);
  }
  const spare = height - longest * fontScale - PAGE_MARGINS;
  const most = Math.min(SHARE.most * height, Math.max(SHARE.least * height, LEAST_USABLE, spare));
  return Math.round(Math.min(BUTTONS_AND_PADDING + fullest * fontScale, most));
}
