import { normalizeEpc, validateEpc } from '../domain/epc';
import { cleanText } from './cellText';
import { guessMapping } from './guessMapping';

/** The header is one of this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** The `headerRowNumber` of a sheet whose first row already holds an item. */
export const NO_HEADER_ROW = 0;

// Shorter hexadecimal values also occur in title rows, as dates and telephone numbers.
const MIN_DISTINCTIVE_EPC_LENGTH = 20;
// The zero of a `0x` prefix is not a group.
const HEX_GROUP_PATTERN = /[0-9A-F]+(?!X)/g;

const EPC_HEADER_SCORE = 1000;
const KNOWN_HEADER_SCORE = 2;

// A date range, telephone numbers and an unsplit row also join into long hexadecimal text.
const hasEqualGroups = text => {
  const groups = text.toUpperCase().match(HEX_GROUP_PATTERN);
  return groups.every(group => group.length === groups[0].length && group.length % 2 === 0);
};

const isDistinctiveEpc = cell => {
  const epc = normalizeEpc(cleanText(cell));
  return (
    epc.length >= MIN_DISTINCTIVE_EPC_LENGTH && validateEpc(epc) === null && hasEqualGroups(cell)
  );
};

export const containsEpc = cells => cells.some(isDistinctiveEpc);

/** Rates `cells` as a header. A title has fewer cells than a header, and fewer known names. */
export const scoreHeaderCells = cells => {
  const headers = cells.map(cleanText).filter(Boolean);
  const mapping = guessMapping(headers);
  return (
    (mapping.epc ? EPC_HEADER_SCORE : 0) +
    Object.keys(mapping).length * KNOWN_HEADER_SCORE +
    headers.length
  );
};

/** Returns the number of the most header-like row above the first EPC. */
export const findHeaderRowNumber = rows => {
  let best = { rowNumber: NO_HEADER_ROW, score: 0 };
  for (const { rowNumber, cells } of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    if (containsEpc(cells)) break;
    const score = scoreHeaderCells(cells);
    if (score > best.score) best = { rowNumber, score };
  }
  return best.rowNumber;
};
