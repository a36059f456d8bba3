import type { KeyWord, Sentence } from "@/lib/rules/content";
import { fold } from "@/lib/rules/text";
import type { Lexicon } from "./dictionary/lexicon";
import { AuthoringError } from "./problem";

/** A key word is the first word of these sentences whose sense has its lemma. */
export function compileKeyWord(
  id: string,
  lemma: string,
  sentences: readonly Sentence[],
  { byId }: Lexicon,
): KeyWord {
  const wanted = fold(lemma.replace("...", "…"));
  for (const { articleId, index, words } of sentences) {
    for (const { senseId, spans } of words) {
      const entry = byId.get(senseId);
      if (entry?.lemma.length !== wanted.length || fold(entry.lemma) !== wanted) continue;
      const { pos, tr, synonymsEn, teaching } = entry;
      if (!teaching) {
        throw new AuthoringError(
          `the key word "${lemma}" (${tr}) needs the dictionary line + ${senseId} | Turkish near-synonyms | example | its Turkish | pattern`,
        );
      }
      return {
        id,
        articleId,
        senseId,
        lemma: entry.lemma,
        pos,
        tr,
        synonymsEn,
        ...teaching,
        sentenceIndex: index,
        spans,
      };
    }
  }
  throw new AuthoringError(
    `no word there has a sense of the key word "${lemma}"; give its dictionary lemma, pick its sense, and see that no other phrase overlaps it`,
  );
}
