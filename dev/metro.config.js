const path = require("node:path");

const { createMetroConfig } = require("../scripts/createMetroConfig");

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.resolve(__dirname, "..")] };
