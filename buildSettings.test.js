import { transformSync } from '@babel/core';

import { SETTING_NAMES, validateSettings } from './buildSettings';

const buildEnvironment = overrides => ({
  API_BASE_URL: 'https://api.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  ...overrides,
});

it('accepts https URLs in a release', () => {
  expect(() => validateSettings(buildEnvironment(), { isRelease: true })).not.toThrow();
});

it.each(SETTING_NAMES)('refuses an http %s in a release', name => {
  const environment = buildEnvironment({ [name]: 'http://example.com' });

  expect(() => validateSettings(environment, { isRelease: true })).toThrow(name);
});

it('accepts an http URL in development', () => {
  const environment = buildEnvironment({ API_BASE_URL: 'http://127.0.0.1:8000' });

  expect(() => validateSettings(environment, { isRelease: false })).not.toThrow();
});

it.each([undefined, 'api.example.com', 'https://', 'https://api.example.com/'])(
  'refuses the API_BASE_URL %j',
  value => {
    const environment = buildEnvironment({ API_BASE_URL: value });

    expect(() => validateSettings(environment, { isRelease: false })).toThrow('API_BASE_URL');
  }
);

it('refuses to compile an import of DATABASE_URL', () => {
  const source = "import { DATABASE_URL } from '@env';";

  expect(() => transformSync(source, { filename: 'src/platform/configuration.js' })).toThrow(
    '"DATABASE_URL" was not present in allowlist'
  );
});
