import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { loadModule } from "hunspell-asm";
import { wordsOf } from "@/lib/rules/text";
import type { CompiledArticle } from "../compile-article";
import type { Lexicon } from "../dictionary/lexicon";
import { memoised } from "../memoised";
import type { FieldPath, Finding } from "../problem";

type Speller = (word: string) => boolean;
export type Spellers = { en: Speller; tr: Speller };

export async function loadSpellers({ singleWords }: Lexicon): Promise<Spellers> {
  const factory = await loadModule();
  function load(dictionary: string): Speller {
    const mount = (extension: string): string =>
      factory.mountBuffer(
        readFileSync(join(dirname(require.resolve(dictionary)), `index.${extension}`)),
        `${dictionary}.${extension}`,
      );
    const hunspell = factory.create(mount("aff"), mount("dic"));
    return memoised((word) => hunspell.spell(word));
  }
  const british = load("dictionary-en-gb");
  const isLemma: Speller = (word) =>
    singleWords.get(word)?.some(({ entry }) => entry.lemma === word) ?? false;
  return { en: (word) => british(word) || isLemma(word.replace(/'s$/, "")), tr: load("dictionary-tr") };
}

/** Names, numbers and quoted endings such as "-dığı" are in no dictionary. */
function checkableWords(text: string): string[] {
  return wordsOf(text.replace(/(^|[^\p{L}\p{N}])-[\p{L}()/-]+/gu, "$1"))
    .filter((word, at) => !/\d/.test(word) && !(/^\p{Lu}/u.test(word) && (at > 0 || /['’]/.test(word))))
    .flatMap((word) => word.replace(/’/g, "'").split("-"));
}

export function checkSpelling(
  { source, sentences, questions, drills, pathOf }: CompiledArticle,
  { en, tr }: Spellers,
): Finding[] {
  const allowed = new Set(source.allowedSpellings.map((word) => word.replace(/’/g, "'")));
  // Notes and explanations are Turkish that quotes English.
  const either: Speller = (word) => tr(word) || word.split("'").slice(0, 1).every(en);
  const findings: Finding[] = [];

  function check(path: FieldPath, speller: Speller, ...texts: (string | undefined)[]): void {
    const unknown = texts
      .flatMap((text) => checkableWords(text ?? ""))
      .filter((word) => !allowed.has(word) && !speller(word));
    for (const word of new Set(unknown)) {
      findings.push({ path, cause: `unknown spelling "${word}"; correct it or add it to allowedSpellings` });
    }
  }

  check(["title"], en, source.title);
  check(["summary"], tr, source.summary);
  for (const sentence of sentences) {
    const path = pathOf(sentence.id);
    check([...path, "en"], en, sentence.en);
    check([...path, "tr"], tr, sentence.tr);
    check([...path, "note"], either, sentence.note?.text);
  }
  for (const { id, prompt, options, promptTr, optionsTr = [], optionNotes = [], explanation } of questions) {
    check(pathOf(id), en, prompt, ...options);
    check(pathOf(id), either, promptTr, ...optionsTr, ...optionNotes, explanation);
  }
  for (const drill of drills) {
    const path = pathOf(drill.id);
    check(path, en, drill.en);
    check(path, either, drill.tr, ...drill.optionNotes);
    check(path, drill.kind === "to-turkish" ? tr : en, ...drill.options);
  }
  return findings;
}
