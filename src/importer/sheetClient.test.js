import { AxiosError } from 'axios';

import { getSheetLink } from '../../dev/samples';
import limits from '../domain/limits.json';
import { createSheetClient, IDLE_TIMEOUT_MS } from './sheetClient';

const LINK = getSheetLink('abc');

const respondWith =
  ({ status = 200, body = 'EPC,SKU', headers = {} } = {}) =>
  async config => {
    const response = { status, headers, config, data: new TextEncoder().encode(body).buffer };
    if (status !== 200) throw new AxiosError('Request failed', null, config, null, response);
    return response;
  };

const waitForAbort = config =>
  new Promise((resolve, reject) => {
    config.signal.addEventListener('abort', () => reject(new AxiosError('Aborted')));
  });

/** Each of `handlers` answers one request. The last one answers all further requests. */
const startDownload = (handlers, { link = LINK, signal } = {}) => {
  const requests = [];
  const sendRequest = config => {
    requests.push(config);
    return (handlers[requests.length - 1] ?? handlers.at(-1))(config);
  };
  const outcome = createSheetClient({ adapter: sendRequest })
    .downloadSheet(link, { signal })
    .catch(error => error);
  return { requests, outcome };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends neither cookies nor a token', async () => {
  const { requests, outcome } = startDownload([respondWith()]);
  await outcome;

  expect(requests[0].withCredentials).toBe(false);
  expect(requests[0].headers.has('Authorization')).toBe(false);
});

it('takes the title and tab of a sheet from its export', async () => {
  const fileName = encodeURIComponent('ရွှေ - 2027 - Stock.csv');
  const headers = {
    'content-disposition': `attachment; filename="-2027-Stock.csv"; filename*=UTF-8''${fileName}`,
  };

  const { outcome } = startDownload([respondWith({ headers })]);

  expect(await outcome).toMatchObject({ fileName: 'ရွှေ - 2027', tabName: 'Stock' });
});

it('takes the file name of a direct link from its path', async () => {
  const link = 'https://example.com/Gold%20-%20stock.csv?key=1';

  const { outcome } = startDownload([respondWith()], { link });

  expect(await outcome).toMatchObject({ fileName: 'Gold - stock.csv', tabName: null });
});

it.each([
  { status: 400 },
  { status: 401 },
  { status: 403 },
  { status: 404 },
  { status: 410 },
  { headers: { 'content-type': 'text/html; charset=utf-8' } },
  { body: '<!DOCTYPE html><title>Sign in</title>' },
])('reports %j as not public', async response => {
  expect(await startDownload([respondWith(response)]).outcome).toMatchObject({
    code: 'sheet_not_public',
  });
});

it('reports a deleted tab', async () => {
  const handlers = [respondWith({ status: 400 }), respondWith({ status: 404 })];

  const { outcome } = startDownload(handlers, { link: `${LINK}#gid=7` });

  expect(await outcome).toMatchObject({ code: 'sheet_tab_missing' });
});

it.each([
  [401, 'sheet_download_disabled'],
  [403, 'sheet_not_public'],
  [404, 'sheet_not_public'],
])('reports status %d for a sheet that can be viewed as %s', async (status, code) => {
  const answerRequest = config =>
    respondWith(config.url.includes('/gviz/') ? {} : { status })(config);

  expect(await startDownload([answerRequest]).outcome).toMatchObject({ code });
});

it('reports a Drive file that viewers may not download', async () => {
  const body =
    '<!DOCTYPE html><p>Sorry, the owner hasn&#39;t given you permission to download this file.';

  const { outcome } = startDownload([respondWith({ body })], {
    link: 'https://drive.google.com/file/d/abc/view',
  });

  expect(await outcome).toMatchObject({ code: 'sheet_download_disabled' });
});

it('accepts an HTML table that is served as an Excel file', async () => {
  const headers = { 'content-type': 'application/vnd.ms-excel' };

  const { outcome } = startDownload([respondWith({ headers, body: '<html><table>' })]);

  expect(await outcome).toHaveProperty('bytes');
});

it('downloads from Drive when Sheets does not export an uploaded workbook', async () => {
  const { outcome } = startDownload([respondWith({ status: 400 }), respondWith({ body: 'PK' })]);

  expect(String.fromCharCode(...(await outcome).bytes)).toBe('PK');
});

it('reports an outage, although the second address answers 404', async () => {
  const { outcome } = startDownload([respondWith({ status: 503 }), respondWith({ status: 404 })]);

  expect(await outcome).toMatchObject({ code: 'sheet_unavailable' });
});

it('reports a failed connection as offline', async () => {
  const { outcome } = startDownload([() => Promise.reject(new AxiosError('Network Error'))]);

  expect(await outcome).toMatchObject({ code: 'sheet_offline' });
});

it('times out when no data arrives', async () => {
  const { outcome } = startDownload([waitForAbort]);

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'sheet_timeout' });
});

it('keeps waiting while data arrives', async () => {
  const { requests } = startDownload([waitForAbort]);

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  requests[0].onDownloadProgress({ loaded: 1000 });
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  expect(requests[0].signal.aborted).toBe(false);
});

it.each([{ loaded: 1, total: limits.maxImportBytes + 1 }, { loaded: limits.maxImportBytes + 1 }])(
  'stops a download at the size limit: %j',
  async progress => {
    const { requests, outcome } = startDownload([waitForAbort]);
    await jest.advanceTimersByTimeAsync(0);

    requests[0].onDownloadProgress(progress);

    expect(await outcome).toMatchObject({ code: 'file_too_large' });
  }
);

it('stops when the user cancels', async () => {
  const controller = new AbortController();
  const { outcome } = startDownload([waitForAbort], { signal: controller.signal });

  controller.abort();

  expect(await outcome).toMatchObject({ code: 'cancelled' });
});
