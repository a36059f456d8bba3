import { i18n } from "@/lib/i18n";
import type { Article } from "@/lib/rules/content";
import { searchableText } from "@/lib/rules/library-search";
import { LANGUAGES } from "@/lib/rules/records";
import { STRUCTURES } from "@/lib/rules/taxonomy";

const INDEXED_AT_ONCE = 100;

const texts = new WeakMap<Article, string>();
let structureNames: Map<string, string> | undefined;

export function searchTextOf(article: Article): string {
  const names = (structureNames ??= new Map(
    STRUCTURES.map((structure) => [
      structure,
      LANGUAGES.map((lng) => i18n.t(`structures.${structure}`, { lng })).join(" "),
    ]),
  ));
  const text = texts.get(article) ?? searchableText(article, (structure) => names.get(structure) ?? "");
  texts.set(article, text);
  return text;
}

/** Indexes in small steps ahead of the first keystroke, until the returned function is called. */
export function warmSearch(articles: readonly Article[]): () => void {
  let timer = setTimeout(step, 0, 0);
  function step(from: number): void {
    articles.slice(from, from + INDEXED_AT_ONCE).forEach(searchTextOf);
    if (from < articles.length) timer = setTimeout(step, 0, from + INDEXED_AT_ONCE);
  }
  return () => clearTimeout(timer);
}
