import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAllProgress } from "@/lib/hooks/use-readable-articles";
import { tallyByLevel, type Tally } from "@/lib/rules/article-status";
import { LEVELS, type Level } from "@/lib/rules/taxonomy";
import { useCatalogue } from "@/lib/state/catalogue";

import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { Column, Row } from "../base/layout";
import { AppText } from "../base/text";
import { DownloadAll } from "../common/download-all";

const STRIP_TEXT_SCALE = 1.3;

type LevelProps = Tally & { level: Level; chosen: boolean; onChoose: (level: Level) => void };

function LevelButton({ level, done, total, chosen, onChoose }: LevelProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={`${level}, ${t("library.completed", { done, total })}`}
      onPress={() => onChoose(level)}
      style={[styles.level, { backgroundColor: chosen ? palette.accent : palette.card }]}
      testID={`level-${level}`}
    >
      <AppText bold tone={chosen ? "onAccent" : "text"} maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
        {level}
      </AppText>
      <AppText
        tone={chosen ? "onAccent" : "muted"}
        style={styles.count}
        maxFontSizeMultiplier={STRIP_TEXT_SCALE}
      >{`${done}/${total}`}</AppText>
    </Touch>
  );
}

/** All six levels, one tap away, each with how many of its articles are completed. */
export function LevelStrip({
  chosen,
  onChoose,
}: {
  chosen?: Level;
  onChoose: (level: Level) => void;
}): ReactElement {
  const { t } = useTranslation();
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  const tallies = tallyByLevel(articles, useAllProgress());
  return (
    <Row gap="xs" role="radiogroup" aria-label={t("filters.level")} style={styles.strip}>
      {LEVELS.map((level) => (
        <LevelButton
          key={level}
          level={level}
          {...tallies[level]}
          chosen={level === chosen}
          onChoose={onChoose}
        />
      ))}
    </Row>
  );
}

export function LevelSummary({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation();
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  return (
    <Column testID="level-summary">
      <AppText variant="small" tone="muted">
        <AppText variant="small" bold>{`${t(`levels.${level}.name`)}. `}</AppText>
        {`${t(`levels.${level}.meaning`)} ${t(`levels.${level}.exams`)}`}
      </AppText>
      <DownloadAll
        articles={articles.filter((article) => article.level === level)}
        label={t("downloads.level", { level })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  level: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
  count: { fontSize: 12, lineHeight: 16 },
});
