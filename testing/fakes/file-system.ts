import { device } from "./device";

// Follows expo-file-system's documented rules: nothing is overwritten unasked, and a missing file throws.
class Entry {
  uri: string;
  name: string;
  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    this.name = this.uri.split("/").at(-1)!;
  }
}

export class File extends Entry {
  private content() {
    const content = device.files.get(this.uri) ?? device.assets.get(this.uri);
    if (content === undefined) throw new Error(`No file at ${this.uri}`);
    return content;
  }
  get size() {
    return Buffer.byteLength(this.content());
  }
  get exists() {
    return device.files.has(this.uri);
  }
  create(options?: { overwrite?: boolean }) {
    if (device.files.has(this.uri) && !options?.overwrite) throw new Error(`${this.uri} exists`);
    device.files.set(this.uri, "");
  }
  write(content: string | Uint8Array) {
    device.beforeWrite?.(this.uri);
    device.files.set(this.uri, content);
  }
  text() {
    return Promise.resolve().then(() => String(this.content()));
  }
  delete() {
    this.content();
    device.files.delete(this.uri);
  }
  move(to: File, options?: { overwrite?: boolean }) {
    return Promise.resolve().then(() => {
      to.create(options);
      device.files.set(to.uri, this.content());
      this.delete();
    });
  }
}

export class Directory extends Entry {
  create() {}
  list() {
    return [...device.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(this, uri.slice(this.uri.length + 1)));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}

export const Paths = {
  document: { uri: "file:///My%20App/documents" },
  cache: { uri: "file:///My%20App/cache" },
};
