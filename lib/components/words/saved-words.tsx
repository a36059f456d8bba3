import { router } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDictionary, useDictionaryIndex } from "@/lib/hooks/use-dictionary";
import { useDueCount } from "@/lib/hooks/use-due-count";
import { useWhileFocused } from "@/lib/hooks/use-on-screen";
import { useVoice } from "@/lib/hooks/use-voice";
import type { Sense } from "@/lib/rules/dictionary";
import { profileOf, WORD_SORTS, type SavedWord } from "@/lib/rules/records";
import { indexWords, searchWords } from "@/lib/rules/word-search";
import { useDictionaryStore } from "@/lib/state/dictionary";
import { updateProfile } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { FilterDock } from "../base/filter-dock";
import { flex, Row } from "../base/layout";
import { LongList } from "../base/long-list";
import { EmptyState, Loading } from "../base/notice";
import { Screen, TabHeader } from "../base/screen";
import { AppText } from "../base/text";
import { SortButton } from "../common/sort-button";
import { SenseRow } from "./sense-row";
import { WordRow } from "./word-row";

type Item = SavedWord | "heading" | Sense;

function kindOf(item: Item): string {
  if (item === "heading") return item;
  return "box" in item ? "saved" : "listed";
}

function DictionaryHeading(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="small" tone="muted" bold role="heading">
      {t("word.inDictionary")}
    </AppText>
  );
}

function renderRow({ item }: { item: Item }): ReactElement {
  if (item === "heading") return <DictionaryHeading />;
  return "box" in item ? <WordRow word={item} /> : <SenseRow sense={item} />;
}

function NoWords(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="words" text={t("words.empty")}>
      <Button kind="secondary" label={t("common.openLibrary")} onPress={() => router.navigate("/library")} />
      <AppText variant="small" tone="muted" centred>
        {t("words.lookUpHint")}
      </AppText>
    </EmptyState>
  );
}

function NoMatch({ lookedUp }: { lookedUp: boolean }): ReactElement {
  const { t } = useTranslation();
  const failed = useDictionaryStore((store) => store.failed);
  if (!lookedUp && !failed) return <Loading />;
  return <EmptyState icon="search" text={t(lookedUp ? "words.noMatch" : "words.dictionaryFailed")} />;
}

function Counts({ saved }: { saved: number }): ReactElement {
  const { t } = useTranslation();
  const due = useDueCount();
  return (
    <AppText variant="small" tone="muted" style={styles.count}>
      {t("words.summary", { saved, due })}
    </AppText>
  );
}

export function SavedWords(): ReactElement {
  const { t } = useTranslation();
  const words = useWhileFocused(useRecords((records) => records.words));
  const [query, setQuery] = useState("");
  const sort = useRecords((records) => profileOf(records).wordSort ?? "date");
  const asked = useDeferredValue(query.trim());
  const dictionary = useDictionary(words.size > 0);
  // The compiler can't tell that a search leaves this unchanged, and would build it again at every key.
  const index = useMemo(() => indexWords(words.values(), sort, dictionary), [words, sort, dictionary]);
  const dictionaryIndex = useDictionaryIndex(asked !== "");
  const { saved, listed } = searchWords(index, asked, dictionaryIndex);
  const items: Item[] = listed.length > 0 ? [...saved, "heading", ...listed] : saved;
  useVoice();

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
      {words.size === 0 && !asked ? (
        <NoWords />
      ) : (
        <LongList
          data={items}
          question={`${sort} ${asked}`}
          renderItem={renderRow}
          getItemType={kindOf}
          ListEmptyComponent={<NoMatch lookedUp={dictionaryIndex !== undefined} />}
          testID="word-list"
        />
      )}
      <FilterDock label={t("words.search")} query={query} onQuery={setQuery}>
        {words.size > 0 && (
          <SortButton sorts={WORD_SORTS} chosen={sort} onChoose={(wordSort) => updateProfile({ wordSort })} />
        )}
      </FilterDock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1, marginRight: SPACE.m },
  practice: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
});
