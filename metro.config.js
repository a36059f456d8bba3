const { getDefaultConfig } = require("expo/metro-config");
const shippedPackages = require("./scripts/shipped-packages.json");

const config = getDefaultConfig(__dirname);

// The content that ships with the app is read from files, so it adds nothing to the bundle.
config.resolver.assetExts.push("pack");

config.transformer.getTransformOptions = async (_entryFiles, { dev, platform }) => {
  if (!dev && platform !== "web" && !process.env.EXPO_PUBLIC_CATALOGUE_URL) {
    throw new Error(
      "Set EXPO_PUBLIC_CATALOGUE_URL to the catalogue's HTTPS address. Without it, a release would sell articles that it can't fetch.",
    );
  }
  // A module loads when it is first used, so the launch does not pay for other screens' libraries.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

// The licences screen is made from this list, so no package may ship without being on it.
const keepsModule = config.serializer.processModuleFilter;
config.serializer.processModuleFilter = (module) => {
  const name = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(module.path.replaceAll("\\", "/"))?.[1];
  if (name && process.env.NODE_ENV === "production" && !shippedPackages.includes(name))
    throw new Error(`${name} is in the bundle; add it to scripts/shipped-packages.json`);
  return keepsModule(module);
};

module.exports = config;
