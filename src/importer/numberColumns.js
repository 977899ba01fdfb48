import { sumBy } from '../domain/sumBy';
import { forEachInBatches } from '../tasks';
import { readCell } from './cellText';
import { DECIMAL_MARK, parseNumber, resolveNumber } from './parseNumber';

/**
 * @typedef {object} NumberColumn
 * @property {Map<import('./cellText').Cell, ?import('./parseNumber').ParsedNumber>} numbersByCell
 * @property {string} decimalMark
 */

/**
 * @typedef {object} AmbiguousNumber A cell such as `1.200`, where the file shows no decimal mark.
 * @property {string} text
 * @property {Object<string, string>} valuesByMark
 */

/** Parses each distinct cell of a column, and counts those that fit only one decimal mark. */
const scanColumn = async (rows, index, options) => {
  const numbersByCell = new Map();
  const column = { index, numbersByCell, pointCount: 0, commaCount: 0, ambiguousCell: null };
  const addRow = ({ cells }) => {
    const cell = cells[index];
    if (numbersByCell.has(cell)) return;
    const number = parseNumber(cell);
    numbersByCell.set(cell, number);
    if (!number || number.withPoint === number.withComma) return;
    if (number.withComma === null) column.pointCount += 1;
    else if (number.withPoint === null) column.commaCount += 1;
    else column.ambiguousCell ??= cell;
  };
  await forEachInBatches(rows, addRow, options);
  return column;
};

/** A few mistyped cells do not hide what the others show. */
const findShownMark = columns => {
  const pointCount = sumBy(columns, column => column.pointCount);
  const commaCount = sumBy(columns, column => column.commaCount);
  if (pointCount > 2 * commaCount) return DECIMAL_MARK.POINT;
  return commaCount > 2 * pointCount ? DECIMAL_MARK.COMMA : null;
};

const describeAmbiguity = ({ ambiguousCell, numbersByCell }) => {
  const number = numbersByCell.get(ambiguousCell);
  const entries = Object.values(DECIMAL_MARK).map(mark => [mark, resolveNumber(number, mark)]);
  return { text: readCell(ambiguousCell), valuesByMark: Object.fromEntries(entries) };
};

/**
 * Parses the columns at `indexes`. The decimal mark of each is the one that its own cells show,
 * else the one that the other columns show, else `chosenMark`, else a point.
 *
 * @returns {Promise<{ columnsByIndex: Map<number, NumberColumn>, ambiguousNumber: ?AmbiguousNumber }>}
 */
export const readNumberColumns = async (rows, indexes, chosenMark, options) => {
  const scannedColumns = [];
  for (const index of indexes) scannedColumns.push(await scanColumn(rows, index, options));

  const columnsByIndex = new Map();
  let ambiguousNumber = null;
  for (const column of scannedColumns) {
    const shownMark =
      findShownMark([column]) ?? findShownMark(scannedColumns.filter(other => other !== column));
    if (!shownMark && column.ambiguousCell) ambiguousNumber ??= describeAmbiguity(column);
    const decimalMark = shownMark ?? chosenMark ?? DECIMAL_MARK.POINT;
    columnsByIndex.set(column.index, { numbersByCell: column.numbersByCell, decimalMark });
  }
  return { columnsByIndex, ambiguousNumber };
};
