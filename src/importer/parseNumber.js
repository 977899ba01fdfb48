import { normalizeDigits, removeInvisibleCharacters } from '../domain/text';
import { readCell } from './cellText';
import { formatPlainNumber, isDateCell } from './numberCells';

export const DECIMAL_MARK = { POINT: '.', COMMA: ',' };

// The groups are the whole part and the fraction. Commas also group lakhs, as in `1,20,000`.
const POINT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:(?:,\d{2,3})*,\d{3}|(?:[\s'’]\d{3})+))(?:\.(\d+))?$/;
const COMMA_PATTERN = /^(\d+|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:[\s'’]\d{3})+))(?:,(\d+))?$/;
// The groups are the text before the digits, the digits with their marks, and the text after them.
const PARTS_PATTERN = /^(\D*)(\d(?:[\d.,\s'’]*\d)?)(\D*)$/;
const FULL_WIDTH_MARK_PATTERN = /[，．]/g;
const BARE_FRACTION_PATTERN = /(^|[\s$€£¥+-])([.,]\d)/;
const NEGATIVE_PATTERN = /^[^\d]*[-−(]|\d\s*[-−]$/;
// Signs, a text guard, the point of an abbreviation, and the `/-` or `.-` after a whole amount.
const AFFIX_PUNCTUATION_PATTERN = /^[\s'+−(-]+|[\s.,/=−()+-]+$/g;
// Keyboards and eyes confuse the Myanmar letter wa with the digit zero.
const WA_AS_ZERO_PATTERN = /[၁-၉][၀-၉ဝ.,]*/g;

/**
 * @typedef {object} ParsedNumber
 * @property {?string} withPoint Its value if the decimal mark is a point, as `-1200.5`, or `null`
 *   if the text cannot be read that way.
 * @property {?string} withComma Its value if the decimal mark is a comma.
 * @property {string} unit The signs and words around the digits, such as `$` or `g`, or `''`.
 */

const readDigits = (digits, pattern, sign) => {
  const match = pattern.exec(digits);
  if (!match) return null;
  const whole = match[1].replace(/\D/g, '').replace(/^0+(?=\d)/, '');
  const fraction = match[2]?.replace(/0+$/, '');
  const magnitude = fraction ? `${whole}.${fraction}` : whole;
  return magnitude === '0' ? magnitude : sign + magnitude;
};

const parseText = rawText => {
  const text = normalizeDigits(
    removeInvisibleCharacters(rawText)
      .replace(FULL_WIDTH_MARK_PATTERN, mark => mark.normalize('NFKC'))
      .replace(WA_AS_ZERO_PATTERN, run => run.replaceAll('ဝ', '0'))
  ).replace(BARE_FRACTION_PATTERN, (_, start, fraction) => `${start}0${fraction}`);
  const match = PARTS_PATTERN.exec(text);
  if (!match) return null;

  const sign = NEGATIVE_PATTERN.test(text) ? '-' : '';
  const withPoint = readDigits(match[2], POINT_PATTERN, sign);
  const withComma = readDigits(match[2], COMMA_PATTERN, sign);
  const prefix = match[1].replace(AFFIX_PUNCTUATION_PATTERN, '');
  const suffix = match[3].replace(AFFIX_PUNCTUATION_PATTERN, '');
  return (withPoint ?? withComma) && { withPoint, withComma, unit: `${prefix} ${suffix}`.trim() };
};

/**
 * Reads a cell that holds one number. A workbook's number counts by its value, whatever it shows.
 *
 * @param {import('./cellText').Cell} [cell]
 * @returns {?ParsedNumber}
 */
export const parseNumber = cell => {
  if (typeof cell !== 'object') return parseText(readCell(cell));
  const value = formatPlainNumber(cell.value);
  if (isDateCell(cell) || value.includes('E')) return null;
  return { withPoint: value, withComma: value, unit: '' };
};

/** Returns the value of a `ParsedNumber`. `decimalMark` matters only if it has two. */
export const resolveNumber = ({ withPoint, withComma }, decimalMark) =>
  decimalMark === DECIMAL_MARK.COMMA ? (withComma ?? withPoint) : (withPoint ?? withComma);
