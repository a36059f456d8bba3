import { useShallow } from "zustand/react/shallow";
import { hardestWords, type HardWord } from "@/lib/rules/challenge/hardest-words";
import { standingsOf, type Standings } from "@/lib/rules/challenge/standing";
import { LEAST_POOL } from "@/lib/rules/challenge/word-pool";
import { unlockedIn } from "@/lib/rules/premium-access";
import { useCatalogue } from "@/lib/state/catalogue";
import { usePremium } from "@/lib/state/premium";
import { useRecords } from "@/lib/state/records";
import { useDictionary } from "./use-dictionary";

function useIsUnlocked(): (articleId: string) => boolean {
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  const premium = usePremium();
  return unlockedIn(articles, premium);
}

export function useStandings(): Standings {
  const records = useRecords(useShallow(({ decks, drills, recall }) => ({ decks, drills, recall })));
  const saved = useRecords(({ words }) => words);
  const isUnlocked = useIsUnlocked();
  return standingsOf(records, (key) => saved.size < LEAST_POOL || saved.has(key), isUnlocked);
}

/** None until the dictionary is in. */
export function useHardestWords(): HardWord[] {
  const records = useRecords(useShallow(({ recall, words }) => ({ recall, words })));
  const dictionary = useDictionary();
  const isUnlocked = useIsUnlocked();
  return dictionary ? hardestWords(records, dictionary, isUnlocked) : [];
}
