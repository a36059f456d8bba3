import entries from "@/generated/pack/entries.pack";
import keyWordSenses from "@/generated/pack/key-word-senses.pack";
import manifest from "@/generated/pack/manifest.pack";
import search from "@/generated/pack/search.pack";
import senses from "@/generated/pack/senses.pack";
import texts from "@/generated/pack/texts.pack";
import type { PackFile, PackManifest } from "@/lib/rules/pack-format";
import { holdAsset, readAsset } from "./assets";
import { once } from "./once";

const ASSETS: Record<PackFile, number> = {
  manifest,
  entries,
  texts,
  senses,
  search,
  "key-word-senses": keyWordSenses,
};

/** The pack was built with this app, so what it holds needs no validating. */
export function readPackFile(file: PackFile): Promise<string> {
  return readAsset(ASSETS[file]);
}

export const readManifest = once(async () => JSON.parse(await readPackFile("manifest")) as PackManifest);

export function holdPack(): Promise<unknown> {
  return Promise.all([texts, senses, search].map(holdAsset));
}

/** The sense id of each key word id of version 1.0, for tying its saved words to the dictionary. */
export async function readKeyWordSenses(): Promise<Record<string, string>> {
  return JSON.parse(await readPackFile("key-word-senses")) as Record<string, string>;
}
