import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { useRecords } from "@/lib/state/records";
import { onboarded, savedWords } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { renderApp, touch, wait } from "@/testing/render-app";
import { acceptTap } from "./tap-guard";

const { body } = articleAt("B1", 1);
const control = (testID: string) => screen.getByTestId(testID);
const boxes = () => [...useRecords.getState().words.values()].map(({ box }) => box);
const tapAt = (timestamp: number, pageX = 5) => ({ nativeEvent: { pageX, pageY: 5, timestamp } });

// The last tap of one test must not count as the first half of the next one's.
beforeEach(() => void acceptTap("corner", tapAt(0)));

test("quick taps on a control that stays put all count, and so does one on its neighbour", () => {
  expect([1000, 1100, 1200].map((time) => acceptTap("next", tapAt(time)))).toEqual([true, true, true]);
  expect(acceptTap("previous", tapAt(1300, 53))).toBe(true);
});

test.each([100, 300])("a second touch %i ms after Show the meaning grades nothing", async (gap) => {
  await renderApp("/flashcards", [onboarded(), ...savedWords(body, 1, { box: 5 })]);
  touch(control("card-flip"));
  await wait(gap);
  touch(control("card-missed"), 190, 705);
  expect(boxes()).toEqual([5]);

  await wait(500);
  touch(control("card-missed"));
  expect(boxes()).toEqual([1]);
});

test("a screen reader's press is never held back", async () => {
  await renderApp("/flashcards", [onboarded(), ...savedWords(body, 1)]);
  touch(control("card-flip"));
  fireEvent.press(control("card-knew"));
  expect(boxes()).toEqual([2]);
});

test("a double tap pushes a screen once", async () => {
  await renderApp("/profile", [onboarded()]);
  const link = control("open-settings");
  touch(link);
  await wait(150);
  touch(link);
  await wait(150);
  expect(screen).toHavePathname("/settings");
  act(() => router.back());
  expect(screen).toHavePathname("/profile");
});

test("a tap just after time runs out leaves the lesson open", async () => {
  await renderApp("/challenge", [onboarded(), ...savedWords(body, 10)]);
  touch(control("challenge-start"));
  await wait(0);
  await wait(14_900);
  await wait(300);
  touch(control("challenge-next"));
  expect(control("challenge-progress")).toHaveTextContent("1/10");

  await wait(600);
  touch(control("challenge-next"));
  expect(control("challenge-progress")).toHaveTextContent("2/10");
});
