import type { Sense } from "@/lib/rules/dictionary";
import type { EditionIndex } from "@/lib/rules/edition";
import { inLibraryOrder } from "@/lib/rules/library-order";
import { serveSenses } from "./dictionary/served-senses";
import { catalogueVersion, type Content, type Ledger, type LedgerLines } from "./ledger";
import { packageArticle, serveArticles, type PackagedArticle } from "./package-article";

type Withdrawn = EditionIndex["withdrawn"];

export type Edition = {
  index: EditionIndex;
  articles: PackagedArticle[];
  dictionary: { version: number; senses: (Sense & { version: number })[]; withdrawn: Withdrawn };
};

function versionsIn(lines: LedgerLines): (id: string) => number {
  const versions = new Map(lines.map(({ id, version }) => [id, version]));
  return (id) => versions.get(id) ?? 0;
}

function withdrawnIn(lines: LedgerLines): Withdrawn {
  return lines.filter((line) => line.withdrawn).map(({ id, version }) => ({ id, version }));
}

export function buildEdition(content: Content, ledger: Ledger): Edition {
  const version = catalogueVersion(ledger);
  const articleVersion = versionsIn(ledger.articles);
  const senseVersion = versionsIn(ledger.senses);
  const articles = inLibraryOrder(
    serveArticles(content.articles).map((served) => ({ ...served.entry, served })),
  ).map(({ id, served }) => packageArticle(served, articleVersion(id)));
  const senses = serveSenses(content.lexicon.entries).map((sense) => ({
    ...sense,
    version: senseVersion(sense.id),
  }));
  return {
    index: { version, articles: articles.map(({ entry }) => entry), withdrawn: withdrawnIn(ledger.articles) },
    articles,
    dictionary: { version, senses, withdrawn: withdrawnIn(ledger.senses) },
  };
}
