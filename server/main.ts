import type { Server } from "node:http";
import { join } from "node:path";
import { setTimeout as wait } from "node:timers/promises";
import { parseArgs } from "node:util";
import { serve } from "@hono/node-server";
import { DEVELOPMENT_PORT } from "@/lib/rules/edition";
import { createSite } from "./site";

const STOP_GRACE_MS = 2000;

const HELP = `Usage: reading-practice [--help]

Serves the English Reading Exam Practice web app and its catalogue API.

Environment:
  PORT  the port to listen on (default ${DEVELOPMENT_PORT}; 0 picks a free one)
  HOST  the address to listen on (default 127.0.0.1)

Stop it with Ctrl+C or SIGTERM.`;

function fail(error: Error): never {
  console.error(`reading-practice: ${error.message}`);
  process.exit(1);
}

function main(): void {
  if (parseArgs({ options: { help: { type: "boolean", short: "h" } } }).values.help) return console.log(HELP);

  const port = process.env.PORT || String(DEVELOPMENT_PORT);
  const hostname = process.env.HOST || "127.0.0.1";
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    throw new Error(`PORT must be a number from 0 to 65535, not "${port}"`);

  // This file is bundled into the build folder, beside what it serves.
  const site = createSite(join(__dirname, "catalogue"), join(__dirname, "web"));
  const server = serve({ fetch: site.fetch, port: Number(port), hostname }, (address) => {
    console.log(`Serving on http://${hostname}:${address.port}`);
  }) as Server;
  server.on("error", fail);

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => {
      server.close();
      void wait(STOP_GRACE_MS, undefined, { ref: false }).then(() => server.closeAllConnections());
    });
  }
}

try {
  main();
} catch (error) {
  fail(error as Error);
}
