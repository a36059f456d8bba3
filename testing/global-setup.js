const { execFileSync } = require("node:child_process");

module.exports = () => {
  execFileSync(process.execPath, [require.resolve("tsx/cli"), "testing/build-library.ts"], {
    stdio: "inherit",
  });
};
