import type { Sentence } from "@/lib/rules/content";
import { piecesText } from "@/lib/rules/sentence-layout";
import { isGrammarWord } from "../dictionary/entry";
import type { Lexicon } from "../dictionary/lexicon";
import { evidenceFor, linkedTurkish } from "./turkish-evidence";

/** The content words whose gloss does not show in their linked Turkish, where a sense may be wrong or missing. */
export function doubtfulWords(sentence: Sentence, { byId }: Lexicon): string[] {
  return sentence.words.flatMap(({ spans, senseId }) => {
    const entry = byId.get(senseId);
    if (!entry || isGrammarWord(entry) || evidenceFor(entry.tr, linkedTurkish(sentence, spans)) > 0)
      return [];
    return [`${piecesText(sentence.en, spans)} = ${senseId} (${entry.tr})`];
  });
}
