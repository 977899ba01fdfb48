import { normalizeText } from './text';

const HEX_PATTERN = /^[0-9A-F]*$/;
// ASCII and Myanmar text has one encoding, except for U+1026 and the marks U+1037 and U+108D.
const COMPOSABLE_PATTERN = /[^ -~\u1000-\u1025\u1027-\u1036\u1038-\u108C]/;

const createTermPredicate = term => {
  const pattern = new RegExp(term.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'), 'i');
  // `normalize` is slow, so only a term that has several encodings pays for it.
  const matchesText = COMPOSABLE_PATTERN.test(term)
    ? text => pattern.test(text.normalize('NFC'))
    : text => pattern.test(text);
  return row => matchesText(row.stockCode ?? '') || matchesText(row.name ?? '');
};

const combinePredicates = (first, second) => row => first(row) && second(row);

/**
 * Returns a predicate that accepts a row when its stock code and name hold every word of `query`,
 * or its EPC holds the whole query. It needs no index, so the first search is as fast as the rest.
 */
export const createSearchPredicate = query => {
  const hasTerms = normalizeText(query)
    .split(' ')
    .map(createTermPredicate)
    .reduce(combinePredicates);
  const epcFragment = query.replace(/\s/g, '').toUpperCase();
  return HEX_PATTERN.test(epcFragment)
    ? row => row.epc?.includes(epcFragment) || hasTerms(row)
    : hasTerms;
};

/** Tells whether `query` can match only rows that `previousQuery` matches. */
export const isNarrowerQuery = (query, previousQuery) =>
  normalizeText(query).startsWith(normalizeText(previousQuery));
