const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

// Uniwind reads its paths relative to the working directory.
const fromRoot = (file) => path.relative(process.cwd(), path.join(__dirname, file));

/** Returns the Metro config of the production project or the one in dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm', 'geojson');
  // moment is an optional dependency of react-native-calendars, which only AgendaList uses.
  config.resolver.blockList.push(/\/node_modules\/moment\//);
  // React Native's defaults. Modules are evaluated on first use, and the bytecode is smaller.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return withUniwindConfig(config, {
    cssEntryFile: fromRoot('src/global.css'),
    dtsFile: fromRoot('src/uniwind-types.d.ts'),
    extraThemes: ['black'],
  });
};
