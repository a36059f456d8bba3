import { extentInLines, type Block, type TextLine } from "@/lib/rules/sentence-layout";
import type { CreateLocator } from "./sentence-locator-types";

type Measures = { y?: number; lines?: readonly TextLine[] };

/** Nested text has no layout events on a phone, so a sentence is found from its paragraph's lines. */
export const createLocator: CreateLocator = (_scroller, onMeasured) => {
  const blockOfSentence = new Map<number, Block>();
  const measures = new WeakMap<Block, Measures>();

  function note(block: Block, measured: Measures): void {
    measures.set(block, { ...measures.get(block), ...measured });
    for (const { index } of block.sentences) blockOfSentence.set(index, block);
    onMeasured();
  }

  return {
    blockProps: (block) => ({
      onLayout: ({ nativeEvent }) => note(block, { y: nativeEvent.layout.y }),
      onTextLayout: ({ nativeEvent }) => note(block, { lines: nativeEvent.lines }),
    }),
    extentOf(index, range) {
      const block = blockOfSentence.get(index);
      const { y, lines } = (block && measures.get(block)) ?? {};
      const extent = block && lines && extentInLines(block, index, lines, range);
      return extent && y !== undefined ? { top: y + extent.top, bottom: y + extent.bottom } : undefined;
    },
  };
};
