import * as Notifications from "expo-notifications";
import type { Reminder, ReminderOutcome } from "@/lib/rules/reminder";

const REMINDER_ID = "daily-reminder";

export function cancelReminder(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
}

/** Replaces any earlier reminder. This is the only place that asks for permission. */
export async function scheduleReminder({ time, title, body }: Reminder): Promise<ReminderOutcome> {
  await cancelReminder();
  // Android shows no permission prompt until a channel exists; iOS ignores this call.
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: title,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  if (!(await Notifications.requestPermissionsAsync()).granted) return "denied";

  const [hour = 0, minute = 0] = time.split(":").map(Number);
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title, body },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: REMINDER_ID },
  });
  return "set";
}
