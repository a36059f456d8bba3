import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler, Modal } from "react-native";
import { onboarded } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { press } from "@/testing/reader";
import { renderApp, wait } from "@/testing/render-app";

const url = `/article/${articleAt("B1", 1).article.id}`;

/** Opens a screen over Home, and gives Android's Back: the newest listener is asked first, until one takes it. */
async function openOverHome(path: string) {
  const listeners: (() => boolean | null | undefined)[] = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
    const listener = () => handler(undefined as never);
    listeners.unshift(listener);
    return { remove: () => void listeners.splice(listeners.indexOf(listener), 1) };
  });
  await renderApp("/", [onboarded()]);
  act(() => router.push(path));
  await wait(200);
  return async () => {
    act(() => void listeners.some((listener) => listener()));
    await wait(200);
  };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["the meaning", "sentence-2", "sentence-meaning"],
  ["the reading options", "reading-options", "mode-try"],
])("Back closes %s before it leaves the article", async (_, opener, content) => {
  const back = await openOverHome(url);
  press(opener);
  expect(screen.getByTestId(content)).toBeOnTheScreen();
  await back();
  expect(screen.queryByTestId(content)).toBeNull();
  expect(screen).toHavePathname(url);
  await back();
  expect(screen).toHavePathname("/");
});

test("a sheet left open under another screen does not take that screen's Back", async () => {
  const back = await openOverHome(url);
  press("sentence-2");
  press("open-key-words");
  await wait(200);
  await back();
  expect(screen).toHavePathname(url);
  expect(screen.getByTestId("sentence-meaning")).toBeOnTheScreen();
});

test("Back asks before it drops an edit, and Back on the question stays", async () => {
  const back = await openOverHome("/plan");
  fireEvent.changeText(screen.getByDisplayValue("20"), "45");
  await wait(200);
  await back();
  // Android gives Back to an open dialog, not to the listeners.
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(screen.queryByTestId("leave")).toBeNull();
  expect(screen.getByDisplayValue("45")).toBeOnTheScreen();
  await back();
  press("leave");
  await wait(200);
  expect(screen).toHavePathname("/");
});
