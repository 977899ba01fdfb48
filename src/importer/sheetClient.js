import axios from 'axios';
import { strFromU8 } from 'fflate';

import { AppError } from '../domain/AppError';
import limits from '../domain/limits.json';
import { throwIfCancelled } from '../tasks';
import { getDownloadNames } from './downloadNames';
import { getSignature } from './formats/fileFormat';
import { getViewerProbeUrl, isTabUrl, listDownloadUrls } from './sheetLinks';
import { checkFileSize } from './sizeLimits';

/** A download fails after this long without data. 10 MB take minutes on a slow connection. */
export const IDLE_TIMEOUT_MS = 15000;

const NOT_PUBLIC_CODE = 'sheet_not_public';
const TAB_MISSING_CODE = 'sheet_tab_missing';
const DOWNLOAD_DISABLED_CODE = 'sheet_download_disabled';
const UNAVAILABLE_CODE = 'sheet_unavailable';
const REFUSAL_CODES = [NOT_PUBLIC_CODE, TAB_MISSING_CODE, UNAVAILABLE_CODE];
const NOT_PUBLIC_STATUSES = [400, 401, 403, 404, 410];
// What Drive says about a file that viewers may not download.
const DOWNLOAD_DISABLED_PATTERN = /given you permission to download/;
const HTML_START_PATTERN = /^\s*<(?:!doctype html|html)/i;

// Some stock systems serve an HTML table as an Excel file.
const isWebPage = (contentType, bytes) =>
  contentType.includes('text/html') ||
  (!contentType.includes('excel') && HTML_START_PATTERN.test(getSignature(bytes)));

const convertRequestError = (error, url, isTimedOut) => {
  const options = { cause: error };
  if (isTimedOut) {
    return new AppError('sheet_timeout', `No data for ${IDLE_TIMEOUT_MS} ms`, options);
  }

  const status = error.response?.status;
  if (!status) return new AppError('sheet_offline', error.message, options);
  const message = `The download failed with status ${status}`;
  if (status === 400 && isTabUrl(url)) return new AppError(TAB_MISSING_CODE, message, options);
  const code = NOT_PUBLIC_STATUSES.includes(status) ? NOT_PUBLIC_CODE : UNAVAILABLE_CODE;
  return new AppError(code, message, options);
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
    throw convertRequestError(error, url, controller.signal.aborted);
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
    const isDisabled = DOWNLOAD_DISABLED_PATTERN.test(strFromU8(bytes, true));
    throw new AppError(
      isDisabled ? DOWNLOAD_DISABLED_CODE : NOT_PUBLIC_CODE,
      'The response is an HTML page'
    );
  }
  return { bytes, ...getDownloadNames(url, headers['content-disposition']) };
};

/** Resolves to the first download that `urls` give, or rejects with the first refusal. */
const downloadFirstUrl = (http, [url, ...otherUrls], taskOptions) =>
  downloadUrl(http, url, taskOptions).catch(error => {
    if (otherUrls.length === 0 || !REFUSAL_CODES.includes(error.code)) throw error;
    return downloadFirstUrl(http, otherUrls, taskOptions).catch(otherError => {
      throw REFUSAL_CODES.includes(otherError.code) ? error : otherError;
    });
  });

/** Google asks for a sign-in both for a private sheet and for one that viewers may not download. */
const isDownloadDisabled = async (http, url, error, taskOptions) => {
  const status = error.cause?.response.status ?? 200;
  const probeUrl = getViewerProbeUrl(url);
  if (!probeUrl || ![200, 401].includes(status)) return false;
  return downloadUrl(http, probeUrl, taskOptions).then(
    () => true,
    () => false
  );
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
      const urls = listDownloadUrls(link);
      try {
        return await downloadFirstUrl(http, urls, taskOptions);
      } catch (error) {
        if (
          error.code === NOT_PUBLIC_CODE &&
          (await isDownloadDisabled(http, urls[0], error, taskOptions))
        ) {
          throw new AppError(DOWNLOAD_DISABLED_CODE, 'The sheet can be viewed but not exported');
        }
        throw error;
      }
    },
  };
};
