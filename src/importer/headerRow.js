import { normalizeEpc, validateEpc } from '../domain/epc';
import { getCellText } from './cellText';
import { guessMapping } from './guessMapping';

/** The header is one of this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** The `headerRowNumber` of a sheet whose first row already holds an item. */
export const NO_HEADER_ROW = 0;

// Shorter values without a letter also occur in title rows, as dates and telephone numbers.
const MIN_DISTINCTIVE_LENGTH = 20;
// The zero of a `0x` prefix is not a group.
const HEX_GROUP_PATTERN = /[0-9A-F]+(?!X)/g;

const EPC_HEADER_SCORE = 1000;
const KNOWN_HEADER_SCORE = 2;

// A date range, telephone numbers and an unsplit row also join into long hexadecimal text.
const hasEqualGroups = text => {
  const groups = text.toUpperCase().match(HEX_GROUP_PATTERN);
  return groups.every(group => group.length === groups[0].length && group.length % 2 === 0);
};

/** Returns the length of the EPC in `cell`, or 0 if it has none or could be another number. */
const measureEpc = cell => {
  const text = getCellText(cell);
  const epc = normalizeEpc(text);
  const isDistinctive = epc.length >= MIN_DISTINCTIVE_LENGTH || /[A-F]/.test(epc);
  return isDistinctive && validateEpc(epc) === null && hasEqualGroups(text) ? epc.length : 0;
};

export const containsEpc = cells => cells.some(measureEpc);

/** A title can have a short code such as `AC202611`, but then no other row continues it. */
const startsItems = (row, rows) =>
  row.cells.some((cell, index) => {
    const length = measureEpc(cell);
    const continuesColumn = other => other !== row && measureEpc(other.cells[index]) === length;
    return length >= MIN_DISTINCTIVE_LENGTH || (length > 0 && rows.some(continuesColumn));
  });

const listTexts = cells => cells.map(getCellText).filter(Boolean);

/** Returns the fields that `cells` name. One optional name alone is as likely a value: "Warehouse". */
const listNamedFields = cells => {
  const mapping = guessMapping(listTexts(cells));
  const fields = Object.keys(mapping);
  return fields.length > 1 || mapping.epc || mapping.stockCode ? fields : [];
};

/** Rates `cells` as a header. A title has fewer cells than a header, and fewer known names. */
export const scoreHeaderCells = cells => {
  const fields = listNamedFields(cells);
  return (
    (fields.includes('epc') ? EPC_HEADER_SCORE : 0) +
    fields.length * KNOWN_HEADER_SCORE +
    listTexts(cells).length
  );
};

/** Tells whether a cell differs from one in another row only in its digits, as `A1` from `A20`. */
const hasSeriesValue = (cells, rows) =>
  cells.some((cell, index) => {
    const text = getCellText(cell);
    const maskDigits = value => value.replace(/\d+/g, '0');
    const isSibling = other => other !== text && maskDigits(other) === maskDigits(text);
    return /\d/.test(text) && rows.some(row => isSibling(getCellText(row.cells[index])));
  });

/** Returns the number of the most header-like row above the first EPC. */
export const findHeaderRowNumber = rows => {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const epcRow = topRows.find(row => startsItems(row, topRows));
  const minCellCount = listTexts((epcRow ?? topRows.at(-1))?.cells ?? []).length / 2;

  let best = { rowNumber: NO_HEADER_ROW, score: 0 };
  for (const { rowNumber, cells } of topRows) {
    if (rowNumber === epcRow?.rowNumber) break;
    const score = scoreHeaderCells(cells);
    if (score <= best.score || containsEpc(cells)) continue;
    const fields = listNamedFields(cells);
    const isCertain = fields.includes('epc') && fields.includes('stockCode');
    const isTitle = fields.length === 0 && listTexts(cells).length <= minCellCount;
    if (isCertain || !(isTitle || hasSeriesValue(cells, topRows))) best = { rowNumber, score };
  }
  return best.rowNumber;
};
