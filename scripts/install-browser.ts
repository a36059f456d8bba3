import { execSync } from "node:child_process";
import { BROWSER } from "./browser";

if (!BROWSER.executablePath) execSync("playwright install chromium", { stdio: "inherit" });
