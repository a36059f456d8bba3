const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The content that ships with the app is read from files, so it adds nothing to the bundle.
config.resolver.assetExts.push("pack");

// A module loads when it is first used, so the launch does not pay for other screens' libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
