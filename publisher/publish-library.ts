import { copyFileSync, mkdirSync, rmSync } from "node:fs";
import { dirname, join, resolve, sep } from "node:path";
import type { DraftedLibrary } from "./check-library";
import { writeDictionary } from "./dictionary/files";
import { catalogueVersion, readLedger, updateLedger, writeLedger } from "./ledger";
import { authoredFiles, DICTIONARY_FOLDER, PINS_FOLDER } from "./read-library";
import { writePins } from "./senses/pins";

/** Moves checked drafts into the library, pins each word's sense, and gives what changed a version. */
export function publishLibrary(
  library: DraftedLibrary,
  draftPaths: readonly string[],
  folder: string,
): { version: number; changed: string[] } {
  const isOutside = (file: string): boolean => !resolve(file).startsWith(resolve(folder) + sep);
  const draftFiles = draftPaths.flatMap(authoredFiles).filter(isOutside);

  const homes = library.drafts.map(({ file, source }) => {
    if (!isOutside(file)) return resolve(file);
    const home = resolve(folder, source.level, `${source.id}.yaml`);
    mkdirSync(dirname(home), { recursive: true });
    copyFileSync(file, home);
    return home;
  });
  writeDictionary(library.lexicon.entries, join(folder, DICTIONARY_FOLDER));
  writePins(library.articles, join(folder, PINS_FOLDER));
  const { ledger, changed } = updateLedger(readLedger(folder), library);
  writeLedger(ledger, folder);

  // Last, so that a failure above loses no draft.
  const superseded = library.replaced.filter((file) => !homes.includes(resolve(file)));
  for (const file of new Set([...draftFiles, ...superseded])) rmSync(file);
  return { version: catalogueVersion(ledger), changed };
}
