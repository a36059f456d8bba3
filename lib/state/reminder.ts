import { planOf, SINGLE_ROW } from "@/lib/rules/records";
import type { ReminderWording } from "@/lib/rules/reminder";
import { logFailure } from "@/lib/services/log";
import { askToRemind, cancelReminder, scheduleReminder } from "@/lib/services/reminders";
import { commit, useRecords } from "./records";

export type ReminderOutcome = "set" | "none" | "denied" | "unsupported" | "failed";

/** A permission prompt can be answered long after the learner has chosen something else. */
let latestRequest = 0;

function storeTime(reminderTime?: string): void {
  if (planOf(useRecords.getState()).reminderTime === reminderTime) return;
  commit((records) => [{ table: "plan", key: SINGLE_ROW, row: { ...planOf(records), reminderTime } }]);
}

export async function clearReminder(): Promise<void> {
  latestRequest += 1;
  await cancelReminder();
  storeTime(undefined);
}

/** With no time, cancels it. A failure leaves the earlier reminder, and an overtaken request has no outcome. */
export async function setReminder(
  time: string | undefined,
  wording: ReminderWording,
): Promise<ReminderOutcome | undefined> {
  const request = (latestRequest += 1);
  try {
    const permission = time ? await askToRemind(wording) : "none";
    if (request !== latestRequest) return undefined;
    if (permission !== "granted") return await clearReminder().then(() => permission);
    if (time) await scheduleReminder(time, wording);
    storeTime(time);
    return "set";
  } catch (error) {
    logFailure(error);
    return "failed";
  }
}

/** The system keeps the text that a reminder was scheduled with, so this runs at launch and for a new language. */
export function rewordReminder(wording: ReminderWording): void {
  const { reminderTime } = planOf(useRecords.getState());
  if (reminderTime) scheduleReminder(reminderTime, wording).catch(logFailure);
}
