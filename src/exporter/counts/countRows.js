import {
  findColumnIndex,
  listHeaders,
  listSampleRows,
  NOT_STOCKED_PATTERN,
  readCell,
  readNumberColumns,
  resolveNumber,
} from '../../importer';
import { countsProducts } from '../../domain/tagEncoding';
import { forEachInBatches, StepRunner } from '../../tasks';
import { createProductLookup, findPresentHeader, getHeaderLocation } from './countColumns';

/**
 * @typedef {object} CountRow A row of the user's file.
 * @property {number} rowNumber
 * @property {?string} location As the row or the header of its count column gives it.
 * @property {?number} cellCount The number in its count column.
 * @property {?number} presentCount The quantity that the till has now.
 * @property {boolean} isStocked `false` for Shopify's "not stocked".
 * @property {boolean} isShifted An unquoted delimiter has moved its cells.
 */

/** Some programs end every data row with a delimiter, so the header alone does not give this. */
const getUsualCellCount = ({ sheet, headerCells, rows }) => {
  if (!sheet.delimiter) return Infinity;
  const counts = listSampleRows(rows)
    .map(({ cells }) => cells.length)
    .sort((first, second) => first - second);
  return Math.max(headerCells.length, counts[Math.floor((counts.length - 1) / 2)] ?? 0);
};

const prepareNumberReaders = async (table, indexes, options) => {
  const { columnsByIndex } = await readNumberColumns(table.rows, indexes, null, options);
  return indexes.map(index => {
    const { numbersByCell, decimalMark } = columnsByIndex.get(index);
    return cells => {
      const number = numbersByCell.get(cells[index]);
      return number ? Number(resolveNumber(number, decimalMark)) : null;
    };
  });
};

/**
 * Reads the rows of the user's file, and groups those that `check` knows by product.
 * `headerLocations` are the locations that have count columns of their own, if the chosen one has.
 * With `isListSource`, the list took its expected units from the file's column of quantities.
 *
 * @param {import('./countColumns').CountColumns} columns
 * @returns {Promise<{ rowsByProduct: Map<object, CountRow[]>, locations: Set<string>, headerLocations: string[], isListSource: boolean }>}
 */
export const readCountRows = async (table, columns, check, options) => {
  const presentHeader = findPresentHeader(table, columns.count, check);
  const [productIndex, locationIndex, countIndex, presentIndex] = [
    columns.product,
    columns.location,
    columns.count,
    presentHeader,
  ].map(header => findColumnIndex(table, header));
  const findProduct = createProductLookup(table, columns.product, check);
  const usualCellCount = getUsualCellCount(table);

  const headerLocation = getHeaderLocation(columns.count, check);
  const headerLocations = listHeaders(table)
    .map(header => headerLocation && getHeaderLocation(header, check))
    .filter(Boolean);
  const locations = new Set(headerLocations);

  const steps = new StepRunner(2, options);
  const [readCellCount, readPresentCount] = await steps.runNext(step =>
    prepareNumberReaders(table, [countIndex, presentIndex], step)
  );

  const rowsByProduct = new Map();
  const addRow = ({ rowNumber, cells }) => {
    const product = findProduct(cells[productIndex]);
    if (!product) return;
    const location = headerLocation ?? (readCell(cells[locationIndex]) || null);
    if (location) locations.add(location);
    if (!rowsByProduct.has(product)) rowsByProduct.set(product, []);
    rowsByProduct.get(product).push({
      rowNumber,
      location,
      cellCount: readCellCount(cells),
      presentCount: readPresentCount(cells),
      isStocked: !NOT_STOCKED_PATTERN.test(readCell(cells[presentIndex])),
      isShifted: cells.length > usualCellCount,
    });
  };
  await steps.runNext(step => forEachInBatches(table.rows, addRow, step));
  const isListSource = countsProducts(check.session) && check.list?.mapping.qty === presentHeader;
  return { rowsByProduct, locations, headerLocations, isListSource };
};
