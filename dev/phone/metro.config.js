const { mergeConfig } = require('@react-native/metro-config');

const appConfig = require('../../metro.config');

// Matches the root index file in a path, or in the absolute URL that Fast Refresh sends.
const ENTRY_URL_PATTERN = /^(\w+:\/\/[^/]+)?\/index\./;

// A debug build always requests /index.bundle. This answers it with dev/phone/index.js.
module.exports = mergeConfig(appConfig, {
  server: { rewriteRequestUrl: url => url.replace(ENTRY_URL_PATTERN, '$1/dev/phone/index.') },
});
