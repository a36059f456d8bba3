import * as v from "valibot";
import { checksumOf } from "./checksum";
import { checkTables, entrySchema } from "./record-layout";
import { FORMAT, upgradeTables } from "./record-upgrades";
import {
  applyChanges,
  NO_RECORDS,
  ROW_SCHEMAS,
  TABLES,
  timeSchema,
  type Change,
  type Records,
} from "./records";
import { completedArticles } from "./statistics";
import { totalsFromHistory } from "./totals";

export const MAX_BACKUP_MB = 32;
const KIND = "reading-practice-backup";
/** The first format that had backups. */
const OLDEST_FORMAT = 2;

/** Premium belongs to the store's account, and the totals are counted again from the history. */
const BACKED_UP = TABLES.filter((table) => table !== "entitlement" && table !== "totals");

export type BackupFault = "foreign" | "damaged" | "newer" | "oversized";
export type Backup = { savedAt: number; rows: Change[] };

const headSchema = v.object({ kind: v.literal(KIND), format: v.pipe(v.number(), v.integer()) });
const fileSchema = v.object({
  savedAt: timeSchema,
  sha256: v.string(),
  tables: v.record(v.string(), v.array(entrySchema)),
});

export function encodeBackup(records: Records, savedAt: number): string {
  const tables = Object.fromEntries(BACKED_UP.map((table) => [table, [...records[table]]]));
  return JSON.stringify({ kind: KIND, format: FORMAT, savedAt, sha256: checksumOf(tables), tables });
}

function decodeFile(file: unknown): Backup | BackupFault {
  if (!v.is(headSchema, file)) return "foreign";
  const { format } = file;
  if (format > FORMAT) return "newer";
  if (format < OLDEST_FORMAT || !v.is(fileSchema, file) || checksumOf(file.tables) !== file.sha256)
    return "damaged";
  const tables = upgradeTables(file.tables, format, {});
  if (Object.keys(tables).some((table) => !(table in ROW_SCHEMAS))) return "newer";
  const { rows, unreadable } = checkTables(
    Object.fromEntries(BACKED_UP.map((table) => [table, tables[table] ?? []])),
  );
  return unreadable.length > 0 ? "damaged" : { savedAt: file.savedAt, rows };
}

/** A backup is taken whole or not at all. */
export function decodeBackup(text: string): Backup | BackupFault {
  try {
    return decodeFile(JSON.parse(text));
  } catch {
    // Not JSON, or nested too deeply. A backup that was cut short still begins with its kind.
    return text.slice(0, 2 * KIND.length).includes(KIND) ? "damaged" : "foreign";
  }
}

export type Holdings = { words: number; articles: number; minutes: number; badges: number };

export function holdingsOf({ rows }: Backup): Holdings {
  const records = applyChanges(NO_RECORDS, rows);
  return {
    words: records.words.size,
    articles: completedArticles(records.progress).length,
    minutes: Math.floor(totalsFromHistory(records).seconds / 60),
    badges: records.badges.size,
  };
}
