import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Article } from "@/lib/rules/content";
import { isLocked } from "@/lib/rules/premium-access";
import { isCurrent } from "@/lib/state/article-texts";
import { useCatalogue } from "@/lib/state/catalogue";
import { useNetwork } from "@/lib/state/network";
import { cancelDownloads, download, useDownloads } from "@/lib/state/downloads";
import { usePremium } from "@/lib/state/premium";
import { Button } from "../base/button";
import { Column, flex, Row, Meter } from "../base/layout";
import { Notice } from "../base/notice";
import { AppText } from "../base/text";

type Props = {
  articles: readonly Article[];
  label: string;
  /** Shown when nothing is left to fetch. */ doneText?: string;
};

/** Downloads the unlocked ones among some articles, with progress, cancel and retry. */
export function DownloadAll({ articles, label, doneText }: Props): ReactElement | null {
  const { t } = useTranslation();
  const premium = usePremium();
  const online = useNetwork((network) => network.online);
  const stored = useCatalogue((state) => state.stored);
  const { states } = useDownloads();
  const unlocked = articles.filter((article) => !isLocked(article, premium));
  const missing = unlocked.filter((article) => !isCurrent(article, stored));
  const failed = missing.filter(({ id }) => states.get(id) === "failed");
  const done = unlocked.length - missing.length;

  if (missing.length === 0) return doneText ? <Notice icon="downloaded" text={doneText} /> : null;
  if (missing.filter(({ id }) => states.has(id)).length > failed.length) {
    return (
      <Row>
        <Column gap="xs" style={flex.fill}>
          <AppText variant="small" testID="download-progress">
            {t("downloads.progress", { done, total: unlocked.length })}
          </AppText>
          <Meter fraction={done / unlocked.length} />
        </Column>
        <Button kind="quiet" label={t("common.cancel")} onPress={() => cancelDownloads(missing)} />
      </Row>
    );
  }
  return (
    <Column>
      {failed.length > 0 && (
        <Notice problem text={t("downloads.failed", { count: failed.length })}>
          <Button label={t("common.retry")} onPress={() => void download(failed)} />
        </Notice>
      )}
      {missing.length > failed.length && (
        <Button
          kind="secondary"
          icon="download"
          label={`${label} (${missing.length})`}
          disabled={!online}
          onPress={() => void download(missing)}
          testID="download-all"
        />
      )}
    </Column>
  );
}
