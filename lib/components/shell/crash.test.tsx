import { fireEvent, screen } from "expo-router/testing-library";
import { logText } from "@/lib/services/log";
import { onboarded } from "@/testing/learner";
import { renderApp, wait } from "@/testing/render-app";

jest.mock("../profile/profile", () => ({
  ProfileOverview: function brokenProfile() {
    throw new Error("Out of order");
  },
}));

test("a crash stays on its screen, and the log has its stack", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await renderApp("/profile", [onboarded()]);
  expect(screen.getByTestId("crash")).toBeTruthy();
  expect(logText()).toMatch(/Out of order\s+at brokenProfile/);
  fireEvent.press(screen.getByTestId("tab-home"));
  await wait(100);
  expect(screen.getByTestId("home")).toBeTruthy();
});
