import { AxiosError, HttpStatusCode, isCancel } from 'axios';

import { AppError } from '../domain/AppError';
import { CANCELLED_CODE } from '../tasks';

const getErrorCode = error => {
  if (isCancel(error)) return CANCELLED_CODE;
  if (error.code === AxiosError.ETIMEDOUT) return 'request_timeout';
  if (!error.response) {
    // Android reports a timeout as a network error.
    return performance.now() >= error.config?.timeoutAt ? 'request_timeout' : 'network_unavailable';
  }
  // A proxy's error page has no code. Of the 5xx errors, only a store's has a message of its own.
  const { status, data } = error.response;
  const isExplained = status < 500 || data?.code === 'store_failed';
  return isExplained && typeof data?.code === 'string' ? data.code : 'server_error';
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

/**
 * Throws unless a successful response is the API's own. Android delivers a body that was cut off
 * as an empty one, and a proxy's page must not count as the confirmation of a change.
 */
export const checkResponseBody = ({ status, data }) => {
  if (status === HttpStatusCode.NoContent || typeof data === 'object') return;
  const code = data === '' ? 'network_unavailable' : 'server_error';
  throw new AppError(code, `A response with status ${status} has no JSON body`);
};
