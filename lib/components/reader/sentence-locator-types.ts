import type { RefObject } from "react";
import type { ScrollView, TextProps } from "react-native";
import type { TextRange } from "@/lib/rules/content";
import type { Block, Extent } from "@/lib/rules/sentence-layout";

export type SentenceLocator = {
  /** Where a sentence, or a range of it, lies in the scrolled content, once it has been laid out. */
  extentOf: (index: number, range?: TextRange) => Extent | undefined;
  /** For a block's Text, which must be a direct child of the scrolled content. */
  blockProps: (block: Block) => Pick<TextProps, "onLayout" | "onTextLayout">;
};

export type CreateLocator = (
  scroller: RefObject<ScrollView | null>,
  onMeasured: () => void,
) => SentenceLocator;
