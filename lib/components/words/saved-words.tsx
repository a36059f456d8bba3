import { router } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useDueCount } from "@/lib/hooks/use-due-count";
import { useWhileFocused } from "@/lib/hooks/use-on-screen";
import { useWording } from "@/lib/i18n";
import { profileOf, WORD_SORTS, type SavedWord } from "@/lib/rules/records";
import { indexWords, searchWords } from "@/lib/rules/saved-words";
import { updateProfile } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { FilterDock } from "../base/filter-dock";
import { flex, Row } from "../base/layout";
import { LongList } from "../base/long-list";
import { EmptyState } from "../base/notice";
import { Screen, TabHeader } from "../base/screen";
import { AppText } from "../base/text";
import { SortButton } from "../common/sort-button";
import { WordRow } from "./word-row";

function renderRow({ item }: { item: SavedWord }): ReactElement {
  return <WordRow word={item} />;
}

function Counts({ saved }: { saved: number }): ReactElement {
  const { t } = useWording();
  const due = useDueCount();
  return (
    <AppText variant="small" tone="muted" style={styles.count}>
      {t("words.summary", { saved, due })}
    </AppText>
  );
}

export function SavedWords(): ReactElement {
  const { t } = useWording();
  const words = useWhileFocused(useRecords((records) => records.words));
  const [query, setQuery] = useState("");
  // The search box goes with the last word, and must not filter the next one unseen.
  if (words.size === 0 && query) setQuery("");
  const sort = useRecords((records) => profileOf(records).wordSort ?? "date");
  const index = useMemo(() => indexWords(words.values(), sort), [words, sort]);
  const asked = useDeferredValue(query);
  const shown = useMemo(() => searchWords(index, asked), [index, asked]);

  return (
    <Screen inTabs>
      <TabHeader title={t("tabs.words")}>{words.size > 0 && <Counts saved={words.size} />}</TabHeader>
      <Row wrap style={styles.practice}>
        <Button
          label={t("flashcards.title")}
          onPress={() => router.push("/flashcards")}
          style={flex.share}
          testID="open-flashcards"
        />
        <Button
          label={t("challenge.title")}
          onPress={() => router.push("/challenge")}
          style={flex.share}
          testID="open-challenge"
        />
      </Row>
      {words.size === 0 ? (
        <EmptyState icon="words" text={t("words.empty")}>
          <Button
            kind="secondary"
            label={t("common.openLibrary")}
            onPress={() => router.navigate("/library")}
          />
        </EmptyState>
      ) : (
        <>
          <LongList
            data={shown}
            question={`${sort} ${asked}`}
            renderItem={renderRow}
            ListEmptyComponent={<EmptyState icon="search" text={t("words.noMatch")} />}
            testID="word-list"
          />

          <FilterDock label={t("words.search")} query={query} onQuery={setQuery}>
            <SortButton
              sorts={WORD_SORTS}
              chosen={sort}
              onChoose={(wordSort) => updateProfile({ wordSort })}
            />
          </FilterDock>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1, marginRight: SPACE.m },
  practice: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
});
