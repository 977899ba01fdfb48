import { cleanText, getCellText, truncateText } from '../cellText';
import { HEADER_SEARCH_ROW_COUNT } from '../headerRow';
import { checkColumnCount, checkRowCount, TOO_LARGE_CODE } from '../sizeLimits';

/**
 * @typedef {object} Row
 * @property {number} rowNumber As a spreadsheet program shows it, from 1.
 * @property {import('../cellText').Cell[]} cells By column index. The array can be short or sparse.
 */

/**
 * @typedef {object} Sheet
 * @property {?string} name `null` in formats that have no sheet names.
 * @property {Row[]} rows Without empty rows.
 * @property {string} [delimiter] Of delimited text, where an unquoted one can shift cells.
 * @property {Error} [error] The limit that the sheet is over. It then has only its top rows.
 */

const findFirstIndexAfter = (rows, rowNumber) => {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (rows[middle].rowNumber > rowNumber) high = middle;
    else low = middle + 1;
  }
  return low;
};

/** Collects the rows of one sheet, and enforces the limits as they arrive. */
export class SheetBuilder {
  rows = [];
  #budget;

  /** @param {import('../sizeLimits').SizeBudget} budget */
  constructor(budget) {
    this.#budget = budget;
  }

  /** Ignores an empty row. */
  appendRow(rowNumber, cells) {
    const columnCount = cells.findLastIndex(getCellText) + 1;
    if (columnCount === 0) return;

    checkColumnCount(columnCount);
    checkRowCount(this.rows.length + 1);
    this.#budget.addCells(cells.length);
    this.rows.push({ rowNumber, cells });
  }

  /** Copies the first cell of a SheetJS range to the other rows that the range covers. */
  mergeCells({ s: start, e: end }) {
    const { rows } = this;
    const firstIndex = findFirstIndexAfter(rows, start.r);
    const cell = rows[firstIndex]?.rowNumber === start.r + 1 && rows[firstIndex].cells[start.c];
    if (!cell) return;
    for (const { cells } of rows.slice(firstIndex + 1, findFirstIndexAfter(rows, end.r + 1))) {
      this.#budget.addCells(Math.max(start.c + 1 - cells.length, 1));
      cells[start.c] = cell;
    }
  }

  /** Resolves to the `Sheet` that `addRows` fills. A limit that it passes refuses no other sheet. */
  async buildSheet(name, addRows) {
    const sheet = { name: truncateText(cleanText(name)) || null, rows: this.rows };
    const initialCellCount = this.#budget.cellCount;
    try {
      await addRows();
      return sheet;
    } catch (error) {
      if (error.code !== TOO_LARGE_CODE) throw error;
      this.#budget.cellCount = initialCellCount;
      return { ...sheet, rows: this.rows.slice(0, HEADER_SEARCH_ROW_COUNT), error };
    }
  }
}
