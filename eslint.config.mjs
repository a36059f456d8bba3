import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import { readdirSync } from "node:fs";
import { configs as typescript } from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "e2e/**", "testing/**"];
const FEATURES = readdirSync(new URL("lib/components", import.meta.url))
  .filter((folder) => !["base", "common"].includes(folder))
  .map((folder) => `lib/components/${folder}`);

const SHARED = ["lib/hooks", "lib/state", "lib/rules", "lib/theme", "lib/i18n.ts", "lib/components/base"];
// Services that hold no state, which screens may call directly.
const HELPERS = ["lib/services/log.ts", "lib/services/ids.ts", "lib/services/feedback.ts"];

/** What each folder may import from the project, besides itself. */
const LAYERS = {
  app: ["lib/components", ...SHARED],
  ...Object.fromEntries(
    FEATURES.map((feature) => [feature, ["lib/components/common", "generated", ...SHARED, ...HELPERS]]),
  ),
  "lib/components/common": [...SHARED, ...HELPERS],
  "lib/components/base": ["generated", "lib/theme", "lib/i18n.ts", "lib/services/log.ts"],
  "lib/hooks": ["lib/state", "lib/services", "lib/rules"],
  "lib/state": ["lib/services", "lib/rules"],
  "lib/services": ["lib/rules", "generated"],
  "lib/rules": [],
  "lib/theme": [],
  publisher: ["lib/rules"],
  server: ["lib/rules"],
};

const zones = Object.entries(LAYERS).map(([target, allowed]) => ({
  target,
  from: ".",
  except: [target, "node_modules", ...allowed],
  message: "See the layers in docs/architecture.md.",
}));

const message = "Hermes lacks this, so it would crash on a phone.";
const ITERATOR_HELPERS = "map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray";

export default defineConfig([
  { ignores: ["dist", "generated", ".expo", "android", "ios", "test-results"] },
  expo,
  { settings: { "import/resolver": { typescript: true } } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ["app/**", "lib/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message },
        { property: "groupBy", message },
        { object: "Array", property: "fromAsync", message },
        ...["Segmenter", "PluralRules", "RelativeTimeFormat"].map((property) => ({
          object: "Intl",
          property,
          message,
        })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message },
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(values|keys|entries|matchAll)$/]:not([object.callee.object.name='Object'])`,
          message,
        },
        {
          selector: "Property[key.name='textTransform']",
          message: "It gets the Turkish or the English i wrong.",
        },
      ],
    },
  },
  {
    // Tests carry no type annotations.
    files: TESTS,
    rules: Object.fromEntries(
      ["argument", "assignment", "call", "member-access", "return"].map((use) => [
        `@typescript-eslint/no-unsafe-${use}`,
        "off",
      ]),
    ),
  },
]);
