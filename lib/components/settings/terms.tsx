import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "../base/layout";
import { Body, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";

export function Terms(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t("terms.title")} />
      <Body>
        {(["data", "content", "premium", "exams"] as const).map((part) => (
          <Section key={part} title={t(`terms.${part}.title`)}>
            <AppText>{t(`terms.${part}.text`)}</AppText>
          </Section>
        ))}
      </Body>
    </Screen>
  );
}
