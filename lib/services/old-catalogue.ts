import * as v from "valibot";
import { countSchema } from "@/lib/rules/content";
import type { ListNews } from "@/lib/rules/list-sync";
import { listFiles, readFile, removeFile } from "./files";

const FILE = "catalogue.json";
const headSchema = v.object({ version: countSchema, articles: v.array(v.looseObject({ id: v.string() })) });

/** Hands over the catalogue that version 1.0 cached, which may list downloads that are newer than the pack. */
export async function moveOldCatalogue(keep: (news: ListNews) => Promise<void>): Promise<boolean> {
  if (!(await listFiles()).includes(FILE)) return false;
  const [head = ""] = (await readFile(FILE)).split("\n", 1);
  try {
    const { version, articles } = v.parse(headSchema, JSON.parse(head));
    await keep({ version, items: articles, removed: [] });
    return true;
  } finally {
    await removeFile(FILE);
  }
}
