import { getDocumentAsync } from "expo-document-picker";

export function offerFile(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  return Promise.resolve();
}

export async function pickFile(): Promise<File | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
}
