import { GAP_MARK, type KeyWord, type Question, type Sentence } from "@/lib/rules/content";
import { fold, rangesOverlap, wordsOf } from "@/lib/rules/text";
import { findKeyWordSpans } from "./key-word-spans";
import { linkPhrases } from "./phrase-markup";
import { AuthoringError, type FieldPath, type Finding } from "./problem";
import { ANSWER_LETTERS, type ArticleSource, type KeyWordSource, type QuestionSource } from "./source-schema";

export type CompiledArticle = {
  source: ArticleSource;
  sentences: Sentence[];
  keyWords: KeyWord[];
  questions: Question[];
  wordCount: number;
  /** Where in the file the sentence, key word or question with this id was typed. */
  pathOf: (id: string) => FieldPath;
};

function sentenceLabelled(sentences: Sentence[], label: string): Sentence {
  const sentence = sentences.find(({ id, articleId }) => id === `${articleId}.s.${label}`);
  if (!sentence) throw new AuthoringError(`no valid sentence is labelled ${label}`);
  return sentence;
}

function compileKeyWord(
  id: string,
  typed: KeyWordSource,
  sentences: Sentence[],
  earlier: KeyWord[],
): KeyWord {
  const { in: label, form = typed.lemma, ...entry } = typed;
  const { articleId, en, index } = sentenceLabelled(sentences, label);
  const spans = findKeyWordSpans(en, form);
  const overlapped = earlier.find(
    (other) =>
      other.sentenceIndex === index && other.spans.some((a) => spans.some((b) => rangesOverlap(a, b))),
  );
  if (overlapped) throw new AuthoringError(`key words "${typed.lemma}" and "${overlapped.lemma}" overlap`);
  return { id, articleId, ...entry, sentenceIndex: index, spans };
}

function compileQuestion(
  id: string,
  articleId: string,
  typed: QuestionSource,
  sentences: Sentence[],
): Question {
  const { ask, gap, options, answer, evidence, why } = typed;
  const prompt = ask ?? gap?.replace(/_{2,}/g, GAP_MARK);
  if (!prompt || (ask && gap)) throw new AuthoringError("a question has either ask or gap");
  if (gap && prompt.split(GAP_MARK).length !== 2)
    throw new AuthoringError(`a gap item needs one ${GAP_MARK}`);
  if (ask && !evidence) throw new AuthoringError("a comprehension question needs its evidence sentence");
  if (new Set(options.map(fold)).size < options.length) throw new AuthoringError("two options are the same");
  return {
    id,
    articleId,
    type: gap ? "gap" : "comprehension",
    prompt,
    options,
    correctIndex: ANSWER_LETTERS.indexOf(answer),
    explanation: why,
    ...(evidence && { evidenceSentenceId: sentenceLabelled(sentences, evidence).id }),
  };
}

/** Ids come from the article's id and the author's labels, never from order, so they survive edits. */
export function compileArticle(source: ArticleSource): { article: CompiledArticle; findings: Finding[] } {
  const articleId = source.id;
  const findings: Finding[] = [];
  const paths = new Map<string, FieldPath>();
  const sentences: Sentence[] = [];
  const keyWords: KeyWord[] = [];
  const questions: Question[] = [];

  function add<Item>(
    items: Item[],
    kind: string,
    name: string,
    path: FieldPath,
    make: (id: string) => Item,
  ): void {
    const id = `${articleId}.${kind}.${name}`;
    try {
      if (paths.has(id)) throw new AuthoringError(`"${name}" is used twice`);
      paths.set(id, path);
      items.push(make(id));
    } catch (error) {
      if (!(error instanceof AuthoringError)) throw error;
      findings.push({ path, cause: error.message });
    }
  }

  source.paragraphs.forEach((typedSentences, paragraph) => {
    for (const [label, { en, tr, structure, note }] of Object.entries(typedSentences)) {
      add(sentences, "s", label, ["paragraphs", paragraph, label], (id) => {
        if (!structure !== !note) throw new AuthoringError("note and structure go together");
        const tagged = structure && note && { note: { structure, text: note } };
        return {
          id,
          articleId,
          index: sentences.length,
          paragraph,
          ...linkPhrases(en, tr),
          words: [],
          ...tagged,
        };
      });
    }
  });
  source.keyWords.forEach((typed, at) => {
    const name = wordsOf(fold(typed.lemma)).join("-");
    add(keyWords, "w", name, ["keyWords", at], (id) => compileKeyWord(id, typed, sentences, keyWords));
  });
  for (const [label, typed] of Object.entries(source.questions)) {
    add(questions, "q", label, ["questions", label], (id) =>
      compileQuestion(id, articleId, typed, sentences),
    );
  }

  const wordCount = sentences.reduce((sum, { en }) => sum + wordsOf(en).length, 0);
  const pathOf = (id: string): FieldPath => paths.get(id) ?? [];
  return { article: { source, sentences, keyWords, questions, wordCount, pathOf }, findings };
}
