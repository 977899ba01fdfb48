import { memoize } from './memoize';

const utf8Encoder = new TextEncoder();

export const encodeUtf8 = text => utf8Encoder.encode(text);

/** Returns `text` in a form that ignores letter case, repeated spaces and Unicode composition. */
export const normalizeText = text =>
  (text ?? '').normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();

/** Returns a memoized `normalizeText`, for columns in which few distinct values repeat. */
export const createTextNormalizer = () => memoize(normalizeText);
