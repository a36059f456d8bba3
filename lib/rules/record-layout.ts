import * as v from "valibot";
import { ROW_SCHEMAS, TABLES, type Change, type Table } from "./records";

/** A group of rows stored under one key, such as "words:17" or "attempts:2027-01". */
export type Bucket = string;

const SHARDS: Partial<Record<Table, number>> = { words: 64, recall: 16, drills: 16, progress: 8, tests: 8 };

// Part of the stored format: changing this moves rows, and needs an upgrade step.
function shardOf(key: string, shards: number): number {
  let sum = 0;
  for (let at = 0; at < key.length; at += 1) sum = (sum * 31 + key.charCodeAt(at)) % 65521;
  return sum % shards;
}

export function monthBucket(table: "attempts" | "sessions", time: number): Bucket {
  return `${table}:${new Date(time).toISOString().slice(0, 7)}`;
}

export function bucketOf(change: Change): Bucket {
  if (change.table === "attempts" && change.row) return monthBucket("attempts", change.row.at);
  if (change.table === "sessions" && change.row) return monthBucket("sessions", change.row.startedAt);
  const shards = SHARDS[change.table];
  return shards ? `${change.table}:${shardOf(change.key, shards)}` : change.table;
}

export function tableOf(bucket: Bucket): string {
  return bucket.replace(/:.*/, "");
}

/** A key and a row that has not been checked. */
export type Entry = [key: string, row: unknown];
/** Whole tables, of any format. */
export type RawTables = Record<string, Entry[]>;

export const entrySchema = v.tuple([v.string(), v.unknown()]);
const lineSchema = v.pipe(v.string(), v.parseJson(), entrySchema);

/** One row a line, so that damage to one leaves its neighbours readable. */
export function encodeBucket(rows: readonly Change[]): string {
  return rows.map(({ key, row }) => JSON.stringify([key, row])).join("\n");
}

export function encodeBuckets(rows: readonly Change[]): [Bucket, string][] {
  const buckets: Record<Bucket, Change[]> = {};
  for (const row of rows) (buckets[bucketOf(row)] ??= []).push(row);
  return Object.entries(buckets).map(([bucket, inside]) => [bucket, encodeBucket(inside)]);
}

export function decodeTables(buckets: readonly (readonly [Bucket, string])[]): {
  tables: RawTables;
  unreadable: string[];
} {
  const tables: RawTables = {};
  const unreadable: string[] = [];
  for (const [bucket, text] of buckets) {
    const entries = (tables[tableOf(bucket)] ??= []);
    for (const line of text.split("\n").filter(Boolean)) {
      const parsed = v.safeParse(lineSchema, line);
      if (parsed.success) entries.push(parsed.output);
      else unreadable.push(line);
    }
  }
  return { tables, unreadable };
}

export type CheckedRows = { rows: Change[]; unreadable: string[] };

export function checkTables(tables: RawTables): CheckedRows {
  const checked: CheckedRows = { rows: [], unreadable: [] };
  for (const table of TABLES) {
    for (const [key, row] of tables[table] ?? []) {
      if (v.is(ROW_SCHEMAS[table], row)) checked.rows.push({ table, key, row } as Change);
      else checked.unreadable.push(JSON.stringify([key, row]));
    }
  }
  return checked;
}

export function decodeBucket(bucket: Bucket, text: string): CheckedRows {
  const decoded = decodeTables([[bucket, text]]);
  const { rows, unreadable } = checkTables(decoded.tables);
  return { rows, unreadable: [...decoded.unreadable, ...unreadable] };
}
