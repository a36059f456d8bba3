import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatTime, i18n } from "@/lib/i18n";
import { holdingsOf, type Backup } from "@/lib/rules/backup";
import { planOf } from "@/lib/rules/records";
import { logFailure } from "@/lib/services/log";
import { restoreBackup } from "@/lib/state/backup";
import { useRecords } from "@/lib/state/records";
import { setReminder } from "@/lib/state/reminder";
import { Button } from "../base/button";
import { Prompt } from "../base/dialog";
import { Card, flex, Row } from "../base/layout";
import { Loading, Notice } from "../base/notice";
import { AppText } from "../base/text";
import { showToast } from "../base/toast";

// The backup may have changed the language, so these texts are not the render's.
async function announceRestored(): Promise<void> {
  showToast(i18n.t("backup.restored"));
  const { reminderTime } = planOf(useRecords.getState());
  const outcome = await setReminder(reminderTime, i18n.t("plan.notification", { returnObjects: true }));
  if (outcome === "denied") showToast(i18n.t("backup.noReminder"));
}

export function RestorePrompt({ backup, onClose }: { backup: Backup; onClose: () => void }): ReactElement {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const [state, setState] = useState<"asking" | "restoring" | "failed">("asking");
  const holdings = holdingsOf(backup);
  const restoring = state === "restoring";

  function restore(): void {
    setState("restoring");
    restoreBackup(backup).then(
      () => {
        onClose();
        void announceRestored();
      },
      (error: unknown) => {
        logFailure(error);
        setState("failed");
      },
    );
  }

  return (
    <Prompt
      title={t("backup.question")}
      text={t("backup.warning", { date: formatTime(backup.savedAt, language, "long") })}
      onDismiss={() => restoring || onClose()}
    >
      <Card tone="well" gap="xs" testID="backup-holdings">
        {(["words", "articles", "minutes", "badges"] as const).map((name) => (
          <Row key={name} style={flex.apart} accessible>
            <AppText style={flex.shrink}>{t(`backup.holdings.${name}`)}</AppText>
            <AppText bold>{holdings[name].toLocaleString(language)}</AppText>
          </Row>
        ))}
      </Card>
      {state === "failed" && <Notice problem text={t("backup.problems.restoreFailed")} />}
      {restoring ? (
        <Loading />
      ) : (
        <>
          <Button kind="danger" label={t("backup.confirm")} onPress={restore} testID="backup-confirm" />
          <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
        </>
      )}
    </Prompt>
  );
}
