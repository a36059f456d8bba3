import type { ReactElement } from "react";
import { i18n, useWording } from "@/lib/i18n";
import { lemmaKey, type MetWord } from "@/lib/rules/saved-words";
import { useRecords } from "@/lib/state/records";
import { removeWord, saveWord } from "@/lib/state/study-actions";
import { Button, IconAction } from "../base/button";
import { flex } from "../base/layout";
import { showToast } from "../base/toast";

export function useIsSaved(lemma: string): boolean {
  return useRecords(({ words }) => words.has(lemmaKey(lemma)));
}

export function removeWithUndo(lemma: string): void {
  showToast(i18n.t("word.removed", { lemma }), { label: i18n.t("common.undo"), run: removeWord(lemma) });
}

async function save(word: MetWord): Promise<void> {
  const { lemma } = word;
  if ((await saveWord(word)) === "duplicate") {
    showToast(i18n.t("word.duplicate", { lemma }), {
      label: i18n.t("word.remove"),
      run: () => removeWithUndo(lemma),
    });
  }
}

export function SaveButton({ word }: { word: MetWord }): ReactElement {
  const { t } = useWording();
  const saved = useIsSaved(word.lemma);
  return (
    <Button
      kind={saved ? "right" : "primary"}
      icon={saved ? "saved" : "save"}
      label={t(saved ? "word.saved" : "word.save")}
      onPress={() => void save(word)}
      style={flex.share}
      testID="word-save"
    />
  );
}

export function SaveAction({ word }: { word: MetWord }): ReactElement {
  const { t } = useWording();
  const saved = useIsSaved(word.lemma);
  return (
    <IconAction
      icon={saved ? "saved" : "save"}
      tone={saved ? "right" : "accent"}
      label={`${t(saved ? "word.saved" : "word.save")}: ${word.lemma}`}
      onPress={() => void save(word)}
      testID={`save-${word.lemma}`}
    />
  );
}
