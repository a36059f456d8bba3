import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { SAMPLE, SAMPLE_SENSES } from "@/testing/sample-article";
import { readWithDrafts } from "./check-library";
import { readLedger, updateLedger } from "./ledger";
import { publishLibrary } from "./publish-library";
import { readLibrary } from "./read-library";

let root: string;
let content: string;
beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), "publish-"));
  content = join(root, "content");
  mkdirSync(join(content, "dictionary"), { recursive: true });
  publish({ "first.yaml": SAMPLE, "senses.txt": SAMPLE_SENSES });
});
afterEach(() => rmSync(root, { recursive: true }));

function publish(files: Record<string, string>) {
  const batch = mkdtempSync(join(root, "batch-"));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(batch, name), text);
  const library = readWithDrafts(content, [batch]);
  expect(library.problems).toEqual([]);
  const { changed } = publishLibrary(library, [batch], content);
  expect(readdirSync(batch)).toEqual([]);
  return changed;
}

test("a published batch is in the library, under a current ledger", () => {
  const library = readLibrary(content);
  expect(library.problems).toEqual([]);
  expect(library.articles.map(({ file }) => file)).toEqual([join(content, "A1", "awkward-text.yaml")]);
  expect(updateLedger(readLedger(content), library).changed).toEqual([]);
});

test("a rival sense changes no published article", () => {
  expect(
    publish({ "senses.txt": "price | v | B2 | fiyat koymak | value\nstart | n | A2 | baş | beginning" }),
  ).toEqual(["price.v", "start.n"]);
  expect(readLibrary(content).problems).toEqual([]);
});

test("a draft with a published id replaces that article, even at another level", () => {
  expect(publish({ "next.yaml": SAMPLE.replace("level: A1", "level: A2") })).toEqual(["awkward-text"]);
  expect(readLibrary(content).articles.map(({ file }) => file)).toEqual([
    join(content, "A2", "awkward-text.yaml"),
  ]);
});
