import * as Notifications from "expo-notifications";
import type { ReminderPermission, ReminderWording } from "@/lib/rules/reminder";

const REMINDER_ID = "daily-reminder";
// Android shows no banner for a notification without sound.
const SHOWN = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };

// iOS ignores this call.
async function nameChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** The only place that asks for permission. It waits for as long as the prompt is unanswered. */
export async function askToRemind({ title }: ReminderWording): Promise<ReminderPermission> {
  // Android shows no permission prompt until a channel exists.
  await nameChannel(title);
  return (await Notifications.requestPermissionsAsync()).granted ? "granted" : "denied";
}

/** Replaces any earlier reminder. `time` is HH:MM. */
export async function scheduleReminder(time: string, { title, body }: ReminderWording): Promise<void> {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(SHOWN) });
  await nameChannel(title);
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title, body },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: REMINDER_ID },
  });
}

export function cancelReminder(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
}
