import { TABLES, totalsOf } from "@/lib/rules/records";
import { wipeDevice } from "@/testing/fakes/device";
import { launch } from "@/testing/launch";
import version1 from "@/testing/records-v1.json";
import version2 from "@/testing/records-v2.json";
import { killAfter, rowsIn, snapshot } from "@/testing/stored-rows";

beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-01-06T12:00Z"));
  jest.dontMock("@/lib/rules/record-upgrades");
});

test("records saved in format 1 open whole", async () => {
  wipeDevice(version1);
  const app = await launch();
  const records = app.useRecords.getState();
  for (const [table, key, row] of rowsIn(version1)) {
    const opened = records[table as (typeof TABLES)[number]].get(key);
    if (table === "words") {
      const { id, lemma, savedAt, box, dueAt, lastResult, articleId, sentenceId, sentence, ...wording } = row;
      const senses = [{ ...wording, source: { articleId, sentenceId, en: sentence } }];
      expect(opened).toMatchObject({ id, lemma, savedAt, box, dueAt, lastResult, senses });
    } else expect(opened).toMatchObject(row);
  }
  expect(rowsIn(snapshot())).toHaveLength(rowsIn(version1).length);
  expect(Object.keys(snapshot()).filter((key) => !key.startsWith("reading:v2:"))).toEqual([
    "sandbox-store:ledger",
  ]);
  expect(app.useStorageStatus.getState()).toMatchObject({ phase: "ready", setAside: 0 });
});

test("old cards are tied to their senses, and one that can't be keeps its wording", async () => {
  const words = version1["reading:v1:words:27"].replace(".w.relief", ".w.withdrawn");
  wipeDevice({ ...version1, "reading:v1:words:27": words });
  const cards = (await launch()).useRecords.getState().words;
  expect(cards.get("put off")?.senses).toMatchObject([{ senseId: "put_off.pv" }]);
  const [{ senseId, tr }] = cards.get("relief")!.senses;
  expect([senseId, tr]).toEqual([undefined, "rahatlama"]);
});

test("records saved in format 2 open whole, and each row is looked for where it was put", async () => {
  wipeDevice(version2);
  const app = await launch();
  const loaded = TABLES.flatMap((table) =>
    [...app.useRecords.getState()[table]].map((entry) => [table, ...entry]),
  );
  expect(new Set(loaded)).toEqual(new Set(rowsIn(version2)));
  expect(new Set(loaded.map(([table]) => table)).size).toBe(TABLES.length);

  app.commit(() => rowsIn(version2).map(([table, key, row]) => ({ table, key, row })));
  await app.writeRecords();
  expect(rowsIn(snapshot())).toHaveLength(loaded.length);
});

test("an upgrade killed at any write gives the same records at the next launch", async () => {
  wipeDevice(version1);
  await launch();
  const upgraded = snapshot();
  let survive = 0;
  for (let killed = true; killed; survive += 1) {
    wipeDevice(version1);
    const revive = killAfter(survive);
    await launch();
    killed = revive();
    await launch();
    expect(snapshot()).toEqual(upgraded);
  }
  expect(survive).toBeGreaterThan(30);
});

test("a damaged row of format 1 is set aside, and torn totals are put right", async () => {
  wipeDevice({
    ...version1,
    "reading:v1:words:19": '["put off",{"lemma":',
    "reading:v1:totals": version1["reading:v1:totals"].replace('"correct":11', '"correct":3'),
  });
  const app = await launch();
  const records = app.useRecords.getState();
  expect([records.words.size, totalsOf(records).correct, app.useStorageStatus.getState().setAside]).toEqual([
    3, 11, 1,
  ]);
});

test("a step may change a row's key, and the word stays deleted afterwards", async () => {
  jest.doMock("@/lib/rules/record-upgrades", () => ({
    FORMAT: 3,
    upgradeTables: (tables: Record<string, [string, unknown][]>) => ({
      ...tables,
      words: tables.words!.map(([key, row]) => [`en ${key}`, row]),
    }),
  }));
  wipeDevice(version2);
  const app = await launch();
  expect(app.useRecords.getState().words.has("en anxious")).toBe(true);
  for (const key of app.useRecords.getState().words.keys()) app.removeWord(key);
  await app.writeRecords();
  expect((await launch()).useRecords.getState().words.size).toBe(0);
});
