import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import * as v from "valibot";
import { isMap, isNode, isScalar, LineCounter, parseDocument, type Document } from "yaml";
import { compileArticle, type CompiledArticle } from "./compile-article";
import type { FieldPath, Finding, Problem } from "./problem";
import { sourceSchema } from "./source-schema";

export const CONTENT_FOLDER = "content";
const MAX_FILE_KB = 200;

export type ArticleFile = CompiledArticle & { file: string; locate: (finding: Finding) => Problem };
export type Reading = { article?: ArticleFile; problems: Problem[] };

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
  if (issue.expected === "never") return { path, cause: `unknown field "${field}"` };
  if (issue.received === "undefined") return { path, cause: `missing field "${field}"` };
  return { path, cause: `${field}: ${issue.message}` };
}

export function parseArticle(file: string, text: string): Reading {
  const lineCounter = new LineCounter();
  const typed = text
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(/\u00a0/g, " ");
  const document = parseDocument(typed, {
    schema: "failsafe",
    lineCounter,
    prettyErrors: false,
  });
  const lineAt = (offset: number): number => lineCounter.linePos(offset).line;
  const [syntaxError] = document.errors;
  if (syntaxError) {
    return {
      problems: [{ file, line: lineAt(syntaxError.pos[0]), cause: `not valid YAML: ${syntaxError.message}` }],
    };
  }

  const locate = ({ path, cause }: Finding): Problem => ({
    file,
    line: lineAt(offsetOf(document, path)),
    cause,
  });
  const parsed = v.safeParse(sourceSchema, document.toJS({ maxAliasCount: 0 }));
  if (!parsed.success) return { problems: parsed.issues.map(schemaFinding).map(locate) };

  const { article, findings } = compileArticle(parsed.output);
  return findings.length > 0
    ? { problems: findings.map(locate) }
    : { article: { ...article, file, locate }, problems: [] };
}

export function readArticle(file: string): Reading {
  try {
    if (statSync(file).size > MAX_FILE_KB * 1024) throw new Error(`it is larger than ${MAX_FILE_KB} KB`);
    return parseArticle(file, new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(file)));
  } catch (error) {
    return { problems: [{ file, cause: `can't be read as a UTF-8 article: ${(error as Error).message}` }] };
  }
}

export function listArticleFiles(folder: string = CONTENT_FOLDER): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => /\.ya?ml$/i.test(name))
    .sort()
    .map((name) => join(folder, name));
}

export function readLibrary(files: readonly string[] = listArticleFiles()): {
  articles: ArticleFile[];
  problems: Problem[];
} {
  const readings = files.map(readArticle);
  return {
    articles: readings.flatMap(({ article }) => article ?? []),
    problems: readings.flatMap(({ problems }) => problems),
  };
}
