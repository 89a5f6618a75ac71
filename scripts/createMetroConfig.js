const { getDefaultConfig } = require("expo/metro-config");

/** The Metro settings that the production and development entry points share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push("bin", "vtt");
  // A module is evaluated on first use rather than at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
