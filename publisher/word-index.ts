import type { ArticleBody } from "@/lib/rules/content";
import type { Gloss, Sense } from "@/lib/rules/dictionary";
import { termsOf, type IndexedWords } from "@/lib/rules/search-terms";
import { meaningsOf } from "@/lib/rules/text";
import { CONTENT_CLASSES } from "./dictionary/entry";

const USES_OF_A_MAIN_WORD = 2;

/** What search needs of an article's text, so that it works with no download. */
export function indexWords(
  { id, sentences, keyWords, senses }: ArticleBody,
  senseOf: (id: string) => Sense | undefined,
): IndexedWords {
  const uses = sentences.flatMap(({ words }) => words.map(({ senseId }) => senseId));
  const isMain = (gloss: Gloss): boolean =>
    uses.filter((used) => used === gloss.id).length >= USES_OF_A_MAIN_WORD;
  const spellings = ({ id: senseId, lemma }: Gloss): string[] => [lemma, ...(senseOf(senseId)?.forms ?? [])];
  const content = senses.filter(({ pos }) => CONTENT_CLASSES.includes(pos));

  const taken = new Set<string>();
  function field(texts: readonly string[]): string {
    const terms = [...new Set(texts.flatMap(termsOf))].filter((term) => !taken.has(term));
    for (const term of terms) taken.add(term);
    return terms.sort().join(" ");
  }

  return {
    id,
    main: field(
      [...keyWords, ...content.filter(isMain)].flatMap(({ lemma, tr }) => [lemma, ...meaningsOf(tr)]),
    ),
    text: field([...sentences.map(({ en }) => en), ...content.flatMap(spellings)]),
    meanings: field(content.flatMap(({ tr }) => meaningsOf(tr))),
  };
}
