const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The same bundler for the release entry and for each dev entry, which is a project of its own. */
exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.assetExts.push('wasm');
  // A module runs when it is first used, so starting doesn't pay for the charts or the forms.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
