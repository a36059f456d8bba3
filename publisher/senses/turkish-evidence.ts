import type { Sentence, TextRange } from "@/lib/rules/content";
import { meaningsOf, rangesOverlap, wordRanges, wordsOf } from "@/lib/rules/text";

export type LinkedSentence = Pick<Sentence, "en" | "tr" | "phrases">;

/** A gloss such as "kontrol etmek" shows in a sentence even where these words of it do not. */
const HELPER = /^(etmek|olmak|yapmak|kılmak|bir|olarak|olan|biçimde|şekilde|ile|ilgili)$/;
const SOFTENED: Record<string, string> = { p: "b", ç: "c", t: "d", k: "ğ" };

function lowered(text: string): string {
  return text.toLocaleLowerCase("tr").replace(/â/g, "a").replace(/î/g, "i").replace(/û/g, "u");
}

/** How a word can begin once it takes a suffix: kitap → kitab-, şehir → şehr-, başla- → başlıyor. */
function stemsOf(word: string): string[] {
  const stem = word.replace(/(?<=..)m[ae]k$/, "");
  const changed = [
    stem.replace(/nk$/, "ng").replace(/[pçtk]$/, (last) => SOFTENED[last] ?? last),
    ...(stem === word
      ? [stem.replace(/(?<=..)[ıiuü](?=[lmnrz]$)/, "")]
      : [..."ıiuü"].map((vowel) => stem.replace(/[ae]$/, `${vowel}yor`))),
  ];
  return [stem, ...changed];
}

/** The Turkish linked to these English spans. Unlinked English goes with the unlinked Turkish. */
export function linkedTurkish({ tr, phrases }: LinkedSentence, spans: readonly TextRange[]): string[] {
  const touches = (ranges: readonly TextRange[], others: readonly TextRange[]): boolean =>
    ranges.some((range) => others.some((other) => rangesOverlap(range, other)));
  const own = phrases.filter((phrase) => touches(phrase.en, spans));
  const holds = (word: TextRange): boolean =>
    own.length > 0
      ? own.some((phrase) => touches(phrase.tr, [word]))
      : !phrases.some((phrase) => touches(phrase.tr, [word]));
  return wordRanges(tr)
    .filter(holds)
    .map((range) => lowered(tr.slice(...range)));
}

/** How many letters of the gloss's best meaning show in the Turkish words; 0 if no meaning does. */
export function evidenceFor(gloss: string, turkish: readonly string[]): number {
  function lettersSeen(word: string): number {
    const stems = stemsOf(word);
    // "az" and "de" begin too many other words.
    const seen = turkish.some((used) =>
      word.length < 3 && used.length > 5 ? false : stems.some((stem) => used.startsWith(stem)),
    );
    return seen ? (stems[0]?.length ?? 0) : 0;
  }

  const scores = meaningsOf(lowered(gloss)).map((meaning) => {
    const words = wordsOf(meaning.replace(/(^|\s)-\S+/g, " "));
    const telling = words.filter((word) => !HELPER.test(word));
    const needed = telling.length > 0 ? telling : words;
    if (!needed.every(lettersSeen)) return 0;
    // A missing helper counts against: "kontrol" alone is the noun.
    return words.reduce((sum, word) => sum + (lettersSeen(word) || -0.5), 0);
  });
  return Math.max(0, ...scores);
}
