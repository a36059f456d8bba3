import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../base/button";

export function FindLevelButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="secondary"
      icon="level"
      label={t("placement.offer")}
      onPress={() => router.push("/find-level")}
      testID="find-level"
    />
  );
}
