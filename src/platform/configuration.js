import { API_BASE_URL, PRIVACY_URL, TERMS_URL } from '@env';

import { version } from '../../app.json';

/** Babel inlines the `@env` values, after metro.config.js has validated them. */
export const configuration = {
  apiBaseUrl: API_BASE_URL,
  appVersion: version,
  termsUrl: TERMS_URL,
  privacyUrl: PRIVACY_URL,
};
