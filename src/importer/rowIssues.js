import { truncateText } from './cellText';

/**
 * @typedef {object} RowIssue
 * @property {number} rowNumber
 * @property {string} reason
 * @property {string} value The cell at fault, or the one that identifies the row.
 * @property {object} [item] Of a row that is left out: what its cells gave.
 * @property {boolean} [isItem] Of an invalid row: `false` for a total, title or repeated header.
 * @property {number} [firstRowNumber] Of a duplicate: the row that is kept.
 * @property {number} [expectedLength] Of a short EPC: the length that most EPCs have.
 */

export const createWarning = (reason, text) => ({ reason, value: truncateText(text) });

/** An error leaves the row out. */
export const createError = (reason, text) => ({ ...createWarning(reason, text), isError: true });

export const isTagIssue = ({ reason }) => /^(?:epc|barcode)_/.test(reason);

export const compareRowNumbers = (first, second) => first.rowNumber - second.rowNumber;

/**
 * Returns the kinds of issue that a `ValidationResult` has, each with its rows in order.
 *
 * @returns {{ kind: 'invalid' | 'duplicate' | 'warning', issues: RowIssue[] }[]}
 */
export const groupRowIssues = ({ invalidRows, duplicateRows, warnings, shortEpcRows }) =>
  [
    { kind: 'invalid', issues: invalidRows },
    { kind: 'duplicate', issues: duplicateRows },
    { kind: 'warning', issues: [...warnings, ...shortEpcRows].sort(compareRowNumbers) },
  ].filter(({ issues }) => issues.length > 0);

/** Returns the `reason` and the `remedy` of a `RowIssue` in the user's words. */
export const describeIssue = (issue, t) => {
  const key = issue.isItem === false ? 'not_item' : issue.reason;
  return {
    reason: t(`import:reasons.${key}`, { replace: issue }),
    remedy: t(`import:remedies.${key}`, { replace: issue }),
  };
};

/** Returns the left-out row that had the EPC of `item`, or else its stock code and a faulty EPC. */
export const findItemIssue = (skippedRows, { epc, stockCode }) =>
  skippedRows.find(({ item }) => item.epc === epc) ??
  skippedRows.find(issue => issue.item.stockCode === stockCode && isTagIssue(issue));
