import { articleAt } from "@/testing/library";
import { dictionaryOf } from "../dictionary";
import { seededRandom } from "../random";
import { findLemma } from "./find-lemma";
import type { MarkedText } from "./kinds/shape";
import { drillQuestion, lessonOf } from "./question";
import { tally } from "./scoring";

const { body } = articleAt("B1", 1);
const marked = ({ text, marks = [] }: Omit<MarkedText, "lang">) => marks.map((range) => text.slice(...range));

function ask(kind: string) {
  const drill = body.drills.find((listed) => listed.kind === kind)!;
  return { drill, question: drillQuestion({ articleId: body.id, drill }, seededRandom(1)) };
}

function miss(kind: string, chosen: RegExp) {
  const { drill, question } = ask(kind);
  const choice = question.options.findIndex(({ text }) => chosen.test(text));
  return { drill, lesson: lessonOf(question, { choice, right: false, ms: 0 }) };
}

test("a gap has 30 s, and a completion or translation 60", () => {
  const kinds = [
    "linker",
    "preposition",
    "phrasal-verb",
    "verb-form",
    "completion",
    "to-turkish",
    "to-english",
  ];
  expect(kinds.map((kind) => ask(kind).question.limitMs / 1000)).toEqual([30, 30, 30, 30, 60, 60, 60]);
});

test("a missed gap teaches the chosen option's note, and the whole sentence with its Turkish and its place", () => {
  const { drill, lesson } = miss("linker", /^whereas$/);
  expect(lesson).toMatchObject({
    chosen: { text: "whereas" },
    note: "İki yargı karşıt değil.",
    sentences: [{ text: drill.en }, { text: drill.tr }],
    place: { articleId: body.id, sentenceId: body.sentences[8]!.id },
  });
  expect(marked(lesson.sentences[0]!)).toEqual(["so"]);
});

test("both of two gaps are marked, and a newly written sentence leads to no article", () => {
  const { lesson } = miss("preposition", /^to /);
  expect(marked(lesson.sentences[0]!)).toEqual(["on", "of"]);
  expect(lesson.place).toBeUndefined();
});

test.each([
  ["to-turkish", /başında.*yakın/, ["başında", "yakın"], ["büyük bölümünde", "uzak"]],
  ["to-english", /carved.*a few/, ["with a few"], ["without any"]],
])("a missed %s drill marks the words that differ", (kind, chosen, wrong, right) => {
  const { drill, lesson } = miss(kind, chosen);
  expect([marked(lesson.chosen!), marked(lesson.sentences[0]!)]).toEqual([wrong, right]);
  expect(lesson.sentences[1]!.text).toBe(drill.prompt);
});

test.each([
  ["art", "Start with art.", ["art"]],
  ["study", "She studies what he studied.", ["studies", "studied"]],
  ["stop", "Stopping was hard.", ["Stopping"]],
  ["care", "The car needs care.", ["care"]],
  ["well-being", "She doesn’t measure well-being.", ["well-being"]],
  ["carry out", "They carried the test out.", ["carried", "out"]],
  ["take part", "Few took part.", ["took part"]],
  ["either … or", "Either stay or go.", ["Either", "or"]],
  ["give up", "They give money.", []],
])("%s is found in “%s”", (lemma, text, found) => {
  const dictionary = dictionaryOf([
    { id: "take.v", lemma: "take", pos: "verb", tr: "almak", level: "A1", forms: ["took"] },
  ]);
  expect(marked({ text, marks: findLemma(lemma, text, dictionary) })).toEqual(found);
});

test("points reward speed and streaks, and an untimed round has no speed points", () => {
  const answers = [
    { right: true, ms: 0 },
    { right: true, ms: 7500 },
    { right: false, ms: 1500 },
    { right: true, ms: 15_000 },
  ];
  expect(tally(answers.map((answer) => ({ ...answer, limitMs: 15_000 })))).toEqual({
    correct: 3,
    points: 150 + 135 + 100,
    streak: 1,
    longestStreak: 2,
    averageMs: 6000,
  });
  expect(tally(answers).points).toBe(310);
});
