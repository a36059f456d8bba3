import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { parseClockTime } from "@/lib/rules/form-input";
import { planOf } from "@/lib/rules/records";
import { saveGoals } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { setReminder, type ReminderOutcome } from "@/lib/state/reminder";
import { Button } from "../base/button";
import { Field } from "../base/field";
import { Notice } from "../base/notice";
import { Body, Footer, Header, Screen } from "../base/screen";
import { useGoalFields } from "../common/goal-fields";
import { useLeaveGuard } from "../common/leave-guard";

export function DailyPlanForm(): ReactElement {
  const { t } = useTranslation();
  const { fields, goals, edited: goalsEdited } = useGoalFields(["minutesGoal", "articlesGoal", "reviewGoal"]);
  const savedTime = useRecords((records) => planOf(records).reminderTime ?? "");
  const [typedTime, setTypedTime] = useState<string>();
  const [timeChecked, setTimeChecked] = useState(false);
  const [outcome, setOutcome] = useState<ReminderOutcome | "asking">();
  const [sentTime, setSentTime] = useState<string>();
  const timeText = typedTime ?? savedTime;
  const time = parseClockTime(timeText);
  const badTime = !time && timeText.trim() !== "";
  // A time that has been sent off is no longer an unsaved edit, even if its prompt is still open.
  const edited = goalsEdited || (timeText !== savedTime && timeText !== sentTime);
  const leavePrompt = useLeaveGuard(edited, "plan");

  async function save(): Promise<void> {
    setTimeChecked(true);
    if (!goals || badTime) return;
    saveGoals(goals);
    setSentTime(timeText);
    setOutcome(time ? "asking" : "none");
    const result = await setReminder(time, t("plan.notification", { returnObjects: true }));
    if (!result) return;
    setOutcome(result);
    // After a failure the time stays, ready for another try.
    if (result !== "failed") setTypedTime((typed) => (typed === timeText ? undefined : typed));
  }

  return (
    <Screen>
      <Header title={t("plan.title")} />
      <Body>
        {fields}
        <Field
          label={t("plan.reminder")}
          value={timeText}
          onChangeText={(typed) => {
            setTypedTime(typed);
            setSentTime(undefined);
          }}
          onBlur={() => setTimeChecked(true)}
          placeholder={t("plan.noReminder")}
          keyboardType={Platform.select({ android: "numeric", default: "numbers-and-punctuation" })}
          hint={t("plan.reminderHint")}
          error={badTime && timeChecked ? t("plan.badTime") : undefined}
          testID="reminderTime"
        />
      </Body>
      <Footer>
        {outcome && !edited && (
          <Notice text={t(`plan.saved.${outcome}`, { time: savedTime })} testID="plan-note" />
        )}
        <Button label={t("plan.save")} onPress={() => void save()} testID="plan-save" />
      </Footer>
      {leavePrompt}
    </Screen>
  );
}
