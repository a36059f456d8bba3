// An install from a git URL runs `prepare` but not `prepack`, and marks itself with this variable.
// Any other install is of a checkout, and needs no build.
import { execSync } from "node:child_process";

if (process.env._PACOTE_NO_PREPARE_) {
  if (process.env.npm_config_global === "true" && process.env.npm_config_install_links !== "true") {
    console.error("Add --install-links: without it, npm links the command to a clone that it then deletes.");
    process.exit(1);
  }
  delete process.env._PACOTE_NO_PREPARE_;
  execSync("npm run build", { stdio: "inherit" });
}
