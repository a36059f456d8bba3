import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Icon, type IconName } from "./icon";
import { Card, Column, flex, Row } from "./layout";
import { AppText } from "./text";

type Props = PropsWithChildren<{ text: string; icon?: IconName; testID?: string }>;

export function Notice({
  text,
  icon,
  problem,
  children,
  testID,
}: Props & { problem?: boolean }): ReactElement {
  return (
    <Card
      tone={problem ? "wrongTint" : "tint"}
      gap="s"
      style={styles.notice}
      role={problem ? "alert" : "status"}
      testID={testID}
    >
      <Row>
        <Icon name={icon ?? (problem ? "warning" : "info")} size={20} tone={problem ? "wrong" : "accent"} />
        <AppText variant="small" tone={problem ? "wrong" : "text"} style={flex.fill}>
          {text}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

/** Fills a screen or list that has nothing to show. Its children say what to do next. */
export function EmptyState({ text, icon = "info", children, testID }: Props): ReactElement {
  return (
    <Column gap="l" style={styles.empty} testID={testID}>
      <Column style={flex.centre} gap="m">
        <Icon name={icon} size={48} tone="muted" />
        <AppText tone="muted" centred>
          {text}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().accent}
      aria-label={t("common.loading")}
      style={styles.empty}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.m },
  empty: { flexGrow: 1, justifyContent: "center", paddingVertical: 2 * SPACE.l, paddingHorizontal: SPACE.l },
});
