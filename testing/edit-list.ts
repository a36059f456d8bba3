import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { LISTS, type ListName, type Versioned } from "@/lib/rules/edition";

type Item = Versioned & Record<string, unknown>;
type Edit = { version: number; put?: Omit<Item, "version">[]; withdraw?: string[] };

/** Publishes changes to one list in an edition's folder. What is put need not be anything that the app knows. */
export function editList(folder: string, name: ListName, { version, put = [], withdraw = [] }: Edit): string {
  const { file, field } = LISTS[name];
  const list = JSON.parse(readFileSync(join(folder, file), "utf8"));
  const gone = new Set([...withdraw, ...put.map(({ id }) => id)]);
  const edited = {
    version,
    [field]: [
      ...list[field].filter(({ id }: Item) => !gone.has(id)),
      ...put.map((item) => ({ ...item, version })),
    ],
    withdrawn: [...list.withdrawn, ...withdraw.map((id) => ({ id, version }))],
  };
  writeFileSync(join(folder, file), JSON.stringify(edited));
  return folder;
}
