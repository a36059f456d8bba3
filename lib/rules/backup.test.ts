import { createHash } from "node:crypto";
import * as fc from "fast-check";
import { fiveYears } from "@/testing/five-years";
import { SEEDED } from "@/testing/host";
import { onboarded, savedWords, subscribed } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { decodeBackup, encodeBackup, MAX_BACKUP_MB, type Backup } from "./backup";
import { applyChanges, NO_RECORDS } from "./records";

const text = encodeBackup(
  applyChanges(NO_RECORDS, [onboarded(), ...savedWords(articleAt("B1", 1).body, 3)]),
  5,
);

function edited(more: object) {
  const file = JSON.parse(text);
  const tables = { ...file.tables, ...more };
  return JSON.stringify({
    ...file,
    tables,
    sha256: createHash("sha256").update(JSON.stringify(tables)).digest("hex"),
  });
}

test("no changed or missing character gives other rows", () => {
  const { rows } = decodeBackup(text) as Backup;
  expect(rows).toHaveLength(4);
  fc.assert(
    fc.property(fc.nat(text.length - 1), fc.string({ maxLength: 1 }), (at, character) => {
      const decoded = decodeBackup(text.slice(0, at) + character + text.slice(at + 1));
      if (typeof decoded === "object") expect(decoded.rows).toEqual(rows);
    }),
    SEEDED,
  );
});

test("a file edited to hold Premium grants none", () => {
  const { key, row } = subscribed();
  expect(decodeBackup(edited({ entitlement: [[key, row]] }))).toEqual(decodeBackup(text));
});

test.each([
  ["an empty file", "", "foreign"],
  ["a bad row", edited({ words: [["a", { lemma: 1 }]] }), "damaged"],
  ["an unknown table", edited({ notes: [] }), "newer"],
  [
    "endless nesting",
    text.replace('"words":[', `"words":[["a",${"[".repeat(1e5)}${"]".repeat(1e5)}],`),
    "damaged",
  ],
])("%s is refused", (_, file, fault) => {
  expect(decodeBackup(file)).toBe(fault);
});

test("five years of heavy use take under half of the limit", () => {
  const heavy = encodeBackup(applyChanges(NO_RECORDS, fiveYears()), 0);
  expect(Buffer.byteLength(heavy)).toBeLessThan((MAX_BACKUP_MB * 2 ** 20) / 2);
});
