import Constants, { ExecutionEnvironment } from "expo-constants";
import { Directory, File, Paths } from "expo-file-system";
import { listContents, unzip } from "react-native-zip-archive";
import { newId } from "./ids";
import { unzipInMemory } from "./unzip-in-memory";

/** The zip library takes plain paths. */
function pathOf({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace("file://", ""));
}

/** The text of one entry, or nothing if it is missing or too large. No other entry is unpacked. */
export async function readZipEntry(
  zip: Uint8Array,
  name: string,
  maxBytes: number,
): Promise<string | undefined> {
  // Expo Go lacks the zip library's native module.
  if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient)
    return unzipInMemory(zip, name, maxBytes);
  const scratch = new Directory(Paths.cache, newId());
  scratch.create();
  try {
    const archive = new File(scratch, "bundle.zip");
    archive.create();
    archive.write(zip);
    const entry = (await listContents(pathOf(archive))).find(({ path }) => path === name);
    if (!entry || entry.size > maxBytes) return undefined;
    await unzip(pathOf(archive), pathOf(scratch), { entries: [name] });
    return await new File(scratch, name).text();
  } finally {
    scratch.delete();
  }
}
