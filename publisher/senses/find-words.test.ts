import { piecesText } from "@/lib/rules/sentence-layout";
import { lexiconOf, SAMPLE_SENSES } from "@/testing/sample-article";
import { linkPhrases } from "../phrase-markup";
import { doubtfulWords } from "./doubts";
import { findWords } from "./find-words";
import { decodePins, encodePins } from "./pins";

const SENSES = `${SAMPLE_SENSES}light | n | A1 | ışık | glow
light | adj | A2 | hafif | slight
colour/color | n | A1 | renk | hue
two | num | A1 | iki
either … or | link | B1 | ya … ya da | ~choice
`;

function read(en, tr, picks = [], senses = SENSES, published = undefined) {
  const sentence = linkPhrases(en, tr);
  const { words, questions } = findWords(sentence, lexiconOf(senses), picks, published);
  const found = words.map(({ spans, senseId }) => `${piecesText(sentence.en, spans)}=${senseId}`);
  return { sentence: { ...sentence, words }, found, questions };
}

test.each([
  ["{1 Prices} {2 rose}", "{1 Fiyatlar} {2 arttı}", ["Prices=price.n", "rose=rise.v"]],
  ["{1 The rose’s} {2 color}", "{1 Gülün} {2 rengi}", ["The=the.det", "rose’s=rose.n", "color=colour.n"]],
  ["{1 Kaya} {2 doesn’t start}", "{1 Kaya} {2 başlamıyor}", ["doesn’t=do.aux", "start=start.v"]],
  ["{1 doing} {2 art}", "{2 sanat} {1 yapmak}", ["doing=do.aux", "art=art.n"]],
  ["{1 two-part} {2 tests}", "{1 iki kısımlı} {2 testler}", ["two=two.num", "part=part.n", "tests=test.n"]],
  ["{1 carried} {2 it} {1 out}", "{2 onu} {1 uyguladı}", ["carried … out=carry_out.pv", "it=it.pron"]],
  ["{1 either art} {2 or 3}", "{1 ya sanat} {2 ya da 3}", ["either … or=either_or.link", "art=art.n"]],
])("each word of “%s” gets its sense unasked", (en, tr, found) => {
  expect(read(en, tr)).toMatchObject({ found, questions: [] });
});

test("a word that the Turkish doesn't settle is asked about, and a pick settles it", () => {
  const unclear = ["{1 light} {2 art}", "{1 kolay} {2 sanat}"] as const;
  expect(read(...unclear).questions).toEqual(['pick a sense for "light": light.n (ışık); light.adj (hafif)']);
  expect(read(...unclear, ["light.adj"])).toMatchObject({
    found: ["light=light.adj", "art=art.n"],
    questions: [],
  });
});

test("a pick can name one occurrence", () => {
  const { found } = read("{1 light light}", "{1 az aydınlık}", ["light.adj@1", "light.n@2"]);
  expect(found).toEqual(["light=light.adj", "light=light.n"]);
});

test("a picked word is not swallowed by a phrase", () => {
  expect(read("{1 take part}", "{1 katılmak}", ["take.v"]).found).toEqual(["take=take.v", "part=part.n"]);
});

test("a lower-case part of a name can be picked as one", () => {
  expect(read("{1 de la rose}", "{1 de la rose}", ["de.name", "la.name", "rose.name"])).toMatchObject({
    found: [],
    questions: [],
  });
});

test("an unknown first word is not taken for a name", () => {
  expect(read("{1 Epilepsy} {2 rose}", "{1 Epilepsi} {2 arttı}").questions).toEqual([
    expect.stringContaining('"Epilepsy" is not'),
  ]);
});

test("an unknown word and a pick that fits nothing are named", () => {
  expect(read("{1 modern art}", "{1 modern sanat}", ["rose.n"]).questions).toEqual([
    "no word of this sentence can have the sense rose.n",
    expect.stringContaining('"modern" is not in the dictionary'),
  ]);
});

test("a new sense or phrase changes no published sentence", () => {
  const pair = ["{1 Start} {2 with art}", "{2 Resimle} {1 başla}"] as const;
  const before = read(...pair);
  const grown = `${SENSES}art | n.painting | A2 | resim | painting\nstart with | pv | A2 | başlamak | begin with`;
  const pins = decodePins(encodePins([before.sentence]));
  expect(read(...pair, [], grown).found).not.toEqual(before.found);
  expect(read(...pair, [], grown, pins(before.sentence.en))).toEqual(before);
});

test("a reviewer is shown the words whose gloss is not in their Turkish", () => {
  const { sentence } = read("{1 Start} {2 with art}", "{2 Resimle} {1 başla}");
  expect(doubtfulWords(sentence, lexiconOf(SENSES))).toEqual(["art = art.n (sanat)"]);
});
