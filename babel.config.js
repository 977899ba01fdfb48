const { SETTING_NAMES } = require('./buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      // One file only: wherever it runs, the plugin inlines `process.env.X` for every X in .env.
      test: './src/platform/configuration.js',
      plugins: [['module:react-native-dotenv', { allowlist: SETTING_NAMES, quiet: true }]],
    },
  ],
};
