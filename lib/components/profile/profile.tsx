import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tallyByLevel } from "@/lib/rules/article-status";
import { profileOf, totalsOf } from "@/lib/rules/records";
import { successRate } from "@/lib/rules/statistics";
import { LEVELS } from "@/lib/rules/taxonomy";
import { useCatalogue } from "@/lib/state/catalogue";
import { useRecords } from "@/lib/state/records";
import { LinkRow } from "../base/button";
import { Card, Column, Figure, flex, Row, Meter } from "../base/layout";
import { Body, Screen, TabHeader } from "../base/screen";
import { AppText } from "../base/text";
import { GoalRings } from "../common/goal-rings";
import { StudyPulse } from "../common/study-pulse";

function CompletedByLevel(): ReactElement {
  const { t } = useTranslation();
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  const tallies = tallyByLevel(
    articles,
    useRecords((records) => records.progress),
  );
  return (
    <Card>
      <AppText variant="heading">{t("profile.completed")}</AppText>
      {LEVELS.map((level) => {
        const { done, total } = tallies[level];
        return (
          <Row key={level} gap="m" accessible testID={`completed-${level}`}>
            <AppText bold>{level}</AppText>
            <View style={flex.fill}>
              <Meter fraction={done / Math.max(1, total)} />
            </View>
            <AppText variant="small" tone="muted">{`${done}/${total}`}</AppText>
          </Row>
        );
      })}
    </Card>
  );
}

export function ProfileOverview(): ReactElement {
  const { t } = useTranslation();
  const totals = useRecords(totalsOf);
  const { level } = useRecords(profileOf);
  const rate = successRate(totals);
  const minutes = Math.floor(totals.seconds / 60);
  const time =
    minutes < 60
      ? t("common.minutes", { count: minutes })
      : t("profile.hours", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });

  return (
    <Screen inTabs>
      <TabHeader title={t("tabs.profile")} />
      <Body>
        <Card>
          <Row wrap>
            <Figure value={time} label={t("profile.studyTime")} testID="study-time" />
            <Figure
              value={rate === undefined ? "—" : t("common.percent", { value: rate })}
              label={t("profile.successRate")}
              testID="success-rate"
            />
            <Figure value={level} label={t("filters.level")} testID="current-level" />
          </Row>
        </Card>
        <GoalRings />
        <StudyPulse form="chart" />
        <Column>
          <LinkRow
            icon="plan"
            label={t("plan.title")}
            onPress={() => router.push("/plan")}
            testID="open-plan"
          />
          <LinkRow
            icon="badge"
            label={t("achievements.title")}
            onPress={() => router.push("/achievements")}
            testID="open-achievements"
          />
          <LinkRow
            icon="premium"
            label={t("paywall.title")}
            onPress={() => router.push("/paywall")}
            testID="open-premium"
          />
          <LinkRow
            icon="settings"
            label={t("settings.title")}
            onPress={() => router.push("/settings")}
            testID="open-settings"
          />
        </Column>
        <CompletedByLevel />
      </Body>
    </Screen>
  );
}
