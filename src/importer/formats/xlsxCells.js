import { utils } from 'xlsx';

import { memoize } from '../../domain/memoize';
import { createNumberCell } from '../numberCells';
import { checkColumnCount } from '../sizeLimits';
import { createAttributeReader, decodeEntities } from './xmlScanner';

const CELL_PATTERN = new RegExp(
  [
    // Groups 1 to 3: the column, style and type, as nearly every writer spells and orders them.
    '<c\\b(?: r="([A-Z]+)\\d+")?(?: s="(\\d+)")?(?: t="(\\w+)")?',
    // Group 4: any other attributes.
    '([^<>]*)>\\s*',
    '(?:<f\\b[^<>]*>(?:[^<]*</f\\s*>)?\\s*)?',
    // Groups 5 and 6: the value and the inline string.
    '(?:<v\\b[^<>]*>\\s*([^<]*)(?:</[^<>]*>\\s*)?)?',
    '(?:<is\\s*>([^<]*(?:<(?!/is\\b)[^<]*)*))?',
  ].join(''),
  'g'
);
const TEXT_PATTERN = /<t(?:\s[^<>]*)?>([^<]*)<\/t/g;
const ESCAPE_PATTERN = /_x([\dA-F]{4})_/gi;

const [readReference, readStyle, readType, readRange] = ['r', 's', 't', 'ref'].map(
  createAttributeReader
);

/** XLSX writes the characters that XML forbids as `_x000D_`. */
const decodeString = xml => {
  const text = decodeEntities(xml);
  return text.includes('_x')
    ? text.replace(ESCAPE_PATTERN, (_, digits) => String.fromCharCode(parseInt(digits, 16)))
    : text;
};

/** Returns the text of a shared or inline string, with all of its formatted runs. */
export const readStringItem = itemXml => {
  const isPlain =
    itemXml.startsWith('<t>') && itemXml.indexOf('<', 1) === itemXml.length - '</t>'.length;
  if (isPlain) return decodeString(itemXml.slice('<t>'.length, -'</t>'.length));

  // Phonetic guides follow the runs, and have text elements of their own.
  const guideOffset = itemXml.indexOf('<rPh');
  const xml = guideOffset === -1 ? itemXml : itemXml.slice(0, guideOffset);
  let text = '';
  for (let match = TEXT_PATTERN.exec(xml); match; match = TEXT_PATTERN.exec(xml)) {
    text += match[1];
  }
  return decodeString(text);
};

// Without a JIT compiler, an index into `match` is several times faster than destructuring it.
const getStyleIndex = match => Number(match[2] || (match[4] && readStyle(match[4])) || 0);
const getType = match => match[3] || (match[4] && readType(match[4])) || 'n';

const readCell = (match, { strings, formats, date1904 }) => {
  if (match[6]) return readStringItem(match[6]);
  const value = match[5]?.trim();
  if (!value) return '';

  switch (getType(match)) {
    case 's':
      if (strings[+value] === undefined) throw new RangeError(`No shared string ${value} exists`);
      return strings[+value];
    case 'n':
      if (Number.isNaN(+value)) return decodeString(value);
      return createNumberCell(+value, formats[getStyleIndex(match)], date1904);
    case 'b':
      return ['1', 'true'].includes(value) ? 'TRUE' : 'FALSE';
    case 'd':
      return value.replace(/^(.+)T.*/, '$1');
    case 'e':
      return '';
    default:
      return decodeString(value);
  }
};

/**
 * Returns the `XmlScanner` handlers that add a worksheet to a `SheetBuilder`. A row or cell without
 * a reference follows the previous one.
 */
export const createWorksheetHandlers = (builder, lookups) => {
  const getColumnIndex = memoize(letters => utils.decode_col(letters.toUpperCase()));
  const { strings } = lookups;
  let rowNumber = 0;

  const addRow = (attributes, xml) => {
    const cells = [];
    let index = -1;
    CELL_PATTERN.lastIndex = 0;
    for (let match = CELL_PATTERN.exec(xml); match; match = CELL_PATTERN.exec(xml)) {
      const letters = match[1] || (match[4] && readReference(match[4])?.replace(/\d+/, ''));
      index = letters ? getColumnIndex(letters) : index + 1;
      // Most cells are shared strings, which need no further call.
      const cell = (match[3] === 's' && match[5] && strings[+match[5]]) || readCell(match, lookups);
      if (cell) cells[index] = cell;
    }
    // Before anything walks over the holes of the array.
    checkColumnCount(cells.length);
    rowNumber = +readReference(attributes) || rowNumber + 1;
    builder.appendRow(rowNumber, cells);
  };

  return {
    row: addRow,
    mergeCell: attributes => builder.mergeCells(utils.decode_range(readRange(attributes))),
  };
};
