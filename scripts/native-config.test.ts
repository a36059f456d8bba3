import { execFileSync } from "node:child_process";
import { EXPO_CLI, EXPO_ENV } from "./expo";

const run = (args: string[], env = {}) =>
  execFileSync(process.execPath, args, { env: { ...EXPO_ENV, ...env }, encoding: "utf8", stdio: "pipe" });

test("the generated iOS project has a scene manifest, no push entitlement and a Turkish name", () => {
  const config = JSON.parse(run([EXPO_CLI, "config", "--type", "introspect", "--json"]));
  expect(config.ios.infoPlist).toHaveProperty("UIApplicationSceneManifest");
  expect(config.ios.entitlements).not.toHaveProperty("aps-environment");
  expect(config.locales.tr.ios.CFBundleDisplayName).toBe(config.locales.tr.android.app_name);
});

test("a native release needs the catalogue's address, and the web build and development do not", () => {
  const bundle = (options: object, address: string) => () =>
    run(["-e", `require("./metro.config").transformer.getTransformOptions([], ${JSON.stringify(options)})`], {
      EXPO_PUBLIC_CATALOGUE_URL: address,
    });
  expect(bundle({ dev: false, platform: "android" }, "")).toThrow("Set EXPO_PUBLIC_CATALOGUE_URL");
  expect(bundle({ dev: false, platform: "ios" }, "https://catalogue.example.com")).not.toThrow();
  expect(bundle({ dev: false, platform: "web" }, "")).not.toThrow();
  expect(bundle({ dev: true, platform: "ios" }, "")).not.toThrow();
});
