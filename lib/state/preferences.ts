import type { GoalName } from "@/lib/rules/form-input";
import { SINGLE_ROW, planOf, profileOf, type Profile } from "@/lib/rules/records";
import { logFailure } from "@/lib/services/log";
import { commit, resetRecords } from "./records";
import { clearReminder } from "./reminder";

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

export function saveGoals(goals: Goals): void {
  commit((records, now) => [
    { table: "plan", key: SINGLE_ROW, row: { ...planOf(records), ...goals, updatedAt: now } },
  ]);
}

export async function resetEverything(): Promise<void> {
  await resetRecords();
  await clearReminder().catch(logFailure);
}
