import { readFileSync, writeFileSync } from "node:fs";
import * as v from "valibot";
import { countSchema } from "@/lib/rules/content";
import type { CompiledArticle } from "./compile-article";
import { packageArticle, sha256 } from "./package-article";

export const LEDGER_FILE = "content/ledger.json";

const ledgerSchema = v.array(
  v.object({ id: v.string(), hash: v.string(), version: countSchema, withdrawn: v.boolean() }),
);
export type Ledger = v.InferOutput<typeof ledgerSchema>;

export function readLedger(): Ledger {
  return v.parse(ledgerSchema, JSON.parse(readFileSync(LEDGER_FILE, "utf8")));
}

export function writeLedger(ledger: Ledger): void {
  writeFileSync(LEDGER_FILE, `[\n${ledger.map((line) => `  ${JSON.stringify(line)}`).join(",\n")}\n]\n`);
}

export function catalogueVersion(ledger: Ledger): number {
  return ledger.reduce((highest, { version }) => Math.max(highest, version), 0);
}

/** Gives every new, edited or withdrawn article the next catalogue version. */
export function updateLedger(
  ledger: Ledger,
  articles: readonly CompiledArticle[],
): { ledger: Ledger; changed: string[] } {
  const version = catalogueVersion(ledger) + 1;
  // The entry holds the bundle's checksum, so this hash covers all that a learner receives.
  const hashes = new Map(
    articles.map((article) => [article.source.id, sha256(JSON.stringify(packageArticle(article, 0).entry))]),
  );
  const published = new Map(ledger.map((line) => [line.id, line]));
  const updated = [...new Set([...published.keys(), ...hashes.keys()])].sort().map((id) => {
    const line = published.get(id);
    const hash = hashes.get(id) ?? line?.hash ?? "";
    const withdrawn = !hashes.has(id);
    return line?.hash === hash && line.withdrawn === withdrawn ? line : { id, hash, version, withdrawn };
  });
  return { ledger: updated, changed: updated.filter((line) => line.version === version).map(({ id }) => id) };
}
