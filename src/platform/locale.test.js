import { NativeModules } from 'react-native';

import '../../dev/testing/nativeModules';
import { locale } from './locale';

it.each([
  [['my-MM', 'en-US'], 'my'],
  [['en-GB', 'my-MM'], 'en'],
  [['th-TH', 'my-MM'], 'my'],
  [['th-TH'], 'en'],
])('maps the preferred locales %j to %s', (languageTags, expectedLanguage) => {
  NativeModules.RNLocalize.getLocales.mockReturnValue(
    languageTags.map(languageTag => ({ languageTag, languageCode: languageTag.slice(0, 2) }))
  );

  expect(locale.getLanguage()).toBe(expectedLanguage);
});
