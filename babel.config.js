// Under Jest, lazy imports take the place of Metro's inline requires: a test loads only the screens that it visits.
module.exports = (api) => ({
  presets: [["babel-preset-expo", api.env("test") ? { lazyImports: (source) => source.startsWith("@/screens/") } : {}]],
});
