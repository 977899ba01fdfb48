import axios from 'axios';

import { throwIfCancelled } from '../tasks';
import { checkResponseBody, convertAxiosError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15000;
// The server refuses a sync request with any other version.
export const PROTOCOL_HEADERS = { 'X-Protocol-Version': '2' };
const RENEWED_TOKEN_HEADER = 'x-renewed-token';

/** Replaces `AbortSignal.any`, which Hermes lacks. `unlinkSignals` removes the listeners. */
const linkSignals = signals => {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signals.forEach(signal => signal.addEventListener('abort', abortRequest));
  if (signals.some(signal => signal.aborted)) abortRequest();
  return {
    signal: controller.signal,
    unlinkSignals: () =>
      signals.forEach(signal => signal.removeEventListener('abort', abortRequest)),
  };
};

/**
 * Creates the HTTP client of one sign-in. Its requests reject with `AppError`.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {import('axios').AxiosAdapter} [options.adapter] By default, the platform's networking.
 * @param {() => string | null} options.getToken
 * @param {(token: string) => void} options.onTokenRenewed
 * @param {(errorCode: string) => void} options.onUnauthorized Called on the first 401 only.
 * @param {AbortSignal} [options.signal] Cancels every request, and silences both callbacks.
 * @returns {import('axios').AxiosInstance}
 */
export const createApiClient = ({
  baseUrl,
  adapter,
  getToken,
  onTokenRenewed,
  onUnauthorized,
  signal,
}) => {
  const api = axios.create({
    adapter,
    baseURL: baseUrl,
    headers: PROTOCOL_HEADERS,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  let isTokenRefused = false;

  const prepareRequest = config => {
    const token = getToken();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    const timeoutAt = performance.now() + config.timeout;
    return { ...config, timeoutAt, ...linkSignals([signal, config.signal].filter(Boolean)) };
  };

  const handleResponse = response => {
    response.config.unlinkSignals();
    throwIfCancelled(signal);
    checkResponseBody(response);
    const renewedToken = response.headers[RENEWED_TOKEN_HEADER];
    if (renewedToken) onTokenRenewed(renewedToken);
    return response;
  };

  const handleError = error => {
    error.config?.unlinkSignals();
    throwIfCancelled(signal);
    const appError = convertAxiosError(error);
    if (appError.details.status === 401 && getToken() && !isTokenRefused) {
      isTokenRefused = true;
      onUnauthorized(appError.code);
    }
    throw appError;
  };

  api.interceptors.request.use(prepareRequest);
  api.interceptors.response.use(handleResponse, handleError);
  return api;
};
