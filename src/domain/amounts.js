import limits from './limits.json';
import { getRowCount, isProductRow } from './products';

/*
 * An amount is a value or a weight: a decimal string that is not negative and has no needless zero,
 * such as `58701.7`. Arithmetic counts millionths in a `BigInt`, so it is exact at any size.
 */

const { maxAmountWholeLength, maxAmountFractionLength: FRACTION_LENGTH } = limits;

const AMOUNT_PATTERN = new RegExp(
  `^\\d{1,${maxAmountWholeLength}}(?:\\.\\d{1,${FRACTION_LENGTH}})?$`
);
export const MIN_SHOWN_FRACTION_LENGTH = 2;
const CURRENCY_SIGN_PATTERN = /[$€£¥฿₹]$/;

const countMillionths = amount => {
  const [whole, fraction = ''] = amount.split('.');
  const count = BigInt(whole + fraction.slice(0, FRACTION_LENGTH).padEnd(FRACTION_LENGTH, '0'));
  return fraction[FRACTION_LENGTH] >= '5' ? count + BigInt(1) : count;
};

const convertToAmount = millionths => {
  const digits = String(millionths).padStart(FRACTION_LENGTH + 1, '0');
  const text = `${digits.slice(0, -FRACTION_LENGTH)}.${digits.slice(-FRACTION_LENGTH)}`;
  return text.replace(/\.?0*$/, '');
};

/** Rounds a decimal without needless zeros to an amount, or to `null` if it is out of range. */
export const createAmount = decimal => {
  if (AMOUNT_PATTERN.test(decimal)) return decimal;
  if (decimal.startsWith('-')) return null;
  const amount = convertToAmount(countMillionths(decimal));
  return AMOUNT_PATTERN.test(amount) ? amount : null;
};

/** Adds up the amounts of rows, and counts the rows that have none. */
export class AmountTotal {
  absentCount = 0;
  #millionths = null;

  /** @param {?string} amount Of one unit. */
  add(amount, unitCount = 1) {
    if (amount === null) this.absentCount += 1;
    else {
      this.#millionths =
        (this.#millionths ?? BigInt(0)) + countMillionths(amount) * BigInt(unitCount);
    }
  }

  /** Returns the total as an amount, or `null` if no row had one. */
  getAmount() {
    return this.#millionths === null ? null : convertToAmount(this.#millionths);
  }
}

/** Returns the units that `count` of the tags, or of the missing units, of `row` stand for. */
export const countRowUnits = (row, count = getRowCount(row)) =>
  isProductRow(row) ? count : row.qty;

/** Returns the value or the weight of those units, or `null` if `row` has none. */
export const getRowAmount = (row, fieldName, count) =>
  row[fieldName] &&
  convertToAmount(countMillionths(row[fieldName]) * BigInt(countRowUnits(row, count)));

/** Sorts the lowest amount first, and `null` before it. */
export const compareAmounts = (first, second) => Number(first ?? -1) - Number(second ?? -1);

/** Returns text such as `$58,701.70`, `812,629,900 Ks` or, without a `unit`, `1,200`. */
export const formatAmount = (amount, unit = null) => {
  const [whole, fraction] = amount.split('.');
  const groupedWhole = whole.replace(/\B(?=(?:\d{3})+$)/g, ',');
  const text = fraction
    ? `${groupedWhole}.${fraction.padEnd(MIN_SHOWN_FRACTION_LENGTH, '0')}`
    : groupedWhole;
  if (!unit) return text;
  return CURRENCY_SIGN_PATTERN.test(unit) ? unit + text : `${text}\u00A0${unit}`;
};
