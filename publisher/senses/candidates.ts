import { groupedBy } from "@/lib/rules/grouping";
import { isVerb, type PartOfSpeech } from "@/lib/rules/taxonomy";
import type { Entry } from "../dictionary/entry";
import type { Lexicon, Spelling } from "../dictionary/lexicon";
import { INFLECTS_AS, type Token } from "./tokens";

/** The longest object that may part a verb from its particle. */
const MAX_OBJECT_WORDS = 8;
const OWN_ENTRY_WINS: readonly PartOfSpeech[] = ["auxiliary", "adjective", "adverb"];

/** Some tokens of a sentence, and the senses that they could have together. */
export type Candidate = { places: number[]; senses: Entry[] };

function fitsCase(token: Token, { written }: Spelling): boolean {
  return token.opensSentence || token.capitalised === /^\p{Lu}/u.test(written);
}

function isFormOf(token: Token, word: string, { pos }: Entry): boolean {
  const inflection = INFLECTS_AS[pos];
  return token.plain.includes(word) || (inflection !== undefined && token.lemmas[inflection].includes(word));
}

export function sensesOfToken(token: Token, { singleWords }: Lexicon): Entry[] {
  const words = new Set([...token.plain, ...Object.values(token.lemmas).flat()]);
  const spellings = [...words].flatMap((word) =>
    (singleWords.get(word) ?? []).filter(
      (spelling) => isFormOf(token, word, spelling.entry) && fitsCase(token, spelling),
    ),
  );
  const senses = [...new Set(spellings.map(({ entry }) => entry))];
  // "could" and "later" have entries of their own, so they are not read as "can" and "late".
  const own = senses.filter(({ lemma, pos }) => OWN_ENTRY_WINS.includes(pos) && token.plain.includes(lemma));
  return senses.filter((sense) => own.includes(sense) || !own.some(({ pos }) => pos === sense.pos));
}

/** Where the spelling's words lie if it starts at this token. */
function matchPhrase(spelling: Spelling, start: number, tokens: readonly Token[]): number[] | undefined {
  const { entry, pieces, written } = spelling;
  const words = pieces.flat();
  const head = entry.pos === "noun" && !words.includes("of") ? words.at(-1) : words[0];
  const joint = written.includes(".") ? /^[ .]+$/ : /^(’? |-)$/;

  function matchRun(run: string[], from: number): number[] | undefined {
    const fits = run.every((word, offset) => {
      const token = tokens[from + offset];
      if (!token || (offset > 0 && !joint.test(token.before))) return false;
      if (word === "be") return token.lemmas.verb.includes(word) || /['’](s|re)$/.test(token.text);
      return word === head ? isFormOf(token, word, entry) : token.plain.includes(word);
    });
    return fits ? run.map((_, offset) => from + offset) : undefined;
  }

  function matchPieces(
    [first = [], ...later]: string[][],
    from: number,
    reach: number,
  ): number[] | undefined {
    const places = matchRun(first, from);
    if (!places || later.length === 0) return places;
    for (let gap = 0; gap <= reach; gap += 1) {
      const rest = matchPieces(later, from + first.length + gap, reach);
      if (rest) return [...places, ...rest];
    }
    return undefined;
  }

  return isVerb(entry.pos) && pieces.length === 1
    ? matchPieces([words.slice(0, 1), words.slice(1)], start, MAX_OBJECT_WORDS)
    : matchPieces(pieces, start, tokens.length);
}

/** Every fixed phrase whose words are in the sentence, the longest and closest first. */
export function phraseCandidates(tokens: readonly Token[], { phrasesByFirstWord }: Lexicon): Candidate[] {
  const matches = tokens.flatMap((token, start) =>
    [...new Set([...token.plain, ...Object.values(token.lemmas).flat()])]
      .flatMap((word) => phrasesByFirstWord.get(word) ?? [])
      .filter((spelling) => fitsCase(token, spelling))
      .flatMap((spelling) => {
        const places = matchPhrase(spelling, start, tokens);
        return places ? [{ places, entry: spelling.entry }] : [];
      }),
  );
  const width = ({ places }: Candidate): number => (places.at(-1) ?? 0) - (places[0] ?? 0);
  return [...groupedBy(matches, ({ places }) => places.join()).values()]
    .map((same) => ({ places: same[0]?.places ?? [], senses: [...new Set(same.map(({ entry }) => entry))] }))
    .sort((a, b) => b.places.length - a.places.length || width(a) - width(b));
}
