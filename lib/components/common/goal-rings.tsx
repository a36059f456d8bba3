import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useShallow } from "zustand/react/shallow";
import { useToday } from "@/lib/hooks/use-today";
import { planOf } from "@/lib/rules/records";
import { goalsOn, percentDone, type Goal } from "@/lib/rules/statistics";
import { useRecords } from "@/lib/state/records";
import { usePalette } from "@/lib/theme/palette";
import { Icon } from "../base/icon";
import { Card, Column, flex, Row } from "../base/layout";
import { AppText } from "../base/text";
import { MovingArc } from "./moving-arc";

const SIZE = 64;
const STROKE = 7;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: "none" };
const LENGTH = 2 * Math.PI * RING.r;
const ICONS = { minutes: "clock", articles: "library", cards: "flashcards" } as const;

function Ring({ name, done, goal }: Goal): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const met = done >= goal;
  const unfilled = LENGTH * (1 - Math.min(1, done / goal));
  const arc = { ...RING, stroke: met ? palette.right : palette.accent, strokeDasharray: LENGTH };
  // A ring that has not moved needs no animation library, which keeps that out of the launch.
  const [firstUnfilled] = useState(unfilled);

  return (
    <Column style={styles.goal} accessible>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} style={styles.fromTop}>
          <Circle {...RING} stroke={palette.tint} />
          {unfilled === firstUnfilled ? (
            <Circle {...arc} strokeDashoffset={unfilled} />
          ) : (
            <MovingArc {...arc} from={firstUnfilled} to={unfilled} />
          )}
        </Svg>
        <Icon name={met ? "check" : ICONS[name]} tone={met ? "right" : "accent"} />
      </View>
      <AppText variant="small" bold centred>
        {t(`goals.${name}`, { done, goal })}
      </AppText>
    </Column>
  );
}

export function GoalRings(): ReactElement {
  const { t } = useTranslation();
  const history = useRecords(
    useShallow(({ sessions, progress, attempts }) => ({ sessions, progress, attempts })),
  );
  const goals = goalsOn(history, useRecords(planOf), useToday());
  return (
    <Card>
      <Row wrap style={flex.apart}>
        <AppText variant="heading">{t("goals.title")}</AppText>
        <AppText variant="small" tone="muted">
          {t("goals.share", { share: percentDone(goals) })}
        </AppText>
      </Row>
      <Row wrap style={flex.top}>
        {goals.map((goal) => (
          <Ring key={goal.name} {...goal} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  goal: { flexGrow: 1, minWidth: "28%", alignItems: "center" },
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  fromTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
