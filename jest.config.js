const shared = {
  testEnvironment: "<rootDir>/testing/environment.js",
  moduleNameMapper: { "^@/generated/pack/(.*)$": "<rootDir>/dist/fixed/pack/$1", "^@/(.*)$": "<rootDir>/$1" },
  // Globals are slow to reach from inside the sandbox, and the rules use this one in their inner loops.
  sandboxInjectedGlobals: ["Math"],
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
};

const SHIPPED_AS_SOURCE =
  "(jest-)?react-native|@react-native|expo|@expo|@rn-primitives|@shopify|@noble|standard-navigation|p-timeout";

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
  testMatch: ["<rootDir>/lib/{services,state,components}/**/*.test.{ts,tsx}"],
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_SOURCE})`],
  transform: { "\\.pack$": "<rootDir>/testing/pack-transformer.js" },
  setupFilesAfterEnv: ["<rootDir>/testing/phone.ts"],
});

module.exports = {
  globalSetup: "<rootDir>/testing/global-setup.js",
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      transformIgnorePatterns: ["node_modules/(?!@noble)"],
      testMatch: ["<rootDir>/{lib/rules,locales,publisher,scripts,server}/**/*.test.ts"],
    },
    phone("ios"),
    phone("android"),
  ],
};
