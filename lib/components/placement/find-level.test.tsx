import { fireEvent, screen } from "expo-router/testing-library";
import { profileOf } from "@/lib/rules/records";
import { useRecords } from "@/lib/state/records";
import { ARTICLES, bodyOf } from "@/testing/library";
import { renderApp, wait } from "@/testing/render-app";

async function press(testId: string) {
  fireEvent.press(screen.getByTestId(testId));
  await wait(100);
}

test("a new YÖKDİL learner chooses a field and finds a level, offline, and no statistic moves", async () => {
  const items = ARTICLES.flatMap(({ id }) => [...bodyOf(id).questions, ...bodyOf(id).drills]);
  await renderApp("/");
  const { totals, attempts } = useRecords.getState();
  await press("onboarding-exam-YÖKDİL");
  await press("onboarding-field-saglik");
  await press("onboarding-next");
  await press("find-level");
  while (screen.queryByTestId("placement-prompt")) {
    const asked = screen.getByTestId("placement-prompt").props.children;
    await press(`placement-option-${items.find(({ prompt }) => prompt === asked)!.correctIndex}`);
  }
  expect(screen.getByTestId("placement-level")).toHaveTextContent("C2");
  await press("placement-accept");
  expect(screen.getByTestId("onboarding-level-C2")).toBeChecked();
  await press("onboarding-next");
  await press("onboarding-next");
  expect(profileOf(useRecords.getState())).toMatchObject({
    exam: "YÖKDİL",
    field: "saglik",
    level: "C2",
    onboarded: true,
  });
  expect(useRecords.getState()).toMatchObject({ totals, attempts });
});
