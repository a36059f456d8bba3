import * as Haptics from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import * as wording from "@/lib/rules/challenge/wrong-options";
import { totalsOf } from "@/lib/rules/records";
import { useDevice } from "@/lib/state/device";
import { useRecords } from "@/lib/state/records";
import { onboarded, savedWords } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { renderApp, wait } from "@/testing/render-app";

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Error: "error" },
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const { body } = articleAt("B1", 1);
const press = (testID: string) => fireEvent.press(screen.getByTestId(testID));
const attempts = () => [...useRecords.getState().attempts.values()];

function rightTile() {
  const prompt = screen.getByTestId("challenge-prompt").props.children;
  const word = body.keyWords.find(({ lemma, tr }) => prompt === lemma || prompt === tr)!;
  return screen.getByText(prompt === word.lemma ? word.tr : word.lemma);
}

beforeEach(async () => {
  await renderApp("/challenge", [onboarded(), ...savedWords(body, 10)]);
  press("challenge-start");
});
afterEach(() => jest.restoreAllMocks());

test("a press at 14.8 s held past the time-out is scored once, and the next question has its full 15 s", async () => {
  const tile = rightTile();
  await wait(14_800);
  fireEvent(tile, "pressIn");
  await wait(500);
  fireEvent.press(tile);
  await wait(2000);
  expect(screen.getByText("Time ran out.")).toBeOnTheScreen();
  expect(attempts()).toMatchObject([{ correct: 0, total: 1 }]);

  press("challenge-next");
  await wait(14_900);
  expect(screen.queryByText("Time ran out.")).toBeNull();
  await wait(300);
  expect(screen.getByText("Time ran out.")).toBeOnTheScreen();
});

test("two taps in one frame are one answer, felt and announced", async () => {
  const tile = rightTile();
  act(() => {
    fireEvent.press(tile);
    press("challenge-option-0");
  });
  await wait(1000);
  expect(attempts()).toMatchObject([{ correct: 1, total: 1 }]);
  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([["success"]]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Right");
  expect(screen.getByTestId("challenge-progress")).toHaveTextContent("2/10");
});

test("five minutes away hides the question, stops its clock and adds no study time", async () => {
  await wait(5000);
  act(() => useDevice.setState({ foreground: false }));
  expect(screen.queryByTestId("challenge-prompt")).toBeNull();
  await wait(300_000);
  act(() => useDevice.setState({ foreground: true }));
  await wait(100);
  expect(screen.getByTestId("challenge-seconds")).toHaveTextContent("10");
  expect(totalsOf(useRecords.getState()).seconds).toBe(5);
});

test("the countdown does not render the board", async () => {
  await wait(500);
  const drawn = jest.spyOn(wording, "promptText");
  await wait(13_500);
  expect(screen.getByTestId("challenge-seconds")).toHaveTextContent("1");
  expect(drawn).not.toHaveBeenCalled();
  fireEvent.press(rightTile());
  expect(drawn).toHaveBeenCalled();
});
