import type { ReminderPermission } from "@/lib/rules/reminder";

// A page can't wake itself at a set time, so the web has no reminder to set or cancel.

export function cancelReminder(): Promise<void> {
  return Promise.resolve();
}

export function scheduleReminder(): Promise<void> {
  return Promise.resolve();
}

export function askToRemind(): Promise<ReminderPermission> {
  return Promise.resolve("unsupported");
}
