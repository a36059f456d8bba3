import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useToday } from "@/lib/hooks/use-today";
import { noonOf } from "@/lib/rules/days";
import { studyPulse } from "@/lib/rules/statistics";
import { useRecords } from "@/lib/state/records";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Card, flex, Row } from "../base/layout";
import { AppText } from "../base/text";

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;
const BAR = { width: 22, tallest: 72, shortest: 4 };
const DAY_TEXT_SCALE = 1.3;

function Bar({ share }: { share: number }): ReactElement {
  const palette = usePalette();
  const height = BAR.shortest + share * (BAR.tallest - BAR.shortest);
  return (
    <Svg width={BAR.width} height={height}>
      <Rect width={BAR.width} height={height} rx={4} fill={share > 0 ? palette.accent : palette.line} />
    </Svg>
  );
}

/** The last seven days' minutes, as a strip of cells or as a bar chart. */
export function StudyPulse({ form }: { form: "strip" | "chart" }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const { days, regularity } = studyPulse(
    useRecords((records) => records.sessions),
    today,
  );
  const most = Math.max(1, ...days.map(({ minutes }) => minutes));

  return (
    <Card testID={`pulse-${form}`}>
      <Row wrap style={flex.apart}>
        <AppText variant="heading">{t("pulse.title")}</AppText>
        <AppText variant="small" tone="muted">
          {t("pulse.regularity", { regularity })}
        </AppText>
      </Row>
      <Row gap="xs" style={styles.days}>
        {days.map(({ day, minutes }) => {
          const weekday = t(`weekdays.${WEEKDAYS[new Date(noonOf(day)).getDay()] ?? "sun"}`);
          const filled = form === "strip" && minutes > 0;
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={`${weekday}: ${t("common.minutes", { count: minutes })}`}
              style={styles.day}
              testID={minutes > 0 ? "pulse-active" : "pulse-idle"}
            >
              <View
                style={
                  form === "strip" && [
                    styles.cell,
                    { backgroundColor: filled ? palette.accent : palette.well },
                  ]
                }
              >
                <AppText
                  variant="small"
                  bold={minutes > 0}
                  tone={filled ? "onAccent" : "muted"}
                  maxFontSizeMultiplier={DAY_TEXT_SCALE}
                >
                  {minutes}
                </AppText>
              </View>
              {form === "chart" && <Bar share={minutes / most} />}
              <AppText
                tone={day === today ? "text" : "muted"}
                bold={day === today}
                style={styles.weekday}
                maxFontSizeMultiplier={DAY_TEXT_SCALE}
              >
                {weekday}
              </AppText>
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: "flex-end" },
  day: { flex: 1, alignItems: "center", gap: SPACE.xs },
  cell: {
    alignSelf: "stretch",
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
  weekday: { fontSize: 12, lineHeight: 16 },
});
