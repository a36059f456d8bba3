import { spawn } from "node:child_process";
import { serve } from "@hono/node-server";
import { DEVELOPMENT_PORT } from "@/lib/rules/edition";
import { createApi } from "@/server/api";
import { EXPO_CLI, EXPO_ENV } from "./expo";

// Like Expo's own server, it listens on the local network so that a phone can reach it.
const hostname = process.env.HOST || "0.0.0.0";

const catalogue = serve(
  { fetch: createApi("dist/catalogue").fetch, port: DEVELOPMENT_PORT, hostname },
  () => {
    console.log(`Catalogue: http://localhost:${DEVELOPMENT_PORT}/catalogue`);
    const expo = spawn(process.execPath, [EXPO_CLI, "start", "--web", ...process.argv.slice(2)], {
      stdio: "inherit",
      env: { BROWSER: "none", ...EXPO_ENV },
    });
    expo.on("exit", (code) => process.exit(code ?? 0));
    for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
  },
);

catalogue.on("error", (error: Error) => {
  console.error(`The catalogue server could not start: ${error.message}`);
  process.exit(1);
});
