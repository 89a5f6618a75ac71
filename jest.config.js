const { availableParallelism } = require("node:os");

const assetTransform = { "\\.(bin|webp|png|mp4|vtt)$": "jest-expo/src/preset/assetFileTransformer.js" };

// SWC compiles many times faster than Babel, which only Flow, Expo's modules and the app's worklets need.
const swcTransformer = ["@swc/jest", { jsc: { target: "es2022", transform: { react: { runtime: "automatic" } } } }];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@assets/(.*)$": "<rootDir>/assets/$1" },
  // Looking up a global through the test sandbox is slow, and the astronomy calls Math millions of times.
  sandboxInjectedGlobals: ["Math"],
};

const unitProject = {
  ...sharedOptions,
  displayName: "unit",
  testMatch: ["<rootDir>/test/unit/**/*.test.ts"],
  transform: { "\\.[jt]sx?$": swcTransformer, ...assetTransform },
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpPropertyTests.ts"],
};

const componentProjects = ["ios", "android"].map((platform) => ({
  ...sharedOptions,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/test/components/**/*.test.ts?(x)"],
  transform: {
    "/node_modules/(react-native-|@react-navigation/).+\\.(js|tsx?)$": swcTransformer,
    "/src/core/.+\\.ts$": swcTransformer,
    ...assetTransform,
  },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpComponentTests.js"],
}));

module.exports = {
  projects: [unitProject, ...componentProjects],
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
