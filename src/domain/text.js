/** Returns `text` in a form that ignores letter case, repeated spaces and Unicode composition. */
export const normalizeText = text =>
  (text ?? '').normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();

/** Returns a memoized `normalizeText`, for columns in which few distinct values repeat. */
export const createTextNormalizer = () => {
  const keysByText = new Map();
  return text => {
    let key = keysByText.get(text);
    if (key === undefined) {
      key = normalizeText(text);
      keysByText.set(text, key);
    }
    return key;
  };
};
