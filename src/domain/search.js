import {
  INVISIBLE_PATTERN,
  normalizeDigits,
  normalizeText,
  removeInvisibleCharacters,
} from './text';

// Hexadecimal digits, in which a hyphen or colon can follow whole bytes.
const EPC_QUERY_PATTERN = /^(?:(?:[0-9A-F]{2})+[-:])*[0-9A-F]*$/;
// ASCII and Myanmar text has one encoding, except for U+1026 and the marks U+1037 and U+108D.
const COMPOSABLE_PATTERN = /[^ -~\u1000-\u1025\u1027-\u1036\u1038-\u108C]/;
const MYANMAR_ZERO = 0x1040;
const GAP_SOURCE = `${INVISIBLE_PATTERN.source}*`;

/** Returns the form in which a search compares `text`. */
export const getSearchKey = text => normalizeDigits(normalizeText(text));

const getCharacterSource = character =>
  /\d/.test(character)
    ? `[${character}${String.fromCharCode(MYANMAR_ZERO + Number(character))}]`
    : character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&');

/** Normalizing the text of each row is slow, so the pattern allows for what that would remove. */
const getTermSource = term => [...term].map(getCharacterSource).join(GAP_SOURCE);

const createTextPredicate = (term, source = getTermSource(term)) => {
  const pattern = new RegExp(source, 'i');
  // Only a term that has several encodings pays for `normalize`.
  return COMPOSABLE_PATTERN.test(term)
    ? text => pattern.test(removeInvisibleCharacters(text).normalize('NFC'))
    : text => pattern.test(text);
};

const createTermPredicate = term => {
  const matchesText = createTextPredicate(term);
  return row =>
    matchesText(row.stockCode ?? '') ||
    matchesText(row.name ?? '') ||
    (Boolean(row.sourceTag) && matchesText(row.sourceTag));
};

const combinePredicates = (first, second) => row => first(row) && second(row);

/**
 * Returns a predicate that accepts a row when its stock code, name and `sourceTag` hold every word
 * of `query`, or its EPC or barcode holds the whole query. It needs no index, so the first search
 * is as fast as the rest.
 */
export const createSearchPredicate = query => {
  const searchKey = getSearchKey(query);
  const hasTerms = searchKey.split(' ').map(createTermPredicate).reduce(combinePredicates);
  const epcQuery = searchKey.replaceAll(' ', '').toUpperCase();
  const epcFragment = epcQuery.replace(/[-:]/g, '');
  return EPC_QUERY_PATTERN.test(epcQuery)
    ? row => row.epc?.includes(epcFragment) || row.gtin?.includes(epcFragment) || hasTerms(row)
    : hasTerms;
};

/** Returns a predicate that accepts a row whose whole stock code is `query`. */
export const createExactCodePredicate = query => {
  const searchKey = getSearchKey(query);
  const matchesText = createTextPredicate(searchKey, `^${getTermSource(searchKey)}$`);
  return row => matchesText(row.stockCode ?? '');
};

/** Tells whether `query` can match only rows that `previousQuery` matches. */
export const isNarrowerQuery = (query, previousQuery) =>
  getSearchKey(query).startsWith(getSearchKey(previousQuery));
