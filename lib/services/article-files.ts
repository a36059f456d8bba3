import type { ArticleBody } from "@/lib/rules/content";
import { linesOf, type TextVersion } from "@/lib/rules/pack-format";
import { parseBody } from "./catalogue-client";
import { listFiles, readFile, removeFile, writeFile } from "./files";
import { logFailure } from "./log";
import { once } from "./once";
import { readManifest, readPackFile } from "./pack";

/** An article's text on the device: a line of the pack, or else a file of its own. */
export type Copy = TextVersion & { packLine?: number };

let packLines: readonly string[] | undefined;

export const loadPackedTexts = once(async () => (packLines = [...linesOf(await readPackFile("texts"))]));

function fileOf({ id, version, mark }: TextVersion): string {
  return [id, `v${version}`, mark, "json"].filter(Boolean).join(".");
}

export async function listCopies(): Promise<Copy[]> {
  const [{ articles }, names] = await Promise.all([readManifest(), listFiles().catch(logFailure)]);
  const files = (names ?? []).flatMap((name) => {
    const [, id, version, mark] = /^([^.]+)\.v(\d+)(?:\.(\w+))?\.json$/.exec(name) ?? [];
    return id ? [{ id, version: Number(version), mark }] : [];
  });
  return [...articles.map((article, packLine) => ({ ...article, packLine })), ...files];
}

/** A text of the pack needs no wait once the pack's texts are loaded. */
export function readCopyAtOnce({ packLine }: Copy): ArticleBody | undefined {
  const json = packLine === undefined ? undefined : packLines?.[packLine];
  return json === undefined ? undefined : (JSON.parse(json) as ArticleBody);
}

export async function readCopy(copy: Copy): Promise<ArticleBody> {
  if (copy.packLine !== undefined) await loadPackedTexts();
  return readCopyAtOnce(copy) ?? parseBody(await readFile(fileOf(copy)), copy.id);
}

export function writeCopy(copy: TextVersion, json: string): Promise<void> {
  return writeFile(fileOf(copy), json);
}

export function removeCopy(copy: TextVersion): Promise<void> {
  return removeFile(fileOf(copy));
}
