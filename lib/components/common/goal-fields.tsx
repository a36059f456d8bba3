import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GOAL_RANGES, parseGoal, type GoalName } from "@/lib/rules/form-input";
import { planOf } from "@/lib/rules/records";
import type { Goals } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { Field } from "../base/field";

/** The fields for some of the plan's goals, and their values once all are valid. */
export function useGoalFields(names: readonly GoalName[]): {
  fields: ReactElement[];
  goals?: Goals;
  edited: boolean;
} {
  const { t } = useTranslation();
  const plan = useRecords(planOf);
  const [typed, setTyped] = useState<Partial<Record<GoalName, string>>>({});
  const entries = names.map((name) => {
    const text = typed[name] ?? String(plan[name]);
    return { name, text, value: parseGoal(name, text) };
  });

  return {
    edited: entries.some(({ name, value }) => value !== plan[name]),
    goals: entries.every(({ value }) => value !== undefined)
      ? Object.fromEntries(entries.map(({ name, value }) => [name, value]))
      : undefined,
    fields: entries.map(({ name, text, value }) => (
      <Field
        key={name}
        label={t(`plan.${name}`)}
        value={text}
        inputMode="numeric"
        selectTextOnFocus
        testID={name}
        hint={t("plan.range", GOAL_RANGES[name])}
        error={value === undefined ? t("plan.outOfRange", GOAL_RANGES[name]) : undefined}
        onChangeText={(entered) => setTyped({ ...typed, [name]: entered })}
      />
    )),
  };
}
