import { createStore, type StoreApi } from "zustand";
import type { KeyWord, Phrase } from "@/lib/rules/content";
import { profileOf } from "@/lib/rules/records";
import { resumeIndex, type OpenArticle } from "@/lib/rules/study-changes";
import { updateProfile } from "./preferences";
import { useRecords } from "./records";
import { recordReading } from "./study-actions";

/** Storing waits for a lull, so that it never delays the next tap. */
const STORE_AFTER_MS = 500;

export type ReadingView = {
  sheet?: "sentence" | "word";
  /** The sentence in the sheet. */
  selected: number;
  /** The key word in the sheet, or the one that its sentence leads back to. */
  word?: KeyWord;
  /** The phrase of that sentence that is lit. */
  phrase?: Phrase;
  /** While going over earlier look-ups, the only sentences that previous and next visit. */
  trail?: readonly number[];
  /** The sentence being read aloud, or where that paused. */
  spoken?: number;
  playing: boolean;
};

export type ReadingSession = OpenArticle & {
  view: StoreApi<ReadingView>;
  startIndex: number;
  showSentence: (index: number, trail?: readonly number[]) => void;
  showWord: (word: KeyWord) => void;
  showSentenceOfWord: () => void;
  lightPhrase: (phrase?: Phrase) => void;
  step: (by: -1 | 1) => void;
  closeSheet: () => void;
  /** Notes that reading has got to this sentence. */
  reach: (index: number) => void;
  /** Where reading has got to, or the start once it has reached the end. */
  placeToPlay: () => number;
  storeProgress: () => void;
};

export function wordInSheet({ sheet, word }: ReadingView): KeyWord | undefined {
  return sheet === "word" ? word : undefined;
}

export function neighbourOf(
  { selected, trail }: ReadingView,
  by: -1 | 1,
  sentenceCount: number,
): number | undefined {
  const index = trail ? trail[trail.indexOf(selected) + by] : selected + by;
  return index !== undefined && index >= 0 && index < sentenceCount ? index : undefined;
}

/** One visit to the Reader. Each sentence watches `view` for itself, so a tap never renders the article. */
export function createReadingSession(open: OpenArticle, evidenceId?: string): ReadingSession {
  const { sentences } = open.body;
  const evidence = sentences.find(({ id }) => id === evidenceId)?.index;
  const startIndex = evidence ?? resumeIndex(useRecords.getState().progress.get(open.article.id), open.body);
  const view = createStore<ReadingView>(() => ({
    selected: startIndex,
    playing: false,
    sheet: evidence === undefined ? undefined : "sentence",
  }));

  let place = startIndex;
  let unstored: { index: number; lookedUp: string[] } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function storeProgress(): void {
    clearTimeout(timer);
    if (!unstored) return;
    recordReading(open, unstored.index, unstored.lookedUp);
    if (unstored.lookedUp.length > 0 && !profileOf(useRecords.getState()).tapHintSeen)
      updateProfile({ tapHintSeen: true });
    unstored = undefined;
  }

  function reach(index: number, lookedUp: string[] = []): void {
    // Going back to the top must not erase the step that began the article.
    if (index === 0 && unstored?.index) storeProgress();
    place = index;
    unstored = { index, lookedUp: [...(unstored?.lookedUp ?? []), ...lookedUp] };
    clearTimeout(timer);
    timer = setTimeout(storeProgress, STORE_AFTER_MS);
  }

  function showSentence(index: number, trail?: readonly number[], word?: KeyWord): void {
    view.setState({ sheet: "sentence", selected: index, trail, word, phrase: undefined });
    reach(
      index,
      sentences.slice(index, index + 1).map(({ id }) => id),
    );
  }

  return {
    ...open,
    view,
    startIndex,
    reach,
    placeToPlay: () => (place === sentences.length - 1 ? 0 : place),
    storeProgress,
    showSentence,
    showWord(word) {
      view.setState(({ trail }) => ({
        sheet: "word",
        selected: word.sentenceIndex,
        word,
        trail: trail?.includes(word.sentenceIndex) ? trail : undefined,
      }));
      reach(word.sentenceIndex);
    },
    showSentenceOfWord() {
      const { selected, trail, word } = view.getState();
      showSentence(selected, trail, word);
    },
    lightPhrase: (phrase) => view.setState({ phrase }),
    step(by) {
      const index = neighbourOf(view.getState(), by, sentences.length);
      if (index !== undefined) showSentence(index, view.getState().trail);
    },
    closeSheet: () => view.setState({ sheet: undefined }),
  };
}
