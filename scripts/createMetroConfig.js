const { readdirSync } = require("node:fs");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

/** Their functions run thousands of times a frame, and an inline require makes each use of an import a call. */
const PER_FRAME_DIRECTORIES = ["src/core/math", "src/core/scene"];

function listPerFrameModules() {
  return PER_FRAME_DIRECTORIES.map((directory) => path.resolve(__dirname, "..", directory)).flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((fileName) => path.join(directory, fileName)),
  );
}

/** The Metro settings that the production and development entry points share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push("bin", "vtt");
  // With inline requires, a module is evaluated on first use rather than at launch.
  const blockList = Object.fromEntries(listPerFrameModules().map((modulePath) => [modulePath, true]));
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  });
  return config;
}

module.exports = { createMetroConfig };
