import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { piecesText } from "@/lib/rules/sentence-layout";
import { compiled, SAMPLE, SAMPLE_WORDS } from "@/testing/sample-article";
import { serveArticles } from "./package-article";
import { describeProblem } from "./problem";
import { parseArticle, readArticle } from "./read-article";

const folder = mkdtempSync(join(tmpdir(), "articles-"));
afterAll(() => rmSync(folder, { recursive: true }));

function readSaved(content: string | Buffer) {
  writeFileSync(join(folder, "saved.yaml"), content);
  return readArticle(join(folder, "saved.yaml"), SAMPLE_WORDS);
}

test("sentences are split by their author, not at full stops", () => {
  expect(
    compiled()
      .sentences.slice(0, 2)
      .map(({ en }) => en),
  ).toEqual(["Dr. Kaya met J. R. Lee in the U.S. last May.", "Prices rose by 3.5% in 2020."]);
});

test("key words match whole words, and both pieces of a split one", () => {
  expect(compiled().keyWords.map(({ spans }) => spans)).toEqual([
    [[20, 30]],
    [[11, 14]],
    [
      [5, 12],
      [22, 25],
    ],
  ]);
});

test("a phrase in pieces keeps its role and its partner", () => {
  const { en, tr, phrases } = compiled().sentences[4]!;
  expect(
    phrases.map((phrase) => [piecesText(en, phrase.en), piecesText(tr, phrase.tr), phrase.role]),
  ).toEqual([
    ["They carried … out", "uyguladılar", "subject-verb"],
    ["the test", "Testi", undefined],
  ]);
});

test("options typed as 1990, no and null stay text", () => {
  expect(compiled().questions[0]!.options).toEqual(["1990", "no", "2020", "null"]);
});

test("ids survive inserting and rewording sentences", () => {
  const edited = compiled(
    SAMPLE.replace("  - s1:", '  - s0:\n      en: "{1 Hello}."\n      tr: "{1 Merhaba}."\n    s1:').replace(
      "{2 rose}",
      "{2 went up}",
    ),
  );
  expect(edited.sentences.slice(1).map(({ id }) => id)).toEqual(compiled().sentences.map(({ id }) => id));
  expect(edited.questions[0]!.evidenceSentenceId).toBe(edited.sentences[2]!.id);
});

test.each([
  ["a byte-order mark", `\ufeff${SAMPLE}`],
  ["CRLF", SAMPLE.replace(/\n/g, "\r\n")],
  ["decomposed Turkish letters", SAMPLE.normalize("NFD")],
  ["bare carriage returns", SAMPLE.replace(/\n/g, "\r")],
  ["no-break spaces after its keys", SAMPLE.replace(/: /g, ":\u00a0")],
  ["trailing spaces", SAMPLE.replace(/\n/g, "  \n")],
  ["a no-break space in a sentence", SAMPLE.replace("{2 with art}", "{2\u00a0with\u00a0art}")],
  ["a zero-width space in a lemma", SAMPLE.replace("art, carry", "a\u200brt, carry")],
  ["lower-case names", SAMPLE.replace("answer: C", "answer: c").replace("level: A1", "level: a1")],
  ["a capitalised topic", SAMPLE.replace("topic: education", "topic: Education")],
  ["semicolons in a list", SAMPLE.replace("[well-being, art, carry out]", "[well-being; art; carry out]")],
])("a file with %s builds the same bundle as a clean one", (_, text) => {
  expect(serveArticles([readSaved(text).article!])).toEqual(serveArticles([compiled()]));
});

test("exams may be typed without brackets or Turkish letters", () => {
  expect(compiled(SAMPLE.replace("exams: []", "exams: YDT, YOKDIL")).source.exams).toEqual(["YDT", "YÖKDİL"]);
});

test.each([
  ["title: Awkward text", "title: The #1 killer", "4: the text from # on would be dropped"],
  ["title: Awkward text", "title: “Awkward text”", "4: curly quotes round a value"],
  ["why: Fiyatlar o yıl arttı.", 'why: "Fiyatlar "o yıl" arttı."', '35: a straight " inside a quoted value'],
  ["o yıl arttı.\n", "o yıl arttı.\n---\n", "36: a line of --- starts a second document"],
  ["art, carry out]", "{ lemma: art, tr: sanat }]", "28: tr: a key word now has only lemma and in"],
  ["art, carry out]", "price]", '28: the key word "price" (fiyat) needs the dictionary line + price.n'],
  ['"{1 Prices} {2 rose} {3 by 3.5%} {4 in 2020}."', '"{1 …} !"', "12: a sentence needs words"],
  ["{2 arttı}", "arttı", "12: phrase 2 has no Turkish partner"],
  ["{2 arttı}", "{2 arttı", "12: a phrase mark is unclosed"],
  ["{2 arttı}", "{2 art}tı", '12: phrase 2 cuts the word "arttı"'],
  ["carry out]", "take part]", '28: no word there has a sense of the key word "take part"'],
  ["evidence: s2", "evidence: s9", "30: no valid sentence is labelled s9"],
  ["  - s4:", "  - s1:", '18: "s1" is used twice'],
  ["[1990, no,", "[No, no,", "30: two options are the same"],
  ["answer: C", "answer: E", "33: answer:"],
  ["topic: education", "topik: education", '6: unknown field "topik"'],
  ["id: awkward-text", "id: ../up", "1: id: use lower-case letters"],
  ["title: Awkward text", "title: Awkward: text", "4: this value holds a colon"],
])("changing %s is refused with its line and cause", (from, to, expected) => {
  expect(
    parseArticle("a.yaml", SAMPLE.replace(from, to), SAMPLE_WORDS).problems.map(describeProblem).join("\n"),
  ).toContain(`a.yaml:${expected}`);
});

test.each([
  ["UTF-16", Buffer.from(`\ufeff${SAMPLE}`, "utf16le"), /UTF-8/],
  ["over the size limit", "#".repeat(300_000), /larger than 200 KB/],
  ["nested without end", "[".repeat(50_000), /nested too deeply/],
  ["made of aliases", "a: &a [x, x]\nb: [*a, *a]\n", /alias/i],
  ["empty", "", /holds no article/],
  ["in a Markdown fence", `\`\`\`yaml\n${SAMPLE}\`\`\``, /Markdown/],
])("a file that is %s is refused", (_, content, cause) => {
  expect(readSaved(content).problems[0]?.cause).toMatch(cause);
});

test("the example in the manual is a valid article", () => {
  const [, example] = /```yaml\n([^`]+)```/.exec(readFileSync("docs/article-format.md", "utf8"))!;
  const { article, problems } = parseArticle("example", example!, SAMPLE_WORDS);
  expect(article).toMatchObject({
    sentences: { length: 3 },
    questions: { length: 2 },
    drills: { length: 3 },
  });
  // The sample dictionary lacks its words, and nothing else is wrong.
  expect(problems.filter(({ cause }) => !/dictionary|sense/.test(cause))).toEqual([]);
});
