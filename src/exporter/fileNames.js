import { lightFormat } from 'date-fns/lightFormat';

import { encodeUtf8 } from '../domain/text';

const MAX_NAME_BYTES = 255;
// Leaves room for the text that a caller adds.
const MAX_PART_BYTES = 112;
// What a long label leaves to the list name.
const MIN_LIST_NAME_BYTES = 48;
const FALLBACK_PART = 'Tallywave';
const ELLIPSIS = '…';

// `#` and `%` are legal in a name, but change the meaning of the file URL that is shared.
const RESERVED_CHARACTERS_PATTERN = /[\\/:*?"<>|#%\s]+/g;

const countBytes = text => encodeUtf8(text).length;

/** Returns the leading `characters` that fit into `maxByteCount` bytes of UTF-8. */
const takeCharacters = (characters, maxByteCount) => {
  let byteCount = 0;
  return characters.filter(character => {
    byteCount += countBytes(character);
    return byteCount <= maxByteCount;
  });
};

/** Keeps more of the end than of the start, because an audit label ends with its location. */
const shortenText = (text, maxByteCount) => {
  if (countBytes(text) <= maxByteCount) return text;
  const start = takeCharacters([...text], maxByteCount / 3).join('') + ELLIPSIS;
  const end = takeCharacters([...text].reverse(), maxByteCount - countBytes(start));
  return start + end.reverse().join('');
};

/** Returns `text` as a part of a file name that is valid on Android, iOS and Windows. */
export const sanitizeFileName = (text, maxByteCount = MAX_PART_BYTES) => {
  const safeText = text.replace(RESERVED_CHARACTERS_PATTERN, ' ').replace(/^[. ]+/, '');
  return shortenText(safeText.trimEnd(), maxByteCount) || FALLBACK_PART;
};

/** Returns `<list>_<label>_<yyyyMMdd-HHmm>.<extension>`, with the local time of Finish. */
export const buildExportFileName = ({ listName, finishedAt }, label, extension) => {
  const suffix = `_${lightFormat(finishedAt, 'yyyyMMdd-HHmm')}.${extension}`;
  const freeByteCount = MAX_NAME_BYTES - countBytes(`_${suffix}`);
  const shortestName = sanitizeFileName(listName, MIN_LIST_NAME_BYTES);
  const labelPart = sanitizeFileName(label, freeByteCount - countBytes(shortestName));
  const namePart = sanitizeFileName(listName, freeByteCount - countBytes(labelPart));
  return `${namePart}_${labelPart}${suffix}`;
};
