import * as v from "valibot";
import { isMap, isNode, isScalar, LineCounter, parseDocument, type Document } from "yaml";
import { compileArticle, type CompiledArticle } from "./compile-article";
import type { Lexicon } from "./dictionary/lexicon";
import { attempt, type FieldPath, type Finding, type Problem } from "./problem";
import type { Pins } from "./senses/pins";
import { sourceSchema } from "./source-schema";
import { readTypedFile, tidyTyping } from "./typed-text";
import { findSlips } from "./yaml-slips";

const MAX_FILE_KB = 200;

export type ArticleFile = CompiledArticle & { file: string; locate: (finding: Finding) => Problem };
/** With problems, the article is only the part that could be compiled. */
export type Reading = { article?: ArticleFile; problems: Problem[] };
export type WordSources = { lexicon: Lexicon; pinsOf: (articleId: string) => Pins };

/** The offset of the deepest part of the path that the file has. */
function offsetOf(document: Document, path: FieldPath): number {
  if (path.length === 0) return 0;
  const parent = document.getIn(path.slice(0, -1), true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && key.value === path.at(-1))?.key
    : document.getIn(path, true);
  return isNode(node) && node.range ? node.range[0] : offsetOf(document, path.slice(0, -1));
}

function schemaFinding(issue: v.BaseIssue<unknown>): Finding {
  const path = (issue.path ?? []).map(({ key }) => key as string | number);
  const field = path.findLast((key) => typeof key === "string") ?? "file";
  if (issue.type === "strict_object" && issue.expected === "never")
    return { path, cause: `unknown field "${field}"` };
  if (path.length === 0)
    return { path, cause: "it holds no article; start with lines such as id: and level:" };
  if (issue.received === "undefined") return { path, cause: `missing field "${field}"` };
  return { path, cause: `${field}: ${issue.message}` };
}

export function parseArticle(file: string, text: string, { lexicon, pinsOf }: WordSources): Reading {
  const lineCounter = new LineCounter();
  const typed = tidyTyping(text);
  const document = parseDocument(typed, { schema: "failsafe", lineCounter, prettyErrors: false });
  const problemAt = (offset: number, cause: string): Problem => ({
    file,
    line: lineCounter.linePos(offset).line,
    cause,
  });
  const slips = findSlips(document, typed);
  if (slips.length > 0) return { problems: slips.map(({ offset, cause }) => problemAt(offset, cause)) };

  const locate = ({ path, cause }: Finding): Problem => problemAt(offsetOf(document, path), cause);
  const parsed = v.safeParse(sourceSchema, document.toJS());
  if (!parsed.success) return { problems: parsed.issues.map(schemaFinding).map(locate) };

  const { article, findings } = compileArticle(parsed.output, lexicon, pinsOf(parsed.output.id));
  return { article: { ...article, file, locate }, problems: findings.map(locate) };
}

export function readArticle(file: string, words: WordSources): Reading {
  const problems: Problem[] = [];
  const read = (): Reading => parseArticle(file, readTypedFile(file, MAX_FILE_KB), words);
  return attempt(read, (cause) => problems.push({ file, cause })) ?? { problems };
}
