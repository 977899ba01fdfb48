import { useTranslation } from 'react-i18next';

import { TextField } from '../../widgets';

export const EmailField = props => {
  const { t } = useTranslation('auth');

  return (
    <TextField
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
};
