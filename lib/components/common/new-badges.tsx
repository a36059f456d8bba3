import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { useToday } from "@/lib/hooks/use-today";
import { achievementsOf } from "@/lib/rules/achievements";
import { useRecords } from "@/lib/state/records";
import { Notice } from "../base/notice";

/** Announces the achievements that a test or a round earned, and none earned after its result first showed. */
export function NewBadges({ since, until }: { since: number; until?: number }): ReactElement[] {
  const { t } = useTranslation();
  const [shownAt] = useState(Date.now);
  const today = useToday();
  const earned = useRecords(
    useShallow((records) =>
      achievementsOf(records, today)
        .filter(({ earnedAt = -1 }) => earnedAt >= since && earnedAt <= (until ?? shownAt))
        .map(({ id }) => id),
    ),
  );
  return earned.map((id) => (
    <Notice key={id} icon="badge" text={t("achievements.earned", { title: t(`badges.${id}.title`) })} />
  ));
}
