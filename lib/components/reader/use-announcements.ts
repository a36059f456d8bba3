import { useEffect } from "react";
import { piecesText } from "@/lib/rules/sentence-layout";
import type { Selection } from "@/lib/state/reading-session";
import { announce } from "../base/announce";
import { useCover } from "./turkish-text";

/** The page stays live and keeps the focus, so a screen reader is told what the sheet now holds. */
export function useAnnouncements(selection: Selection): void {
  const isCovered = useCover(selection);
  const { sentence, word, phrase } = selection;
  const lit = [
    word?.met?.tr && `${word.met.lemma}: ${word.met.tr}`,
    phrase &&
      !isCovered(phrase) &&
      `${piecesText(sentence.en, phrase.en)}: ${piecesText(sentence.tr, phrase.tr)}`,
  ].filter(Boolean);
  const text = lit.join(". ") || (isCovered() ? undefined : sentence.tr);
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
