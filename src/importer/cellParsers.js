import { FIELD_TYPE } from '../domain/fields';
import limits from '../domain/limits.json';
import { memoize } from '../domain/memoize';
import { cleanText, truncateText } from './cellText';
import { createQuantityParser } from './parseQuantity';
import { listSampleRows } from './table';

const DEFAULT_QTY = 1;
const FORMULA_GUARD_PATTERN = /^="([^"]*)"$/;

export const readCell = cell => {
  const text = cleanText(cell);
  return text[0] === '=' ? text.replace(FORMULA_GUARD_PATTERN, '$1').trim() : text;
};

const createTextParser = readText => (cell, warnings) => {
  const text = readText(cell);
  if (text.length <= limits.maxTextLength) return text || null;
  const value = truncateText(text);
  warnings.push({ reason: 'text_truncated', value });
  return value;
};

const createQuantityCellParser = ({ rows }, index) => {
  const sampleTexts = listSampleRows(rows).map(({ cells }) => readCell(cells[index]));
  const parseQuantity = createQuantityParser(sampleTexts);
  const readQuantity = memoize(cell => {
    const text = readCell(cell);
    return text ? parseQuantity(text) : DEFAULT_QTY;
  });
  return (cell, warnings) => {
    const qty = readQuantity(cell);
    if (qty === null) warnings.push({ reason: 'qty_invalid', value: truncateText(readCell(cell)) });
    return qty ?? DEFAULT_QTY;
  };
};

const FACTORIES_BY_TYPE = {
  [FIELD_TYPE.TEXT]: () => createTextParser(readCell),
  // The cache also makes the items share one string for each value.
  [FIELD_TYPE.LABEL]: () => createTextParser(memoize(readCell)),
  [FIELD_TYPE.QUANTITY]: createQuantityCellParser,
};

/** Returns `(cell, warnings) => value` for the column of `table` at `index`, which holds `field`. */
export const createCellParser = (field, table, index) =>
  FACTORIES_BY_TYPE[field.type](table, index);
