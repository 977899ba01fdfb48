import { isScientificNotation, normalizeEpc, validateEpc } from '../domain/epc';
import { BARCODE_PATTERN, convertToGtin14 } from '../domain/gtin';
import limits from '../domain/limits.json';
import { countsProducts, TAG_ENCODING } from '../domain/tagEncoding';
import { convertToEpc, parseHexDigits, STANDARD_EPC_LENGTH } from '../domain/tagLayout';
import { normalizeDigits } from '../domain/text';
import { readCell } from './cellText';
import { createError } from './rowIssues';
import { isTotalLabel } from './rowKinds';

// Longer than the groups in which people write one EPC.
const MIN_SEPARATE_EPC_LENGTH = 16;
const LIST_SEPARATOR_PATTERN = /[\n,;/|&+]|\band\b/i;
const SHARED_PREFIX_LENGTH = 4;
// A number format, or a program that took the column for decimals, adds them.
const ZERO_FRACTION_PATTERN = /[.,]0+$/;

const isValidEpc = text => validateEpc(normalizeEpc(text)) === null;

/** Returns the median length of the EPCs that `texts` have without separators. */
const findUsualLength = texts => {
  const lengths = texts.filter(text => !validateEpc(text.toUpperCase())).map(text => text.length);
  lengths.sort((first, second) => first - second);
  return lengths[Math.floor((lengths.length - 1) / 2)] ?? STANDARD_EPC_LENGTH;
};

const holdsSeveralEpcs = (text, epc, usualLength) => {
  const minLength = Math.min(usualLength, MIN_SEPARATE_EPC_LENGTH);
  const runs = text.match(/[0-9A-F]+/gi) ?? [];
  const prefix = epc.slice(0, SHARED_PREFIX_LENGTH);
  const isValidMultiple = epc.length % usualLength === 0 && !validateEpc(epc);
  return (
    text.split(LIST_SEPARATOR_PATTERN).filter(isValidEpc).length > 1 ||
    runs.filter(run => run.length >= minLength).length > 1 ||
    // A shop's tags start alike, which shows where the second starts without a separator.
    (isValidMultiple && prefix !== '0000' && epc.startsWith(prefix, usualLength))
  );
};

/** Returns the `CellParser` of a column of EPCs, or of numbers that the tags pad. */
const createEpcParser = ({ sampleCells }, choices) => {
  const usualLength = findUsualLength(sampleCells.map(readCell));
  const isVerbatim = choices.tagEncoding !== TAG_ENCODING.NUMBER && !choices.tagLayout;
  return (cell, issues) => {
    // Nearly every cell already holds a valid EPC, which one test shows.
    if (isVerbatim && cell?.length === usualLength && validateEpc(cell) === null) return cell;

    const text = readCell(cell);
    const digits = normalizeEpc(text);
    const isJoined = digits.length > usualLength && holdsSeveralEpcs(text, digits, usualLength);
    // A layout for ASCII would accept any text, a total's label too.
    const epc = (parseHexDigits(text) && convertToEpc(text, choices)) ?? digits;
    const reason = isJoined ? 'epc_joined' : validateEpc(epc);
    if (reason) issues.push(createError(reason, text));
    return epc;
  };
};

const findTextFault = (text, epc, header) => {
  if (text === '') return 'epc_empty';
  if (text === header || isTotalLabel(text)) return 'not_item';
  if (isScientificNotation(text) && text.includes('+')) return 'epc_precision_lost';
  if (!epc) return 'epc_not_ascii';
  return epc.length > limits.maxEpcLength ? 'epc_text_too_long' : null;
};

/** Returns the `CellParser` of a column of text that the tags store as ASCII. It returns the EPC. */
const createTextTagParser = (column, choices) => (cell, issues) => {
  const text = readCell(cell);
  const epc = convertToEpc(text, choices);
  const reason = findTextFault(text, epc, column.header);
  if (reason) issues.push(createError(reason, text));
  return epc ?? text;
};

const findBarcodeFault = digits => {
  if (digits === '') return 'barcode_empty';
  if (isScientificNotation(digits)) return 'barcode_precision_lost';
  return BARCODE_PATTERN.test(digits) ? 'barcode_check_digit' : 'barcode_invalid';
};

/** The `CellParser` of a column of barcodes. It returns a GTIN-14. */
export const parseBarcode = (cell, issues) => {
  const text = readCell(cell);
  const digits = normalizeEpc(normalizeDigits(text)).replace(ZERO_FRACTION_PATTERN, '');
  const gtin = convertToGtin14(digits);
  if (gtin) return gtin;
  issues.push(createError(findBarcodeFault(digits), text));
  return digits;
};

export const createTagParser = (column, choices) => {
  if (countsProducts(choices)) return parseBarcode;
  if (choices.tagEncoding === TAG_ENCODING.TEXT) return createTextTagParser(column, choices);
  return createEpcParser(column, choices);
};
