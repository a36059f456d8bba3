import { readFileSync } from "node:fs";
import { SAMPLE_SENSES } from "@/testing/sample-article";
import { describeProblem } from "../problem";
import { parseDictionary } from "./files";
import { formatEntry } from "./lines";

const CLEAN = "fatal | adj | B2 | ölümcül | deadly, lethal";
const parse = (...texts: string[]) => parseDictionary(texts.map((text, at) => ({ file: `${at}.txt`, text })));

test.each([
  "\ufefffatal | adj | B2 | ölümcül | deadly, lethal\r\n",
  "fa\u200btal|ADJ|b2|ölümcül|[deadly; lethal]|",
  "fatal\t| adjective |\u00a0B2 | ölümcül  | deadly; lethal".normalize("NFD"),
])("%j reads as the clean line", (typed) => {
  expect(parse(typed)).toEqual(parse(CLEAN));
});

test.each([
  [CLEAN, "fatal.adj is already written"],
  ["fatal | adj.deadly | B2 | öldürücü, ölümcül | deadly", 'repeats fatal.adj "ölümcül"'],
  ["kill | v | A2 | öldürme | slay", "must end in -mek or -mak"],
  ["kidney | n | B2 | böbrek", "needs a near-synonym, or a meaning group"],
  ["kidney | n | B2 | “böbrek” | ~organ", "remove the quotes"],
  ["kidney | n | B3 | böbrek | ~organ", '"B3" is not a level'],
  ["+ kidney.n | - | An example. | Bir örnek.", "no sense above or in the dictionary has the id kidney.n"],
])("another writer's %j is refused with its place and cause", (line, cause) => {
  const [problem] = parse(CLEAN, `# Mine\n${line}`).problems.map(describeProblem);
  expect(problem).toMatch(/^1\.txt:2: /);
  expect(problem).toContain(cause);
});

test("a hint tells two senses apart, unless both have it", () => {
  const high = (second: string) =>
    parse(`high | adj | B1 | (ses) ince, tiz | shrill\nhigh | adj.b | B1 | ${second} | tall`);
  expect([high("(kumaş) ince").problems.length, high("(ses) tiz, ince").problems.length]).toEqual([0, 1]);
});

test("a correction keeps the sense's listed level and its example", () => {
  const { entries } = parse(SAMPLE_SENSES, "! art | n | C1 | sanat, resim | craft");
  expect(entries[0]).toMatchObject({
    tr: "sanat, resim",
    level: "A1",
    teaching: { example: "I like modern art." },
  });
});

test("what is written out reads back the same", () => {
  const { entries } = parse(SAMPLE_SENSES);
  expect(parse(entries.map(formatEntry).join("\n"))).toEqual({ entries, problems: [] });
});

test("the example in the manual is valid", () => {
  const [, example] = /```text\n([^`]+)```/.exec(readFileSync("docs/dictionary.md", "utf8"))!;
  expect(parse(example!)).toMatchObject({ entries: { length: 7 }, problems: [] });
});
