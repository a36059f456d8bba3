import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { YOKDIL_FIELDS, type YokdilField } from "@/lib/rules/taxonomy";
import { ChoiceChips } from "../base/choice";

type Props = { chosen?: YokdilField; onChoose: (field?: YokdilField) => void; testPrefix: string };

/** One of YÖKDİL's three fields, or all of them. */
export function FieldChoice({ chosen, onChoose, testPrefix }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      label={t("filters.field")}
      values={[undefined, ...YOKDIL_FIELDS]}
      chosen={chosen}
      nameOf={(field) => (field ? t(`fields.${field}`) : t("filters.all"))}
      testIdOf={(field) => `${testPrefix}-field-${field ?? "all"}`}
      onChoose={onChoose}
    />
  );
}
