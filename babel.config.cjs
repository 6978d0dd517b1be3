// Used by Jest. Lazy imports mirror the inline requires of the release bundle.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};
