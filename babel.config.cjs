// Used by Jest. Lazy imports in the app's source mirror the inline requires of the release bundle.
module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: [/apps\/mobile\/src\//, /dev\/app\//, /node_modules\/react-native-paper\//],
      exclude: /__tests__/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
