import { countsProducts, TAG_ENCODING } from '../domain/tagEncoding';
import { encodeAscii, STANDARD_EPC_LENGTH } from '../domain/tagLayout';
import { guessMapping, isBarcodeHeader, restoreMapping } from './guessMapping';
import { findColumnIndex, listHeaders, listSampleCells } from './table';
import { parseBarcode } from './tagCells';
import { HANDLE_PATTERN } from './variants';

/**
 * @typedef {object} ImportChoices What the user sets in Match columns.
 * @property {Object<string, string>} mapping
 * @property {string} [tagEncoding] A `TAG_ENCODING` value.
 * @property {?import('../domain/tagLayout').TagLayout} [tagLayout] From a check, not from the form.
 * @property {boolean} [skipZeroQty]
 * @property {?string} [decimalMark] For numbers whose file does not show it.
 */

const MIN_BARCODE_FRACTION = 0.9;

const holdsBarcodes = (table, header) => {
  const cells = listSampleCells(table.rows, findColumnIndex(table, header));
  const issues = [];
  cells.forEach(cell => parseBarcode(cell, issues));
  // Under such a header, a rounded number was a barcode, and its reason says how to get it back.
  const faults = issues.filter(
    ({ reason }) => reason !== 'barcode_precision_lost' || !isBarcodeHeader(header)
  );
  return cells.length > 0 && cells.length - faults.length >= MIN_BARCODE_FRACTION * cells.length;
};

/** Returns the column to count products by: `epcHeader`, unless another one has the barcodes. */
export const findBarcodeHeader = (table, epcHeader) => {
  const headers = [epcHeader, ...listHeaders(table).filter(isBarcodeHeader)].filter(Boolean);
  return headers.find(header => holdsBarcodes(table, header)) ?? headers[0];
};

export const guessTagEncoding = (table, header) =>
  holdsBarcodes(table, header) ? TAG_ENCODING.BARCODE : TAG_ENCODING.HEX;

/**
 * Returns the encoding that would accept most rows of a `ValidationResult`, and one of their values,
 * or `null` if most rows are valid or no other encoding would help.
 *
 * @returns {?{ tagEncoding: string, example: string }}
 */
export const suggestTagEncoding = ({ items, invalidRows }) => {
  const halfRowCount = (items.length + invalidRows.length) / 2;
  const numberRows = invalidRows.filter(
    ({ reason, item }) => reason === 'epc_length_invalid' && item.epc.length < STANDARD_EPC_LENGTH
  );
  if (numberRows.length > halfRowCount) {
    return { tagEncoding: TAG_ENCODING.NUMBER, example: numberRows[0].value };
  }
  const textRows = invalidRows.filter(({ reason }) => reason === 'epc_not_hex');
  const example = (textRows.find(({ isItem }) => isItem) ?? textRows[0])?.value ?? '';
  const isText = textRows.length + numberRows.length > halfRowCount && encodeAscii(example);
  return isText ? { tagEncoding: TAG_ENCODING.TEXT, example } : null;
};

/** A till exports each column that it has, also those that the shop never fills in. */
const guessProductMapping = table => {
  const headers = table.columns.filter(column => column.sample).map(column => column.header);
  // Shopify's "Product Category" is a path in its own taxonomy, and "Type" is the shop's word.
  const hasType = headers.includes('Type') && headers.some(header => HANDLE_PATTERN.test(header));
  return {
    ...guessMapping(listHeaders(table)),
    ...guessMapping(headers),
    ...(hasType && { group: 'Type' }),
  };
};

/**
 * Guesses what `choices` leave open.
 *
 * @returns {ImportChoices}
 */
export const guessChoices = (table, { mapping: chosenMapping, ...otherChoices } = {}) => {
  const choices = { skipZeroQty: false, decimalMark: null, ...otherChoices };
  const mapping = { ...guessMapping(listHeaders(table)), ...chosenMapping };
  const tagEncoding =
    choices.tagEncoding ?? guessTagEncoding(table, mapping.epc ?? findBarcodeHeader(table));
  if (!countsProducts({ tagEncoding })) return { ...choices, tagEncoding, mapping };

  const epc = findBarcodeHeader(table, mapping.epc);
  const productMapping = { ...guessProductMapping(table), ...(epc && { epc }) };
  return { ...choices, tagEncoding, mapping: { ...productMapping, ...chosenMapping } };
};

/** Returns the `ImportChoices` that `list` was saved with. */
export const getSavedChoices = ({ mapping, importOptions }) => {
  const { tagEncoding, tagLayout, skipZeroQty, decimalMark } = importOptions;
  return { mapping, tagEncoding, tagLayout, skipZeroQty, decimalMark };
};

/** Returns the choices that Remap starts from. */
export const restoreChoices = (table, list) => {
  const mapping = restoreMapping(list, listHeaders(table));
  const epc = mapping.epc ?? (countsProducts(list.importOptions) && findBarcodeHeader(table));
  return { ...getSavedChoices(list), mapping: { ...mapping, ...(epc && { epc }) } };
};
