// Hermes has no Intl.PluralRules, without which i18next applies English plurals to Myanmar.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import * as englishStrings from './en';
import * as myanmarStrings from './my';
import { formatNumber } from './numbers';

export const NAMESPACES = Object.keys(englishStrings);

/** Each language is named in its own script, whichever language the interface is in. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'my', label: 'မြန်မာ' },
];

export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { ...englishStrings }, my: { ...myanmarStrings } },
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('number', formatNumber);
  return i18n;
};
