import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { SavedSense } from "@/lib/rules/records";
import { readingStyle, SPACE } from "@/lib/theme/metrics";
import { Card } from "../base/layout";
import { AppText } from "../base/text";

/** The sentence that a word was saved from, with its Turkish. */
export function SourceSentence({ en, tr }: NonNullable<SavedSense["source"]>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tone="well" gap="xs" style={styles.source} testID="card-source">
      <AppText variant="small" tone="muted">
        {t("flashcards.source")}
      </AppText>
      <AppText lang="en" style={readingStyle(15)}>
        {en}
      </AppText>
      {tr && (
        <AppText variant="small" tone="muted" lang="tr">
          {tr}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { alignSelf: "stretch", padding: SPACE.m },
});
