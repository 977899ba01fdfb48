const HERMES_MESSAGE = 'Hermes does not implement this, although Node and Chromium do.';

const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'DOMException',
  'FinalizationRegistry',
  'Iterator',
  'ReadableStream',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];

const PROPERTIES_MISSING_IN_HERMES = [
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
];

// Matches `map.values().filter(…)`, but not `Object.values(object).filter(…)`.
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  ' > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

const CONDITIONAL_CHILD_SELECTOR =
  ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator='&&']";

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  'react-native-notify-kit',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
];

// A directory of src/ imports only from its own layer and the layers after it.
const LAYERS = [
  ['pages'],
  ['widgets'],
  ['hooks'],
  ['actions'],
  ['selectors'],
  ['activity', 'scanning', 'lists', 'results'],
  ['reducers', 'api', 'bluetooth', 'database', 'exporter', 'importer', 'sync'],
  ['queries'],
  ['tasks'],
  ['domain'],
].map(layer => layer.map(directory => `./src/${directory}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  {
    target: ['./src/!(platform)/**', './src/*.js'],
    from: './src/platform',
    message: 'Only entry points import platform/. Use the services object.',
  },
  { target: ['./src', './index.js'], from: './dev', message: 'Product code never imports dev/.' },
];

module.exports = {
  root: true,
  extends: ['airbnb', 'airbnb/hooks', 'plugin:react/jsx-runtime', 'prettier'],
  plugins: ['react-native'],
  parserOptions: { ecmaVersion: 'latest' },
  env: { es2022: true, 'react-native/react-native': true },
  settings: { 'import/ignore': ['node_modules'], 'import/core-modules': ['@env'] },
  ignorePatterns: ['!.eslintrc.js', 'build', 'coverage', 'dist', 'server', 'test-results'],
  reportUnusedDisableDirectives: true,
  rules: {
    // The resolver predates the `exports` field of package.json, so it checks relative paths only.
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/extensions': 'off',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/prefer-default-export': 'off',
    'jsx-a11y/label-has-associated-control': ['error', { assert: 'either' }],
    'lines-between-class-members': ['error', 'always', { exceptAfterSingleLine: true }],
    'no-await-in-loop': 'off',
    'no-continue': 'off',
    'no-param-reassign': ['error', { props: true, ignorePropertyModificationsFor: ['state'] }],
    'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement'],
    'no-use-before-define': ['error', { variables: false }],
    'react/function-component-definition': ['error', { namedComponents: 'arrow-function' }],
    'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
    'react/jsx-props-no-spreading': 'off',
    'react/prop-types': 'off',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      excludedFiles: ['*.test.js'],
      rules: {
        'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_IN_HERMES.map(name => ({ name, message: HERMES_MESSAGE })),
          { name: 'URL', message: "React Native's URL neither validates nor fully parses." },
        ],
        'no-restricted-imports': ['error', ...NATIVE_ONLY_PACKAGES],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_IN_HERMES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
        ],
        'no-restricted-syntax': [
          'error',
          'ForInStatement',
          'LabeledStatement',
          { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
          {
            selector: CONDITIONAL_CHILD_SELECTOR,
            message:
              "Use a ternary: `&&` can render 0 or '' outside Text, which is an error on a phone.",
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    { files: ['src/platform/**'], rules: { 'no-restricted-imports': 'off' } },
    { files: ['src/bluetooth/**', 'dev/reader/**'], rules: { 'no-bitwise': 'off' } },
    { files: ['*.test.js', 'jest.setup.js', 'dev/testing/**'], env: { jest: true } },
    {
      files: ['bench/**', 'dev/**', 'e2e/**', '*.config.js', '*.config.mjs'],
      env: { browser: true, node: true },
      rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: true }] },
    },
    { files: ['bench/**', 'dev/tools/**'], rules: { 'no-console': 'off' } },
  ],
};
