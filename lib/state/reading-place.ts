import { profileOf } from "@/lib/rules/records";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { updateProfile } from "./preferences";
import { useRecords } from "./records";
import { recordReading } from "./study-actions";

/** Storing waits for a lull, so that it never delays the next tap. */
const STORE_AFTER_MS = 500;

export type Place = {
  /** The sentence being read. */
  index: number;
  /** It was tapped or spoken, not just scrolled to, so it stays the place while it is in view. */
  chosen: boolean;
  /** The end of the text is in view, which counts as having read it all. */
  atEnd: boolean;
};

export type ReadingPlace = {
  get: () => Place;
  move: (to: Partial<Place>, lookedUp?: string) => void;
  /** Stores now what would be stored after the next lull. */
  store: () => void;
};

/** The only record of where reading has got to in a visit. */
export function createReadingPlace(open: OpenArticle, startIndex: number): ReadingPlace {
  let place: Place = { index: startIndex, chosen: false, atEnd: false };
  let unstored: { index: number; lookedUp: string[] } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function store(): void {
    clearTimeout(timer);
    if (!unstored) return;
    recordReading(open, unstored.index, unstored.lookedUp);
    if (unstored.lookedUp.length > 0 && !profileOf(useRecords.getState()).tapHintSeen)
      updateProfile({ tapHintSeen: true });
    unstored = undefined;
  }

  return {
    get: () => place,
    store,
    move(to, lookedUp) {
      place = { ...place, ...to };
      const index = place.atEnd ? open.body.sentences.length - 1 : place.index;
      // Going back to the top must not erase the step that began the article.
      if (index === 0 && unstored?.index) store();
      unstored = { index, lookedUp: [...(unstored?.lookedUp ?? []), ...(lookedUp ? [lookedUp] : [])] };
      clearTimeout(timer);
      timer = setTimeout(store, STORE_AFTER_MS);
    },
  };
}
