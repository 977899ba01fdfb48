import limits from '../domain/limits.json';
import { formatNumberCell } from './numberCells';

/** @typedef {string | import('./numberCells').NumberCell} Cell Raw text, or a number. */

/* eslint-disable no-control-regex -- These patterns exist to remove control characters. */
const IRREGULAR_PATTERN = /[\0-\t\v-\x1F\x7F-\x9F\u200B-\u200F\u2060\uD800-\uDFFF]/;
const CONTROL_PATTERN = /[\0-\t\v-\x1F\x7F-\x9F]+/g;
/* eslint-enable no-control-regex */
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const FORMULA_GUARD_PATTERN = /^="([^"]*)"$/;
const VISIBLE_SPAN_PATTERN = /[^\s\u200B-\u200F\u2060](?:[^]*[^\s\u200B-\u200F\u2060])?/;

/**
 * Returns `rawText` trimmed, with no lone surrogate and no control character but line feed.
 * Zero-width spaces inside the text stay, because Myanmar text uses them between words.
 */
export const cleanText = rawText => {
  if (!rawText) return '';
  if (!IRREGULAR_PATTERN.test(rawText)) return rawText.trim();

  const text = rawText
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_PATTERN, ' ')
    .replace(SURROGATE_PATTERN, match => (match.length === 2 ? match : '\uFFFD'));
  return text.match(VISIBLE_SPAN_PATTERN)?.[0] ?? '';
};

/** @param {Cell} [cell] */
export const getCellText = cell =>
  cleanText(typeof cell === 'object' ? formatNumberCell(cell) : cell);

/** Returns the value of a cell as text, without the `="…"` that stops a spreadsheet retyping it. */
export const readCell = cell => {
  const text = getCellText(cell);
  return text[0] === '=' ? text.replace(FORMULA_GUARD_PATTERN, '$1').trim() : text;
};

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
export const truncateText = (text, maxLength = limits.maxTextLength) =>
  text.length <= maxLength
    ? text
    : text
        .slice(0, maxLength)
        .replace(/[\uD800-\uDBFF]$/, '')
        .trimEnd();

/** Returns `text`, with " (2)", " (3)" and so on added for as long as `isTaken` accepts it. */
export const makeTextUnique = (text, isTaken, maxLength = limits.maxTextLength) => {
  let candidate = truncateText(text, maxLength);
  for (let copyNumber = 2; isTaken(candidate); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateText(text, maxLength - suffix.length) + suffix;
  }
  return candidate;
};
