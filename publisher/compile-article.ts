import type { ArticleBody, Sentence } from "@/lib/rules/content";
import { fold, wordsOf } from "@/lib/rules/text";
import { compileDrill } from "./compile-drill";
import { compileKeyWord } from "./compile-key-word";
import { compileQuestion } from "./compile-question";
import type { Lexicon } from "./dictionary/lexicon";
import { difficultyOf } from "./difficulty";
import { linkPhrases } from "./phrase-markup";
import { attempt, AuthoringError, type FieldPath, type Finding } from "./problem";
import { findWords } from "./senses/find-words";
import type { Pins } from "./senses/pins";
import type { ArticleSource } from "./source-schema";
import { levelWords, type LevelledWord } from "./vocabulary";

export type CompiledArticle = Omit<ArticleBody, "id" | "version"> & {
  source: ArticleSource;
  wordCount: number;
  vocabulary: LevelledWord[];
  difficulty: number;
  /** Where in the file the sentence, key word, question or drill with this id was typed. */
  pathOf: (id: string) => FieldPath;
};

/** Ids come from the article's id and the author's labels, never from order, so they survive edits. */
export function compileArticle(
  source: ArticleSource,
  lexicon: Lexicon,
  pins: Pins,
): { article: CompiledArticle; findings: Finding[] } {
  const articleId = source.id;
  const findings: Finding[] = [];
  const paths = new Map<string, FieldPath>();
  const sentences: Sentence[] = [];

  /** The item, or nothing and a finding. */
  function compile<Item>(kind: string, name: string, path: FieldPath, make: (id: string) => Item): Item[] {
    const id = `${articleId}.${kind}.${name}`;
    const claim = (): Item[] => {
      if (paths.has(id)) throw new AuthoringError(`"${name}" is used twice`);
      paths.set(id, path);
      return [make(id)];
    };
    return attempt(claim, (cause) => findings.push({ path, cause })) ?? [];
  }

  function labelled(label?: string): Sentence | undefined {
    const sentence = sentences.find(({ id }) => id === `${articleId}.s.${label}`);
    if (label && !sentence) throw new AuthoringError(`no valid sentence is labelled ${label}`);
    return sentence;
  }

  source.paragraphs.forEach((typedSentences, paragraph) => {
    for (const [label, { en, tr, senses, structure, note }] of Object.entries(typedSentences)) {
      const path = ["paragraphs", paragraph, label];
      const compiled = compile("s", label, path, (id): Sentence => {
        if (!structure !== !note) throw new AuthoringError("note and structure go together");
        const linked = linkPhrases(en, tr);
        const { words, questions } = findWords(linked, lexicon, senses, pins(linked.en));
        findings.push(...questions.map((cause) => ({ path, cause: `${label}: ${cause}` })));
        const tagged = structure && note && { note: { structure, text: note } };
        return { id, articleId, index: sentences.length, paragraph, ...linked, words, ...tagged };
      });
      sentences.push(...compiled);
    }
  });

  const keyWords = source.keyWords.flatMap(({ lemma, in: label }, at) =>
    compile("w", wordsOf(fold(lemma)).join("-"), ["keyWords", at], (id) => {
      const named = labelled(label);
      return compileKeyWord(id, lemma, named ? [named] : sentences, lexicon);
    }),
  );
  const questions = Object.entries(source.questions).flatMap(([label, typed]) =>
    compile("q", label, ["questions", label], (id) =>
      compileQuestion({ id, articleId }, typed, labelled(typed.evidence)),
    ),
  );
  const drills = Object.entries(source.drills).flatMap(([label, typed]) =>
    compile("d", label, ["drills", label], (id) => compileDrill(id, typed, labelled(typed.from))),
  );

  const senses = [...new Set(sentences.flatMap(({ words }) => words.map(({ senseId }) => senseId)))]
    .flatMap((id) => lexicon.byId.get(id) ?? [])
    .map(({ id, lemma, pos, tr }) => ({ id, lemma, pos, tr }));
  const wordCount = sentences.reduce((sum, { en }) => sum + wordsOf(en).length, 0);
  const vocabulary = levelWords(
    sentences.map(({ en }) => en),
    lexicon,
  );
  const difficulty = difficultyOf(vocabulary, wordCount / sentences.length);
  const pathOf = (id: string): FieldPath => paths.get(id) ?? [];
  return {
    article: {
      source,
      sentences,
      keyWords,
      questions,
      drills,
      senses,
      wordCount,
      vocabulary,
      difficulty,
      pathOf,
    },
    findings,
  };
}
