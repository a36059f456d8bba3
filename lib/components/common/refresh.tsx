import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogue } from "@/lib/state/catalogue";
import { useNetwork } from "@/lib/state/network";
import { syncLibrary } from "@/lib/state/library-sync";
import { Notice } from "../base/notice";
import { AppText } from "../base/text";

/** Only a refresh that the learner asked for shows a spinner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void syncLibrary().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useNetwork(({ online }) => online) ? null : (
    <Notice icon="offline" text={t("library.offline")} testID="offline-banner" />
  );
}

export function RefreshNote(): ReactElement | null {
  const { t } = useTranslation();
  const online = useNetwork((network) => network.online);
  const failed = useCatalogue(({ refresh }) => refresh === "failed");
  return online && failed ? (
    <AppText variant="small" tone="muted" testID="refresh-note">
      {t("library.refreshFailed")}
    </AppText>
  ) : null;
}
