const { existsSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { SETTING_NAMES, validateSettings } = require('./buildSettings');

const ENV_FILE = path.join(__dirname, '.env');

// react-native-dotenv prefers process.env to any file, so it inlines the values validated below.
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key does not cover the values that Babel inlines.
  cacheVersion: JSON.stringify(SETTING_NAMES.map(name => process.env[name])),
  // Keeps the server's virtual environment out of the file watcher.
  resolver: { blockList: /[\\/]\.venv([\\/]|$)/ },
  transformer: {
    // Runs once for every bundle, the ones that Gradle and Xcode build included.
    getTransformOptions: (entryFiles, options, getDependencies) => {
      validateSettings(process.env, { isRelease: !options.dev });
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
