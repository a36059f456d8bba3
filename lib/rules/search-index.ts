import SearchableMap from "minisearch/SearchableMap";
import type { Article } from "./content";
import { stemsOf, termsOf, turkishStemsOf, type IndexedWords } from "./search-terms";

/** `from` is how many letters must be typed before they are completed there, or they would find every article. */
const FIELDS = [
  { name: "title", weight: 8, from: 1 },
  { name: "summary", weight: 5, from: 1 },
  { name: "labels", weight: 4, from: 2 },
  { name: "main", weight: 3, from: 2 },
  { name: "text", weight: 1.5, from: 3 },
  { name: "meanings", weight: 1, from: 4 },
] as const;

const STEM_WEIGHT = 0.8;
const COMPLETION_WEIGHT = 0.4;
/** When what was typed is a word already, any use of it comes before a longer word: "aşı" before "âşık". */
const LONGER_WORD_WEIGHT = 0.1;
const FURTHER_MATCH_WEIGHT = 0.25;
const SHORT_WORD = 3;
const SHORTEST_MISSPELLING = 5;

/** For each field, the numbers of the articles that have a term in it. */
type Postings = (number[] | undefined)[];
type Match = { postings?: Postings; weight: number; typed?: number };

/**
 * MiniSearch's tree finds the terms, and an article's number stands for it. MiniSearch's own document index
 * takes several times as long to build, which a phone would feel.
 */
export class SearchIndex {
  private readonly numbers = new Map<string, number>();
  private readonly postings = new Map<string, Postings>();
  private readonly tree = new SearchableMap<Postings>();

  /** `labels` are the terms of its topic, exams and grammar. */
  add({ id, title, summaryTr }: Article, labels: readonly string[], words?: IndexedWords): void {
    const number = this.numbers.size;
    this.numbers.set(id, number);
    const terms = {
      title: termsOf(title),
      summary: termsOf(summaryTr),
      labels,
      main: words?.main.split(" "),
      text: words?.text.split(" "),
      meanings: words?.meanings.split(" "),
    };
    FIELDS.forEach(({ name }, field) => {
      for (const term of terms[name] ?? [])
        ((this.postings.get(term) ?? this.addTerm(term))[field] ??= []).push(number);
    });
  }

  /** Those of the articles that have every word of the query, the best first. */
  search(articles: readonly Article[], query: string): readonly Article[] {
    const scores = [...new Set(termsOf(query))].map((term) => this.scoresFor(term));
    const found: { article: Article; score: number }[] = [];
    for (const article of articles) {
      const number = this.numbers.get(article.id) ?? -1;
      if (scores.length > 0 && scores.every((ofTerm) => ofTerm[number]))
        found.push({ article, score: scores.reduce((sum, ofTerm) => sum + (ofTerm[number] ?? 0), 0) });
    }
    return found.sort((a, b) => b.score - a.score).map(({ article }) => article);
  }

  private addTerm(term: string): Postings {
    const postings: Postings = [];
    this.postings.set(term, postings);
    this.tree.set(term, postings);
    return postings;
  }

  private matchesFor(term: string): Match[] {
    const whole = (terms: string[]): Match[] =>
      terms
        .filter((stem) => this.postings.has(stem))
        .map((stem) => ({ postings: this.postings.get(stem), weight: STEM_WEIGHT }));
    const isWord = this.postings.has(term);
    // A short word begins many others, so like a first letter it is completed only where a row shows it.
    const typed = isWord && term.length <= SHORT_WORD ? 1 : term.length;
    const completion = isWord ? LONGER_WORD_WEIGHT : COMPLETION_WEIGHT;
    const begun = [...this.tree.atPrefix(term)].map(([word, postings]): Match =>
      word === term
        ? { postings, weight: 1 }
        : { postings, weight: (completion * term.length) / word.length, typed },
    );
    const plain = [...begun, ...whole(stemsOf(term))];
    if (plain.length > 0) return plain;
    const declined = whole(turkishStemsOf(term));
    if (declined.length > 0 || term.length < SHORTEST_MISSPELLING) return declined;
    return whole([...this.tree.fuzzyGet(term, 1).keys()]);
  }

  /** Each article's best match for one typed word, and a little for its other matches. */
  private scoresFor(term: string): Float32Array {
    const scores = new Float32Array(this.numbers.size);
    for (const { postings, weight, typed = Infinity } of this.matchesFor(term)) {
      FIELDS.forEach((field, at) => {
        const score = weight * field.weight;
        if (typed < field.from) return;
        for (const number of postings?.[at] ?? []) {
          const before = scores[number] ?? 0;
          scores[number] = Math.max(before, score) + FURTHER_MATCH_WEIGHT * Math.min(before, score);
        }
      });
    }
    return scores;
  }
}
