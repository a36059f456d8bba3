import { useEffect, useState } from "react";
import type { QuizWord } from "@/lib/rules/challenge/lexicon";
import { lemmaKey, meetWord, sensesOf, type MetWord } from "@/lib/rules/saved-words";
import { storedBody } from "@/lib/state/article-texts";
import { useRecords } from "@/lib/state/records";

/** A quiz word's pattern, example and sentence: from the saved word, or else from its article on the device. */
export function useMetWord({ key, articleId, familiarity }: QuizWord): MetWord | undefined {
  const [met, setMet] = useState<MetWord | undefined>(() => {
    const card = familiarity === "saved" ? useRecords.getState().words.get(key) : undefined;
    return card && sensesOf(card)[0];
  });

  useEffect(() => {
    if (familiarity === "saved") return;
    void storedBody(articleId).then((body) => {
      const keyWord = body?.keyWords.find(({ lemma }) => lemmaKey(lemma) === key);
      if (body && keyWord) setMet(meetWord(keyWord, body.sentences));
    });
  }, [key, articleId, familiarity]);

  return met;
}
