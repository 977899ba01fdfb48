import { lightFormat } from 'date-fns/lightFormat';

import { encodeUtf8 } from '../domain/text';

// A file name holds 255 bytes of UTF-8: two parts, a timestamp and an extension.
const MAX_PART_BYTES = 112;
const FALLBACK_PART = 'Tallywave';

// `#` and `%` are legal in a name, but change the meaning of the file URL that is shared.
const RESERVED_CHARACTERS_PATTERN = /[\\/:*?"<>|#%\s]+/g;

const truncateToByteLength = (text, maxByteLength) => {
  let truncatedText = '';
  for (const character of text) {
    if (encodeUtf8(truncatedText + character).length > maxByteLength) break;
    truncatedText += character;
  }
  return truncatedText;
};

/** Returns `text` as a part of a file name that is valid on Android, iOS and Windows. */
export const sanitizeFileName = text => {
  const safeText = text.replace(RESERVED_CHARACTERS_PATTERN, ' ').replace(/^[. ]+/, '');
  return truncateToByteLength(safeText, MAX_PART_BYTES).trimEnd() || FALLBACK_PART;
};

/** Returns `<list>_<label>_<yyyyMMdd-HHmm>.<extension>`, with the local time of Finish. */
export const buildExportFileName = ({ listName, finishedAt }, label, extension) => {
  const timestamp = lightFormat(finishedAt, 'yyyyMMdd-HHmm');
  return `${sanitizeFileName(listName)}_${sanitizeFileName(label)}_${timestamp}.${extension}`;
};
