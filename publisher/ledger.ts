import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import * as v from "valibot";
import { countSchema } from "@/lib/rules/content";
import type { CompiledArticle } from "./compile-article";
import type { Lexicon } from "./dictionary/lexicon";
import { serveSenses } from "./dictionary/served-senses";
import { shortHash } from "./hash";
import { serveArticles } from "./package-article";
import { CONTENT_FOLDER } from "./read-library";

export const LEDGER_FILES = { articles: "ledger.json", senses: "sense-ledger.json" };

const linesSchema = v.array(
  v.object({ id: v.string(), hash: v.string(), version: countSchema, withdrawn: v.boolean() }),
);
export type LedgerLines = v.InferOutput<typeof linesSchema>;

/** Articles and senses share one run of version numbers. */
export type Ledger = { articles: LedgerLines; senses: LedgerLines };
export const EMPTY_LEDGER: Ledger = { articles: [], senses: [] };

export type Content = { articles: readonly CompiledArticle[]; lexicon: Lexicon };

export function readLedger(folder: string = CONTENT_FOLDER): Ledger {
  const read = (name: string): LedgerLines =>
    existsSync(join(folder, name))
      ? v.parse(linesSchema, JSON.parse(readFileSync(join(folder, name), "utf8")))
      : [];
  return { articles: read(LEDGER_FILES.articles), senses: read(LEDGER_FILES.senses) };
}

export function writeLedger(ledger: Ledger, folder: string): void {
  for (const part of ["articles", "senses"] as const) {
    const lines = ledger[part].map((line) => `  ${JSON.stringify(line)}`);
    writeFileSync(join(folder, LEDGER_FILES[part]), `[\n${lines.join(",\n")}\n]\n`);
  }
}

export function catalogueVersion({ articles, senses }: Ledger): number {
  return [...articles, ...senses].reduce((highest, { version }) => Math.max(highest, version), 0);
}

function updateLines(
  lines: LedgerLines,
  items: [id: string, served: unknown][],
  version: number,
): LedgerLines {
  const hashes = new Map(items.map(([id, served]) => [id, shortHash(JSON.stringify(served))]));
  const published = new Map(lines.map((line) => [line.id, line]));
  return [...new Set([...published.keys(), ...hashes.keys()])].sort().map((id) => {
    const line = published.get(id);
    const hash = hashes.get(id) ?? line?.hash ?? "";
    const withdrawn = !hashes.has(id);
    return line?.hash === hash && line.withdrawn === withdrawn ? line : { id, hash, version, withdrawn };
  });
}

/** Gives every new, edited or withdrawn article and sense the next catalogue version. */
export function updateLedger(
  known: Ledger,
  { articles, lexicon }: Content,
): { ledger: Ledger; changed: string[] } {
  const version = catalogueVersion(known) + 1;
  const ledger = {
    articles: updateLines(
      known.articles,
      serveArticles(articles).map((served) => [served.entry.id, served]),
      version,
    ),
    senses: updateLines(
      known.senses,
      serveSenses(lexicon.entries).map((sense) => [sense.id, sense]),
      version,
    ),
  };
  const changed = [...ledger.articles, ...ledger.senses].filter((line) => line.version === version);
  return { ledger, changed: changed.map(({ id }) => id) };
}
