import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasSense, lemmaKey, type MetWord } from "@/lib/rules/saved-words";
import { useRecords, useStorageStatus } from "@/lib/state/records";
import { addSenses } from "@/lib/state/study-actions";
import { Button } from "../base/button";

export function SaveAll({ words }: { words: readonly MetWord[] }): ReactElement {
  const { t } = useTranslation();
  const cards = useRecords((records) => records.words);
  const loaded = useStorageStatus(({ wordsLoaded }) => wordsLoaded);
  const unsaved = words.filter((word) => !hasSense(cards.get(lemmaKey(word.lemma)), word));
  const done = unsaved.length === 0;
  return (
    <Button
      kind={done ? "right" : "secondary"}
      icon={done ? "saved" : "save"}
      label={t(done ? "word.allSaved" : "word.saveAll")}
      disabled={!loaded}
      onPress={() => addSenses(unsaved)}
      testID="save-all"
    />
  );
}
