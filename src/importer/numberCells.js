import { SSF } from 'xlsx';

import { memoize } from '../domain/memoize';

/**
 * @typedef {object} NumberCell A workbook's number whose text can differ from its value.
 * @property {number} value
 * @property {string} [format]
 * @property {boolean} [date1904] Whether the workbook counts days from 1904 instead of 1900.
 */

// Spreadsheet programs keep this many significant digits, and replace the rest with zeros.
const MAX_EXACT_DIGIT_COUNT = 15;
const MAX_EXACT_VALUE = 10 ** MAX_EXACT_DIGIT_COUNT - 1;
const LITERAL_PATTERN = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
// A literal, a comma that groups digits, or unquoted letters.
const FORMAT_TOKEN_PATTERN = new RegExp(`${LITERAL_PATTERN.source}|,(?=[#0])|[A-Za-z]+`, 'g');
// SheetJS takes a literal slash for a fraction bar, so this private character replaces it there.
const SLASH_SUBSTITUTE = '\uE000';

const BUILT_IN_FORMATS = { ...SSF.get_table() };

/** ECMA-376 leaves the East Asian and Thai date formats to the locale. */
export const getBuiltInFormat = id =>
  (id >= 27 && id <= 36) || (id >= 50 && id <= 58) || (id >= 71 && id <= 81)
    ? 'yyyy-mm-dd'
    : BUILT_IN_FORMATS[id];

/** Returns a `Cell`. Formatting is slow, so it waits until something needs the text. */
export const createNumberCell = (value, format, date1904) => {
  if (!Number.isFinite(value)) return '';
  const isGeneral = !format || format === 'General';
  return isGeneral && Number.isInteger(value) && Math.abs(value) <= MAX_EXACT_VALUE
    ? String(value)
    : { value, format, date1904 };
};

/** Returns `value` with a decimal point. One that has lost digits is in scientific notation. */
export const formatPlainNumber = value => {
  if (Math.abs(value) > MAX_EXACT_VALUE) return value.toExponential().toUpperCase();
  // Rounding removes the binary error of a formula result such as 2.9999999999999996.
  const text = String(Number(value.toPrecision(MAX_EXACT_DIGIT_COUNT)));
  return text.includes('e') ? value.toFixed(MAX_EXACT_DIGIT_COUNT).replace(/\.?0+$/, '') : text;
};

const convertFormatToken = token => {
  if (token === ',' || token.startsWith('[$-')) return '';
  return /^[A-Z]/i.test(token) ? `"${token}"` : token.replaceAll('/', SLASH_SUBSTITUTE);
};

const analyzeFormat = memoize(format => {
  const placeholders = format.replace(LITERAL_PATTERN, '');
  return {
    // SheetJS takes the unquoted unit in a format such as `0 pcs` for a date code.
    isDate: SSF.is_date(format) && !/(?:^|[^.0])[#0]/.test(placeholders),
    isPlain: /^@$|[0#.]E[+-]/i.test(placeholders),
    minIntegerLength: /^[^;]*?(0*)\./.exec(placeholders)?.[1].length ?? 0,
    displayFormat: format.replace(FORMAT_TOKEN_PATTERN, convertFormatToken),
  };
});

export const isDateCell = ({ format = 'General' }) => analyzeFormat(format).isDate;

/**
 * Returns what Excel shows for a `NumberCell`, without digit grouping or an exponent. A date is
 * `yyyy-mm-dd`.
 */
export const formatNumberCell = ({ value, format = 'General', date1904 }) => {
  const plainText = formatPlainNumber(value);
  const { isDate, isPlain, minIntegerLength, displayFormat } = analyzeFormat(format);
  if (isPlain || Math.abs(value) > MAX_EXACT_VALUE) return plainText;
  // The value counts days, so one below 1 is a time with no date.
  if (isDate)
    return SSF.format(value < 1 ? 'h:mm' : 'yyyy-mm-dd', value, { date1904 }) || plainText;

  try {
    // SheetJS pads no integer before a point, and would give General an exponent.
    const text = SSF.format(displayFormat, value)
      .replaceAll(SLASH_SUBSTITUTE, '/')
      .replace(/\d+(?=\.\d+\D*$)/, digits => digits.padStart(minIntegerLength, '0'))
      .replace(/General/i, plainText);
    return text.trim() || plainText;
  } catch {
    // Excel would not have saved such a format.
    return plainText;
  }
};
