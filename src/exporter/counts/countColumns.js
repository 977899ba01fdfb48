import {
  findColumnIndex,
  guessMapping,
  isBarcodeHeader,
  listHeaders,
  listSampleCells,
  parseBarcode,
  readCell,
} from '../../importer';
import { getCodeKey } from './indexCheck';

/**
 * @typedef {object} CountColumns Headers of the user's file, or `null`.
 * @property {?string} product Identifies a product, by its barcode or its stock code.
 * @property {?string} count
 * @property {?string} location
 */

const MATCH_SAMPLE_COUNT = 500;

// Square, and then Loyverse, give each store its own columns.
const STORE_HEADER_PATTERN = /^(?:(?:new|current) quantity (.+)|in stock ?\[(.+)\])$/i;
// The empty column beside the present quantity, in Shopify, Square, Odoo and hand-made sheets.
const NEW_COUNT_PATTERN =
  /^(?:on hand \(new\)|new (?:quantity|qty|count)\b.*|(?:counted|physical)(?: quantity| qty| count)?|count)$/i;
const SQUARE_PRESENT_PATTERN = /^current quantity /i;

/** Returns the location whose counts the column `header` holds, or `null` if it names none. */
export const getHeaderLocation = (header, { locationKeys, getLocationKey }) => {
  const match = STORE_HEADER_PATTERN.exec(header);
  if (match) return match[1] ?? match[2];
  // Shopify's short export names each column after its location.
  return locationKeys.has(getLocationKey(header)) ? header : null;
};

/** Returns the first of `candidates` with the highest `getScore`. */
const findBest = (candidates, getScore) => {
  const scores = candidates.map(getScore);
  return candidates[scores.indexOf(Math.max(...scores))] ?? null;
};

/** Samples the whole table, because a sorted export can start with products of another list. */
const countMatches = (table, header, isMatch) => {
  const columnIndex = findColumnIndex(table, header);
  const stride = Math.ceil(table.rows.length / MATCH_SAMPLE_COUNT);
  let matchCount = 0;
  for (let index = 0; index < table.rows.length; index += stride) {
    if (isMatch(table.rows[index].cells[columnIndex])) matchCount += 1;
  }
  return matchCount;
};

/** Returns the function that finds the product of a cell of the column `header`. */
export const createProductLookup = (table, header, { productsByBarcode, productsByCode }) => {
  const findByCode = cell => productsByCode.get(getCodeKey(readCell(cell)));
  if (productsByBarcode.size === 0) return findByCode;

  const findByBarcode = cell => productsByBarcode.get(parseBarcode(cell, []));
  const lookups = isBarcodeHeader(header)
    ? [findByBarcode, findByCode]
    : [findByCode, findByBarcode];
  return findBest(lookups, lookup => countMatches(table, header, lookup));
};

const guessProductHeader = (table, check) => {
  const headers = listHeaders(table);
  const hasBarcodes = check.productsByBarcode.size > 0;
  const candidates = [
    ...(hasBarcodes ? [check.list?.mapping.epc, ...headers.filter(isBarcodeHeader)] : []),
    check.list?.mapping.stockCode,
    ...headers.filter(header => guessMapping([header]).stockCode),
  ].filter(header => headers.includes(header));
  return findBest(candidates, header =>
    countMatches(table, header, createProductLookup(table, header, check))
  );
};

const guessQuantityHeader = (headers, { list }) =>
  headers.includes(list?.mapping.qty) ? list.mapping.qty : (guessMapping(headers).qty ?? null);

/** Of the columns of several stores, only the check or its list can tell which one is meant. */
const guessCountHeader = (table, check) => {
  const { session, list, getLocationKey } = check;
  const headers = listHeaders(table);
  const newHeaders = headers.filter(header => NEW_COUNT_PATTERN.test(header));
  const storeHeaders = headers.filter(
    header => getHeaderLocation(header, check) && !SQUARE_PRESENT_PATTERN.test(header)
  );
  const candidates = newHeaders.length > 0 ? newHeaders : storeHeaders;
  if (candidates.length <= 1) return candidates[0] ?? guessQuantityHeader(headers, check);

  const findStoreHeader = location =>
    candidates.find(
      header => getLocationKey(getHeaderLocation(header, check)) === getLocationKey(location)
    );
  const locations = [session.filter.location, getHeaderLocation(list?.mapping.qty ?? '', check)];
  return locations.filter(Boolean).map(findStoreHeader).find(Boolean) ?? null;
};

/** Without it, the row of one location would get a total. So it is also known by its values. */
const guessLocationHeader = (table, headers, { locationKeys, getLocationKey }) => {
  // A number is as likely a quantity as the name of a shelf.
  const isLocation = text => /\D/.test(text) && locationKeys.has(getLocationKey(text));
  const holdsLocations = header => {
    const texts = listSampleCells(table.rows, findColumnIndex(table, header)).map(readCell);
    return texts.filter(isLocation).length > texts.length / 2;
  };
  const namedHeader = guessMapping(headers).location;
  const unknownHeaders = headers.filter(header => Object.keys(guessMapping([header])).length === 0);
  const candidates = [namedHeader, ...unknownHeaders].filter(Boolean);
  return candidates.find(holdsLocations) ?? namedHeader ?? null;
};

/** @returns {CountColumns} */
export const guessCountColumns = (table, check) => {
  const product = guessProductHeader(table, check);
  const count = guessCountHeader(table, check);
  const otherHeaders = table.columns
    .filter(({ header, sample }) => sample && header !== product && header !== count)
    .map(({ header }) => header);
  return { product, count, location: guessLocationHeader(table, otherHeaders, check) };
};

/** Returns the column with the quantities that the till has now, which can be `countHeader`. */
export const findPresentHeader = (table, countHeader, check) => {
  const isFilled = table.columns.find(({ header }) => header === countHeader).sample !== '';
  if (isFilled && !NEW_COUNT_PATTERN.test(countHeader)) return countHeader;

  const location = getHeaderLocation(countHeader, check);
  const headers = listHeaders(table).filter(
    header => header !== countHeader && getHeaderLocation(header, check) === location
  );
  return guessQuantityHeader(headers, check) ?? countHeader;
};
