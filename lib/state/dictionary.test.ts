import { FAULTS } from "@/server/stand-in";
import { editList } from "@/testing/edit-list";
import { device } from "@/testing/fakes/device";
import { launch } from "@/testing/launch";
import { CATALOGUE_FOLDER, EDITION, SENSES } from "@/testing/library";
import { writeNextEdition } from "@/testing/next-edition";
import { serveCatalogue } from "@/testing/serve-catalogue";

const server = serveCatalogue();
const [first, second] = SENSES;
const added = { id: "zorb.n", lemma: "Zorb", pos: "noun", tr: "dev top", level: "C2" };
const nextEdition = editList(writeNextEdition([]), "dictionary", {
  version: EDITION.version + 1,
  put: [
    { ...first!, tr: "yeni" },
    { ...added, id: "zorb.v", rank: 1 },
    added,
    { ...added, id: "zorb.x", pos: "clitic" },
  ],
  withdraw: [second!.id],
});

test("neither the launch nor a sync with no news reads the dictionary or the word index", async () => {
  const app = await launch();
  await app.syncLibrary();
  expect(app.useCatalogue.getState().refresh).toBe("idle");
  expect([...device.assets.keys()].map((uri) => uri.split("/").at(-1)).sort()).toEqual([
    "entries.pack",
    "manifest.pack",
  ]);
});

test("with no server, every sense is found by its id and its lemma", async () => {
  server.close();
  const dictionary = (await (await launch()).loadDictionary())!;
  expect(dictionary.senses).toHaveLength(SENSES.length);
  for (const sense of SENSES) {
    expect(dictionary.sense(sense.id)).toMatchObject(sense);
    expect(dictionary.sensesOf(sense.lemma.toUpperCase())).toContain(dictionary.sense(sense.id));
  }
});

test("news reaches a loaded dictionary, outlives a restart, and is undone by a rollback", async () => {
  const app = await launch();
  await app.loadDictionary();
  server.publish(nextEdition);
  await app.syncLibrary();
  for (const dictionary of [
    app.useDictionaryStore.getState().dictionary!,
    (await (await launch()).loadDictionary())!,
  ]) {
    expect([dictionary.sense(first!.id)?.tr, dictionary.sense(second!.id)]).toEqual(["yeni", undefined]);
    expect(dictionary.sensesOf("zorb").map(({ id }) => id)).toEqual(["zorb.n", "zorb.v"]);
  }

  server.publish(CATALOGUE_FOLDER);
  await app.syncLibrary();
  expect((await (await launch()).loadDictionary())?.senses).toMatchObject(SENSES);
});

test.each(FAULTS.filter((fault) => fault !== "timeout" && fault !== "stalled"))(
  "the dictionary survives %s, and the learner gets the quiet note",
  async (fault) => {
    const app = await launch();
    server.publish(nextEdition);
    server.setFault(fault, /^\/dictionary/);
    await app.syncLibrary();
    expect(app.useCatalogue.getState().refresh).toBe("failed");
    expect((await app.loadDictionary())?.sense(first!.id)?.tr).toBe(first!.tr);
  },
);
