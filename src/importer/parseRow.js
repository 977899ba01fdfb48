import { isScientificNotation } from '../domain/epc';
import {
  buildEmptyRow,
  FIELD_TYPE,
  ITEM_FIELDS,
  NUMBER_TYPES,
  STORED_ITEM_FIELDS,
} from '../domain/fields';
import { countsProducts } from '../domain/tagEncoding';
import { getSourceTag } from '../domain/tagLayout';
import { findColumnUnit } from './amountUnits';
import { createCellParser } from './cellParsers';
import { getCellText, readCell, truncateText } from './cellText';
import { readNumberColumns } from './numberColumns';
import { createError, createWarning } from './rowIssues';
import { createShiftDetector } from './rowKinds';
import { findColumnIndex, listSampleRows } from './table';
import { prepareVariantReader } from './variants';

/** Returns a function that turns the cells of a row into `{ item, issues }`. */
const createRowParser = (table, columns, choices, readVariant) => {
  const isShifted = createShiftDetector(table, choices);
  const parsers = columns.map(column => ({
    ...column,
    parseCell: createCellParser(column, choices),
  }));
  const mappedParsers = parsers.filter(({ index }) => index !== undefined);
  const emptyItem = buildEmptyRow(STORED_ITEM_FIELDS);
  for (const { field, parseCell } of parsers) emptyItem[field.name] = parseCell('', []);
  const keepsSourceTag = !countsProducts(choices);
  const tagIndex = columns.find(({ field }) => field.type === FIELD_TYPE.EPC).index;

  return cells => {
    const item = { ...emptyItem };
    const issues = [];
    // The cause of the row's other issues, so it comes first.
    if (isShifted(cells))
      issues.push(createError('cells_shifted', cells.map(getCellText).join(', ')));
    // Without a JIT compiler, an index is several times faster than an iterator.
    for (let index = 0; index < mappedParsers.length; index += 1) {
      const parser = mappedParsers[index];
      item[parser.field.name] = parser.parseCell(cells[parser.index], issues);
    }

    if (keepsSourceTag && cells[tagIndex] !== item.epc) {
      const text = readCell(cells[tagIndex]);
      if (text !== item.epc) item.sourceTag = truncateText(text);
    }
    if (readVariant) Object.assign(item, readVariant(cells, item));

    if (!item.stockCode) {
      issues.push(createError('stock_code_empty', getSourceTag(item)));
    } else if (isScientificNotation(item.stockCode)) {
      issues.push(createWarning('stock_code_precision_lost', item.stockCode));
    }
    return { item, issues };
  };
};

/**
 * Analyzes the mapped columns of `table`. Resolves to `parseRow`, the `amountUnits`, and the
 * `ambiguousNumber` that `decimalMark` decides, if there is one.
 *
 * @param {import('./importChoices').ImportChoices} choices
 */
export const prepareRowParser = async (table, choices, options) => {
  const { mapping, decimalMark } = choices;
  const sampleRows = listSampleRows(table.rows);
  const columns = ITEM_FIELDS.map(field => {
    const header = mapping[field.name];
    const index = findColumnIndex(table, header);
    return { field, header, index, sampleCells: sampleRows.map(({ cells }) => cells[index]) };
  });

  const numberIndexes = columns
    .filter(({ field, index }) => index !== undefined && NUMBER_TYPES.includes(field.type))
    .map(({ index }) => index);
  const { columnsByIndex, ambiguousNumber } = await readNumberColumns(
    table.rows,
    numberIndexes,
    decimalMark,
    options
  );

  const amountUnits = {};
  for (const column of columns) {
    column.numbers = columnsByIndex.get(column.index);
    if (column.field.type !== FIELD_TYPE.AMOUNT || !column.numbers) continue;
    const { unit, hasUnit } = await findColumnUnit(column, options);
    column.hasUnit = hasUnit;
    if (unit) amountUnits[column.field.name] = unit;
  }

  const readVariant =
    countsProducts(choices) && (await prepareVariantReader(table, mapping, options));
  const parseRow = createRowParser(table, columns, choices, readVariant);
  return { parseRow, amountUnits, ambiguousNumber };
};
