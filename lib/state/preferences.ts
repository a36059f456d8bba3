import type { GoalName } from "@/lib/rules/form-input";
import { SINGLE_ROW, planOf, profileOf, type Profile } from "@/lib/rules/records";
import type { Reminder, ReminderOutcome } from "@/lib/rules/reminder";
import { logFailure } from "@/lib/services/log";
import { cancelReminder, scheduleReminder } from "@/lib/services/reminders";
import { commit, resetRecords } from "./records";

export type Goals = Partial<Record<GoalName, number>>;

export function updateProfile(update: Partial<Profile>): void {
  commit((records) => [{ table: "profile", key: SINGLE_ROW, row: { ...profileOf(records), ...update } }]);
}

export function finishOnboarding(choices: Pick<Profile, "exam" | "level">, goals: Goals): void {
  commit((records, now) => [
    { table: "profile", key: SINGLE_ROW, row: { ...profileOf(records), ...choices, onboarded: true } },
    { table: "plan", key: SINGLE_ROW, row: { ...planOf(records), ...goals, updatedAt: now } },
  ]);
}

export type PlanOutcome = ReminderOutcome | "none" | "failed";

/** The goals are saved whatever becomes of the reminder. */
export async function savePlan(goals: Goals, reminder?: Reminder): Promise<PlanOutcome> {
  const outcome = await (
    reminder ? scheduleReminder(reminder) : cancelReminder().then(() => "none" as const)
  ).catch((error: unknown) => {
    logFailure(error);
    return "failed" as const;
  });
  const reminderTime = outcome === "set" ? reminder?.time : undefined;
  commit((records, now) => [
    { table: "plan", key: SINGLE_ROW, row: { ...planOf(records), ...goals, reminderTime, updatedAt: now } },
  ]);
  return outcome;
}

export async function resetEverything(): Promise<void> {
  await resetRecords();
  await cancelReminder().catch(logFailure);
}
