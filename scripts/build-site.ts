import { rmSync } from "node:fs";
import { buildSync } from "esbuild";
import { expoExport } from "./expo";
import { precompress } from "./precompress";

// Tests and benchmarks leave their made-up catalogues here.
rmSync("dist/editions", { recursive: true, force: true });

expoExport(["--platform", "web", "--output-dir", "dist/web"]);
precompress("dist/web");
buildSync({
  entryPoints: ["server/main.ts"],
  outfile: "dist/server.cjs",
  bundle: true,
  platform: "node",
  target: "node20",
  banner: { js: "#!/usr/bin/env node" },
});
console.log("Built the web app and its server into dist/.");
