import { SSF } from 'xlsx';

// Spreadsheet programs keep this many significant digits, and replace the rest with zeros.
const MAX_EXACT_DIGIT_COUNT = 15;
const FORMAT_LITERAL_PATTERN = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;

/** Returns how many integer digits `numberFormat` always shows: 5 for `00000`. */
const countRequiredDigits = numberFormat => {
  const [integerFormat] = numberFormat.replace(FORMAT_LITERAL_PATTERN, '').split(/[.;E]/i);
  return integerFormat.replace(/[^0]/g, '').length;
};

// SheetJS takes the unquoted unit in a format such as `0 pcs` for a date code.
const isDateFormat = numberFormat =>
  SSF.is_date(numberFormat) && !/^\s*[#0]/.test(numberFormat.replace(FORMAT_LITERAL_PATTERN, ''));

const formatNumber = (value, numberFormat, date1904) => {
  if (Math.abs(value) >= 10 ** MAX_EXACT_DIGIT_COUNT) return value.toExponential().toUpperCase();

  // Rounding removes the binary error of a formula result such as 2.9999999999999996.
  const text = String(
    Number.isInteger(value) ? value : Number(value.toPrecision(MAX_EXACT_DIGIT_COUNT))
  );
  if (!numberFormat || numberFormat === 'General') return text;
  if (isDateFormat(numberFormat)) {
    // The value counts days, so one below 1 is a time with no date.
    return SSF.format(value < 1 ? 'h:mm' : 'yyyy-mm-dd', value, { date1904 }) || text;
  }
  return /^\d+$/.test(text) ? text.padStart(countRequiredDigits(numberFormat), '0') : text;
};

/**
 * Returns the text of a SheetJS cell. A number that has lost digits is in scientific notation.
 *
 * @param {boolean} [date1904] Whether the workbook counts days from 1904 instead of 1900.
 */
export const formatCell = ({ t: type, v: value, z: numberFormat }, date1904) => {
  if (type === 's') return value ?? '';
  if (type === 'b') return value ? 'TRUE' : 'FALSE';
  if (type === 'n' && Number.isFinite(value)) return formatNumber(value, numberFormat, date1904);
  return '';
};
