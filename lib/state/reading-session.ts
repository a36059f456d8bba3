import { createStore, type StoreApi } from "zustand";
import type { Phrase, Sentence } from "@/lib/rules/content";
import { pageWordsOf, type PageWord } from "@/lib/rules/page-words";
import { resumeIndex, type OpenArticle } from "@/lib/rules/study-changes";
import { createReadingPlace, type Place, type ReadingPlace } from "./reading-place";
import { useRecords } from "./records";

/** All that the sheet shows. It is replaced whole, so no frame can mix two words or two sentences. */
export type Selection = {
  sentence: Sentence;
  word?: PageWord;
  phrase?: Phrase;
  entryOpen?: boolean;
  /** The phrases that have been touched, which "Try first" no longer covers. */
  uncovered: readonly Phrase[];
};

export type ReadingView = {
  /** The sheet is open while there is one. */
  selection?: Selection;
  asPairs: boolean;
  copying: boolean;
  /** Looking back is not reading: until the sheet closes, taps and scrolls leave the place alone. */
  lookingBack: boolean;
  /** While going over earlier look-ups, the only sentences that previous and next visit. */
  trail?: readonly number[];
  /** The sentence being spoken, or where read-aloud paused. */
  spoken?: number;
  playing: boolean;
};

export type ReadingSession = OpenArticle & {
  view: StoreApi<ReadingView>;
  place: Pick<ReadingPlace, "get" | "store">;
  wordsIn: (sentence: Sentence) => readonly PageWord[];
  select: (sentence: Sentence, word?: PageWord) => void;
  lightPhrase: (phrase: Phrase) => void;
  uncoverAll: () => void;
  toggleEntry: () => void;
  togglePairs: () => void;
  toggleCopying: () => void;
  step: (by: -1 | 1) => void;
  review: (trail: readonly number[]) => void;
  closeSheet: () => void;
  /** The learner has scrolled the page. */
  scrolledTo: (place: Place) => void;
  /** Read-aloud has got to this sentence. */
  hear: (index: number) => void;
  /** Where read-aloud starts: at the place, or at the top if the article has been read. */
  placeToPlay: () => number;
};

export function neighbourOf(
  { selection, trail }: ReadingView,
  by: -1 | 1,
  sentences: readonly Sentence[],
): Sentence | undefined {
  if (!selection) return undefined;
  const from = selection.sentence.index;
  if (!trail) return sentences[from + by];
  const index = trail.filter((stop) => (stop - from) * by > 0).at(by === 1 ? 0 : -1);
  return index === undefined ? undefined : sentences[index];
}

/** One visit to the Reader. Each sentence watches `view` for itself, so a tap never renders the article. */
export function createReadingSession(open: OpenArticle, evidenceId?: string): ReadingSession {
  const { sentences } = open.body;
  const evidence = sentences.find(({ id }) => id === evidenceId);
  const stored = useRecords.getState().progress.get(open.article.id);
  const place = createReadingPlace(open, evidence?.index ?? resumeIndex(stored, open.body));
  const view = createStore<ReadingView>(() => ({
    selection: evidence && { sentence: evidence, uncovered: [] },
    asPairs: false,
    copying: false,
    lookingBack: evidence !== undefined,
    playing: false,
  }));

  /** While read-aloud plays, the place is the voice's. A pause is forgotten once reading has moved on. */
  function read(to: Partial<Place>, lookedUp?: string): void {
    const { lookingBack, playing, spoken } = view.getState();
    if (lookingBack) return;
    place.move(playing ? {} : to, lookedUp);
    if (spoken !== undefined && spoken !== place.get().index) view.setState({ spoken: undefined });
  }

  function change(update: (selection: Selection) => Partial<Selection>): void {
    const { selection } = view.getState();
    if (selection) view.setState({ selection: { ...selection, ...update(selection) }, copying: false });
  }

  function light(phrase?: Phrase, word?: PageWord): void {
    change(({ uncovered }) => ({
      word,
      phrase,
      entryOpen: word?.keyWord !== undefined,
      uncovered: phrase ? [...uncovered, phrase] : uncovered,
    }));
  }

  function select(sentence: Sentence, word?: PageWord): void {
    if (view.getState().selection?.sentence === sentence) light(word?.phrase, word);
    else {
      const entryOpen = word?.keyWord !== undefined;
      view.setState({
        selection: { sentence, word, phrase: word?.phrase, entryOpen, uncovered: [] },
        copying: false,
      });
    }
    read({ index: sentence.index, chosen: true }, sentence.id);
  }

  return {
    ...open,
    view,
    place,
    wordsIn: pageWordsOf(open.body),
    select,
    lightPhrase(phrase) {
      const { word } = view.getState().selection ?? {};
      if (word?.phrase === phrase) change(({ uncovered }) => ({ uncovered: [...uncovered, phrase] }));
      else light(phrase);
    },
    uncoverAll: () => change(({ sentence }) => ({ uncovered: sentence.phrases })),
    toggleEntry: () => change(({ entryOpen }) => ({ entryOpen: !entryOpen })),
    togglePairs() {
      change(() => ({ entryOpen: false }));
      view.setState(({ asPairs }) => ({ asPairs: !asPairs }));
    },
    toggleCopying: () => view.setState(({ copying }) => ({ copying: !copying })),
    step(by) {
      const sentence = neighbourOf(view.getState(), by, sentences);
      if (sentence) select(sentence);
    },
    review(trail) {
      const sentence = sentences[trail[0] ?? -1];
      if (sentence)
        view.setState({ selection: { sentence, uncovered: [] }, trail, lookingBack: true, copying: false });
    },
    closeSheet: () =>
      view.setState({ selection: undefined, trail: undefined, lookingBack: false, copying: false }),
    scrolledTo: read,
    hear(index) {
      place.move({ index, chosen: true, atEnd: false });
      view.setState({ playing: true, spoken: index });
    },
    placeToPlay() {
      const { spoken, selection } = view.getState();
      const { index } = place.get();
      return spoken ?? selection?.sentence.index ?? (index === sentences.length - 1 ? 0 : index);
    },
  };
}
