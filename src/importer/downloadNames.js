import { parse } from 'content-disposition';

import { cleanText, truncateText } from './cellText';
import { isSheetExportUrl } from './sheetLinks';

const EXPORT_NAME_PATTERN = /^(.+) - (.+)\.csv$/;

const decodeName = encodedName => {
  try {
    return decodeURIComponent(encodedName);
  } catch {
    // A percent sign that starts no escape sequence is part of the name.
    return encodedName;
  }
};

/** Returns the file name of a download or, for a Google Sheets export, its title and tab. */
export const getDownloadNames = (url, contentDisposition = '') => {
  const name =
    parse(contentDisposition).parameters.filename ?? url.split('?')[0].split('/').findLast(Boolean);
  const fileName = truncateText(cleanText(decodeName(name)));

  const exportMatch = isSheetExportUrl(url) && fileName.match(EXPORT_NAME_PATTERN);
  return exportMatch
    ? { fileName: exportMatch[1], tabName: exportMatch[2] }
    : { fileName, tabName: null };
};
