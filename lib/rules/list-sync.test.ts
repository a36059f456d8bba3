import * as fc from "fast-check";
import { SEEDED } from "@/testing/host";
import { isInStep, newsSince, stampList, type ListItem } from "./list-sync";

/** Each release gives some ids a text, or withdraws them. */
const releases = fc.array(fc.dictionary(fc.constantFrom(..."abcde"), fc.option(fc.nat(3))), { maxLength: 4 });

function publish(history: Record<string, number | null>[]) {
  const latest = new Map(
    history.flatMap((release, at) =>
      Object.entries(release).map(([id, text]) => [id, { id, text, version: at + 1 }]),
    ),
  );
  const lines = [...latest.values()];
  return stampList(
    history.length,
    lines.filter(({ text }) => text !== null),
    lines.filter(({ text }) => text === null),
  );
}

const byId = (items: readonly ListItem[]) => new Map(items.map((item) => [item.id, item]));
const asText = (items: Map<string, ListItem>) => JSON.stringify([...items].sort());

test("news is in step exactly when it leaves the app with the server's list, and always along one history", () => {
  fc.assert(
    fc.property(releases, releases, releases, (shared, abandoned, later) => {
      const known = publish([...shared, ...abandoned]);
      const served = publish([...shared, ...later]);
      const news = newsSince(served, known.head.version);
      const held = byId([...known.items.filter(({ id }) => !news.removed.includes(id)), ...news.items]);

      const same = asText(held) === asText(byId(served.items));
      expect(isInStep(held, news, known.head)).toBe(same);
      expect(same || abandoned.length > 0).toBe(true);
    }),
    SEEDED,
  );
});
