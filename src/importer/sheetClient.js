import axios from 'axios';

import { AppError } from '../domain/AppError';
import limits from '../domain/limits.json';
import { throwIfCancelled } from '../tasks';
import { getDownloadNames } from './downloadNames';
import { getSignature } from './fileFormat';
import { listDownloadUrls } from './sheetLinks';
import { checkFileSize } from './sizeLimits';

/** A download fails after this long without data. 10 MB take minutes on a slow connection. */
export const IDLE_TIMEOUT_MS = 15000;

const NOT_PUBLIC_CODE = 'sheet_not_public';
// Google answers 400 when the tab no longer exists.
const NOT_PUBLIC_STATUSES = [400, 401, 403, 404, 410];
const HTML_START_PATTERN = /^\s*<(?:!doctype html|html)/i;

// Some stock systems serve an HTML table as an Excel file.
const isWebPage = (contentType, bytes) =>
  contentType.includes('text/html') ||
  (!contentType.includes('excel') && HTML_START_PATTERN.test(getSignature(bytes)));

const convertRequestError = (error, isTimedOut) => {
  const options = { cause: error };
  if (isTimedOut) {
    return new AppError('sheet_timeout', `No data for ${IDLE_TIMEOUT_MS} ms`, options);
  }

  const status = error.response?.status;
  if (!status) return new AppError('sheet_offline', error.message, options);
  const code = NOT_PUBLIC_STATUSES.includes(status) ? NOT_PUBLIC_CODE : 'sheet_unavailable';
  return new AppError(code, `The download failed with status ${status}`, options);
};

const sendRequest = async (http, url, { signal, onProgress } = {}) => {
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  let knownByteCount = 0;

  const handleProgress = ({ loaded, total = 0 }) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    knownByteCount = Math.max(loaded, total);
    if (knownByteCount > limits.maxImportBytes) abortRequest();
    else if (total > 0) onProgress?.(loaded / knownByteCount);
  };

  try {
    return await http.get(url, { signal: controller.signal, onDownloadProgress: handleProgress });
  } catch (error) {
    throwIfCancelled(signal);
    checkFileSize(knownByteCount);
    throw convertRequestError(error, controller.signal.aborted);
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
};

const downloadUrl = async (http, url, taskOptions) => {
  const { data, headers } = await sendRequest(http, url, taskOptions);
  const bytes = new Uint8Array(data);
  checkFileSize(bytes.length);
  if (isWebPage(headers['content-type'] ?? '', bytes)) {
    throw new AppError(NOT_PUBLIC_CODE, 'The response is an HTML page');
  }
  return { bytes, ...getDownloadNames(url, headers['content-disposition']) };
};

/**
 * Creates the client for public spreadsheet links. It shares nothing with the API client, so its
 * requests carry neither the bearer token nor cookies.
 *
 * @param {{ adapter?: import('axios').AxiosAdapter }} [options]
 */
export const createSheetClient = ({ adapter } = {}) => {
  const http = axios.create({
    adapter,
    responseType: 'arraybuffer',
    withCredentials: false,
    headers: { Accept: '*/*', 'Cache-Control': 'no-cache' },
  });

  return {
    /** @returns {Promise<{ bytes: Uint8Array, fileName: string, tabName: ?string }>} */
    downloadSheet: async (link, taskOptions) => {
      const [url, alternativeUrl] = listDownloadUrls(link);
      try {
        return await downloadUrl(http, url, taskOptions);
      } catch (error) {
        const isRefused = ({ code }) => [NOT_PUBLIC_CODE, 'sheet_unavailable'].includes(code);
        if (!alternativeUrl || !isRefused(error)) throw error;
        return downloadUrl(http, alternativeUrl, taskOptions).catch(alternativeError => {
          throw isRefused(alternativeError) ? error : alternativeError;
        });
      }
    },
  };
};
