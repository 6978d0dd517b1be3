/** Options shared by the release and development Metro configurations. */
exports.applySharedMetroOptions = config => {
  // Defers evaluating a module until its first use, which keeps screens out of the startup path.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The URL is inlined at transform time, so a cached transform would keep an old one.
  config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';
  return config;
};
