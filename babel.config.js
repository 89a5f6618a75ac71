// A browser runs worklets as plain functions, so it needs no second copy of their source.
const WEB_WORKLET_OPTIONS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  // Under Jest, lazy imports take the place of Metro's inline requires: a test loads only the screens that it visits.
  const lazyImports = api.env("test") ? (source) => source.startsWith("@/screens/") : undefined;
  return {
    presets: [["babel-preset-expo", { lazyImports, worklets: !isWeb, reanimated: !isWeb }]],
    plugins: isWeb ? [["react-native-worklets/plugin", WEB_WORKLET_OPTIONS]] : [],
  };
};
