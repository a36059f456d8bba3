import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { profileOf } from "@/lib/rules/records";
import { useVoiceSearch } from "@/lib/state/voice";
import { useRecords } from "@/lib/state/records";
import { Notice } from "../base/notice";
import { AppText } from "../base/text";

/** Shown until a sentence has been tapped. It stays for that visit, so the text does not jump. */
export function TapHint(): ReactElement | null {
  const { t } = useTranslation();
  const [seen] = useState(() => profileOf(useRecords.getState()).tapHintSeen);
  return seen ? null : <Notice icon="tap" text={t("reader.hint")} testID="tap-hint" />;
}

export function NoVoiceNote(): ReactElement | null {
  const { t } = useTranslation();
  const lack = useVoiceSearch((search) => search.lack);
  return lack ? (
    <AppText tone="muted" style={styles.aside} maxFontSizeMultiplier={1.5}>
      {t(`speech.${lack}`)}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  aside: { fontSize: 12, lineHeight: 16 },
});
