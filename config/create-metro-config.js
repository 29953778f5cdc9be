const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that both entry points share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate each module on first use, which keeps unopened screens out of launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
