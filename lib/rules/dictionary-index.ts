import type { Sense } from "./dictionary";
import { stemsOf } from "./search-terms";
import { levelRank, type PartOfSpeech } from "./taxonomy";
import { fold, meaningsOf } from "./text";

const MOST_RESULTS = 30;
/** One letter begins too many words to be worth listing them. */
const SHORTEST_PREFIX = 2;

/** The dictionary lists American spellings, but not for every word of a family or a phrase. */
const BRITISH: [pattern: RegExp, replacement: string][] = [
  [/([iy])z(e|ation|ing)/, "$1s$2"],
  [/(\w{3})or/, "$1our"],
  [/([tb])er$/, "$1re"],
  [/ense$/, "ence"],
];

/** So that "corner" is not taken for more "corn". */
const TAKEN_BY: [ending: RegExp, kinds: PartOfSpeech[]][] = [
  [/s$/, ["noun", "verb", "phrasal verb", "number", "auxiliary"]],
  [/(ed|ing)$/, ["verb", "phrasal verb", "auxiliary"]],
  [/(er|est)$/, ["adjective", "adverb"]],
];

/** Words alone, with hyphens and the dots of "not only … but also" as spaces. */
function plain(text: string): string {
  return (fold(text).match(/[a-z0-9']+/g) ?? []).join(" ");
}

type Listing = { sense: Sense; english: string; turkish: string };

function commonestFirst(a: Sense, b: Sense): number {
  return (a.rank ?? 0) - (b.rank ?? 0) || levelRank(a.level) - levelRank(b.level);
}

/** Finds senses by any form of their English, or by their Turkish. Takes them one at a time, so that a phone can pause. */
export class DictionaryIndex {
  private readonly listings: Listing[] = [];
  private readonly byForm = new Map<string, Sense[]>();

  add(sense: Sense): void {
    const english = plain(sense.lemma);
    const turkish = plain(sense.tr);
    this.listings.push({ sense, english: ` ${english} `, turkish: ` ${turkish} ` });
    for (const form of [english, ...(sense.forms ?? []).map(plain)])
      this.byForm.set(form, [...this.listed(form), sense]);
  }

  private listed(form: string): Sense[] {
    return this.byForm.get(form) ?? [];
  }

  /** The senses of `word` in the phrase that `around` puts it into. */
  private inflected(word: string, around: (word: string) => string): Sense[] {
    const spelt = (form: string): Sense[] => {
      const senses = this.listed(around(form));
      return senses.length > 0
        ? senses
        : BRITISH.flatMap((rule) => this.listed(around(form.replace(...rule))));
    };
    const [, kinds = []] = TAKEN_BY.find(([ending]) => ending.test(word)) ?? [];
    const stems = [...stemsOf(word), word.replace(/^(..)(es|ing)$/, "$1")];
    return [
      ...spelt(word),
      ...this.listed(word).flatMap(({ lemma }) => this.listed(around(plain(lemma)))),
      ...stems.flatMap(spelt).filter(({ pos }) => kinds.includes(pos)),
    ];
  }

  /** Every sense that this could be a form of: "revealed", "carried out", "took place", "colors". */
  sensesOfForm(text: string): Sense[] {
    const words = plain(text).replace(/'s?$/, "").split(" ");
    const senses = [...new Set([0, words.length - 1])].flatMap((at) =>
      this.inflected(words[at] ?? "", (form) =>
        words.map((word, place) => (place === at ? form : word)).join(" "),
      ),
    );
    return [...new Set(senses)];
  }

  /** Whole matches in either language come first, then words that begin with the query. */
  search(query: string): Sense[] {
    const wanted = plain(query);
    if (!wanted) return [];
    const whole = ` ${wanted} `;
    const start = wanted.length < SHORTEST_PREFIX ? whole : ` ${wanted}`;
    const found = this.listings.filter(
      ({ english, turkish }) => english.includes(start) || turkish.includes(start),
    );
    const tiers: ((listing: Listing) => boolean)[] = [
      ({ turkish, sense }) => turkish.includes(whole) && meaningsOf(sense.tr).map(plain).includes(wanted),
      ({ english }) => english.startsWith(start),
      ({ english, turkish }) => english.includes(whole) || turkish.includes(whole),
      () => true,
    ];
    const results = new Set(this.sensesOfForm(query));
    for (const tier of tiers) {
      if (results.size >= MOST_RESULTS) break;
      const senses = found.filter(tier).map(({ sense }) => sense);
      for (const sense of senses.sort(commonestFirst)) results.add(sense);
    }
    return [...results].slice(0, MOST_RESULTS);
  }
}
