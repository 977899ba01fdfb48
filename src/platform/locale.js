import { findBestLanguageTag } from 'react-native-localize';

import { onForeground } from './appState';

export const locale = {
  getLanguage: () => findBestLanguageTag(['en', 'my'])?.languageTag ?? 'en',
  onChange: onForeground,
};
