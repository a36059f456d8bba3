import { copyFileSync, cpSync, readdirSync, rmSync } from "node:fs";
import "./build-library";
import { FIXED_BUILD } from "./folders";

// The web build as it ships, but for the files of its pack.
const assets = `${FIXED_BUILD}/web/assets/generated/pack`;
rmSync(`${FIXED_BUILD}/web`, { recursive: true, force: true });
cpSync("dist/web", `${FIXED_BUILD}/web`, { recursive: true, filter: (file) => !file.endsWith(".pack.gz") });
for (const name of readdirSync(assets))
  copyFileSync(`${FIXED_BUILD}/pack/${name.split(".")[0]}.pack`, `${assets}/${name}`);
copyFileSync("dist/server.cjs", `${FIXED_BUILD}/server.cjs`);
