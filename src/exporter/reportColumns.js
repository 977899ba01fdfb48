import { lightFormat } from 'date-fns/lightFormat';

import { AMOUNT_FIELD_NAMES } from '../domain/fields';
import { createYieldFunction, forEachInBatches } from '../tasks';
import { AMOUNT_STYLE, NUMBER_STYLE, TEXT_STYLE } from './cellStyles';

/**
 * @typedef {object} AmountFormat How the report shows the values or the weights of a list.
 * @property {string} name The amount field.
 * @property {object} style
 * @property {(key: string) => string} getTitle Adds the unit, if the list has one.
 */

const NUMBER_WIDTH = 13;
export const AMOUNT_WIDTH = 20;
const MIN_SHOWN_FRACTION_LENGTH = 2;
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

const buildNumberFormat = fractionLength =>
  fractionLength === 0
    ? '#,##0'
    : `#,##0.${'0'.repeat(Math.max(fractionLength, MIN_SHOWN_FRACTION_LENGTH))}`;

/** @returns {Promise<AmountFormat[]>} For each amount field that one of `results` has. */
export const listAmountFormats = async ({ session, results, t }, options) => {
  const formats = [];
  for (const name of AMOUNT_FIELD_NAMES) {
    const rows = results.filter(row => row[name] !== null);
    if (rows.length === 0) continue;

    let fractionLength = 0;
    const measureFraction = row => {
      fractionLength = Math.max(fractionLength, row[name].split('.')[1]?.length ?? 0);
    };
    await forEachInBatches(rows, measureFraction, options);
    const unit = session.amountUnits[name];
    formats.push({
      name,
      style: { ...AMOUNT_STYLE, format: buildNumberFormat(fractionLength) },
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
export const buildAmountColumn = ({ getTitle, style }, key, getAmount) => ({
  title: getTitle(key),
  width: AMOUNT_WIDTH,
  style,
  getValue: record => convertAmountToCell(getAmount(record)),
});

/** Makes `omitEmptyColumns` keep `column` only if a record satisfies `isInformative`. */
export const makeOptional = (
  column,
  isInformative = record => column.getValue(record) !== null
) => ({ ...column, isInformative });

/** Resolves to `table` without the optional columns that say nothing about its records. */
export const omitEmptyColumns = async (table, options) => {
  const yieldIfDue = createYieldFunction(options);
  const columns = [];
  for (const column of table.columns) {
    await yieldIfDue();
    if (!column.isInformative || table.records.some(column.isInformative)) columns.push(column);
  }
  return { ...table, columns };
};
