const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);

// Without the engine's index, which would load the whole engine at the first use of any of it.
const numericFiles = ['engine', 'lib/paste', 'lib/plot'].flatMap((folder) =>
  readdirSync(join(__dirname, folder), { recursive: true })
    .filter((file) => file !== 'index.ts')
    .map((file) => join(__dirname, folder, file)),
);

// A module loads when it is first used, so the Calculator doesn't wait for the sheets and tools. That costs
// a call at each use of an import, which the numeric loops can't afford.
config.transformer.getTransformOptions = async () => ({
  transform: {
    // Babel then writes exports as plain properties, which are smaller and quicker than getters.
    experimentalImportSupport: false,
    inlineRequires: { blockList: Object.fromEntries(numericFiles.map((file) => [file, true])) },
  },
});

// The benchmark's own packages are no part of the app, so they aren't crawled or watched.
config.resolver.blockList = [config.resolver.blockList, /dev[\\/]bench[\\/]node_modules/].flat();

module.exports = config;
