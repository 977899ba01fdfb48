import { normalizeText } from './text';

const NON_ASCII_PATTERN = /[^ -~]/;

const compileTerm = term => new RegExp(term.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'), 'i');

/**
 * Returns a predicate that accepts a row when its stock code and name hold every word of `query`,
 * or its EPC holds the whole query. It needs no index, so the first search is as fast as the rest.
 */
export const createSearchPredicate = query => {
  const patterns = normalizeText(query).split(' ').map(compileTerm);
  const epcFragment = query.replace(/\s/g, '').toUpperCase();
  // `normalize` is slow on Hermes, and an ASCII query matches without it.
  const shouldCompose = NON_ASCII_PATTERN.test(query);
  const matchesText = (pattern, text) =>
    Boolean(text) && pattern.test(shouldCompose ? text.normalize('NFC') : text);

  return ({ epc, stockCode, name }) =>
    epc?.includes(epcFragment) ||
    patterns.every(pattern => matchesText(pattern, stockCode) || matchesText(pattern, name));
};
