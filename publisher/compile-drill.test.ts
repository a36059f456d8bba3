import { describeProblem } from "./problem";
import { parseArticle } from "./read-article";
import { compiled, SAMPLE, SAMPLE_WORDS } from "@/testing/sample-article";

const withDrill = (fields: string, wrong = "[a | bir, b | iki, c | üç]") =>
  `${SAMPLE}drills:\n  d1: { ${fields}, wrong: ${wrong} }\n`;

test.each([
  ["kind: preposition, from: s2, gap: by", "Prices rose ____ 3.5% in 2020.", "by"],
  ["kind: preposition, from: s2, gap: 3.5% <in>", "Prices rose by 3.5% ____ 2020.", "in"],
  ["kind: linker, en: We left <when> it rained., tr: Yağınca çıktık.", "We left ____ it rained.", "when"],
  ["kind: to-turkish, from: s4", "Start with art.", "Sanatla başla."],
  ["kind: to-english, from: s4", "Sanatla başla.", "Start with art."],
])("the drill %s asks its sentence, and keeps each note with its option", (fields, prompt, key) => {
  const [drill] = compiled(withDrill(fields)).drills;
  expect([drill!.prompt, drill!.options[drill!.correctIndex]]).toEqual([prompt, key]);
  expect(Object.fromEntries(drill!.options.map((option, at) => [option, drill!.optionNotes[at]]))).toEqual({
    [key]: "",
    a: "bir",
    b: "iki",
    c: "üç",
  });
});

test.each([
  [withDrill("kind: linker, from: s2, gap: because"), '"because" is not in the sentence'],
  [withDrill("kind: preposition, from: s2, gap: by / in"), '"a" must fill as many gaps as "by / in"'],
  [withDrill("kind: preposition, from: s2, gap: by", "[a, b, c]"), "as option | why it is wrong"],
  [withDrill("kind: preposition, from: s2, gap: by", "[By | x, b | y, c | z]"), "two options are the same"],
  [withDrill("kind: linker, en: No gap., tr: Boşluk yok."), "mark one or two answers"],
])("a faulty drill is refused with its cause (%#)", (text, cause) => {
  expect(parseArticle("a.yaml", text, SAMPLE_WORDS).problems.map(describeProblem).join()).toContain(cause);
});
