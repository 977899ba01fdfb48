import { isScientificNotation, normalizeEpc } from '../domain/epc';
import limits from '../domain/limits.json';
import { isPaddedEncoding } from '../domain/tagEncoding';
import { normalizeText } from '../domain/text';
import { readCell } from './cellText';
import { findColumnIndex, listRowsAboveHeader, listSampleRows } from './table';

const TOTAL_PATTERN = /(?:^|\s)(?:sub-?)?totals?(?:$|[\s:(])|စုစုပေါင်း|^ပေါင်း$/i;

export const isTotalLabel = text => TOTAL_PATTERN.test(text);

/** Tells whether `text` is an EPC, or one with a mistyped character or lost digits. */
const resemblesEpc = text => {
  const epc = normalizeEpc(text);
  const isMostlyHex = epc.replace(/[0-9A-F]/g, '').length <= 1;
  return (epc.length >= limits.minEpcLength && isMostlyHex) || isScientificNotation(epc);
};

const endsWithEmptyCell = cells => !readCell(cells.at(-1));

// As in `Ring, gold`.
const continuesText = cell => /^ \S/.test(cell);

/** Returns a function that tells whether an unquoted delimiter has split one of a row's cells. */
export const createShiftDetector = (table, { mapping, tagEncoding }) => {
  const { sheet, headerCells } = table;
  if (!sheet.delimiter || headerCells.length === 0) return () => false;

  // The user can map a column that the header does not reach.
  const mappedCounts = Object.values(mapping).map(header => findColumnIndex(table, header) + 1);
  const columnCount = Math.max(headerCells.length, ...mappedCounts);
  const epcIndex = findColumnIndex(table, mapping.epc);
  const isTag = isPaddedEncoding(tagEncoding) ? Boolean : resemblesEpc;
  const fullRows = listSampleRows(table.rows)
    .map(({ cells }) => cells)
    .filter(cells => cells.length >= columnCount && isTag(readCell(cells[epcIndex])));

  // Some programs end every data row with a delimiter. The shortest such row is then the norm.
  const openRows = fullRows.filter(endsWithEmptyCell);
  const usualCount =
    openRows.length > fullRows.length / 2
      ? Math.min(...openRows.map(cells => cells.length))
      : columnCount;
  const isSpaceUsual = headerCells.some(continuesText);

  return cells =>
    cells.length > columnCount &&
    (cells.length > usualCount ||
      cells.slice(columnCount).some(readCell) ||
      (!isSpaceUsual && cells.some(continuesText)));
};

const getRowKey = cells => normalizeText(cells.map(readCell).filter(Boolean).join('|'));

/** `RG-1042` and `NK-7` have one shape. */
const getCodeShape = code => code.replace(/[A-Z]+/gi, 'A').replace(/\d+/g, '0');

/**
 * Returns a function that tells whether an invalid row stands for an item, and is not a total, a
 * title or a repeated header. `items` show what the list's stock codes look like.
 */
export const createItemRowPredicate = (table, mapping, items) => {
  const [epcIndex, codeIndex, nameIndex] = [mapping.epc, mapping.stockCode, mapping.name].map(
    header => findColumnIndex(table, header)
  );
  const topRows = [...listRowsAboveHeader(table).map(row => row.cells), table.headerCells];
  const topKeys = new Set(topRows.map(getRowKey));
  const codeShapes = new Set(listSampleRows(items).map(item => getCodeShape(item.stockCode)));

  return cells => {
    const [epcText, code, name] = [epcIndex, codeIndex, nameIndex].map(index =>
      readCell(cells[index])
    );
    if (isTotalLabel(epcText) || isTotalLabel(code)) return false;
    if (resemblesEpc(epcText)) return true;
    if (topKeys.has(getRowKey(cells))) return false;

    const texts = cells.map(readCell).filter(Boolean);
    if (code && codeShapes.has(getCodeShape(code))) return true;
    return Boolean(code || name) && texts.length > 1 && !texts.some(isTotalLabel);
  };
};
