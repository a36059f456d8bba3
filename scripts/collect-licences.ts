import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

/** Tools that the app's libraries depend on, but that run only on a developer's machine. */
const BUILD_TOOL =
  /^(@expo\/(cli|config|devtools|env|fingerprint|image-utils|json-file|local-build|metro(?!-runtime)|plist|prebuild|require-utils|schema|spawn)|@react-native\/(codegen|community-cli|gradle)|@babel\/(?!runtime)|@types\/|@testing-library\/|babel-|metro|expo-modules-autolinking|hermes-compiler|react-devtools|yargs|commander)/;

type Manifest = { name: string; license?: string; dependencies?: Record<string, string> };

function manifestIn(folder: string): Manifest {
  return JSON.parse(readFileSync(join(folder, "package.json"), "utf8")) as Manifest;
}

function folderOf(name: string, from: string): string {
  const folder = join(from, "node_modules", name);
  return existsSync(folder) || from === "." ? folder : folderOf(name, dirname(from));
}

const folders = new Map<string, string>();
function visit(folder: string): void {
  for (const name of Object.keys(manifestIn(folder).dependencies ?? {})) {
    if (folders.has(name) || BUILD_TOOL.test(name)) continue;
    const found = folderOf(name, folder);
    folders.set(name, found);
    visit(found);
  }
}
visit(".");

// Most licences repeat the same paragraphs, so each is stored once.
const paragraphs = new Map<string, number>();
function numberOf(paragraph: string): number {
  const number = paragraphs.get(paragraph) ?? paragraphs.size;
  paragraphs.set(paragraph, number);
  return number;
}

const packages = [...folders]
  .sort(([a], [b]) => a.localeCompare(b, "en"))
  .map(([name, folder]) => ({
    name,
    licence: manifestIn(folder).license ?? "",
    paragraphs: readdirSync(folder)
      .filter((file) => /^licen[cs]e/i.test(file))
      .flatMap((file) =>
        readFileSync(join(folder, file), "utf8")
          .trim()
          .split(/\n\s*\n/),
      )
      .map((paragraph) => numberOf(paragraph.replace(/\s+/g, " ").trim())),
  }));

mkdirSync("generated", { recursive: true });
writeFileSync("generated/licences.json", JSON.stringify({ packages, paragraphs: [...paragraphs.keys()] }));
