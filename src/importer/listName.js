import { lightFormat } from 'date-fns/lightFormat';

import limits from '../domain/limits.json';
import { normalizeText } from '../domain/text';
import { cleanText, makeTextUnique, truncateText } from './cellText';

// Leaves room for the date and a copy number.
const MAX_BASE_NAME_LENGTH = limits.maxListNameLength - 20;

export const removeExtension = fileName =>
  fileName.replace(/\.(?:[ct]sv|txt|xls[xmb]?|xml|html?)$/i, '');

/** Returns `name` as it is stored: on one line, with single spaces. */
export const cleanListName = name => cleanText(name).replace(/\s+/g, ' ');

export const isListNameTaken = (name, takenNames) =>
  takenNames.some(takenName => normalizeText(takenName) === normalizeText(name));

export const makeListNameUnique = (name, takenNames) =>
  makeTextUnique(
    cleanListName(name),
    candidate => isListNameTaken(candidate, takenNames),
    limits.maxListNameLength
  );

/** Returns the file name without its extension, plus the local date of `importedAt`. */
export const getDefaultListName = (fileName, importedAt, takenNames) => {
  const baseName = truncateText(removeExtension(fileName), MAX_BASE_NAME_LENGTH);
  return makeListNameUnique(`${baseName} ${lightFormat(importedAt, 'yyyy-MM-dd')}`, takenNames);
};
