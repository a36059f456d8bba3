import type { TextRange } from "@/lib/rules/content";
import type { CreateLocator } from "./sentence-locator-types";

/** The piece of a sentence in which a range starts. A word is a piece, so that is as near as the page needs. */
function pieceAt(sentence: Element, [start]: TextRange): Element | undefined {
  let passed = 0;
  return [...sentence.children].find((piece) => (passed += piece.textContent.length) > start);
}

/** The web has no line events, but it can measure a span directly. */
export const createLocator: CreateLocator = (scroller) => ({
  blockProps: () => ({}),
  extentOf(index, range) {
    const page = scroller.current?.getScrollableNode() as HTMLElement | undefined;
    const sentence = page?.querySelector(`[data-testid="sentence-${index}"]`);
    const box = (sentence && range ? pieceAt(sentence, range) : sentence)?.getBoundingClientRect();
    if (!page || !box?.height) return undefined;
    const origin = page.getBoundingClientRect().top - page.scrollTop;
    return { top: Math.round(box.top - origin), bottom: Math.round(box.bottom - origin) };
  },
});
