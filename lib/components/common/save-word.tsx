import type { ReactElement } from "react";
import { i18n, useWording } from "@/lib/i18n";
import { hasSense, lemmaKey, type MetWord } from "@/lib/rules/saved-words";
import { useRecords } from "@/lib/state/records";
import { addSenses, removeWord, saveWord } from "@/lib/state/study-actions";
import { Button, IconAction } from "../base/button";
import { flex } from "../base/layout";
import { isShowing, showToast, type Toast } from "../base/toast";

export function useIsSaved(lemma: string): boolean {
  return useRecords(({ words }) => words.has(lemmaKey(lemma)));
}

function useIsSenseSaved(word: MetWord): boolean {
  return useRecords(({ words }) => hasSense(words.get(lemmaKey(word.lemma)), word));
}

/** The words that the showing toast would bring back. */
let removed: { toast: Toast; undos: (() => void)[] } | undefined;

/** Words removed one after another share a toast, and Undo restores them all. */
export function removeWithUndo(lemma: string): void {
  const undos = [removeWord(lemma), ...(removed && isShowing(removed.toast) ? removed.undos : [])];
  const text =
    undos.length > 1
      ? i18n.t("word.removedMany", { count: undos.length })
      : i18n.t("word.removed", { lemma });
  const toast = showToast(text, { label: i18n.t("common.undo"), run: () => undos.forEach((undo) => undo()) });
  removed = { toast, undos };
}

async function save(word: MetWord): Promise<void> {
  const { lemma } = word;
  const outcome = await saveWord(word);
  if (outcome === "duplicate")
    showToast(i18n.t("word.duplicate", { lemma }), {
      label: i18n.t("word.remove"),
      run: () => removeWithUndo(lemma),
    });
  if (outcome === "another-sense")
    showToast(i18n.t("word.anotherSense", { lemma }), {
      label: i18n.t("word.addSense"),
      run: () => addSenses([word]),
    });
}

export function SaveButton({ word }: { word: MetWord }): ReactElement {
  const { t } = useWording();
  const saved = useIsSenseSaved(word);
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
  const saved = useIsSenseSaved(word);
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
