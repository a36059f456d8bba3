import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { profileOf } from "@/lib/rules/records";
import { EXAMS, LEVELS } from "@/lib/rules/taxonomy";
import { finishOnboarding, updateProfile } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { ChoiceList } from "../base/choice";
import { Column, flex, Row, Meter } from "../base/layout";
import { Body, Footer, Screen } from "../base/screen";
import { AppText } from "../base/text";
import { useEscape } from "../base/use-keys";
import { FieldChoice } from "../common/field-choice";
import { FindLevelButton } from "../common/find-level-button";
import { useGoalFields } from "../common/goal-fields";

const STEPS = ["exam", "level", "goals"] as const;

export function Onboarding(): ReactElement {
  const { t } = useTranslation();
  // Choices go straight into the profile, where Find my level puts its own.
  const { exam, field, level } = useRecords(profileOf);
  const [position, setPosition] = useState(0);
  const { fields, goals } = useGoalFields(["minutesGoal", "articlesGoal"]);
  const step = STEPS[position] ?? "goals";
  const back = (): void => setPosition(position - 1);
  useEscape(position > 0, back);

  function next(): void {
    if (step !== "goals") setPosition(position + 1);
    else if (goals) finishOnboarding({ exam, level }, goals);
  }

  return (
    <Screen>
      <Row
        style={styles.steps}
        accessible
        role="img"
        aria-label={t("onboarding.step", { step: position + 1, total: STEPS.length })}
      >
        {STEPS.map((name, at) => (
          <View key={name} style={flex.fill}>
            <Meter fraction={Number(at <= position)} />
          </View>
        ))}
      </Row>
      <Body key={step}>
        <Column>
          <AppText variant="title">{t(`onboarding.${step}.title`)}</AppText>
          <AppText tone="muted">{t(`onboarding.${step}.text`)}</AppText>
        </Column>
        {step === "exam" && (
          <ChoiceList
            label={t("filters.exam")}
            values={EXAMS}
            chosen={exam}
            onChoose={(chosen) => updateProfile({ exam: chosen })}
            testIdOf={(value) => `onboarding-exam-${value}`}
            nameOf={(value) => t(`exams.${value}.name`)}
            detailOf={(value) => t(`exams.${value}.detail`)}
            underChosen={
              exam === "YÖKDİL" && (
                <FieldChoice
                  chosen={field}
                  onChoose={(chosen) => updateProfile({ field: chosen })}
                  testPrefix="onboarding"
                />
              )
            }
          />
        )}
        {step === "level" && <FindLevelButton />}
        {step === "level" && (
          <ChoiceList
            label={t("filters.level")}
            values={LEVELS}
            chosen={level}
            onChoose={(chosen) => updateProfile({ level: chosen })}
            testIdOf={(value) => `onboarding-level-${value}`}
            nameOf={(value) => `${value} · ${t(`levels.${value}.name`)}`}
            detailOf={(value) => t(`levels.${value}.sample`)}
          />
        )}
        {step === "goals" && fields}
      </Body>
      <Footer>
        <Row wrap>
          {position > 0 && (
            <Button kind="secondary" label={t("common.back")} onPress={back} style={flex.share} />
          )}
          <Button
            label={t(step === "goals" ? "onboarding.finish" : "common.next")}
            onPress={next}
            style={flex.share}
            testID="onboarding-next"
          />
        </Row>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { padding: SPACE.l, paddingTop: SPACE.l + SPACE.s },
});
