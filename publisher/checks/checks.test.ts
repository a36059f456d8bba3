import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { compiled, SAMPLE } from "@/testing/sample-article";
import { checkAnswerBias } from "./answer-bias";
import { checkLevel } from "./level";
import { checkPractice } from "./practice";
import { checkRepeats } from "./repeats";
import { checkStandards } from "./standards";

const causes = (problems: { cause: string }[]) => problems.map(({ cause }) => cause).join("\n");

test("an article is held to its level's bands and counts", () => {
  const article = compiled(SAMPLE.replace("level: A1", "level: B1"));
  const found = causes([...checkLevel(article, true), ...checkStandards(article), ...checkPractice(article)]);
  for (const cause of [
    "outside 220–320",
    "outside 11–17",
    "has 0 notes",
    "flag the main subject",
    "has 3 key words",
    "has 0 gap questions",
    "outside 2.5–3.5",
    "needs 7 kinds of drill",
    "add the question's Turkish",
  ]) {
    expect(found).toContain(cause);
  }
});

test("difficulty fails only a new article", () => {
  expect(causes(checkLevel(compiled(SAMPLE.replace("level: A1", "level: B1")), false))).not.toContain(
    "difficulty",
  );
});

test("words above the level are named, unless they are topic terms", () => {
  const hard = (text) => causes(checkLevel(compiled(text), true));
  expect(hard(SAMPLE)).toMatch(/B2 or harder is .*: well-being/);
  expect(hard(SAMPLE.replace("exams: []", "exams: []\ntopicTerms: [well-being]"))).not.toContain(
    "B2 or harder",
  );
});

test("too many unlinked words are refused", () => {
  expect(
    causes(checkStandards(compiled(SAMPLE.replace("{1 başla}", "{1 başla} ve sonra da devam et")))),
  ).toContain("tr leaves 5 words unlinked");
});

test("a repeated position or sentence names the article that has it", () => {
  const found = causes(
    checkRepeats(
      [compiled(SAMPLE.replace("awkward-text", "other").replace("Awkward text", "Other"))],
      [{ ...compiled(), file: "first.yaml" }],
    ),
  );
  expect(found).toMatch(/position 999 of A1 is already in first.yaml/);
  expect(found).toMatch(/"prices rose by 3.5 in 2020" is already in first.yaml/);
});

test.each([
  ["longest", "a far longer option"],
  ["shortest", "a"],
  ["hedged", "may be"],
  ["most shared words", "prices"],
  ["a contrast word", "but so"],
])("a library whose right options are the %s is refused", (strategy, right) => {
  const library = (options: (at: number) => string[]) =>
    Array.from({ length: 100 }, (_, at) =>
      compiled(
        SAMPLE.replace("1990, no, 2020, null", options(at).join(", ")).replace(
          "answer: C",
          `answer: ${"ABCD"[at % 4]}`,
        ),
      ),
    );
  const even = ["aaaaaa", "bbbbbb", "cccccc", "dddddd"];
  expect(
    checkAnswerBias(
      library(() => even),
      "content",
    ),
  ).toEqual([]);
  expect(
    causes(
      checkAnswerBias(
        library((at) => even.with(at % 4, right)),
        "content",
      ),
    ),
  ).toContain(`${strategy} 100%`);
});

test("the command names misspellings in both languages by file and line, and fails", () => {
  const folder = mkdtempSync(join(tmpdir(), "check-"));
  const file = join(folder, "draft.yaml");
  writeFileSync(file, SAMPLE.replace("{2 rose}", "{2 rozed}").replace("{2 ölçmez}", "{2 olçmez}"));
  const { status, stderr } = spawnSync("npm", ["run", "content:check", file], {
    encoding: "utf8",
    shell: process.platform === "win32",
  });
  rmSync(folder, { recursive: true });
  expect(status).toBe(1);
  expect(stderr).toContain(`${file}:13: unknown spelling "rozed"`);
  expect(stderr).toContain(`${file}:17: unknown spelling "olçmez"`);
});
