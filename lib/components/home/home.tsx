import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { useAllProgress, useReadableArticles, useRecommendations } from "@/lib/hooks/use-readable-articles";
import { unfinished } from "@/lib/rules/article-status";

import { Button, IconAction } from "../base/button";
import { Section } from "../base/layout";
import { EmptyState } from "../base/notice";
import { Body, Screen, TabHeader } from "../base/screen";
import { ArticleRow } from "../common/article-row";
import { GoalRings } from "../common/goal-rings";
import { RefreshNote, usePullToRefresh } from "../common/refresh";
import { StudyPulse } from "../common/study-pulse";
import { PracticeRow } from "./practice-row";

const UNFINISHED_SHOWN = 2;

export function Home(): ReactElement {
  const { t } = useTranslation();
  const started = unfinished(useReadableArticles(), useAllProgress()).slice(0, UNFINISHED_SHOWN);
  const recommended = useRecommendations();
  const refresh = usePullToRefresh();

  return (
    <Screen inTabs>
      <TabHeader title={t("home.title")}>
        <IconAction icon="plan" label={t("plan.title")} onPress={() => router.push("/plan")} />
      </TabHeader>
      <Body refreshControl={<RefreshControl {...refresh} />} testID="home">
        <GoalRings />
        <PracticeRow />
        {started.length > 0 && (
          <Section title={t("home.continue")}>
            {started.map((article) => (
              <ArticleRow key={article.id} article={article} testPrefix="continue" />
            ))}
          </Section>
        )}

        <Section title={t("home.recommended")}>
          {recommended.map((article) => (
            <ArticleRow key={article.id} article={article} testPrefix="recommended" />
          ))}
          {recommended.length === 0 && (
            <EmptyState icon="library" text={t("home.nothingNew")}>
              <Button
                kind="secondary"
                label={t("common.openLibrary")}
                onPress={() => router.navigate("/library")}
              />
            </EmptyState>
          )}
        </Section>
        <StudyPulse form="strip" />
        <RefreshNote />
      </Body>
    </Screen>
  );
}
