// An install from a git URL runs `prepare` but not `prepack`, and marks itself with this variable.
// Any other install is of a checkout, and needs no build.
import { execSync } from "node:child_process";

const { _PACOTE_NO_PREPARE_: fromGit, ...env } = process.env;
if (fromGit) execSync("npm run build", { stdio: "inherit", env });
