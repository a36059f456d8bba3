import type { ArticleBody, KeyWord, Phrase, Sentence, TextRange } from "./content";
import type { Gloss } from "./dictionary";
import { meetWord, sourceOf, type MetWord } from "./saved-words";
import { rangesOverlap, wordRanges } from "./text";

/** What a tap on the page picks out: a word, or a fixed phrase in all its pieces. */
export type PageWord = {
  spans: TextRange[];
  /** Missing for names and digits, and for all but the key words of an article that version 1.0 downloaded. */
  met?: MetWord;
  keyWord?: KeyWord;
  phrase?: Phrase;
};

function findWords(sentence: Sentence, body: ArticleBody, glosses: ReadonlyMap<string, Gloss>): PageWord[] {
  const source = sourceOf(sentence);
  const words: PageWord[] = [];
  const taken = new Uint8Array(sentence.en.length);

  function add(spans: TextRange[], met?: MetWord, keyWord?: KeyWord): void {
    const [first] = spans;
    if (!first || spans.some((span) => taken.subarray(...span).includes(1))) return;
    for (const span of spans) taken.fill(1, ...span);
    const phrase = sentence.phrases.find(({ en }) => en.some((range) => rangesOverlap(range, first)));
    words.push({ spans, met, keyWord, phrase });
  }

  for (const keyWord of body.keyWords)
    if (keyWord.sentenceIndex === sentence.index)
      add(keyWord.spans, meetWord(keyWord, body.sentences), keyWord);
  for (const { spans, senseId } of sentence.words) {
    const gloss = glosses.get(senseId);
    add(spans, gloss && { senseId, lemma: gloss.lemma, pos: gloss.pos, tr: gloss.tr, source });
  }
  for (const range of wordRanges(sentence.en)) add([range]);
  return words.sort((a, b) => (a.spans[0]?.[0] ?? 0) - (b.spans[0]?.[0] ?? 0));
}

/** Gives each sentence's words in order, worked out once and only when asked for. */
export function pageWordsOf(body: ArticleBody): (sentence: Sentence) => readonly PageWord[] {
  const glosses = new Map(body.senses.map((gloss) => [gloss.id, gloss]));
  const known = new Map<Sentence, PageWord[]>();
  return (sentence) => {
    const words = known.get(sentence) ?? findWords(sentence, body, glosses);
    known.set(sentence, words);
    return words;
  };
}

/** A stretch of a sentence that is drawn in one way. What lies between words answers for the word before it. */
export type PagePiece = { text: string; start: number; word?: PageWord; inWord: boolean; phrase?: Phrase };

/** Cuts a sentence at the edges of the marked words and of the given phrases, and before every other word. */
export function piecesOf(
  text: string,
  words: readonly PageWord[],
  isMarked: (word: PageWord) => boolean,
  phrases: readonly Phrase[],
): PagePiece[] {
  const wordAt = new Map(words.flatMap((word) => word.spans.map(([start]) => [start, word] as const)));
  const edges = [...words.filter(isMarked).flatMap(({ spans }) => spans), ...phrases.flatMap(({ en }) => en)];
  const starts = [...new Set([0, ...wordAt.keys(), ...edges.flat()])]
    .filter((start) => start < text.length)
    .sort((a, b) => a - b);

  let word = words[0];
  return starts.map((start, at) => {
    const holds = ([from, to]: TextRange): boolean => from <= start && start < to;
    word = wordAt.get(start) ?? word;
    return {
      text: text.slice(start, starts[at + 1]),
      start,
      word,
      inWord: word?.spans.some(holds) ?? false,
      phrase: phrases.find(({ en }) => en.some(holds)),
    };
  });
}

/** Digits, and a capital anywhere but at the start, mean that the dictionary has nothing to say. */
export function mayBeInDictionary({ spans: [span] }: PageWord, { en }: Sentence): boolean {
  if (!span) return false;
  const opensSentence = !/[\p{L}\p{N}]/u.test(en.slice(0, span[0]));
  return (opensSentence ? /^\p{L}/u : /^\p{Ll}/u).test(en.slice(...span));
}
