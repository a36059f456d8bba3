import { useCallback, useEffect, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAllProgress, useReadableArticles } from "@/lib/hooks/use-readable-articles";
import { useWording } from "@/lib/i18n";
import type { Article } from "@/lib/rules/content";
import {
  ARTICLE_SORTS,
  filterArticles,
  searchArticles,
  sortArticles,
  type ArticleSort,
  type LibraryFilters,
} from "@/lib/rules/library-search";
import { profileOf } from "@/lib/rules/records";
import type { Level } from "@/lib/rules/taxonomy";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button, IconAction } from "../base/button";
import { DockButton, FilterDock } from "../base/filter-dock";
import { Column, flex, Row } from "../base/layout";
import { LongList } from "../base/long-list";
import { EmptyState } from "../base/notice";
import { Screen, TabHeader } from "../base/screen";
import { ModalSheet } from "../base/sheet";
import { useAfterPaint } from "../base/use-after-paint";
import { ArticleRow } from "../common/article-row";
import { OfflineBanner, RefreshNote, usePullToRefresh } from "../common/refresh";
import { SortButton } from "../common/sort-button";
import { FilterChoices } from "./filter-choices";
import { LevelStrip, LevelSummary } from "./level-strip";
import { searchTextOf, warmSearch } from "./search-index";

const FILTER_SHEET_HEIGHT = 620;

function renderRow({ item }: { item: Article }): ReactElement {
  return <ArticleRow article={item} />;
}

type OtherLevelsProps = {
  filters: LibraryFilters;
  matching: (filters: LibraryFilters) => readonly Article[];
  onPress: () => void;
};

/** Searching every level is six times the work, so it waits until this level's results are drawn. */
function OtherLevels({ filters, matching, onPress }: OtherLevelsProps): ReactElement | null {
  const { t } = useWording();
  const search = useAfterPaint(matching);
  const count = useMemo(
    () => search?.({ ...filters, level: undefined }).filter(({ level }) => level !== filters.level).length,
    [search, filters],
  );
  return count ? (
    <Button kind="quiet" label={t("library.elsewhere", { count })} onPress={onPress} testID="other-levels" />
  ) : null;
}

function LibraryAt({ ownLevel }: { ownLevel: Level }): ReactElement {
  const { t } = useWording();
  const articles = useReadableArticles();
  const progress = useAllProgress();
  const [filters, setFilters] = useState<LibraryFilters>({ level: ownLevel });
  const [query, setQuery] = useState("");
  const [sort, setSort] = useState<ArticleSort>("order");
  const [filtering, setFiltering] = useState(false);
  const refresh = usePullToRefresh();
  useEffect(() => warmSearch(articles), [articles]);

  const { level, ...narrowing } = filters;
  const activeFilters = Object.values(narrowing).filter(Boolean).length;
  const matching = useCallback(
    (among: LibraryFilters) => searchArticles(filterArticles(articles, among, progress), query, searchTextOf),
    [articles, progress, query],
  );
  const shown = useMemo(() => sortArticles(matching(filters), sort), [matching, filters, sort]);

  const chooseLevel = useCallback(
    (chosen?: Level) => setFilters((current) => ({ ...current, level: chosen })),
    [],
  );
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
            {level && <LevelSummary level={level} />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState icon="search" text={t("library.empty")}>
            <Button label={t("filters.clear")} onPress={clear} />
          </EmptyState>
        }
        ListFooterComponent={
          level && (query !== "" || activeFilters > 0) ? (
            <OtherLevels filters={filters} matching={matching} onPress={() => chooseLevel()} />
          ) : null
        }
      />
      <FilterDock label={t("library.search")} query={query} onQuery={setQuery}>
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
