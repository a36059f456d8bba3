import * as v from "valibot";
import { countSchema } from "@/lib/rules/content";
import { LISTS, type ListName } from "@/lib/rules/edition";
import {
  changesNothing,
  isInStep,
  isSameItem,
  type ListHead,
  type ListItem,
  type ListNews,
} from "@/lib/rules/list-sync";
import { itemLines, linesOf } from "@/lib/rules/pack-format";
import { fetchNews } from "./catalogue-client";
import { listFiles, readFile, removeFile, writeFile } from "./files";
import { logFailure } from "./log";
import { once } from "./once";
import { readManifest, readPackFile } from "./pack";
import { inSlices } from "./slices";

const changesHeadSchema = v.object({
  version: countSchema,
  digest: v.optional(v.number()),
  /** The digest of the pack's list that these changes were made to. */
  pack: v.optional(v.number()),
  removed: v.array(v.string()),
});

/** How the list differs from the pack's. `lines` holds the changed items, still unparsed. */
type Changes = ListHead & { removed: readonly string[]; lines: string };

type Items = Map<string, ListItem>;

async function parseItems(lines: string): Promise<Items> {
  const items: Items = new Map();
  await inSlices(linesOf(lines), (line) => {
    for (const item of JSON.parse(line) as ListItem[]) items.set(item.id, item);
  });
  return items;
}

async function withNews(
  known: Items,
  { items, removed }: Pick<ListNews, "items" | "removed">,
): Promise<Items> {
  const held = new Map(known);
  for (const id of removed) held.delete(id);
  await inSlices(items, (item) => held.set(item.id, item));
  return held;
}

/** A list that ships in the pack and then follows the server. Only how it differs from the pack is cached. */
export class SyncedList<Item> {
  private readonly file: string;
  private synced?: Changes;
  private readonly cached = once(() => this.readChanges());

  constructor(
    private readonly name: ListName,
    private readonly schema: v.GenericSchema<unknown, Item>,
  ) {
    this.file = `${name}.changes.jsonl`;
  }

  /** An item that this app can't understand is left out of `items`, but stays in the cache for one that can. */
  async read(): Promise<{ version: number; items: Item[]; has: (id: string) => boolean }> {
    const { head, packed, held } = await this.readItems();
    const items: Item[] = [];
    await inSlices(held.values(), (item) => {
      if (packed.get(item.id) === item) return void items.push(item as Item);
      const { success, output } = v.safeParse(this.schema, item);
      if (success) items.push(output);
    });
    return { version: head.version, items, has: (id) => held.has(id) };
  }

  /** Resolves to whether anything changed. With no news, the list is not read. */
  async sync(): Promise<boolean> {
    const known = await this.changes();
    let news = await fetchNews(this.name, known.version);
    if (changesNothing(news, known)) {
      if (news.version === known.version) return false;
      await this.keep({ ...known, version: news.version });
      return true;
    }

    const pack = await this.packHead();
    const { packed, held: cached } = await this.readItems();
    let held = await withNews(cached, news);
    // After a rollback the pack is the likeliest common ground. Failing that, only the whole list will do.
    let inStep = isInStep(held, news, known);
    if (!inStep && known.digest !== pack.digest) {
      news = await fetchNews(this.name, pack.version);
      held = await withNews(packed, news);
      inStep = isInStep(held, news, pack);
    }
    if (!inStep) {
      news = await fetchNews(this.name);
      held = await withNews(new Map(), news);
    }

    const changed: ListItem[] = [];
    const removed: string[] = [];
    let lines = "";
    await inSlices(held.values(), (item) => isSameItem(item, packed.get(item.id)) || changed.push(item));
    await inSlices(packed.keys(), (id) => held.has(id) || removed.push(id));
    await inSlices(itemLines(changed), (line) => (lines += line));
    await this.keep({ version: news.version, digest: news.digest, removed, lines });
    return true;
  }

  /** Adds the items that the pack lacks from a newer list, until a sync can check them. */
  async adopt({ version, items }: ListNews): Promise<void> {
    const { head, held } = await this.readItems();
    const lines = [...itemLines(items.filter(({ id }) => !held.has(id)))].join("");
    if (version > head.version) await this.keep({ version: head.version, removed: [], lines });
  }

  private async changes(): Promise<Changes> {
    return this.synced ?? (await this.cached());
  }

  private async packHead(): Promise<ListHead> {
    return (await readManifest()).lists[this.name];
  }

  /** A cache that can't be written or read is only a cache. */
  private async keep(changes: Changes): Promise<void> {
    this.synced = changes;
    const { lines, ...head } = changes;
    const pack = (await this.packHead()).digest;
    await writeFile(this.file, `${JSON.stringify({ ...head, pack })}\n${lines}`).catch(logFailure);
  }

  private async readChanges(): Promise<Changes> {
    const [pack, cached] = await Promise.all([this.packHead(), this.readCacheFile().catch(logFailure)]);
    if (cached && cached.pack === pack.digest) return cached;
    // The app has been updated since. Without a digest, the next sync checks the whole list.
    if (cached && cached.version > pack.version) return { ...cached, digest: undefined };
    return { ...pack, removed: [], lines: "" };
  }

  private async readCacheFile(): Promise<(Changes & { pack?: number }) | undefined> {
    if (!(await listFiles()).includes(this.file)) return undefined;
    const text = await readFile(this.file);
    const [head = ""] = linesOf(text);
    return { ...v.parse(changesHeadSchema, JSON.parse(head)), lines: text.slice(head.length + 1) };
  }

  private async readItems(): Promise<{ head: ListHead; packed: Items; held: Items }> {
    const [changes, packed] = await Promise.all([
      this.changes(),
      readPackFile(LISTS[this.name].packFile).then(parseItems),
    ]);
    const changed = await parseItems(changes.lines).catch(logFailure);
    if (!changed) {
      this.synced = { ...(await this.packHead()), removed: [], lines: "" };
      await removeFile(this.file).catch(logFailure);
      return this.readItems();
    }
    return {
      head: changes,
      packed,
      held: await withNews(packed, { ...changes, items: [...changed.values()] }),
    };
  }
}
