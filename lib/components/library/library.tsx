import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAllProgress, useReadableArticles } from "@/lib/hooks/use-readable-articles";
import type { Article } from "@/lib/rules/content";
import {
  ARTICLE_SORTS,
  filterArticles,
  sortArticles,
  type ArticleSort,
  type LibraryFilters,
} from "@/lib/rules/library-filters";
import { profileOf } from "@/lib/rules/records";
import type { Level } from "@/lib/rules/taxonomy";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button, IconAction } from "../base/button";
import { DockButton, FilterDock } from "../base/filter-dock";
import { Column, flex, Row } from "../base/layout";
import { LongList } from "../base/long-list";
import { EmptyState, Loading, Notice } from "../base/notice";
import { Screen, TabHeader } from "../base/screen";
import { ModalSheet } from "../base/sheet";
import { ArticleRow } from "../common/article-row";
import { FieldChoice } from "../common/field-choice";
import { OfflineBanner, RefreshNote, usePullToRefresh } from "../common/refresh";
import { SortButton } from "../common/sort-button";
import { FilterChoices } from "./filter-choices";
import { LevelStrip, LevelSummary } from "./level-strip";
import { useSearchIndex } from "./use-search-index";

const FILTER_SHEET_HEIGHT = 620;

function renderRow({ item }: { item: Article }): ReactElement {
  return <ArticleRow article={item} />;
}

function LibraryAt({ ownLevel }: { ownLevel: Level }): ReactElement {
  const { t } = useTranslation();
  const articles = useReadableArticles();
  const progress = useAllProgress();
  const [filters, setFilters] = useState<LibraryFilters>({ level: ownLevel });
  const [query, setQuery] = useState("");
  const [sort, setSort] = useState<ArticleSort>("order");
  const [filtering, setFiltering] = useState(false);
  const sitsYokdil = useRecords((records) => profileOf(records).exam === "YÖKDİL");
  const refresh = usePullToRefresh();
  const [searchBegun, setSearchBegun] = useState(false);
  const searching = query.trim() !== "";
  const index = useSearchIndex(searchBegun || searching);

  const { level, ...narrowing } = filters;
  const activeFilters = Object.values(narrowing).filter(Boolean).length;
  const filtered = filterArticles(articles, narrowing, progress);
  const found = searching ? (index?.search(filtered, query) ?? []) : filtered;
  const atLevel = filterArticles(found, { level }, progress);
  const widened = searching && atLevel.length === 0 && found.length > 0;
  const shown = sortArticles(widened ? found : atLevel, sort);
  const elsewhere = searching || activeFilters > 0 ? found.length - shown.length : 0;

  function chooseLevel(chosen?: Level): void {
    setFilters((current) => ({ ...current, level: chosen }));
  }
  function clear(): void {
    setFilters({ level });
    setQuery("");
  }

  return (
    <Screen inTabs>
      <TabHeader title={t("tabs.library")}>
        <IconAction
          icon="refresh"
          label={t("library.refresh")}
          onPress={refresh.onRefresh}
          disabled={refresh.refreshing}
          testID="refresh"
        />
      </TabHeader>
      <LevelStrip chosen={level} onChoose={chooseLevel} />
      <LongList
        data={shown}
        question={JSON.stringify([filters, query, sort])}
        renderItem={renderRow}
        testID="library-list"
        {...refresh}
        ListHeaderComponent={
          <Column style={styles.above}>
            <OfflineBanner />
            <RefreshNote />
            {level && !searching && <LevelSummary level={level} />}
            {widened && <Notice text={t("library.onlyElsewhere", { level })} testID="only-elsewhere" />}
            {sitsYokdil && (
              <FieldChoice
                chosen={filters.field}
                onChoose={(field) => setFilters({ ...filters, field })}
                testPrefix="library"
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          searching && !index ? (
            <Loading />
          ) : (
            <EmptyState icon="search" text={t("library.empty")}>
              <Button label={t("filters.clear")} onPress={clear} />
            </EmptyState>
          )
        }
        ListFooterComponent={
          elsewhere > 0 ? (
            <Button
              kind="quiet"
              label={t("library.elsewhere", { count: elsewhere })}
              onPress={() => chooseLevel()}
              testID="other-levels"
            />
          ) : null
        }
      />
      <FilterDock
        label={t("library.search")}
        query={query}
        onQuery={setQuery}
        onFocus={() => setSearchBegun(true)}
      >
        <DockButton
          icon="filter"
          label={t("filters.title")}
          count={activeFilters}
          onPress={() => setFiltering(true)}
          testID="open-filters"
        />
        <SortButton sorts={ARTICLE_SORTS} chosen={sort} onChoose={setSort} />
      </FilterDock>
      <ModalSheet
        open={filtering}
        title={t("filters.title")}
        height={FILTER_SHEET_HEIGHT}
        onClose={() => setFiltering(false)}
        footer={
          <Row wrap>
            <Button kind="secondary" label={t("filters.clear")} onPress={clear} style={flex.share} />
            <Button
              label={t("filters.show", { count: shown.length })}
              onPress={() => setFiltering(false)}
              style={flex.share}
              testID="show-results"
            />
          </Row>
        }
      >
        <FilterChoices filters={filters} onChange={setFilters} />
      </ModalSheet>
    </Screen>
  );
}

/** Starts afresh at the learner's level whenever that changes. */
export function Library(): ReactElement {
  const ownLevel = useRecords((records) => profileOf(records).level);
  return <LibraryAt key={ownLevel} ownLevel={ownLevel} />;
}

const styles = StyleSheet.create({
  above: { paddingBottom: SPACE.s },
});
