import type { TextRange } from "@/lib/rules/content";
import { fold, wordRanges, wordsOf } from "@/lib/rules/text";
import { AuthoringError } from "./problem";

/** Finds a key word's first whole-word occurrence. "carried … out" names a form in two pieces. */
export function findKeyWordSpans(sentence: string, form: string): TextRange[] {
  const ranges = wordRanges(sentence);
  const words = ranges.map((range) => fold(sentence.slice(...range)));
  let from = 0;
  return form.split(/…|\.\.\./).map((piece) => {
    const wanted = wordsOf(piece).map(fold);
    const at = words.findIndex(
      (_, start) => start >= from && wanted.every((word, offset) => words[start + offset] === word),
    );
    from = at + wanted.length;
    const first = ranges[at];
    const last = ranges[from - 1];
    if (wanted.length === 0 || !first || !last) {
      throw new AuthoringError(`"${form}" is not in its sentence as whole words; give the exact form`);
    }
    return [first[0], last[1]];
  });
}
