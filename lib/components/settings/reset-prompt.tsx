import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { confirms } from "@/lib/rules/form-input";
import { logFailure } from "@/lib/services/log";
import { resetEverything } from "@/lib/state/preferences";
import { Button } from "../base/button";
import { Prompt } from "../base/dialog";
import { Field } from "../base/field";

export function ResetPrompt({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  const word = t("reset.word");

  function reset(): void {
    if (!confirms(typed, word)) return setError(t("reset.mismatch", { word }));
    resetEverything().catch((failure: unknown) => {
      logFailure(failure);
      setError(t("reset.failed"));
    });
  }

  return (
    <Prompt title={t("reset.title")} text={t("reset.text")} onDismiss={onDismiss}>
      <Field
        label={t("reset.label", { word })}
        value={typed}
        onChangeText={setTyped}
        error={error}
        testID="reset-word"
      />
      <Button kind="danger" label={t("reset.confirm")} onPress={reset} testID="reset-confirm" />
      <Button kind="quiet" label={t("common.cancel")} onPress={onDismiss} />
    </Prompt>
  );
}
