import type { ReactElement } from "react";
import { useWording } from "@/lib/i18n";
import { Section } from "../base/layout";
import { Body, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";

export function Terms(): ReactElement {
  const { t } = useWording();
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
