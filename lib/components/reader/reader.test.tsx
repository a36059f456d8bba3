import { act, fireEvent, render, screen, within } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import type { Sentence } from "@/lib/rules/content";
import * as pageWords from "@/lib/rules/page-words";
import { piecesText } from "@/lib/rules/sentence-layout";
import { createReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { addSenses } from "@/lib/state/study-actions";
import { PALETTES } from "@/lib/theme/palette";
import { onboarded } from "@/testing/learner";
import { articleAt, ARTICLES, bodyOf, SENSES } from "@/testing/library";
import { press } from "@/testing/reader";
import { renderApp, wait } from "@/testing/render-app";
import { PageSentence } from "./page-sentence";
import { SheetContents } from "./sheet-body";

const open = articleAt("B1", 1);
const { sentences, keyWords } = open.body;
const url = `/article/${open.article.id}`;
const { light: palette } = PALETTES;
const hunters = sentences[2]!;

const onPage = ({ index }: Sentence, text: string) =>
  within(screen.getByTestId(`sentence-${index}`)).getAllByText(new RegExp(`^${text}\\b`))[0]!;
const tapWord = (sentence: Sentence, text: string) => fireEvent.press(onPage(sentence, text));
const wordOf = (sentence: Sentence, text: string) =>
  pageWords
    .pageWordsOf(open.body)(sentence)
    .find(({ spans }) => sentence.en.slice(...spans[0]!) === text)!;
const litTurkish = () =>
  screen
    .getAllByTestId(/^phrase-tr-/)
    .filter(({ props }) => props.style.backgroundColor === palette.lit)
    .map(({ children }) => children[0]);

afterEach(() => jest.restoreAllMocks());

test("a new learner onboards, opens an article and reads sentence 3's Turkish", async () => {
  await renderApp("/");
  for (let step = 0; step < 3; step += 1) press("onboarding-next");
  await wait(100);
  press(`recommended-${open.article.id}`);
  await wait(100);
  await wait(100);
  press("sentence-2");
  expect(screen.getByTestId("sentence-meaning")).toHaveTextContent(sentences[2]!.tr);
});

test("every sentence in the catalogue shows exactly its text and opens its own Turkish", () => {
  jest.useFakeTimers();
  for (const article of ARTICLES) {
    const body = bodyOf(article.id);
    const session = createReadingSession({ article, body });
    for (const sentence of body.sentences) {
      const page = render(<PageSentence session={session} sentence={sentence} size={19} whole={false} />);
      const shown = () => page.getByTestId(`sentence-${sentence.index}`);
      expect(shown()).toHaveTextContent(sentence.en, { normalizer: String });
      fireEvent.press(shown());
      expect(shown()).toHaveTextContent(sentence.en, { normalizer: String });
      page.unmount();
      const sheet = render(
        <SheetContents session={session} selection={session.view.getState().selection!} />,
      );
      expect(sheet.getByTestId("sentence-meaning")).toHaveTextContent(sentence.tr, { normalizer: String });
      sheet.unmount();
    }
  }
  jest.clearAllTimers();
});

test("one tap gives the sentence, lights the phrase on both sides, and saves the word with its sentence", async () => {
  await renderApp(url, [onboarded()]);
  tapWord(hunters, "food");
  expect(screen.getByTestId("sentence-meaning")).toHaveTextContent(hunters.tr);
  expect(screen.getByTestId("word-meaning")).toHaveTextContent(/yiyecek/);
  expect(litTurkish()).toEqual(["yiyecek aramak zorunda olan"]);
  expect(onPage(hunters, "food")).toHaveStyle({ backgroundColor: palette.accent });
  expect(onPage(hunters, "who")).toHaveStyle({ backgroundColor: palette.lit });

  // No time passes, so Save can't be leaning on a later frame.
  tapWord(hunters, "projects");
  press("word-save");
  await wait(100);
  expect([...useRecords.getState().words.values()]).toMatchObject([
    {
      lemma: "project",
      box: 1,
      senses: [{ source: { sentenceId: hunters.id, en: hunters.en, tr: hunters.tr } }],
    },
  ]);
});

test("a Turkish phrase moves the light, and subject and verb keep their colours on both sides", async () => {
  await renderApp(url, [onboarded()]);
  tapWord(hunters, "food");
  fireEvent.press(screen.getByText("Her gün"));
  expect(litTurkish()).toEqual(["Her gün"]);
  expect(onPage(hunters, "every")).toHaveStyle({ backgroundColor: palette.lit });
  expect(screen.queryByTestId("word-save")).toBeNull();
  for (const subject of [onPage(hunters, "Hunters"), screen.getByText("avcılar")])
    expect(subject).toHaveStyle({ color: palette.subject });
  for (const verb of [onPage(hunters, "seemed"), screen.getByText("görünüyordu")])
    expect(verb).toHaveStyle({ color: palette.verb });
});

test("a key word opens its whole entry, and any other word's opens on request", async () => {
  await renderApp(url, [onboarded()]);
  const [word] = keyWords;
  press(`key-word-${word!.id}`);
  for (const text of [word!.example, word!.exampleTr!])
    expect(within(screen.getByTestId("word-entry")).getByText(text)).toBeOnTheScreen();

  tapWord(hunters, "food");
  expect(screen.queryByTestId("word-entry")).toBeNull();
  press("word-more");
  await wait(1000);
  const { synonymsEn } = SENSES.find(({ id }) => id === wordOf(hunters, "food").met!.senseId)!;
  expect(screen.getByText(synonymsEn!.join(", "))).toBeOnTheScreen();
});

test("a saved sense is marked in any inflection, and another sense of its lemma is not", async () => {
  await renderApp(url, [onboarded()]);
  const { met: project } = wordOf(hunters, "projects");
  const { met: food } = wordOf(hunters, "food");
  act(() => addSenses([project!, { ...food!, senseId: "food.n.other" }]));
  expect(onPage(hunters, "projects")).toHaveStyle({ textDecorationLine: "underline" });
  expect(onPage(hunters, "food")).not.toHaveStyle({ textDecorationLine: "underline" });
  tapWord(hunters, "food");
  expect(screen.getByTestId("word-save")).not.toHaveTextContent(/Saved/);
});

test("a name shows its phrase, and a word of an article without senses shows the dictionary's", async () => {
  jest.useFakeTimers();
  const body = {
    ...open.body,
    senses: [],
    sentences: sentences.map((sentence) => ({ ...sentence, words: [] })),
  };
  const session = createReadingSession({ ...open, body });
  async function tap(text: string) {
    const sentence = body.sentences.find(({ en }) => en.includes(text))!;
    const word = session.wordsIn(sentence).find(({ spans }) => piecesText(sentence.en, spans) === text);
    session.select(sentence, word);
    render(<SheetContents session={session} selection={session.view.getState().selection!} />);
    await wait(1000);
    expect(screen.getByTestId("phrase-pair")).toHaveTextContent(text, { exact: false });
  }
  await tap("projects");
  expect(within(screen.getByTestId("possible-senses")).getAllByTestId("save-project")).not.toEqual([]);
  for (const text of ["Şanlıurfa", "1995"]) {
    await tap(text);
    expect(screen.queryByTestId("possible-senses")).toBeNull();
  }
  jest.clearAllTimers();
});

test("the next sentence brings its own note and closes Copy in the same frame", async () => {
  await renderApp(url, [onboarded()]);
  press("sentence-2");
  press("copy");
  expect(screen.getByTestId("sentence-note")).toHaveTextContent(hunters.note!.text, { exact: false });
  press("sentence-next");
  expect(screen.queryByText(hunters.note!.text, { exact: false })).toBeNull();
  expect(screen.queryByTestId("copy-both")).toBeNull();
  expect(screen.getAllByTestId(/^note-mark-/)).toHaveLength(sentences.filter(({ note }) => note).length);
});

test("moving to another sentence renders those two, not the article", async () => {
  await renderApp(url, [onboarded({ tapHintSeen: true })]);
  press("sentence-2");
  const drawn = jest.spyOn(pageWords, "piecesOf");
  press("sentence-5");
  await wait(1000);
  expect(drawn.mock.calls.map(([text]) => text)).toEqual([hunters.en, sentences[5]!.en]);
});

test("a screen reader has a sentence as one item, and its phrases and words as buttons that it announces", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await renderApp(url, [onboarded()]);
  const announced = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.at(-1)![0];
  const links = within(screen.getByTestId("article-page")).getAllByRole("link");
  expect(links.map(({ children }) => children)).toEqual(sentences.map(({ en }) => [en]));

  press("sentence-2");
  expect(announced()).toBe(hunters.tr);
  expect(screen.getByTestId("sentence-meaning")).toHaveProp("accessibilityLanguage", "tr");
  press("toggle-pairs");
  fireEvent.press(screen.getByRole("button", { name: /every day/ }));
  expect(announced()).toBe("every day: Her gün");
  fireEvent.press(screen.getByRole("button", { name: /search for food/ }));
  fireEvent.press(screen.getByRole("button", { name: "food" }));
  expect(announced()).toBe(
    `food: ${wordOf(hunters, "food").met!.tr}. who had to search for food: yiyecek aramak zorunda olan`,
  );
});
