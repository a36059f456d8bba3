import type * as Network from "expo-network";
import { fireEvent, screen } from "expo-router/testing-library";
import { useDownloads } from "@/lib/state/downloads";
import { onboarded, subscribed } from "@/testing/learner";
import { articleAt, ARTICLES } from "@/testing/library";
import { renderApp, wait } from "@/testing/render-app";

const { article, body } = articleAt("B1", 1);
const listedIds = () =>
  screen.queryAllByTestId(/^article-row-/).map(({ props }) => props.testID.replace("article-row-", ""));

async function press(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await wait(300);
  }
}

afterEach(() => jest.restoreAllMocks());

test("a first launch in airplane mode lists the free articles, searches them and reads one", async () => {
  jest
    .spyOn(jest.requireMock<typeof Network>("expo-network"), "getNetworkStateAsync")
    .mockResolvedValue({ isConnected: false });
  await renderApp("/");
  await press("onboarding-next", "onboarding-level-B1", "onboarding-next", "onboarding-next", "tab-library");
  expect(screen.getByTestId("offline-banner")).toBeTruthy();
  expect(listedIds()).toEqual(
    ARTICLES.filter(({ level, isPremium }) => level === "B1" && !isPremium).map(({ id }) => id),
  );

  fireEvent.changeText(screen.getByTestId("search"), "monuments");
  await wait(300);
  expect(listedIds()).toEqual([article.id]);
  await press(`article-row-${article.id}`, "sentence-2");
  expect(screen.getByTestId("sentence-meaning")).toHaveTextContent(body.sentences[2]!.tr);
});

test("Retry asks again only for the download that failed", async () => {
  const { id } = articleAt("B1", 4).article;
  await renderApp("/library", [onboarded({ level: "B1" }), subscribed()]);
  await wait(1000);
  await press(`download-${id}`);
  jest.mocked(fetch).mockClear();
  fireEvent.press(screen.getByText("Retry"));
  await wait(300);
  expect(jest.mocked(fetch).mock.calls.map(([url]) => url)).toEqual([
    expect.stringContaining(`/articles/${id}/bundle`),
  ]);
  expect([...useDownloads.getState().states]).toEqual([[id, "failed"]]);
});
