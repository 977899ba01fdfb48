import { isScientificNotation, normalizeEpc, validateEpc } from '../domain/epc';
import limits from '../domain/limits.json';
import { cleanText, truncateText } from './cellText';
import { FIELDS } from './guessMapping';
import { createQuantityParser } from './parseQuantity';
import { listSampleRows } from './table';

const { maxTextLength } = limits;

const DEFAULT_QTY = 1;
const JOINED_EPCS_PATTERN = /[0-9A-F]{20}[\s:-]+[0-9A-F]{20}/i;
const FORMULA_GUARD_PATTERN = /^="([^"]*)"$/;

const readCell = cell => {
  const text = cleanText(cell);
  return text[0] === '=' ? text.replace(FORMULA_GUARD_PATTERN, '$1').trim() : text;
};

const createQuantityReader = ({ rows }, qtyIndex) => {
  const sampleTexts = listSampleRows(rows).map(({ cells }) => readCell(cells[qtyIndex]));
  const parseQuantity = createQuantityParser(sampleTexts);
  return cell => {
    const text = readCell(cell);
    return text ? parseQuantity(text) : DEFAULT_QTY;
  };
};

const limitLength = (text, warnings) => {
  if (text.length <= maxTextLength) return text || null;
  const value = truncateText(text);
  warnings.push({ reason: 'text_truncated', value });
  return value;
};

const memoizeByCell = readValue => {
  const valuesByCell = new Map();
  return cell => {
    let value = valuesByCell.get(cell);
    if (value === undefined) {
      value = readValue(cell);
      valuesByCell.set(cell, value);
    }
    return value;
  };
};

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
  const [epcIndex, stockCodeIndex, nameIndex, groupIndex, locationIndex, qtyIndex] = FIELDS.map(
    field => table.columns.find(column => column.header === mapping[field])?.index
  );
  // These columns repeat a few values. Their items also share one string for each value.
  const readRepeatedCell = memoizeByCell(readCell);
  const readRepeatedQuantity = memoizeByCell(createQuantityReader(table, qtyIndex));
  const isShifted = createShiftDetector(table);

  return cells => {
    const epcCell = cells[epcIndex] ?? '';
    // Nearly every cell already holds a valid EPC, which one test shows.
    const isEpcPlain = validateEpc(epcCell) === null;
    const epc = isEpcPlain ? epcCell : normalizeEpc(readCell(epcCell));
    const epcReason = isEpcPlain ? null : validateEpc(epc);
    const stockCode = readCell(cells[stockCodeIndex]);
    if (epcReason || !stockCode) {
      // The stock code identifies a row that has no EPC.
      const value = truncateText(epc ? readCell(epcCell) : stockCode);
      return { error: { reason: epcReason ?? 'stock_code_empty', value } };
    }

    const warnings = [];
    const qty = readRepeatedQuantity(cells[qtyIndex]);
    if (qty === null) {
      warnings.push({ reason: 'qty_invalid', value: truncateText(readCell(cells[qtyIndex])) });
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

    const item = {
      epc,
      stockCode: limitLength(stockCode, warnings),
      name: limitLength(readCell(cells[nameIndex]), warnings),
      group: limitLength(readRepeatedCell(cells[groupIndex]), warnings),
      location: limitLength(readRepeatedCell(cells[locationIndex]), warnings),
      qty: qty ?? DEFAULT_QTY,
    };
    return { item, warnings };
  };
};
