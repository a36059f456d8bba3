import { create } from "zustand";
import type { Article } from "@/lib/rules/content";
import { SearchIndex } from "@/lib/rules/search-index";
import { indexedWordsSchema } from "@/lib/rules/search-terms";
import { logFailure } from "@/lib/services/log";
import { inSlices } from "@/lib/services/slices";
import { SyncedList } from "@/lib/services/synced-list";
import { useCatalogue } from "./catalogue";

type LabelsOf = (article: Article) => readonly string[];

/** Empty until the first search. */
export const useSearch = create<{ index?: SearchIndex }>(() => ({}));

const list = new SyncedList("word-index", indexedWordsSchema);

let latest: { articles: readonly Article[]; labelsOf: LabelsOf; built: Promise<SearchIndex> } | undefined;
let lacksWords = false;

/** If the word index can't be read, titles, summaries and labels are found until a sync tries again. */
async function buildIndex(articles: readonly Article[], labelsOf: LabelsOf): Promise<SearchIndex> {
  const indexed = await list.read().catch(logFailure);
  lacksWords = !indexed;
  const words = new Map(indexed?.items.map((item) => [item.id, item]));
  const index = new SearchIndex();
  await inSlices(articles, (article) => index.add(article, labelsOf(article), words.get(article.id)));
  return index;
}

async function rebuild(labelsOf: LabelsOf): Promise<void> {
  const { articles } = useCatalogue.getState().catalogue;
  const build = (latest = { articles, labelsOf, built: buildIndex(articles, labelsOf) });
  const index = await build.built;
  if (latest === build) useSearch.setState({ index });
}

/** Indexes the catalogue as it is now, unless that has been done. An earlier index serves meanwhile. */
export async function loadSearch(labelsOf: LabelsOf): Promise<void> {
  if (latest?.articles === useCatalogue.getState().catalogue.articles) await latest.built;
  else await rebuild(labelsOf);
}

export async function syncWordIndex(): Promise<void> {
  if (((await list.sync()) || lacksWords) && latest) await rebuild(latest.labelsOf);
}
