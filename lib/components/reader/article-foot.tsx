import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { Column } from "../base/layout";

export function ArticleFoot({ session }: { session: ReadingSession }): ReactElement {
  const { t } = useTranslation();
  const { id, sentences, keyWords } = session.body;
  const lookedUp = new Set(useRecords(({ progress }) => progress.get(id)?.lookedUp));
  const trail = sentences.filter((sentence) => lookedUp.has(sentence.id)).map(({ index }) => index);

  return (
    <Column style={styles.foot}>
      <Button
        icon="test"
        label={t("reader.takeTest")}
        onPress={() => router.push(`/article/${id}/test`)}
        testID="take-test"
      />
      <Button
        kind="secondary"
        icon="keyWords"
        label={`${t("keyWords.title")} (${keyWords.length})`}
        onPress={() => router.push(`/article/${id}/words`)}
      />
      {trail.length > 0 && (
        <Button
          kind="secondary"
          icon="lookedUp"
          label={t("reader.revisit", { count: trail.length })}
          onPress={() => session.review(trail)}
          testID="revisit"
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  foot: { paddingVertical: 2 * SPACE.l },
});
