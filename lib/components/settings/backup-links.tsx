import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MAX_BACKUP_MB, type Backup, type BackupFault } from "@/lib/rules/backup";
import { logFailure } from "@/lib/services/log";
import { openBackup, saveBackup } from "@/lib/state/backup";
import { LinkRow } from "../base/button";
import { Column } from "../base/layout";
import { Notice } from "../base/notice";
import { RestorePrompt } from "./restore-prompt";

type Problem = BackupFault | "saveFailed" | "readFailed";

export function BackupLinks(): ReactElement {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<Backup | Problem | void>();

  async function run(job: () => Promise<typeof outcome>, failure: Problem): Promise<void> {
    setBusy(true);
    setOutcome(undefined);
    setOutcome(
      await job().catch((error: unknown) => {
        logFailure(error);
        return failure;
      }),
    );
    setBusy(false);
  }

  return (
    <Column>
      <LinkRow
        icon="backup"
        label={t("backup.save")}
        disabled={busy}
        onPress={() => void run(saveBackup, "saveFailed")}
        testID="backup-save"
      />
      <LinkRow
        icon="restore"
        label={t("backup.restore")}
        disabled={busy}
        onPress={() => void run(openBackup, "readFailed")}
        testID="backup-restore"
      />
      {typeof outcome === "string" && (
        <Notice
          problem
          text={t(`backup.problems.${outcome}`, { limit: MAX_BACKUP_MB })}
          testID="backup-problem"
        />
      )}
      {typeof outcome === "object" && (
        <RestorePrompt backup={outcome} onClose={() => setOutcome(undefined)} />
      )}
    </Column>
  );
}
