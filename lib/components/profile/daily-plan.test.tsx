import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { planOf } from "@/lib/rules/records";
import { resetEverything, updateProfile } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { onboarded } from "@/testing/learner";
import { renderApp, reopenApp, wait } from "@/testing/render-app";

const notifications = jest.mocked(Notifications);
const plan = () => planOf(useRecords.getState());
const note = () => screen.getByTestId("plan-note");
const scheduled = () => notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

async function save(time: string) {
  fireEvent.changeText(screen.getByTestId("minutesGoal"), "45");
  fireEvent.changeText(screen.getByTestId("reminderTime"), time);
  fireEvent.press(screen.getByTestId("plan-save"));
  await wait(100);
}

function hangPrompt() {
  let answer: (permission: never) => void;
  notifications.requestPermissionsAsync.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return async () => {
    answer({ granted: true } as never);
    await wait(100);
  };
}

beforeEach(async () => {
  await renderApp("/", [onboarded()]);
  act(() => router.push("/plan"));
});

test("permission is not asked for without a time", async () => {
  await save("");
  expect(note()).toHaveTextContent(/Plan saved\.$/);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("with permission the reminder is set, after its channel, and emptying the time cancels it", async () => {
  await save("8:05");
  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
  expect(scheduled()).toMatchObject([
    { identifier: "daily-reminder", trigger: { type: "daily", hour: 8, minute: 5 } },
  ]);
  expect(note()).toHaveTextContent(/each day at 08:05/);

  await save("");
  expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["daily-reminder"]]);
  expect(plan().reminderTime).toBeUndefined();
});

test("the reminder shows while the app is open, after a restart too, and follows the language", async () => {
  await save("20:30");
  screen.unmount();
  jest.clearAllMocks();
  await reopenApp("/");
  const [handler] = notifications.setNotificationHandler.mock.calls[0]!;
  expect(await handler!.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });

  act(() => updateProfile({ language: "tr" }));
  await wait(100);
  expect(scheduled().at(-1)).toMatchObject({ content: { title: "Okuma zamanı" }, trigger: { hour: 20 } });
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("when permission is refused, the plan is saved without a reminder", async () => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false } as never);
  await save("20:30");
  expect(note()).toHaveTextContent(/without a reminder/);
  expect([scheduled(), plan().minutesGoal, plan().reminderTime]).toEqual([[], 45, undefined]);
});

test("a hanging prompt holds up neither the goals nor leaving, and a late yes still counts", async () => {
  const allow = hangPrompt();
  await save("20:30");
  expect(plan().minutesGoal).toBe(45);
  act(() => router.back());
  expect(screen).toHavePathname("/");
  await allow();
  expect(plan().reminderTime).toBe("20:30");
});

test.each([
  ["the time was emptied", () => save("")],
  ["a reset", () => act(resetEverything)],
])("a yes that comes after %s sets nothing", async (_, changeMind) => {
  const allow = hangPrompt();
  await save("20:30");
  await changeMind();
  await allow();
  expect([scheduled(), plan().reminderTime]).toEqual([[], undefined]);
});

test("after a failure the time is still there, and saving again sets it", async () => {
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("No alarm service"));
  await save("20:30");
  expect(note()).toHaveTextContent(/Save again to retry/);
  fireEvent.press(screen.getByTestId("plan-save"));
  await wait(100);
  expect(plan().reminderTime).toBe("20:30");
});
