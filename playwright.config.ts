import { defineConfig } from "@playwright/test";
import { BROWSER } from "./scripts/browser";
import { FIXED_BUILD } from "./testing/folders";

const PORT = process.env.TEST_PORT ?? "8790";

export default defineConfig({
  testDir: "e2e",
  projects: [{ name: "tests" }, { name: "screenshots", testMatch: "*.screenshots.ts" }],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Istanbul",
    actionTimeout: 15_000,
    launchOptions: BROWSER,
  },
  webServer: {
    command: process.env.REAL_LIBRARY
      ? "npm run serve"
      : `npx tsx testing/build-site.ts && node ${FIXED_BUILD}/server.cjs`,
    env: { PORT, HOST: "127.0.0.1" },
    url: `http://127.0.0.1:${PORT}/catalogue`,
  },
});
