import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LibraryFilters } from "@/lib/rules/library-filters";
import { EXAM_TAGS, LEVELS, TOPICS, YOKDIL_FIELDS } from "@/lib/rules/taxonomy";
import { ChoiceChips } from "../base/choice";

type Props = { filters: LibraryFilters; onChange: (filters: LibraryFilters) => void };

export function FilterChoices({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  function chips<Name extends keyof LibraryFilters>(
    name: Name,
    values: readonly NonNullable<LibraryFilters[Name]>[],
    nameOf: (value: NonNullable<LibraryFilters[Name]>) => string,
  ): ReactElement {
    const filterName: keyof LibraryFilters = name;
    return (
      <ChoiceChips<LibraryFilters[Name] | undefined>
        label={t(`filters.${filterName}`)}
        values={[undefined, ...values]}
        chosen={filters[name]}
        nameOf={(value) => (value ? nameOf(value) : t("filters.all"))}
        testIdOf={(value) => `filter-${name}-${value ?? "all"}`}
        // The field belongs to YÖKDİL, so it goes when the exam changes.
        onChoose={(value) =>
          onChange({ ...filters, ...(name === "exam" && { field: undefined }), [name]: value })
        }
      />
    );
  }

  return (
    <>
      {chips("status", ["new", "in_progress", "completed"], (status) => t(`statuses.${status}`))}
      {chips("exam", EXAM_TAGS, String)}
      {(filters.exam === "YÖKDİL" || filters.field) &&
        chips("field", YOKDIL_FIELDS, (field) => t(`fields.${field}`))}
      {chips("length", ["exam", "full"], (length) => t(`lengths.${length}`))}
      {chips("topic", TOPICS, (topic) => t(`topics.${topic}`))}
      {chips("level", LEVELS, String)}
    </>
  );
}
