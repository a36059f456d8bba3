import { decodeBackup, encodeBackup, MAX_BACKUP_MB, type Backup, type BackupFault } from "@/lib/rules/backup";
import { dayOf } from "@/lib/rules/days";
import type { Change } from "@/lib/rules/records";
import { offerFile, pickFile } from "@/lib/services/backup-file";
import { replaceRecords, useRecords, wholeRecords } from "./records";

export async function saveBackup(): Promise<void> {
  const now = Date.now();
  await offerFile(`reading-practice-${dayOf(now)}.json`, encodeBackup(await wholeRecords(), now));
}

/** Reads the file that the learner picks, if any, and changes nothing. */
export async function openBackup(): Promise<Backup | BackupFault | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  return file.size > MAX_BACKUP_MB * 2 ** 20 ? "oversized" : decodeBackup(await file.text());
}

/** This device's Premium stays as it is. */
export async function restoreBackup({ rows }: Backup): Promise<void> {
  const premium = [...useRecords.getState().entitlement].map(([key, row]): Change => ({
    table: "entitlement",
    key,
    row,
  }));
  await replaceRecords([...rows, ...premium]);
}
