import { string } from 'yup';

import limits from '../../domain/limits.json';
import { normalizeDigits } from '../../domain/text';

// The server has the exact rules for an address. This catches typing errors without a request.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const RESET_CODE_PATTERN = new RegExp(`^\\d{${limits.resetCodeLength}}$`);

// Each message is a key under `validation` in the `auth` strings.
export const EMAIL_SCHEMA = string()
  .trim()
  .required('emailRequired')
  .matches(EMAIL_PATTERN, 'emailInvalid');

export const PASSWORD_SCHEMA = string()
  .required('passwordRequired')
  .max(limits.maxPasswordLength, 'passwordTooLong');

// The server counts code points, of which an emoji has fewer than its `length`.
export const NEW_PASSWORD_SCHEMA = string()
  .max(limits.maxPasswordLength, 'passwordTooLong')
  .test(
    'min',
    'passwordTooShort',
    (password = '') => [...password].length >= limits.minPasswordLength
  );

export const RESET_CODE_SCHEMA = string()
  .transform(code => normalizeDigits(code).replace(/\s/g, ''))
  .required('codeInvalid')
  .matches(RESET_CODE_PATTERN, 'codeInvalid');
