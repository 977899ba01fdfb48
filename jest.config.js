// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@dr.pogodin',
  '@exodus/bytes',
  '@notifee',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sayem314',
  'immer',
  'nanoid',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', './jest.setup.js'],
  testTimeout: 60000,
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};
