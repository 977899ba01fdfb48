import { memoize } from './memoize';

/** Zero-width spaces and joiners, soft hyphens, direction marks and the byte-order mark. */
export const INVISIBLE_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

// Myanmar and full-width digits. Each set starts at a multiple of 16.
const OTHER_DIGIT_PATTERN = /[\u1040-\u1049\uFF10-\uFF19]/g;

const utf8Encoder = new TextEncoder();

export const encodeUtf8 = text => utf8Encoder.encode(text);

export const removeInvisibleCharacters = text => text.replace(INVISIBLE_PATTERN, '');

/** Returns `text` with Latin digits. */
export const normalizeDigits = text =>
  text.replace(OTHER_DIGIT_PATTERN, digit => digit.charCodeAt(0) % 16);

/**
 * Returns `text` in a form that ignores letter case, repeated spaces, invisible characters and
 * Unicode composition.
 */
export const normalizeText = text =>
  removeInvisibleCharacters(text ?? '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Returns a memoized `normalizeText`, for columns in which few distinct values repeat. */
export const createTextNormalizer = () => memoize(normalizeText);

/** Returns the `parts` that have a value on one line, as in `Rings · Tray 2`. */
export const joinParts = parts => parts.filter(Boolean).join(' · ');
