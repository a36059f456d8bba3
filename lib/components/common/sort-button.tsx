import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ArticleSort } from "@/lib/rules/library-filters";
import type { WordSort } from "@/lib/rules/records";
import { ChoiceList } from "../base/choice";
import { DockButton } from "../base/filter-dock";
import { ModalSheet } from "../base/sheet";

const SHEET = { base: 84, perChoice: 58 };

type Props<Sort> = { sorts: readonly Sort[]; chosen: Sort; onChoose: (sort: Sort) => void };

export function SortButton<Sort extends ArticleSort | WordSort>({
  sorts,
  chosen,
  onChoose,
}: Props<Sort>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const nameOf = (sort: ArticleSort | WordSort): string => t(`sorts.${sort}`);
  return (
    <>
      <DockButton
        icon="sort"
        label={`${t("sorts.title")}: ${nameOf(chosen)}`}
        onPress={() => setOpen(true)}
        testID="open-sort"
      />
      <ModalSheet
        open={open}
        title={t("sorts.title")}
        height={SHEET.base + SHEET.perChoice * sorts.length}
        onClose={() => setOpen(false)}
      >
        <ChoiceList
          label={t("sorts.title")}
          values={sorts}
          chosen={chosen}
          nameOf={nameOf}
          testIdOf={(sort) => `sort-${sort}`}
          onChoose={(sort) => {
            onChoose(sort);
            setOpen(false);
          }}
        />
      </ModalSheet>
    </>
  );
}
