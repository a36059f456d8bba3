import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type PickedFile = { size: number; text: () => Promise<string> };

/** The file stays in the cache, since the app that receives it may read it after the sheet has closed. */
export async function offerFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

// Any type is offered, since messaging and cloud apps relabel JSON files.
export async function pickFile(): Promise<PickedFile | undefined> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  return picked && new File(picked.uri);
}
