import type { Phrase, TextRange } from "@/lib/rules/content";
import { wordRanges } from "@/lib/rules/text";
import { AuthoringError } from "./problem";

const MARK = /\{(\d+)(sv|s|v)? ([^{}]+)\}/g;
const ROLES: Record<string, Phrase["role"]> = { s: "subject", v: "verb", sv: "subject-verb" };

type Piece = { number: string; role: Phrase["role"]; range: TextRange };

function stripMarks(marked: string): { text: string; pieces: Piece[] } {
  const pieces: Piece[] = [];
  let removed = 0;
  const text = marked.replace(
    MARK,
    (mark: string, number: string, flag: string | undefined, words: string, at: number) => {
      const kept = words.trim();
      pieces.push({ number, role: ROLES[flag ?? ""], range: [at - removed, at - removed + kept.length] });
      removed += mark.length - kept.length;
      return kept;
    },
  );
  if (/[{}]/.test(text)) {
    throw new AuthoringError("a phrase mark is unclosed, nested or has no number; write {1 some words}");
  }
  const words = wordRanges(text);
  if (words.length === 0) throw new AuthoringError("a sentence needs words, not punctuation alone");
  for (const { number, range } of pieces) {
    const cut = words.find(([start, end]) => range.some((edge) => start < edge && edge < end));
    if (cut) throw new AuthoringError(`phrase ${number} cuts the word "${text.slice(...cut)}"`);
  }
  return { text, pieces };
}

/** Turns a marked pair of sentences into plain text and its phrases, in English order. */
export function linkPhrases(
  markedEn: string,
  markedTr: string,
): { en: string; tr: string; phrases: Phrase[] } {
  const en = stripMarks(markedEn);
  const tr = stripMarks(markedTr);
  const all = [...en.pieces, ...tr.pieces];
  const phrases = [...new Set(all.map((piece) => piece.number))].map((number): Phrase => {
    const own = (pieces: Piece[]): Piece[] => pieces.filter((piece) => piece.number === number);
    const role = own(all).find((piece) => piece.role)?.role;
    const ranges = (pieces: Piece[], language: string): TextRange[] => {
      if (own(pieces).length === 0) throw new AuthoringError(`phrase ${number} has no ${language} partner`);
      return own(pieces).map((piece) => piece.range);
    };
    return { en: ranges(en.pieces, "English"), tr: ranges(tr.pieces, "Turkish"), ...(role && { role }) };
  });
  return { en: en.text, tr: tr.text, phrases };
}
