import { create } from "zustand";
import { newBadges } from "@/lib/rules/achievements";
import { addDays } from "@/lib/rules/days";
import { monthBucket, tableOf, type Bucket } from "@/lib/rules/record-layout";
import {
  applyChanges,
  NO_RECORDS,
  SINGLE_ROW,
  profileOf,
  TABLES,
  totalsOf,
  type Change,
  type Records,
  type Table,
} from "@/lib/rules/records";
import { totalsAgree, totalsFromHistory } from "@/lib/rules/totals";
import { logFailure } from "@/lib/services/log";
import {
  eraseRecords,
  forgetUnsaved,
  readBuckets,
  replaceStored,
  storeChanges,
  type StoredBucket,
} from "@/lib/services/record-storage";
import { NewerFormatError, openStorage } from "@/lib/services/record-upgrades";
import { claimRecords } from "@/lib/services/tab-claim";
import { useClock } from "./clock";

const HISTORY_TABLES = ["attempts", "sessions"] as const;
const WORD_TABLES: readonly Table[] = ["words", "recall", "drills", "tests"];
/** Study Pulse looks back a week; a day more each way covers any time zone. */
const RECENT_DAYS = [-8, 1];
const WORD_BUCKETS_AT_ONCE = 4;

export const useRecords = create<Records>(() => NO_RECORDS);

export type StorageStatus = {
  phase: "loading" | "ready" | "unreadable" | "newer" | "elsewhere";
  /** Words, recall, drills and tests load after the first screen, which does not need them. */
  wordsLoaded: boolean;
  setAside: number;
  writeFailed: boolean;
  restoreUndone?: boolean;
};

export const useStorageStatus = create<StorageStatus>(() => ({
  phase: "loading",
  wordsLoaded: false,
  setAside: 0,
  writeFailed: false,
}));

let wordBuckets: Bucket[] = [];
let wordsLoading: Promise<void> | undefined;

function isElsewhere(): boolean {
  return useStorageStatus.getState().phase === "elsewhere";
}

function giveWayToOtherTab(): void {
  forgetUnsaved();
  useStorageStatus.setState({ phase: "elsewhere", writeFailed: false });
}

/** With no changes, tries again whatever is still unsaved. */
export async function writeRecords(changes: readonly Change[] = [], tidy?: readonly Bucket[]): Promise<void> {
  if (isElsewhere()) return;
  try {
    const found = await storeChanges(changes, tidy);
    const { setAside, writeFailed } = useStorageStatus.getState();
    if (found > 0 || writeFailed)
      useStorageStatus.setState({ setAside: setAside + found, writeFailed: false });
  } catch (error) {
    logFailure(error);
    useStorageStatus.setState({ writeFailed: true });
  }
}

/** Shows an action's changes at once, and stores them together with any badge that they earn. */
export function commit(changesFor: (records: Records, now: number) => Change[]): void {
  const now = Date.now();
  const changes = changesFor(useRecords.getState(), now);
  const changed = applyChanges(useRecords.getState(), changes);
  const badges = newBadges(changed, now);
  useRecords.setState(applyChanges(changed, badges));
  // A word saved this instant must already count as due.
  useClock.setState({ now });
  void writeRecords([...changes, ...badges]);
}

function withRows(records: Records, stored: readonly StoredBucket[]): Records {
  const damaged = stored.filter(({ unreadable }) => unreadable.length > 0).map(({ bucket }) => bucket);
  if (damaged.length > 0) void writeRecords([], damaged);
  return applyChanges(
    records,
    stored.flatMap(({ rows }) => rows),
  );
}

function stopLoading(error: unknown): void {
  logFailure(error);
  useStorageStatus.setState({ phase: error instanceof NewerFormatError ? "newer" : "unreadable" });
}

/** Reads what the first screen needs. Old months stay on disk, since the totals stand for them. */
export async function loadRecords(): Promise<void> {
  if (isElsewhere()) useStorageStatus.setState({ phase: "loading" });
  claimRecords(giveWayToOtherTab);
  try {
    const { buckets, setAside, restoreUndone } = await openStorage();
    useStorageStatus.setState({ setAside, restoreUndone });
    const inTables = (tables: readonly string[]): Bucket[] =>
      buckets.filter((bucket) => tables.includes(tableOf(bucket)));
    const history = inTables(HISTORY_TABLES);
    const recent = HISTORY_TABLES.flatMap((table) => [
      ...RECENT_DAYS.map((days) => monthBucket(table, addDays(Date.now(), days))),
      // The last write, which may have been torn, could be months old.
      ...inTables([table]).sort().slice(-1),
    ]);
    wordBuckets = inTables(WORD_TABLES);
    wordsLoading = undefined;

    const needed = inTables(TABLES).filter(
      (bucket) => !wordBuckets.includes(bucket) && (!history.includes(bucket) || recent.includes(bucket)),
    );
    const records = withRows(NO_RECORDS, await readBuckets(needed));

    const repairs: Change[] = [];
    if (buckets.length > 0 && !records.profile.has(SINGLE_ROW)) {
      repairs.push({ table: "profile", key: SINGLE_ROW, row: { ...profileOf(records), onboarded: true } });
    }
    if (!totalsAgree(records, history, recent)) {
      repairs.push({
        table: "totals",
        key: SINGLE_ROW,
        row: { ...totalsOf(records), ...totalsFromHistory(withRows(NO_RECORDS, await readBuckets(history))) },
      });
    }
    if (isElsewhere()) return;
    useRecords.setState(applyChanges(records, repairs));
    useStorageStatus.setState({ phase: "ready", wordsLoaded: false });
    await writeRecords(repairs);
  } catch (error) {
    stopLoading(error);
  }
}

async function readWords(): Promise<void> {
  const stored: StoredBucket[] = [];
  for (let at = 0; at < wordBuckets.length; at += WORD_BUCKETS_AT_ONCE) {
    // A break between batches lets taps through.
    await new Promise((resolve) => setTimeout(resolve));
    stored.push(...(await readBuckets(wordBuckets.slice(at, at + WORD_BUCKETS_AT_ONCE))));
  }
  useRecords.setState((records) => withRows(records, stored));
  useStorageStatus.setState({ wordsLoaded: true });
}

/** Starts loading the saved words if need be, and says whether they are in. */
export async function loadWords(): Promise<boolean> {
  await (wordsLoading ??= readWords().catch(stopLoading));
  return useStorageStatus.getState().wordsLoaded;
}

/** The records with all their history, and with whatever a full disk has kept from being stored. */
export async function wholeRecords(): Promise<Records> {
  if (!(await loadWords())) throw new Error("The saved words could not be read");
  const { buckets } = await openStorage();
  const history = buckets.filter((bucket) => HISTORY_TABLES.some((table) => table === tableOf(bucket)));
  const { attempts, sessions } = withRows(NO_RECORDS, await readBuckets(history));
  const shown = useRecords.getState();
  return {
    ...shown,
    attempts: new Map([...attempts, ...shown.attempts]),
    sessions: new Map([...sessions, ...shown.sessions]),
  };
}

/** Replaces every record, or throws and leaves them as they were. */
export async function replaceRecords(rows: readonly Change[]): Promise<void> {
  await loadWords();
  try {
    await replaceStored(rows);
  } catch (error) {
    // Opening the storage undoes the half-made swap.
    await openStorage().catch(stopLoading);
    throw error;
  }
  await loadRecords();
  await loadWords();
}

export async function resetRecords(): Promise<void> {
  await loadWords();
  await eraseRecords();
  useRecords.setState(NO_RECORDS);
  useStorageStatus.setState({ setAside: 0, writeFailed: false });
}
