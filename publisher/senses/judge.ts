import { isVerb } from "@/lib/rules/taxonomy";
import { rangesOverlap, wordsOf } from "@/lib/rules/text";
import { isGrammarWord, type Entry } from "../dictionary/entry";
import type { Candidate } from "./candidates";
import { spansOf, type Token } from "./tokens";
import { evidenceFor, linkedTurkish, type LinkedSentence } from "./turkish-evidence";

/** "none" is a name, or words that only look like a phrase. "ask" leaves it to the author. */
export type Ruling = Entry | "none" | "ask";

export type Context = { sentence: LinkedSentence; tokens: readonly Token[] };

const BEFORE_A_NOUN = /^(a|an|the|my|your|its|our|their|every|of)$/;
const BEFORE_A_VERB = /^(i|we|they|he|she|can|cannot|could|may|might|must|should|will|would)$/;

/** The senses that the linked Turkish shows best. */
function bestShown({ places, senses }: Candidate, { sentence, tokens }: Context): Entry[] {
  const turkish = linkedTurkish(sentence, spansOf(places, tokens));
  const scores = senses.map(({ tr }) => evidenceFor(tr, turkish));
  const top = Math.max(...scores);
  return top > 0 ? senses.filter((_, at) => scores[at] === top) : [];
}

function onlyOne(senses: readonly Entry[]): Ruling {
  return senses.length === 1 && senses[0] ? senses[0] : "ask";
}

/** Turkish often turns a noun into a verb, so the English word before has the first say on the class. */
function fittingGrammar(senses: Entry[], token: Token, previous?: Token): Entry[] {
  const word = token.before === " " ? (previous?.plain[0] ?? "") : "";
  const isBaseOrPlural = ({ lemma }: Entry): boolean =>
    token.plain.includes(lemma) || token.text.endsWith("s");
  const fitting = senses.filter((sense) =>
    BEFORE_A_VERB.test(word)
      ? sense.pos !== "noun" && sense.pos !== "adjective"
      : !(BEFORE_A_NOUN.test(word) && ["verb", "auxiliary"].includes(sense.pos) && isBaseOrPlural(sense)),
  );
  return fitting;
}

export function judgeWord({ places, senses }: Candidate, context: Context): Ruling {
  const [place = 0] = places;
  const token = context.tokens[place];
  if (!token || /\d/.test(token.text)) return "none";
  const keptInTurkish =
    token.capitalised &&
    wordsOf(context.sentence.tr.replace(/['’]/g, " ")).includes(token.text.replace(/['’]s$/, ""));
  // An unknown word that opens the sentence may be no name, unless the Turkish keeps it too.
  if (token.capitalised && senses.length === 0) return token.opensSentence && !keptInTurkish ? "ask" : "none";

  const fitting = fittingGrammar(senses, token, context.tokens[place - 1]);
  if (fitting.length === 0) return "ask";
  const grammar = fitting.filter(isGrammarWord);
  if (fitting.length === 1 && !keptInTurkish) return onlyOne(fitting);

  const shown = bestShown({ places, senses: fitting }, context);
  if (keptInTurkish && shown.length === 0 && grammar.length === 0) return "none";
  if (grammar.length === 1) return shown.every(isGrammarWord) ? onlyOne(grammar) : "ask";
  return onlyOne(shown);
}

export function judgePhrase(candidate: Candidate, context: Context): Ruling {
  const { places, senses } = candidate;
  const { sentence, tokens } = context;
  const spans = spansOf(places, tokens);
  const shown = bestShown(candidate, context);
  const chosen = onlyOne(shown.length > 0 ? shown : senses);

  if (spans.length === 1) {
    const hyphenated = places.slice(1).every((place) => tokens[place]?.before !== " ");
    return shown.length > 0 || hyphenated ? chosen : "ask";
  }
  if (!senses.some(({ pos }) => isVerb(pos))) return shown.length > 0 ? chosen : "ask";

  // A particle that belongs to the verb is linked with it, where a preposition goes on to its own noun.
  const home = sentence.phrases.find(({ en }) =>
    spans.every((span) => en.some((range) => rangesOverlap(range, span))),
  );
  const endsItsPiece = home?.en.some(([, end]) => end === spans.at(-1)?.[1]) ?? false;
  if (shown.length > 0 && (endsItsPiece || places.length > 2)) return chosen;
  return endsItsPiece || shown.length > 0 || (home && places.length > 2) ? "ask" : "none";
}
