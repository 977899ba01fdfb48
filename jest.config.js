// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@dr.pogodin',
  '@exodus/bytes',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sayem314',
  'immer',
  'nanoid',
  'react-redux',
  'uuid',
];

const SHARED_OPTIONS = {
  preset: '@react-native/jest-preset',
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', './jest.setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

const createProject = (platform, testMatch) => ({
  ...SHARED_OPTIONS,
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch,
});

// A test runs as iOS. `*.android.test.js` runs as Android, and `*.native.test.js` as both.
module.exports = {
  projects: [
    createProject('ios', ['**/*.test.js', '!**/*.android.test.js']),
    createProject('android', ['**/*.{android,native}.test.js']),
  ],
  testTimeout: 60000,
};
