import { execFileSync } from "node:child_process";

export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Nothing here needs Expo's servers or an Expo account. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export function expoExport(options: readonly string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [EXPO_CLI, "export", ...options], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...EXPO_ENV, ...env },
  });
}
