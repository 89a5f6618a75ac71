const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1", "^@assets/(.*)$": "<rootDir>/assets/$1" };
const assetTransform = { "\\.(bin|webp|png|mp4|vtt)$": "jest-expo/src/preset/assetFileTransformer.js" };

const unitProject = {
  displayName: "unit",
  testMatch: ["<rootDir>/test/unit/**/*.test.ts"],
  transform: { "\\.[jt]sx?$": "babel-jest", ...assetTransform },
  moduleNameMapper,
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpPropertyTests.ts"],
  // Looking up a global through the test sandbox is slow, and the astronomy calls Math millions of times.
  sandboxInjectedGlobals: ["Math"],
};

const componentProjects = ["ios", "android"].map((platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/test/components/**/*.test.ts?(x)"],
  transform: assetTransform,
  moduleNameMapper,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpComponentTests.js"],
}));

module.exports = { projects: [unitProject, ...componentProjects], testTimeout: 120_000 };
