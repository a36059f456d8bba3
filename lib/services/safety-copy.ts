import { File, Paths } from "expo-file-system";

// The old records wait here while all of them are replaced.
const copy = (): File => new File(Paths.document, "records-before.json");

export function writeSafetyCopy(text: string): Promise<void> {
  return Promise.resolve().then(() => {
    copy().create({ overwrite: true });
    copy().write(text);
  });
}

export async function readSafetyCopy(): Promise<string> {
  return await copy().text();
}

export function removeSafetyCopy(): Promise<void> {
  return Promise.resolve().then(() => {
    if (copy().exists) copy().delete();
  });
}
