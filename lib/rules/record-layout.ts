import * as v from "valibot";
import { ROW_SCHEMAS, type Change, type Table } from "./records";

/** A group of rows stored under one key, such as "words:17" or "attempts:2027-01". */
export type Bucket = string;

const SHARDS: Partial<Record<Table, number>> = { words: 64, recall: 16, progress: 8 };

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

/** One row a line, so that damage to one leaves its neighbours readable. */
export function encodeBucket(rows: readonly Change[]): string {
  return rows.map(({ key, row }) => JSON.stringify([key, row])).join("\n");
}

export function decodeBucket(bucket: Bucket, text: string): { rows: Change[]; unreadable: string[] } {
  const table = tableOf(bucket) as Table;
  const lineSchema = v.pipe(v.string(), v.parseJson(), v.tuple([v.string(), ROW_SCHEMAS[table]]));
  const rows: Change[] = [];
  const unreadable: string[] = [];
  for (const line of text.split("\n").filter(Boolean)) {
    const parsed = v.safeParse(lineSchema, line);
    if (parsed.success) rows.push({ table, key: parsed.output[0], row: parsed.output[1] } as Change);
    else unreadable.push(line);
  }
  return { rows, unreadable };
}
