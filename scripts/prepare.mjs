// An install from a git URL runs `prepare` but not `prepack`, and marks itself with this variable.
// Any other install is of a checkout, and needs no build.
import { execSync } from "node:child_process";

if (process.env._PACOTE_NO_PREPARE_) {
  delete process.env._PACOTE_NO_PREPARE_;
  execSync("npm run build", { stdio: "inherit" });
}
