import { unzipSync } from "fflate";

export function unzipInMemory(zip: Uint8Array, name: string, maxBytes: number): Promise<string | undefined> {
  const entry = unzipSync(zip, { filter: (file) => file.name === name && file.originalSize <= maxBytes })[
    name
  ];
  return Promise.resolve(entry && new TextDecoder().decode(entry));
}
