import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { LaunchOptions } from "@playwright/test";

const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder) => ["chromium", "google-chrome"].map((name) => join(folder, name)))
  .find((file) => existsSync(file));

/** The machine's own Chromium if it has one, and otherwise Playwright's. */
export const BROWSER: LaunchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };
