import { groupedBy } from "@/lib/rules/grouping";
import { fold, wordsOf } from "@/lib/rules/text";
import type { Entry } from "./entry";

/** One way to spell a sense. A correlative such as "either … or" has two pieces. */
export type Spelling = { entry: Entry; written: string; pieces: string[][] };

/** The dictionary, indexed for finding a sentence's words. */
export type Lexicon = {
  entries: readonly Entry[];
  byId: ReadonlyMap<string, Entry>;
  singleWords: ReadonlyMap<string, Spelling[]>;
  phrasesByFirstWord: ReadonlyMap<string, Spelling[]>;
};

export function indexEntries(entries: readonly Entry[]): Lexicon {
  const spellings = entries.flatMap((entry) =>
    [entry.lemma, ...entry.spellings].map((written) => ({
      entry,
      written,
      pieces: written.split("…").map((piece) => wordsOf(fold(piece).replace(/-/g, " "))),
    })),
  );
  const isPhrase = ({ pieces }: Spelling): boolean => pieces.flat().length > 1;
  const firstWord = ({ pieces }: Spelling): string => pieces[0]?.[0] ?? "";
  return {
    entries,
    byId: new Map(entries.map((entry) => [entry.id, entry])),
    singleWords: groupedBy(
      spellings.filter((spelling) => !isPhrase(spelling)),
      firstWord,
    ),
    phrasesByFirstWord: groupedBy(spellings.filter(isPhrase), firstWord),
  };
}
