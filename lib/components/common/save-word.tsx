import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { i18n } from "@/lib/i18n";
import { hasSense, lemmaKey, type MetWord } from "@/lib/rules/saved-words";
import { useRecords } from "@/lib/state/records";
import { addSenses, removeWord, saveWord } from "@/lib/state/study-actions";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { IconAction, Touch } from "../base/button";
import { Icon } from "../base/icon";
import { AppText } from "../base/text";
import { isShowing, showToast, type Toast } from "../base/toast";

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

/** The labelled button beside a tapped word. */
export function SaveButton({ word }: { word: MetWord }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const saved = useIsSenseSaved(word);
  const ink = saved ? "right" : "onAccent";
  return (
    <Touch
      onPress={() => void save(word)}
      subject={word.senseId ?? word.lemma}
      style={[styles.button, { backgroundColor: palette[saved ? "rightTint" : "accent"] }]}
      testID="word-save"
    >
      <Icon name={saved ? "saved" : "save"} size={20} tone={ink} />
      <AppText tone={ink} bold style={styles.label} maxFontSizeMultiplier={1.5}>
        {t(saved ? "word.saved" : "word.save")}
      </AppText>
    </Touch>
  );
}

export function SaveAction({ word }: { word: MetWord }): ReactElement {
  const { t } = useTranslation();
  const saved = useIsSenseSaved(word);
  return (
    <IconAction
      icon={saved ? "saved" : "save"}
      tone={saved ? "right" : "accent"}
      label={`${t(saved ? "word.saved" : "word.save")}: ${word.lemma}`}
      onPress={() => void save(word)}
      subject={word.senseId ?? word.lemma}
      testID={`save-${word.lemma}`}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET + SPACE.m,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.card,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
