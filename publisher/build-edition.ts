import type { EditionIndex } from "@/lib/rules/edition";
import { inLibraryOrder } from "@/lib/rules/library-search";
import type { CompiledArticle } from "./compile-article";
import { catalogueVersion, type Ledger } from "./ledger";
import { packageArticle, type PackagedArticle } from "./package-article";

export type Edition = { index: EditionIndex; articles: PackagedArticle[] };

export function buildEdition(compiled: readonly CompiledArticle[], ledger: Ledger): Edition {
  const versions = new Map(ledger.map(({ id, version }) => [id, version]));
  const articles = compiled
    .map((article) => packageArticle(article, versions.get(article.source.id) ?? 0))
    .sort((a, b) => inLibraryOrder(a.entry, b.entry));
  const withdrawn = ledger.filter((line) => line.withdrawn).map(({ id, version }) => ({ id, version }));
  return {
    index: { version: catalogueVersion(ledger), articles: articles.map(({ entry }) => entry), withdrawn },
    articles,
  };
}
