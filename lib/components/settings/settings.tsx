import Constants from "expo-constants";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGES, profileOf, SPEECH_RATES } from "@/lib/rules/records";
import { EXAMS, LEVELS } from "@/lib/rules/taxonomy";
import { logText } from "@/lib/services/log";
import { useCatalogue } from "@/lib/state/catalogue";
import { updateProfile } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { Button, LinkRow } from "../base/button";
import { ChoiceChips } from "../base/choice";
import { copyText } from "../base/copy-text";
import { Card, Column } from "../base/layout";
import { Body, Header, Screen } from "../base/screen";
import { AppText } from "../base/text";
import { DownloadAll } from "../common/download-all";
import { FieldChoice } from "../common/field-choice";
import { FindLevelButton } from "../common/find-level-button";
import { BackupLinks } from "./backup-links";
import { ResetPrompt } from "./reset-prompt";

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES = { tr: "Türkçe", en: "English" };

export function Settings(): ReactElement {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const profile = useRecords(profileOf);
  const catalogue = useCatalogue((state) => state.catalogue);
  const [resetting, setResetting] = useState(false);
  const version = t("settings.version", { app: Constants.expoConfig?.version, catalogue: catalogue.version });

  return (
    <Screen>
      <Header title={t("settings.title")} />
      <Body>
        <Card gap="l">
          <ChoiceChips
            label={t("filters.exam")}
            values={EXAMS}
            chosen={profile.exam}
            nameOf={(exam) => t(`exams.${exam}.name`)}
            onChoose={(exam) => updateProfile({ exam })}
          />
          {profile.exam === "YÖKDİL" && (
            <FieldChoice
              chosen={profile.field}
              onChoose={(field) => updateProfile({ field })}
              testPrefix="settings"
            />
          )}
          <Column>
            <ChoiceChips
              label={t("filters.level")}
              values={LEVELS}
              chosen={profile.level}
              nameOf={String}
              onChoose={(level) => updateProfile({ level })}
            />
            <AppText variant="small" tone="muted" lang="en">
              {t(`levels.${profile.level}.sample`)}
            </AppText>
            <FindLevelButton />
          </Column>
          <ChoiceChips
            label={t("settings.speechRate")}
            values={SPEECH_RATES}
            chosen={profile.speechRate}
            nameOf={(rate) => t("speech.rate", { rate })}
            onChoose={(speechRate) => updateProfile({ speechRate })}
          />
          <ChoiceChips
            label={t("settings.language")}
            values={LANGUAGES}
            chosen={LANGUAGES.find((offered) => offered === language)}
            nameOf={(offered) => LANGUAGE_NAMES[offered]}
            onChoose={(offered) => updateProfile({ language: offered })}
          />
        </Card>
        <DownloadAll
          articles={catalogue.articles}
          label={t("downloads.all")}
          doneText={t("downloads.done")}
        />
        <BackupLinks />
        <Column>
          <LinkRow icon="plan" label={t("plan.title")} onPress={() => router.push("/plan")} />
          <LinkRow icon="document" label={t("terms.title")} onPress={() => router.push("/terms")} />
          <LinkRow icon="info" label={t("licences.title")} onPress={() => router.push("/licences")} />
          <LinkRow
            icon="copy"
            label={t("settings.copyLog")}
            onPress={() => copyText(`${version}\n${logText()}`)}
          />
        </Column>
        <Button
          kind="danger"
          icon="delete"
          label={t("reset.title")}
          onPress={() => setResetting(true)}
          testID="open-reset"
        />
        <AppText variant="small" tone="muted" centred>
          {version}
        </AppText>
      </Body>
      {resetting && <ResetPrompt onDismiss={() => setResetting(false)} />}
    </Screen>
  );
}
