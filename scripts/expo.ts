import { execFileSync } from "node:child_process";

export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Only Expo Go on an iPhone needs Expo's servers, and `EXPO_OFFLINE=0` allows them. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };

export function expoExport(options: readonly string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [EXPO_CLI, "export", ...options], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...EXPO_ENV, ...env },
  });
}
