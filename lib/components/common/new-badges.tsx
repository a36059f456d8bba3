import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { useToday } from "@/lib/hooks/use-today";
import { achievementsOf } from "@/lib/rules/achievements";
import { useRecords } from "@/lib/state/records";
import { Notice } from "../base/notice";

/** Announces the achievements earned since a test or a round began. */
export function NewBadges({ since }: { since: number }): ReactElement[] {
  const { t } = useTranslation();
  const today = useToday();
  const earned = useRecords(
    useShallow((records) =>
      achievementsOf(records, today)
        .filter(({ earnedAt = -1 }) => earnedAt >= since)
        .map(({ id }) => id),
    ),
  );
  return earned.map((id) => (
    <Notice key={id} icon="badge" text={t("achievements.earned", { title: t(`badges.${id}.title`) })} />
  ));
}
