import { lightFormat } from 'date-fns/lightFormat';

import { formatAmount, MIN_SHOWN_FRACTION_LENGTH } from '../domain/amounts';
import { listAmountFields } from '../queries/resultSummary';
import { createYieldFunction, forEachInBatches } from '../tasks';
import { AMOUNT_STYLE, NUMBER_STYLE, TEXT_STYLE } from './cellStyles';
import { isCompactTable } from './tableSheet';

/**
 * @typedef {object} AmountFormat How the report shows the values or the weights of a list.
 * @property {string} name The amount field.
 * @property {object} style
 * @property {number} width Fits the total of the whole check.
 * @property {(key: string) => string} getTitle Adds the unit, if the list has one.
 */

const NUMBER_WIDTH = 13;
const MIN_AMOUNT_WIDTH = 15;
// Parts a number from the next column. LibreOffice ignores the indent of some numbers.
const BLANK_FORMAT = '_M';
// For that blank and a minus sign.
const AMOUNT_PADDING = 4;
const MIN_TEXT_WIDTH = 13;
// A column's width counts digits, and capital letters are wider.
const TEXT_WIDTH_FACTOR = 1.25;

// A spreadsheet rounds a number with more.
const MAX_SIGNIFICANT_DIGIT_COUNT = 15;

export const formatReportTime = time => lightFormat(time, 'yyyy-MM-dd HH:mm');

/** Returns an amount as a number or, where a spreadsheet would round that, as text. */
export const convertAmountToCell = amount => {
  if (amount === null) return null;
  const isExact =
    amount.length <= MAX_SIGNIFICANT_DIGIT_COUNT ||
    amount.replace(/\D/g, '').length <= MAX_SIGNIFICANT_DIGIT_COUNT;
  return isExact ? Number(amount) : amount;
};

/** Resolves to the `style` and the `width` that show every decimal of the amounts of `rows`. */
const measureAmounts = async (rows, name, options) => {
  let fractionLength = 0;
  let approximateTotal = 0;
  const measureRow = ({ [name]: amount, qty }) => {
    const fraction = amount.split('.')[1];
    if (fraction) {
      fractionLength = Math.max(fractionLength, fraction.length, MIN_SHOWN_FRACTION_LENGTH);
    }
    approximateTotal += Number(amount) * Math.max(qty, 1);
  };
  await forEachInBatches(rows, measureRow, options);

  const fractionFormat = fractionLength > 0 ? `.${'0'.repeat(fractionLength)}` : '';
  const totalLength = formatAmount(approximateTotal.toFixed(0)).length + fractionFormat.length;
  return {
    style: { ...AMOUNT_STYLE, format: `#,##0${fractionFormat}${BLANK_FORMAT}` },
    width: Math.max(totalLength + AMOUNT_PADDING, MIN_AMOUNT_WIDTH),
  };
};

/** @returns {Promise<AmountFormat[]>} For each amount field that one of `results` has. */
export const listAmountFormats = async ({ session, results, t }, options) => {
  const formats = [];
  for (const name of listAmountFields(results)) {
    const rows = results.filter(row => row[name] !== null);
    const unit = session.amountUnits[name];
    formats.push({
      name,
      ...(await measureAmounts(rows, name, options)),
      getTitle: key => t(`results:report.amounts.${name}.${key}`) + (unit ? ` (${unit})` : ''),
    });
  }
  return formats;
};

/** A column's title is the string `results:report.columns.<key>`, and its default value `record[key]`. */
export const createColumnBuilders = t => {
  const buildColumn = (key, width, style, getValue = record => record[key]) => ({
    title: t(`results:report.columns.${key}`),
    width,
    style,
    getValue,
  });
  return {
    buildTextColumn: (key, width, getValue) => buildColumn(key, width, TEXT_STYLE, getValue),
    buildNumberColumn: (key, getValue) => buildColumn(key, NUMBER_WIDTH, NUMBER_STYLE, getValue),
  };
};

/** @param {AmountFormat} amountFormat */
export const buildAmountColumn = ({ getTitle, style, width }, key, getAmount) => ({
  title: getTitle(key),
  width,
  style,
  getValue: record => convertAmountToCell(getAmount(record)),
});

/** Makes `fitColumns` keep `column` only if a record satisfies `isInformative`. */
export const makeOptional = (
  column,
  isInformative = record => column.getValue(record) !== null
) => ({ ...column, isInformative });

const narrowTextColumn = (column, records) => {
  const maxLength = records.reduce(
    (length, record) => Math.max(length, column.getValue(record)?.length ?? 0),
    0
  );
  const textWidth = Math.max(Math.ceil(maxLength * TEXT_WIDTH_FACTOR), MIN_TEXT_WIDTH);
  return { ...column, width: Math.min(column.width, textWidth) };
};

/**
 * Resolves to `table` without the optional columns that say nothing about its records. A table
 * prints one page wide, so its text columns also shrink to their content.
 */
export const fitColumns = async (table, options) => {
  const { records } = table;
  const yieldIfDue = createYieldFunction(options);
  const columns = [];
  for (const column of table.columns) {
    await yieldIfDue();
    if (column.isInformative && !records.some(column.isInformative)) continue;
    const canShrink = column.style === TEXT_STYLE && !isCompactTable(table);
    columns.push(canShrink ? narrowTextColumn(column, records) : column);
  }
  return { ...table, columns };
};
