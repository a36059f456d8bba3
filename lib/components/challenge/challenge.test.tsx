import * as Haptics from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, AppState, type AppStateStatus } from "react-native";
import { totalsOf } from "@/lib/rules/records";
import { useRecords } from "@/lib/state/records";
import { onboarded, savedWords } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { renderApp, wait } from "@/testing/render-app";
import * as board from "./board";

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
  await wait(0);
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

function becomes(state: AppStateStatus) {
  const listeners = jest.mocked(AppState).addEventListener.mock.calls.filter(([event]) => event === "change");
  act(() => listeners.forEach(([, listener]) => listener(state)));
}

// iOS goes inactive, not to the background, for a call or the app switcher.
test.each(["background", "inactive"] as const)(
  "five minutes %s hides the question, stops its clock and adds no study time",
  async (state) => {
    await wait(5000);
    becomes(state);
    expect(screen.queryByTestId("challenge-prompt")).toBeNull();
    await wait(300_000);
    becomes("active");
    await wait(100);
    expect(screen.getByTestId("challenge-seconds")).toHaveTextContent("10");
    expect(totalsOf(useRecords.getState()).seconds).toBe(5);
    expect(attempts()).toEqual([]);
    await wait(10_000);
    expect(screen.getByText("Time ran out.")).toBeOnTheScreen();
  },
);

test("an answer given just before leaving the app is kept, and the next question waits", async () => {
  fireEvent.press(rightTile());
  becomes("background");
  expect(attempts()).toMatchObject([{ correct: 1, total: 1 }]);
  await wait(60_000);
  expect(screen.getByTestId("challenge-progress")).toHaveTextContent("1/10");
  becomes("active");
  await wait(1000);
  expect(screen.getByTestId("challenge-progress")).toHaveTextContent("2/10");
  expect(screen.getByTestId("challenge-seconds")).toHaveTextContent("15");
});

test("a miss announces the right answer", async () => {
  const answer = rightTile().props.children;
  await wait(15_500);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`The answer is: ${answer}`);
});

test("the countdown does not render the board", async () => {
  await wait(500);
  const drawn = jest.spyOn(board, "Board");
  await wait(13_500);
  expect(screen.getByTestId("challenge-seconds")).toHaveTextContent("1");
  expect(drawn).not.toHaveBeenCalled();
  fireEvent.press(rightTile());
  expect(drawn).toHaveBeenCalled();
});
