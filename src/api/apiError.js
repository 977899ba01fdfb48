import { AxiosError, isCancel } from 'axios';

import { AppError } from '../domain/AppError';
import { CANCELLED_CODE } from '../tasks';

const getErrorCode = error => {
  if (isCancel(error)) return CANCELLED_CODE;
  if (error.code === AxiosError.ETIMEDOUT) return 'request_timeout';
  if (!error.response) return 'network_unavailable';
  // A proxy's error page has no code, and the user can do nothing about the kind of a 5xx.
  const { status, data } = error.response;
  return status < 500 && typeof data?.code === 'string' ? data.code : 'server_error';
};

/**
 * @param {AxiosError<import('./schema').ErrorBody>} error
 * @returns {AppError} It has no `cause`, because an axios error holds the token and the password.
 */
export const convertAxiosError = error => {
  const { status, data, headers } = error.response ?? {};
  const retryAfterMinutes = Math.ceil(Number(headers?.['retry-after']) / 60) || undefined;
  return new AppError(getErrorCode(error), data?.message ?? error.message, {
    details: { status, retryAfterMinutes },
  });
};
