import { dictionaryOf, type Sense } from "./dictionary";
import { DictionaryIndex } from "./dictionary-index";
import { newCard } from "./saved-words";
import { currentSensesOf, meetSense, otherMeaningsOf } from "./word-entries";
import { indexWords, searchWords } from "./word-search";

const sense = (lemma: string, pos: Sense["pos"], tr: string, ...forms: string[]): Sense => ({
  id: `${lemma}.${pos}`,
  lemma,
  pos,
  tr,
  level: "B1",
  forms,
});
const SENSES = [
  sense("reveal", "verb", "ortaya çıkarmak"),
  sense("carry", "verb", "taşımak"),
  sense("carry out", "phrasal verb", "yürütmek"),
  sense("take", "verb", "almak", "took", "taken"),
  sense("take place", "verb", "gerçekleşmek"),
  sense("go", "verb", "gitmek", "went"),
  sense("colour", "noun", "renk", "color"),
  sense("organise", "verb", "düzenlemek"),
  sense("corn", "noun", "mısır"),
  sense("daylight", "noun", "gün ışığı, ışıklı saatler"),
  sense("light", "noun", "ışık"),
  sense("light", "adjective", "hafif"),
  sense("side effect", "noun", "yan etki"),
  sense("impact", "noun", "etki, darbe"),
  sense("not only … but also", "linker", "yalnızca … değil"),
];
const index = new DictionaryIndex();
SENSES.forEach((listed) => index.add(listed));
const cardOf = (id: string) => newCard(meetSense(dictionaryOf(SENSES).sense(id)!), id, 0);

test.each([
  ["revealed", "reveal"],
  ["Carried out", "carry out"],
  ["took place", "take place"],
  ["went", "go"],
  ["going", "go"],
  ["colors", "colour"],
  ["organized", "organise"],
  ["side-effects", "side effect"],
  ["not only but also", "not only … but also"],
  ["İMPACT’s", "impact"],
  ["IŞIK", "light"],
  ["etki", "impact"],
  ["cikar", "reveal"],
  ["reve", "reveal"],
  ["corner", undefined],
  ["(.*", undefined],
])("%s finds %s first", (query, lemma) => {
  expect(index.search(query)[0]?.lemma).toBe(lemma);
});

test("a saved word is found by its inflection, and only its unsaved senses are listed under it", () => {
  const { saved, listed } = searchWords(indexWords([cardOf("light.noun")], "date"), "lighter", index);
  expect([saved.map(({ lemma }) => lemma), listed.map(({ tr }) => tr)]).toEqual([["light"], ["hafif"]]);
});

test("a card shows and is found by a corrected meaning, and keeps its own once the sense is gone", () => {
  const card = cardOf("reveal.verb");
  const corrected = dictionaryOf([sense("reveal", "verb", "açığa vurmak")]);
  expect(currentSensesOf(card, corrected)[0]!.tr).toBe("açığa vurmak");
  expect(searchWords(indexWords([card], "date", corrected), "vurmak").saved).toEqual([card]);
  expect(currentSensesOf(card, dictionaryOf([]))[0]!.tr).toBe("ortaya çıkarmak");
});

test("an entry's other meanings leave out its own", () => {
  expect(otherMeaningsOf(meetSense(sense("light", "noun", "ışık")), dictionaryOf(SENSES))).toEqual([
    { pos: "adjective", meanings: ["hafif"] },
  ]);
});
