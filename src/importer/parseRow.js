import { isScientificNotation, normalizeEpc, validateEpc } from '../domain/epc';
import { buildEmptyRow, FIELD_TYPE, ITEM_FIELDS } from '../domain/fields';
import { createCellParser, readCell } from './cellParsers';
import { cleanText, truncateText } from './cellText';
import { listSampleRows } from './table';

const EMPTY_ITEM = { ...buildEmptyRow(ITEM_FIELDS) };
const JOINED_EPCS_PATTERN = /[0-9A-F]{20}[\s:-]+[0-9A-F]{20}/i;

/** Returns a function that tells whether an unquoted delimiter has probably split a row's cell. */
const createShiftDetector = ({ sheet, headerCells, rows }) => {
  if (!sheet.isDelimited || headerCells.length === 0) return () => false;

  // Some programs end every data row with a delimiter, so an empty surplus cell can be usual.
  const cellCounts = listSampleRows(rows).map(row => row.cells.length);
  cellCounts.sort((first, second) => first - second);
  const medianCellCount = cellCounts[Math.floor((cellCounts.length - 1) / 2)];
  return cells =>
    cells.length > headerCells.length &&
    (cells.length > medianCellCount || cells.slice(headerCells.length).some(cleanText));
};

/**
 * Returns a function that turns the cells of a row into `{ item, warnings }`, or into `{ error }`.
 * An error or warning is `{ reason, value }`.
 */
export const createRowParser = (table, mapping) => {
  const findIndex = name => table.columns.find(column => column.header === mapping[name])?.index;
  const epcIndex = findIndex('epc');
  const columns = ITEM_FIELDS.filter(({ type }) => type !== FIELD_TYPE.EPC).map(field => {
    const index = findIndex(field.name);
    return { name: field.name, index, parseCell: createCellParser(field, table, index) };
  });
  const isShifted = createShiftDetector(table);

  return cells => {
    const epcCell = cells[epcIndex] ?? '';
    // Nearly every cell already holds a valid EPC, which one test shows.
    const isEpcPlain = validateEpc(epcCell) === null;
    const epc = isEpcPlain ? epcCell : normalizeEpc(readCell(epcCell));
    const epcReason = isEpcPlain ? null : validateEpc(epc);
    const warnings = [];
    const item = { ...EMPTY_ITEM };
    item.epc = epc;
    // Without a JIT compiler, an index is several times faster than an iterator.
    for (let columnIndex = 0; columnIndex < columns.length; columnIndex += 1) {
      const { name, index, parseCell } = columns[columnIndex];
      item[name] = parseCell(cells[index], warnings);
    }

    const { stockCode } = item;
    if (epcReason || !stockCode) {
      // The stock code identifies a row that has no EPC.
      const value = truncateText(epc ? readCell(epcCell) : (stockCode ?? ''));
      return { error: { reason: epcReason ?? 'stock_code_empty', value } };
    }

    if (isScientificNotation(stockCode)) {
      warnings.push({ reason: 'stock_code_precision_lost', value: stockCode });
    }
    if (!isEpcPlain && JOINED_EPCS_PATTERN.test(epcCell)) {
      warnings.push({ reason: 'epc_joined', value: truncateText(readCell(epcCell)) });
    }
    if (isShifted(cells)) {
      const value = truncateText(readCell(cells.findLast(cleanText)));
      warnings.push({ reason: 'cells_shifted', value });
    }
    return { item, warnings };
  };
};
