import type { Word } from "@/lib/rules/content";
import { rangesOverlap } from "@/lib/rules/text";
import { lemmaId } from "../dictionary/entry";
import type { Lexicon } from "../dictionary/lexicon";
import { phraseCandidates, sensesOfToken, type Candidate } from "./candidates";
import { judgePhrase, judgeWord, type Ruling } from "./judge";
import { spansOf, tokenize, type Token } from "./tokens";
import type { LinkedSentence } from "./turkish-evidence";

/** Something that the author can write under `senses`, with or without the number of its occurrence. */
type Choice = { id: string; numbered: string; ruling: Ruling };

function listChoices(candidates: readonly Candidate[], tokens: readonly Token[]): Choice[][] {
  const offers = candidates.map(({ places: [start = 0, ...rest], senses }) => {
    const token = tokens[start];
    const refusal =
      rest.length > 0 ? `${lemmaId(senses[0]?.lemma ?? "")}.apart` : `${token?.plain.at(-1)}.name`;
    const choices: { id: string; ruling: Ruling }[] = senses.map((ruling) => ({ id: ruling.id, ruling }));
    return { start, choices: [...choices, { id: refusal, ruling: "none" as const }] };
  });
  return offers.map(({ start, choices }) =>
    choices.map((choice) => {
      const same = offers.filter((other) => other.choices.some(({ id }) => id === choice.id));
      const number = same.filter((other) => other.start <= start).length;
      return { ...choice, numbered: same.length > 1 ? `${choice.id}@${number}` : choice.id };
    }),
  );
}

function question(text: string, choices: readonly Choice[]): string {
  if (choices.every(({ ruling }) => ruling === "none"))
    return `"${text}" is not in the dictionary; add its sense, or pick ${choices[0]?.id} if it is no English word`;
  const listed = choices
    .filter(({ id }) => /^\p{Lu}/u.test(text) || !id.endsWith(".name"))
    .map(({ numbered, ruling }) => (typeof ruling === "string" ? numbered : `${numbered} (${ruling.tr})`));
  return `pick a sense for "${text}": ${listed.join("; ")}`;
}

/**
 * Gives each word or fixed phrase its sense: the author's pick, else the one that it was published
 * with, else the one that the sentence shows. What none of them settles comes back as a question.
 */
export function findWords(
  sentence: LinkedSentence,
  lexicon: Lexicon,
  picks: readonly string[],
  published?: readonly Word[],
): { words: Word[]; questions: string[] } {
  if (picks.length === 0 && published?.every(({ senseId }) => lexicon.byId.has(senseId)))
    return { words: [...published], questions: [] };

  const tokens = tokenize(sentence.en);
  const candidates = [
    ...phraseCandidates(tokens, lexicon),
    ...tokens.map((token, place) => ({ places: [place], senses: sensesOfToken(token, lexicon) })),
  ];
  const allChoices = listChoices(candidates, tokens);
  const units = candidates.map((candidate, at) => {
    const choices = allChoices[at] ?? [];
    const exact = choices.filter(({ numbered }) => picks.includes(numbered));
    const picked = exact.length > 0 ? exact : choices.filter(({ id }) => picks.includes(id));
    return { ...candidate, choices, picked, spans: spansOf(candidate.places, tokens) };
  });
  type Unit = (typeof units)[number];

  function pinned({ spans, senses, places }: Unit): Ruling | undefined {
    if (!published) return undefined;
    const pin = published.find((word) => word.spans.join() === spans.join());
    if (pin) return senses.find(({ id }) => id === pin.senseId);
    const wasInPhrase = published.some((word) =>
      word.spans.some((a) => spans.some((b) => rangesOverlap(a, b))),
    );
    return places.length === 1 && wasInPhrase ? undefined : "none";
  }

  function rule(unit: Unit): Ruling {
    if (unit.picked.length > 1) return "ask";
    const judge = unit.places.length > 1 ? judgePhrase : judgeWord;
    return unit.picked[0]?.ruling ?? pinned(unit) ?? judge(unit, { sentence, tokens });
  }

  const words: Word[] = [];
  const questions = picks
    .filter((pick) => !allChoices.flat().some(({ id, numbered }) => pick === id || pick === numbered))
    .map((pick) => `no word of this sentence can have the sense ${pick}`);
  const taken = new Set<number>();
  // A picked phrase claims its words first, then a word picked for that very place, then any other phrase.
  const priority = ({ places, picked }: Unit): number =>
    places.length > 1
      ? 2 * Number(picked.length > 0)
      : Number(picked.some(({ numbered }) => picks.includes(numbered)));
  for (const unit of units.sort((a, b) => priority(b) - priority(a))) {
    if (unit.places.some((place) => taken.has(place))) continue;
    const ruling = rule(unit);
    if (ruling === "ask") {
      questions.push(
        question(unit.spans.map((span) => sentence.en.slice(...span)).join(" … "), unit.choices),
      );
    } else if (ruling !== "none") {
      words.push({ spans: unit.spans, senseId: ruling.id });
      for (const place of unit.places) taken.add(place);
    }
  }
  return { words: words.sort((a, b) => (a.spans[0]?.[0] ?? 0) - (b.spans[0]?.[0] ?? 0)), questions };
}
