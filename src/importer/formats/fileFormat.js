import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { utf16fromString } from '@exodus/bytes/utf16.js';

import { AppError } from '../../domain/AppError';
import { encodeUtf8 } from '../../domain/text';

const SIGNATURE_LENGTH = 32;
const UTF16_FORMATS = { 'utf-16le': 'uint8-le', 'utf-16be': 'uint8-be' };
// eslint-disable-next-line no-control-regex -- Images and archives start with control bytes.
const UNSUPPORTED_PATTERN = /^%PDF|^\{\\rtf|[\x01-\x08\x0E-\x1F]/;
const DOCUMENT_PATTERN = /^\s*<(?:[!?]|(?:html|workbook)\b)/i;
const SPREADSHEET_ML_PATTERN = /<(?:\w+:)?Workbook\s[^>]*office:spreadsheet/;

/** Returns the first bytes of a file, one character for each. */
export const getSignature = bytes => String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));

export const isZipArchive = bytes => getSignature(bytes).startsWith('PK\x03\x04');

/** An XLS workbook, or an encrypted XLSX workbook. */
export const isCompoundFile = bytes => getSignature(bytes).startsWith('\xD0\xCF\x11\xE0');

/** A whole document, or a fragment with a table. A header such as `<EPC>` is neither. */
export const isMarkup = text =>
  DOCUMENT_PATTERN.test(text) || (/^\s*</.test(text) && /<table[\s>]/i.test(text));

export const isSpreadsheetMl = text => SPREADSHEET_ML_PATTERN.test(text);

/** Decodes UTF-8, or UTF-16 with a byte-order mark, and refuses everything else. */
export const decodeText = bytes => {
  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  const isUtf8 = encoding === 'utf-8';
  if (isUtf8 && UNSUPPORTED_PATTERN.test(getSignature(bytes))) {
    throw new AppError('file_unsupported', 'The file is neither a workbook nor text');
  }

  try {
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
    // Latin text in a wider encoding decodes without an error, with NUL between the letters.
    if (text.slice(0, SIGNATURE_LENGTH).includes('\0')) throw new TypeError('The text holds NUL');
    return text;
  } catch (error) {
    throw new AppError('file_encoding_invalid', `The file encoding is not ${encoding}`, {
      cause: error,
    });
  }
};

/** The reverse of `decodeText(bytes)`: encodes `text` as `bytes` are, byte-order mark included. */
export const encodeTextLike = (bytes, text) => {
  const encoding = getBOMEncoding(bytes);
  const markedText = encoding ? `\uFEFF${text}` : text;
  const format = UTF16_FORMATS[encoding];
  return format ? utf16fromString(markedText, format) : encodeUtf8(markedText);
};
