import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import limits from '../../domain/limits.json';
import { IconButton, TextField } from '../../widgets';

/** With `isNew`, it states the length rule and lets a password manager suggest a password. */
export const PasswordField = ({ isNew = false, ...fieldProps }) => {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      label={t('fields.password')}
      hint={isNew ? t('fields.newPasswordHint', { replace: limits }) : null}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          color="textMuted"
          size={22}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};
