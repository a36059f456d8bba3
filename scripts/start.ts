import { spawn } from "node:child_process";
import { serve } from "@hono/node-server";
import { DEVELOPMENT_PORT } from "@/lib/rules/edition";
import { createApi } from "@/server/api";
import { EXPO_CLI, EXPO_ENV } from "./expo";

// Like Expo's own server, it listens on the local network so that a phone can reach it.
const hostname = process.env.HOST || "0.0.0.0";
const ANY_FREE_PORT = 0;

function startExpo(cataloguePort: number): void {
  console.log(`Catalogue: http://localhost:${cataloguePort}/catalogue`);
  const expo = spawn(process.execPath, [EXPO_CLI, "start", "--web", ...process.argv.slice(2)], {
    stdio: "inherit",
    env: { BROWSER: "none", ...EXPO_ENV, EXPO_PUBLIC_CATALOGUE_PORT: String(cataloguePort) },
  });
  expo.on("exit", (code) => process.exit(code ?? 0));
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
}

function startCatalogue(port: number): void {
  const server = serve({ fetch: createApi("dist/catalogue").fetch, port, hostname }, (bound) =>
    startExpo(bound.port),
  );
  server.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code === "EADDRINUSE" && port !== ANY_FREE_PORT) return startCatalogue(ANY_FREE_PORT);
    console.error(`The catalogue server could not start: ${error.message}`);
    process.exit(1);
  });
}

startCatalogue(DEVELOPMENT_PORT);
