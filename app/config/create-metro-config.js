const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of the Expo project in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('lottie');
  // Inline requires evaluate a module at its first use, so a launch skips the screens that it does not show.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
