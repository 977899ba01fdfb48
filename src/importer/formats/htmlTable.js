import { SheetBuilder } from './SheetBuilder';

// The limit of the HTML standard.
const MAX_COLUMN_SPAN = 1000;

const parseSpan = attribute => Math.max(parseInt(attribute, 10) || 1, 1);

/** Returns a builder of one table's rows. HTML can omit any `tr` tag and any closing tag. */
export const createTableBuilder = budget => {
  const sheet = new SheetBuilder(budget);
  /** @type {{ index: number, text: string, lastRowNumber: number }[]} */
  let spanningCells = [];
  let rowNumber = 0;
  let row = null;
  let cell = null;

  const closeCell = () => {
    if (!cell) return;
    while (row.cells[row.nextIndex] !== undefined) row.nextIndex += 1;
    const lastRowNumber = rowNumber + cell.rowSpan - 1;
    for (let offset = 0; offset < cell.columnSpan; offset += 1) {
      const index = row.nextIndex + offset;
      const text = offset === 0 ? cell.text.replace(/ +/g, ' ').replace(/ ?\n\s*/g, '\n') : '';
      row.cells[index] = text;
      if (cell.rowSpan > 1) spanningCells.push({ index, text, lastRowNumber });
    }
    row.nextIndex += cell.columnSpan;
    budget.addCells(cell.columnSpan - 1);
    cell = null;
  };

  const closeRow = () => {
    closeCell();
    if (row?.nextIndex > 0) sheet.appendRow(rowNumber, row.cells);
    row = null;
  };

  const openRow = () => {
    closeRow();
    rowNumber += 1;
    row = { cells: [], nextIndex: 0 };
    spanningCells = spanningCells.filter(({ lastRowNumber }) => lastRowNumber >= rowNumber);
    for (const { index, text } of spanningCells) row.cells[index] = text;
  };

  const openCell = ({ colspan, rowspan }) => {
    closeCell();
    if (!row) openRow();
    const columnSpan = Math.min(parseSpan(colspan), MAX_COLUMN_SPAN);
    cell = { text: '', columnSpan, rowSpan: parseSpan(rowspan) };
  };

  const appendText = text => {
    if (cell) cell.text += text;
  };

  return { rows: sheet.rows, openRow, closeRow, openCell, closeCell, appendText };
};
