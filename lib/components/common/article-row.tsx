import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { Article } from "@/lib/rules/content";
import { hardnessOf } from "@/lib/rules/library-order";
import { isLocked } from "@/lib/rules/premium-access";
import type { ArticleProgress } from "@/lib/rules/records";
import { countSaved } from "@/lib/rules/saved-words";
import { percent } from "@/lib/rules/statistics";
import { isCurrent } from "@/lib/state/article-texts";
import { useCatalogue } from "@/lib/state/catalogue";
import { download, useDownloads } from "@/lib/state/downloads";
import { usePremium } from "@/lib/state/premium";
import { useRecords } from "@/lib/state/records";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette, type Tone } from "@/lib/theme/palette";
import { IconAction, Touch } from "../base/button";
import { Icon, type IconName } from "../base/icon";
import { Column, flex, Row } from "../base/layout";
import { AppText } from "../base/text";
import { openArticle } from "./article-links";

function Fact({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
  return (
    <Row gap="xs" style={flex.shrink}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="small" tone={tone} style={flex.shrink}>
        {text}
      </AppText>
    </Row>
  );
}

function ProgressFact({ progress }: { progress: ArticleProgress }): ReactElement {
  const { t } = useTranslation();
  return progress.status === "completed" ? (
    <Fact icon="right" tone="right" text={t("article.completed", { score: progress.bestScore })} />
  ) : (
    <Fact
      icon="library"
      tone="accent"
      text={t("article.inProgress", {
        share: percent(progress.lastSentenceIndex + 1, progress.sentenceCount),
      })}
    />
  );
}

/** The corner of a row: the lock, or where its download stands. */
function Availability({ article, locked }: { article: Article; locked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const current = useCatalogue(({ stored }) => isCurrent(article, stored));
  const state = useDownloads(({ states }) => states.get(article.id));

  if (locked || current) {
    return (
      <View
        role="img"
        aria-label={t(locked ? "article.locked" : "article.downloaded")}
        style={[styles.corner, styles.seeThrough]}
        testID={`${locked ? "lock" : "downloaded"}-${article.id}`}
      >
        <Icon name={locked ? "lock" : "downloaded"} size={20} tone="muted" />
      </View>
    );
  }
  if (state === "queued" || state === "running")
    return <ActivityIndicator color={accent} aria-label={t("article.downloading")} style={styles.corner} />;
  return (
    <IconAction
      icon={state ? "refresh" : "download"}
      tone={state ? "wrong" : "accent"}
      style={styles.corner}
      testID={`download-${article.id}`}
      label={t(state ? "article.retryDownload" : "article.download", { title: article.title })}
      onPress={() => void download([article])}
    />
  );
}

export const ArticleRow = memo(function ArticleRow({
  article,
  testPrefix = "article-row",
}: {
  article: Article;
  testPrefix?: string;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const locked = isLocked(article, usePremium());
  const progress = useRecords((records) => records.progress.get(article.id));
  const saved = useRecords(({ words }) => countSaved(article.keySenseIds, words));
  const failed = useDownloads(({ states }) => states.get(article.id) === "failed");
  const started = progress && progress.status !== "new";
  const hardness = hardnessOf(article);
  const details = [
    ...(hardness ? [t(`hardness.${hardness}`, { level: article.level })] : []),
    t("common.minutes", { count: article.estMinutes }),
    ...(article.examLength ? [t("lengths.exam")] : []),
    ...article.examTags,
  ];

  return (
    <View>
      <Touch
        style={[styles.row, { backgroundColor: palette.card }]}
        onPress={() => openArticle(article, locked)}
        testID={`${testPrefix}-${article.id}`}
      >
        <View
          role="img"
          aria-label={`${t(`topics.${article.topic}`)}, ${article.level}`}
          style={[styles.topic, { backgroundColor: palette.tint }]}
        >
          <Icon name={article.topic} tone="accent" />
          <AppText variant="small" tone="accent" bold>
            {article.level}
          </AppText>
        </View>
        <Column gap="xs" style={flex.fill}>
          <AppText bold lang="en" style={styles.title}>
            {article.title}
          </AppText>
          <AppText variant="small" lang="tr">
            {article.summaryTr}
          </AppText>
          <AppText variant="small" tone="muted">
            {details.join(" · ")}
          </AppText>
          {started && <ProgressFact progress={progress} />}
          {saved > 0 && <Fact icon="saved" tone="muted" text={t("article.savedWords", { count: saved })} />}
          {failed && <Fact icon="warning" tone="wrong" text={t("article.downloadFailed")} />}
        </Column>
      </Touch>
      <Availability article={article} locked={locked} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
  },
  topic: {
    minWidth: 40,
    alignItems: "center",
    padding: SPACE.xs,
    paddingTop: SPACE.s,
    borderRadius: RADIUS.card,
  },
  title: { marginRight: TOUCH_TARGET - SPACE.l },
  corner: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  seeThrough: { pointerEvents: "none" },
});
