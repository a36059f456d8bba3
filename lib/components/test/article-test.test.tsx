import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import type { ArticleBody } from "@/lib/rules/content";
import { keepBody } from "@/lib/state/article-texts";
import { useCatalogue } from "@/lib/state/catalogue";
import { useRecords } from "@/lib/state/records";
import { onboarded, subscribed } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { renderApp, reopenApp, touch, wait } from "@/testing/render-app";

const free = articleAt("B1", 1);
const paid = articleAt("B2", 4);
const path = ({ body }: { body: ArticleBody }) => `/article/${body.id}` as const;
const control = (testID: string) => screen.getByTestId(testID);

async function press(testID: string) {
  fireEvent.press(control(testID));
  await wait(50);
}

async function go(href: string) {
  act(() => router.push(href));
  await wait(200);
}

async function restart(href: string) {
  await wait(50);
  screen.unmount();
  await reopenApp(href);
  await wait(200);
}

function answer({ questions }: ArticleBody, wrong = 0) {
  for (const [at, { correctIndex }] of questions.entries())
    fireEvent.press(control(`question-${at}-option-${(correctIndex + Number(at < wrong)) % 4}`));
}

/** Opens the paid article, whose first question may have been rewritten. */
async function openPaid(firstQuestion = {}) {
  const [first, ...rest] = paid.body.questions;
  const body = { ...paid.body, questions: [{ ...first!, ...firstQuestion }, ...rest] };
  await act(() => keepBody(paid.article, { body, json: JSON.stringify(body) }));
  await go(path(paid));
  await go(`${path(paid)}/test`);
}

async function lapse() {
  jest.setSystemTime(Date.now() + 2 * 86_400_000);
  await wait(21_000);
}

test("answers survive reading the passage and a restart, and the result can be opened again", async () => {
  await renderApp(`${path(free)}/test`, [onboarded()]);
  answer(free.body, 1);
  await press("toggle-passage");
  expect(control("test-passage")).toHaveTextContent(free.body.sentences.at(-1)!.en, { exact: false });

  await restart(`${path(free)}/test`);
  touch(control("test-submit"));
  await wait(200);
  touch(control("test-done"));
  const score = control("test-score").props.children;
  expect(useRecords.getState().attempts.size).toBe(1);

  await restart(`${path(free)}/test`);
  await press("test-last-result");
  expect(control("test-score")).toHaveTextContent(score);
  await press("test-retake");
  expect(control("test-submit")).toBeDisabled();
});

test("an answer is not applied to a question that has changed", async () => {
  await renderApp("/", [onboarded(), subscribed()]);
  await openPaid();
  answer(paid.body);
  await restart("/");
  await openPaid({ options: [...paid.body.questions[0]!.options].reverse() });
  const total = paid.body.questions.length;
  expect(screen.getByText(`${total - 1} of ${total} answered`)).toBeTruthy();
});

test("the result gives each option's Turkish, and the note of the chosen one alone", async () => {
  await renderApp("/", [onboarded(), subscribed()]);
  const optionNotes = ["", "not 1", "not 2", "not 3"];
  await openPaid({
    correctIndex: 0,
    promptTr: "Soru?",
    optionsTr: ["sıfır", "bir", "iki", "üç"],
    optionNotes,
  });
  answer(paid.body);
  await press("question-0-option-2");
  await press("test-submit");
  expect(control("explanation-0")).toHaveTextContent(/Soru\?.*sıfır.*bir.*iki.*üç/);
  expect(within(control("explanation-0")).getByTestId("option-note")).toHaveTextContent("not 2");
});

test("an earlier result shows its own badges", async () => {
  await renderApp(`${path(free)}/test`, [onboarded()]);
  answer(free.body, 1);
  await press("test-submit");
  const later = articleAt("B1", 2);
  await go(`${path(later)}/test`);
  answer(later.body);
  await press("test-submit");
  expect(screen.getByText(/Full marks/)).toBeTruthy();
  await press("back");
  expect(screen.getByText(/First article/)).toBeTruthy();
  expect(screen.queryByText(/Full marks/)).toBeNull();
});

test("an open test can be finished after its article is withdrawn", async () => {
  await renderApp(`${path(free)}/test`, [onboarded()]);
  answer(free.body);
  act(() => useCatalogue.setState(({ catalogue }) => ({ catalogue: { ...catalogue, articles: [] } })));
  await press("test-submit");
  expect(control("test-score")).toHaveTextContent("100%");
});

test("an open test can be finished after a lapse, and Paywall then says so once", async () => {
  await renderApp("/", [onboarded(), subscribed()]);
  await openPaid();
  answer(paid.body);
  await lapse();
  await press("test-submit");
  expect(control("test-score")).toHaveTextContent("100%");

  await press("back");
  expect(control("paywall-lapsed")).toBeTruthy();
  await press("back");
  await go(`${path(paid)}/test`);
  expect(screen).toHavePathname("/paywall");
  expect(screen.queryByTestId("paywall-lapsed")).toBeNull();
});

test("going back through an article's screens after a lapse meets one Paywall", async () => {
  await renderApp("/", [onboarded(), subscribed()]);
  await openPaid();
  await press("back");
  await go(`${path(paid)}/words`);
  await lapse();
  expect(screen).toHavePathname("/paywall");
  await press("back");
  expect(screen.getByText(/needs Premium\. Your progress/)).toBeTruthy();
});
