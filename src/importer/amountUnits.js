import limits from '../domain/limits.json';
import { memoize } from '../domain/memoize';
import { normalizeText } from '../domain/text';
import { forEachInBatches } from '../tasks';
import { formatNumberCell } from './numberCells';
import { parseNumber } from './parseNumber';

// Each entry has the spellings of one unit.
const CURRENCIES = [
  'ks kyat kyats mmk ကျပ်',
  '$ us$ usd dollar dollars ဒေါ်လာ',
  '€ eur euro euros',
  '£ gbp',
  '¥ cny rmb yuan ယွမ်',
  '฿ thb baht ဘတ်',
  '₹ inr rs',
  's$ sgd',
  'rm myr',
  ...['aed', 'aud', 'cad', 'chf', 'hkd', 'idr', 'jpy', 'php', 'vnd'],
];
const WEIGHT_UNITS = [
  'g gm gms gr gram grams ဂရမ်',
  'kg kgs ကီလို ကီလိုဂရမ်',
  'ct cts carat carats ကာရက်',
  'lb lbs',
  'tical ticals ကျပ်သား',
  'viss ပိဿာ',
  ...['mg', 'oz', 'ozt', 'dwt', 'tola'],
];
// In a cell, these multiply that cell alone, so they never apply to the cells without them.
const MULTIPLIERS = ['lakh', 'lakhs', 'million', 'သောင်း', 'သိန်း', 'သန်း'];

// As in `Price (lakh Ks)`.
const MAX_HEADER_UNIT_WORD_COUNT = 2;

const KEYS_BY_SPELLING = new Map(
  [...CURRENCIES, ...WEIGHT_UNITS].flatMap(entry => entry.split(' ').map(word => [word, entry]))
);

/** The words that can give the unit in the header of each amount field. */
export const HEADER_UNITS = {
  value: [...CURRENCIES.flatMap(entry => entry.split(' ')), ...MULTIPLIERS],
  weight: [...WEIGHT_UNITS.flatMap(entry => entry.split(' ')), 'ကျပ်'],
};

const listWords = unit => normalizeText(unit).split(' ');

const isKnownUnit = unit => listWords(unit).every(word => KEYS_BY_SPELLING.has(word));

const getUnitKey = unit =>
  [...new Set(listWords(unit).map(word => KEYS_BY_SPELLING.get(word) ?? word))].sort().join();

// The first word is the field's name, or part of it, as in `G. Wt`.
const findHeaderUnit = (fieldName, header) =>
  header
    .normalize('NFKC')
    .split(/[\s()[\],./_]+/)
    .filter((word, index) => index > 0 && HEADER_UNITS[fieldName].includes(normalizeText(word)))
    .slice(0, MAX_HEADER_UNIT_WORD_COUNT)
    .join(' ');

const findFormatUnit = memoize(format => {
  const unit = parseNumber(formatNumberCell({ value: 1, format }))?.unit ?? '';
  return isKnownUnit(unit) ? unit : '';
});

/**
 * Finds the unit of an amount column: the one that most cells give, where a cell without one gives
 * that of the header. `hasUnit(cell)` tells whether a cell's number is in it.
 *
 * @param {import('./cellParsers').MappedColumn} column
 * @returns {Promise<{ unit: ?string, hasUnit: (cell: import('./cellText').Cell) => boolean }>}
 */
export const findColumnUnit = async ({ field, header, numbers: { numbersByCell } }, options) => {
  const headerUnit = findHeaderUnit(field.name, header);
  const getKey = memoize(getUnitKey);
  const getCellUnit = cell =>
    (typeof cell === 'object' ? findFormatUnit(cell.format) : numbersByCell.get(cell).unit) ||
    headerUnit;

  const countsByKey = new Map([[getKey(headerUnit), { unit: headerUnit, count: 0 }]]);
  const countCell = cell => {
    if (!numbersByCell.get(cell)) return;
    const unit = getCellUnit(cell);
    const key = getKey(unit);
    if (!countsByKey.has(key)) countsByKey.set(key, { unit, count: 0 });
    countsByKey.get(key).count += 1;
  };
  await forEachInBatches([...numbersByCell.keys()], countCell, options);

  const [mostCommon, ...others] = [...countsByKey.values()]
    .filter(({ unit }) => unit.length <= limits.maxUnitLength)
    .sort((first, second) => second.count - first.count);
  // A known unit in a few cells also holds for the bare numbers. Another word can be a remark.
  const unit = mostCommon.unit || (others.find(other => isKnownUnit(other.unit))?.unit ?? '');
  const acceptedKeys = isKnownUnit(unit) ? [getKey(unit), ''] : [getKey(unit)];
  return { unit: unit || null, hasUnit: cell => acceptedKeys.includes(getKey(getCellUnit(cell))) };
};
