import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import notices from "@/generated/licences.json";
import { SPACE } from "@/lib/theme/metrics";
import { Touch } from "../base/button";
import { Card } from "../base/layout";
import { LongList } from "../base/long-list";
import { Header, Screen } from "../base/screen";
import { AppText } from "../base/text";

export function Licences(): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<string>();
  return (
    <Screen>
      <Header title={t("licences.title")} />
      <LongList
        question=""
        data={notices.packages}
        extraData={opened}
        ListHeaderComponent={
          <AppText variant="small" tone="muted" style={styles.intro}>
            {t("licences.intro")}
          </AppText>
        }
        renderItem={({ item: { name, licence, paragraphs } }) => (
          <Touch
            aria-expanded={name === opened}
            onPress={() => setOpened(name === opened ? undefined : name)}
          >
            <Card gap="xs">
              <AppText bold>{name}</AppText>
              <AppText variant="small" tone="muted">
                {licence}
              </AppText>
              {name === opened && (
                <AppText variant="small" lang="en">
                  {paragraphs.map((at) => notices.paragraphs[at]).join("\n\n")}
                </AppText>
              )}
            </Card>
          </Touch>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: SPACE.m },
});
