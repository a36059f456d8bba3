import { fold, wordsOf } from "@/lib/rules/text";
import type { FieldPath, Problem } from "../problem";
import type { ArticleFile } from "../read-article";

/** Short sentences recur by chance; this many words in a row do not. */
const REPEATED_RUN_WORDS = 9;
const SHORTEST_UNIQUE_SENTENCE = 6;

type Claim = { key: string; path: FieldPath; what: string };

function textClaims(text: string, path: FieldPath): Claim[] {
  const words = wordsOf(fold(text));
  if (words.length < SHORTEST_UNIQUE_SENTENCE) return [];
  return Array.from({ length: Math.max(1, words.length - REPEATED_RUN_WORDS + 1) }, (_, start) => {
    const run = words.slice(start, start + REPEATED_RUN_WORDS).join(" ");
    return { key: run, path, what: `the text "${run}"` };
  });
}

function claimsOf({ source, sentences, questions, drills, pathOf }: ArticleFile): Claim[] {
  return [
    { key: `id:${source.id}`, path: ["id"], what: `the id ${source.id}` },
    { key: `title:${fold(source.title)}`, path: ["title"], what: "this title" },
    {
      key: `${source.level}:${source.position}`,
      path: ["position"],
      what: `position ${source.position} of ${source.level}`,
    },
    ...sentences.flatMap(({ id, en }) => textClaims(en, pathOf(id))),
    ...drills.flatMap(({ id, en, sentenceId }) => (sentenceId ? [] : textClaims(en, pathOf(id)))),
    ...questions.flatMap(({ id, type, prompt }) => (type === "gap" ? textClaims(prompt, pathOf(id)) : [])),
  ];
}

/** Finds ids, titles, positions and text in `checked` that an earlier article already has. */
export function checkRepeats(checked: readonly ArticleFile[], others: readonly ArticleFile[]): Problem[] {
  const owners = new Map(
    others.flatMap((other) => claimsOf(other).map(({ key }) => [key, other.file] as const)),
  );
  return checked.flatMap((article) => {
    const problemsByField = new Map<string, Problem>();
    for (const { key, path, what } of claimsOf(article)) {
      const owner = owners.get(key);
      if (owner)
        problemsByField.set(path.join(), article.locate({ path, cause: `${what} is already in ${owner}` }));
      else owners.set(key, article.file);
    }
    return [...problemsByField.values()];
  });
}
