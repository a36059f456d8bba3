import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { expoExport } from "./expo";

const MAX_ANDROID_MB = 6.3;
// Hermes has no compiler for Linux on Arm.
const bytecode = !(process.platform === "linux" && process.arch === "arm64");

expoExport(
  [
    "--platform",
    "android",
    "--platform",
    "ios",
    "--output-dir",
    "dist/native",
    ...(bytecode ? [] : ["--no-bytecode"]),
  ],
  // These bundles are only measured, never shipped.
  { EXPO_PUBLIC_CATALOGUE_URL: process.env.EXPO_PUBLIC_CATALOGUE_URL ?? "https://catalogue.invalid" },
);

for (const platform of ["android", "ios"]) {
  const folder = join("dist/native/_expo/static/js", platform);
  const megabytes =
    readdirSync(folder).reduce((sum, name) => sum + statSync(join(folder, name)).size, 0) / 1e6;
  console.log(`${platform} bundle: ${megabytes.toFixed(2)} MB`);
  if (platform === "android" && bytecode && megabytes >= MAX_ANDROID_MB)
    throw new Error(`The Android bundle must stay under ${MAX_ANDROID_MB} MB`);
}
