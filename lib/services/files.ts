import { Directory, File, Paths } from "expo-file-system";

function folder(): Directory {
  const directory = new Directory(Paths.document, "catalogue");
  directory.create({ idempotent: true });
  return directory;
}

export function listFiles(): Promise<string[]> {
  return Promise.resolve().then(() =>
    folder()
      .list()
      .map(({ name }) => name),
  );
}

export async function readFile(name: string): Promise<string> {
  return await new File(folder(), name).text();
}

/** Writes under another name and then moves, so that a kill never leaves half a file. */
export async function writeFile(name: string, text: string): Promise<void> {
  const draft = new File(folder(), `${name}.part`);
  draft.create({ overwrite: true });
  draft.write(text);
  await draft.move(new File(folder(), name), { overwrite: true });
}

export function removeFile(name: string): Promise<void> {
  return Promise.resolve().then(() => new File(folder(), name).delete());
}
