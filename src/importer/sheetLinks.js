import { AppError } from '../domain/AppError';
import limits from '../domain/limits.json';

const SHEETS_URL = 'https://docs.google.com/spreadsheets';
const EXPORT_PATH = '/export?format=csv';

// Account (`/u/0`) and Workspace domain (`/a/example.com`) segments do not identify the file.
const ACCOUNT_SEGMENT_PATTERN = /\/(?:u\/\d+|a\/[^/]+)(?=\/)/g;
const PUBLISHED_SHEET_PATTERN = /^docs\.google\.com\/spreadsheets\/d\/e\/([\w-]+)/i;
const SHARED_SHEET_PATTERN = /^docs\.google\.com\/spreadsheets\/d\/([\w-]+)/i;
const DRIVE_FILE_PATTERN = /^(?:drive|docs)\.google\.com\/file\/d\/([\w-]+)/i;
const DRIVE_QUERY_PATTERN =
  /^(?:drive|docs|drive\.usercontent)\.google\.com\/(?:open|uc|download)\?(?:[^#]*&)?id=([\w-]+)/i;
// A link to a file from before 2021 gives no access without it.
const RESOURCE_KEY_PATTERN = /[?&](resourcekey=[\w-]+)/i;
const TAB_ID_PATTERN = /[?&#]gid=(\d+)/g;
// The host cannot hold `user:password@`, so a request never carries credentials.
const DIRECT_LINK_PATTERN = /^https:\/\/([a-z\d-]+(?:\.[a-z\d-]+)+(?::\d+)?[/?][^\s#]+)(?:#\S*)?$/i;

const getExportUrl = (id, tabId) =>
  `${SHEETS_URL}/d/${id}${EXPORT_PATH}${tabId ? `&gid=${tabId}` : ''}`;

const getPublishedUrl = (id, tabId) =>
  `${SHEETS_URL}/d/e/${id}/pub?output=csv${tabId ? `&gid=${tabId}&single=true` : ''}`;

const getDriveUrl = id =>
  `https://drive.usercontent.google.com/download?id=${id}&export=download&confirm=t`;

// A Sheets link can name an uploaded Excel file, and a Drive query can name a native sheet.
const GOOGLE_LINK_FORMS = [
  [PUBLISHED_SHEET_PATTERN, [getPublishedUrl]],
  [SHARED_SHEET_PATTERN, [getExportUrl, getDriveUrl]],
  [DRIVE_FILE_PATTERN, [getDriveUrl]],
  [DRIVE_QUERY_PATTERN, [getDriveUrl, getExportUrl]],
];

export const isSheetExportUrl = url => url.startsWith(SHEETS_URL);

export const isTabUrl = url => isSheetExportUrl(url) && url.includes('&gid=');

/** For a sheet's export address, returns that of a query for no rows, which any viewer may send. */
export const getViewerProbeUrl = url =>
  isSheetExportUrl(url) && url.includes(EXPORT_PATH)
    ? url.replace(EXPORT_PATH, '/gviz/tq?tqx=out:csv&tq=limit%200')
    : null;

/** Returns the addresses that can serve the content of a pasted link, in the order to try them. */
export const listDownloadUrls = link => {
  if (link.length > limits.maxSourceRefLength) {
    throw new AppError('link_invalid', `link exceeds ${limits.maxSourceRefLength} characters`);
  }

  const address = link.replace(/^https?:\/\//i, '').replace(ACCOUNT_SEGMENT_PATTERN, '');
  // The fragment comes last, and it follows the tab that is open in the browser.
  const tabId = [...address.matchAll(TAB_ID_PATTERN)].at(-1)?.[1];
  const resourceKey = address.match(RESOURCE_KEY_PATTERN)?.[1];
  const keySuffix = resourceKey ? `&${resourceKey}` : '';
  for (const [pattern, urlBuilders] of GOOGLE_LINK_FORMS) {
    const id = address.match(pattern)?.[1];
    if (id) return urlBuilders.map(buildUrl => buildUrl(id, tabId) + keySuffix);
  }

  const directAddress = link.match(DIRECT_LINK_PATTERN)?.[1];
  if (!directAddress) throw new AppError('link_invalid', 'link is not an https address of a file');
  return [`https://${directAddress}`];
};
