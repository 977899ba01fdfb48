const { SETTING_NAMES } = require('./buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // htmlparser2 uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // One file only: wherever it runs, the plugin inlines `process.env.X` for every X in .env.
      test: './src/platform/configuration.js',
      plugins: [['module:react-native-dotenv', { allowlist: SETTING_NAMES, quiet: true }]],
    },
  ],
};
