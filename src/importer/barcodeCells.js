import { isScientificNotation, normalizeEpc } from '../domain/epc';
import { BARCODE_PATTERN, convertToGtin14 } from '../domain/gtin';
import { normalizeDigits } from '../domain/text';
import { readCell, truncateText } from './cellText';

// A number format, or a program that took the column for decimals, adds them.
const ZERO_FRACTION_PATTERN = /[.,]0+$/;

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
  issues.push({ reason: findBarcodeFault(digits), value: truncateText(text), isError: true });
  return digits;
};
