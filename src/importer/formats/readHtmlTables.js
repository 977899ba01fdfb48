import { Parser } from 'htmlparser2';

import { AppError } from '../../domain/AppError';
import { createYieldFunction } from '../../tasks';
import { SizeBudget } from '../sizeLimits';
import { createTableBuilder } from './htmlTable';

const CHUNK_LENGTH = 32 * 1024;
const CELL_TAGS = ['td', 'th'];
const LINE_BREAK_TAGS = ['br', 'p', 'div', 'li'];
// LibreOffice writes the note of a cell as a hidden `comment` element.
const UNRENDERED_TAGS = ['script', 'style', 'comment'];

// Report writers use such a table to lay out the text of one cell.
const isOneDimensional = rows => rows.length <= 1 || rows.every(row => row.cells.length === 1);

/** Returns the handlers of parser events, which add each table to `tables` in document order. */
const createTableCollector = () => {
  const budget = new SizeBudget();
  const tables = [];
  const openTables = [];
  let isRendered = true;

  const openTable = () => {
    const table = createTableBuilder(budget);
    tables.push(table);
    openTables.push(table);
  };

  const closeTable = () => {
    const table = openTables.pop();
    table.closeRow();
    if (openTables.length === 0 || !isOneDimensional(table.rows)) return;
    openTables.at(-1).appendText(table.rows.map(row => `\n${row.cells.join(' ')}\n`).join(''));
    tables.splice(tables.lastIndexOf(table), 1);
  };

  const handlers = {
    onopentag: (name, attributes) => {
      const table = openTables.at(-1);
      if (CELL_TAGS.includes(name)) table?.openCell(attributes);
      else if (name === 'tr') table?.openRow();
      else if (name === 'table') openTable();
      else if (LINE_BREAK_TAGS.includes(name)) table?.appendText('\n');
      else if (UNRENDERED_TAGS.includes(name)) isRendered = false;
    },
    ontext: text => {
      if (isRendered) openTables.at(-1)?.appendText(text.replace(/[\t\r\n]/g, ' '));
    },
    onclosetag: name => {
      const table = openTables.at(-1);
      if (CELL_TAGS.includes(name)) table?.closeCell();
      else if (name === 'tr') table?.closeRow();
      else if (name === 'table') closeTable();
      else if (LINE_BREAK_TAGS.includes(name)) table?.appendText('\n');
      else if (UNRENDERED_TAGS.includes(name)) isRendered = true;
    },
  };
  return { tables, openTables, handlers };
};

/**
 * Returns one sheet for each table of an HTML page. SheetJS matches tags with regular expressions,
 * which joins words, and shifts the cells after a nested table or an omitted closing tag.
 *
 * @returns {Promise<import('./SheetBuilder').Sheet[]>}
 */
export const readHtmlTables = async (html, options) => {
  const yieldIfDue = createYieldFunction(options);
  const { tables, openTables, handlers } = createTableCollector();
  const parser = new Parser(handlers);
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    await yieldIfDue(offset / html.length);
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
  }

  if (tables.length === 0) throw new AppError('file_unsupported', 'The markup has no table');
  if (openTables.length > 0) throw new AppError('file_corrupt', 'A table element is not closed');
  const filledTables = tables.filter(({ rows }) => rows.length > 0);
  return filledTables.map(({ rows }, index) => ({
    name: filledTables.length === 1 ? null : `Sheet${index + 1}`,
    rows,
  }));
};
