import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToday } from "@/lib/hooks/use-today";
import { formatTime } from "@/lib/i18n";
import { achievementsOf, type Achievement } from "@/lib/rules/achievements";
import { noonOf } from "@/lib/rules/days";
import { useRecords } from "@/lib/state/records";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Icon } from "../base/icon";
import { Card, Column, flex, Row, Meter, Section } from "../base/layout";
import { Body, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";

function Milestone({
  id,
  progress,
  threshold,
  earnedAt,
  last,
}: Achievement & { last: boolean }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const earned = earnedAt !== undefined;
  return (
    <Row gap="m" style={styles.milestone} accessible>
      <View style={styles.path}>
        <View
          role="img"
          aria-label={t(earned ? "achievements.unlocked" : "achievements.locked")}
          style={[styles.node, { backgroundColor: earned ? palette.accent : palette.well }]}
        >
          <Icon name={earned ? "badge" : "lock"} size={20} tone={earned ? "onAccent" : "muted"} />
        </View>
        {!last && <View style={[styles.link, { backgroundColor: earned ? palette.accent : palette.line }]} />}
      </View>
      <Column gap="xs" style={[flex.fill, !last && styles.spaced]}>
        <Row wrap style={flex.apart}>
          <AppText bold style={flex.shrink}>
            {t(`badges.${id}.title`)}
          </AppText>
          <AppText variant="small" tone="muted">{`${progress}/${threshold}`}</AppText>
        </Row>
        <AppText variant="small" tone="muted">
          {t(`badges.${id}.rule`)}
        </AppText>
        <Meter fraction={progress / threshold} />
      </Column>
    </Row>
  );
}

export function Achievements(): ReactElement {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const achievements = achievementsOf(useRecords(), useToday());
  const earned = achievements
    .flatMap(({ id, earnedAt, earnedOn }) => (earnedAt === undefined ? [] : [{ id, earnedAt, earnedOn }]))
    .sort((a, b) => b.earnedAt - a.earnedAt);

  return (
    <Screen>
      <Header title={t("achievements.title")} />
      <Body>
        <Section title={t("achievements.archive")}>
          <Card testID="archive">
            {earned.length === 0 && <AppText tone="muted">{t("achievements.empty")}</AppText>}
            {earned.map(({ id, earnedAt, earnedOn }) => (
              <Row key={id} gap="m" accessible>
                <Icon name="badge" tone="accent" />
                <View style={flex.fill}>
                  <AppText bold>{t(`badges.${id}.title`)}</AppText>
                  <AppText variant="small" tone="muted">
                    {formatTime(earnedOn ? noonOf(earnedOn) : earnedAt, language, "long")}
                  </AppText>
                </View>
              </Row>
            ))}
          </Card>
        </Section>
        <Section title={t("achievements.journey")}>
          <Card style={styles.journey} testID="journey">
            {achievements.map((achievement) => (
              <Milestone key={achievement.id} {...achievement} last={achievement === achievements.at(-1)} />
            ))}
          </Card>
        </Section>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  journey: { gap: 0 },
  milestone: { alignItems: "stretch" },
  path: { alignItems: "center" },
  node: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  link: { flex: 1, width: 2 },
  spaced: { paddingBottom: SPACE.l },
});
