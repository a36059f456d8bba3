import * as Notifications from "expo-notifications";
import { planOf } from "@/lib/rules/records";
import { savePlan } from "./preferences";
import { useRecords } from "./records";

const notifications = jest.mocked(Notifications);
const reminder = (time: string) => ({ time, title: "Read", body: "Now" });
const plan = () => planOf(useRecords.getState());

test("permission is not asked for without a time, and any reminder is cancelled", async () => {
  expect(await savePlan({ reviewGoal: 10 })).toBe("none");
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("daily-reminder");
});

test("a time makes the channel, then asks, then replaces the daily reminder", async () => {
  expect(await savePlan({}, reminder("08:05"))).toBe("set");
  const steps = [
    notifications.cancelScheduledNotificationAsync,
    notifications.setNotificationChannelAsync,
    notifications.requestPermissionsAsync,
    notifications.scheduleNotificationAsync,
  ];
  const order = steps.map((step) => step.mock.invocationCallOrder[0]!);
  expect(order).toEqual([...order].sort((a, b) => a - b));
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: "daily-reminder", trigger: { type: "daily", hour: 8, minute: 5 } }],
  ]);
  expect(plan().reminderTime).toBe("08:05");
});

test("when permission is denied, the plan is saved without a reminder", async () => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false } as never);
  expect(await savePlan({ minutesGoal: 45 }, reminder("20:30"))).toBe("denied");
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(plan()).toMatchObject({ minutesGoal: 45, reminderTime: undefined });
});
