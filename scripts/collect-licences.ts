import { mkdirSync, writeFileSync } from "node:fs";
import { init as scanLicences, type ModuleInfos } from "license-checker-rseidelsohn";
import shippedPackages from "./shipped-packages.json";

// Most licences repeat the same paragraphs, so each is stored once.
const paragraphs = new Map<string, number>();
function numberOf(paragraph: string): number {
  const number = paragraphs.get(paragraph) ?? paragraphs.size;
  paragraphs.set(paragraph, number);
  return number;
}

function writeNotices(found: ModuleInfos): void {
  const packages = shippedPackages.map((name) => {
    const notice = Object.values(found).find((candidate) => candidate.name === name);
    if (!notice) throw new Error(`${name} is not installed; remove it from scripts/shipped-packages.json`);
    // For a package with no licence file, the scanner offers its README.
    const text = /readme/i.test(notice.licenseFile ?? "") ? "" : (notice.licenseText ?? "");
    return {
      name,
      licence: String(notice.licenses),
      paragraphs: text.split(/\n\s*\n/).map((paragraph) => numberOf(paragraph.replace(/\s+/g, " ").trim())),
    };
  });
  mkdirSync("generated", { recursive: true });
  writeFileSync("generated/licences.json", JSON.stringify({ packages, paragraphs: [...paragraphs.keys()] }));
}

scanLicences({ start: ".", customFormat: { name: "", licenseText: "" } }, (error, found) => {
  if (error) throw error;
  writeNotices(found);
});
