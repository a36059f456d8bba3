import adjectiveExceptions from "wink-lexicon/src/wn-adjective-exceptions.js";
import nounExceptions from "wink-lexicon/src/wn-noun-exceptions.js";
import verbExceptions from "wink-lexicon/src/wn-verb-exceptions.js";
import type { Sense } from "@/lib/rules/dictionary";
import { groupedBy } from "@/lib/rules/grouping";
import { INFLECTS_AS, type Inflection } from "../senses/tokens";
import type { Entry } from "./entry";

function formsByLemma(lemmaOfForm: Record<string, string>): Map<string | undefined, string[]> {
  return groupedBy(Object.keys(lemmaOfForm), (form) => lemmaOfForm[form]);
}

const IRREGULAR: Record<Inflection, ReturnType<typeof formsByLemma>> = {
  noun: formsByLemma(nounExceptions),
  verb: formsByLemma(verbExceptions),
  adjective: formsByLemma(adjectiveExceptions),
};

function unlessEmpty(items: string[] = []): string[] | undefined {
  return items.length > 0 ? items : undefined;
}

function serveSense(
  { id, lemma, spellings, pos, tr, level, synonymsEn, group, teaching }: Entry,
  rank: number,
): Sense {
  const inflection = INFLECTS_AS[pos];
  const irregular = (inflection && IRREGULAR[inflection].get(lemma)) ?? [];
  return {
    id,
    lemma,
    pos,
    tr,
    level,
    rank: rank || undefined,
    forms: unlessEmpty([...new Set([...spellings, ...irregular])].filter((form) => form !== lemma)),
    synonymsEn: unlessEmpty(synonymsEn),
    group,
    ...teaching,
    synonymsTr: unlessEmpty(teaching?.synonymsTr),
  };
}

export function serveSenses(entries: readonly Entry[]): Sense[] {
  return [...groupedBy(entries, ({ lemma }) => lemma.toLowerCase()).values()].flatMap((senses) =>
    senses.map(serveSense),
  );
}
