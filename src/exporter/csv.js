import Papa from 'papaparse';

const LINE_BREAK = '\r\n';

// Some spreadsheets trim a cell first, and some accept the full-width forms of these operators.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

// LibreOffice also splits at an unquoted semicolon, and the text after it can be a formula.
const hasSemicolon = value => typeof value === 'string' && value.includes(';');

const WRITE_OPTIONS = {
  newline: LINE_BREAK,
  quotes: hasSemicolon,
};

/** Returns one terminated line per row. A string that matches `formulaPattern` gains an apostrophe. */
export const serializeCsvLines = (rows, formulaPattern = FORMULA_PATTERN) =>
  Papa.unparse(rows, { ...WRITE_OPTIONS, escapeFormulae: formulaPattern }) + LINE_BREAK;

/**
 * Returns a whole CSV file. Without the byte-order mark, Excel does not decode it as UTF-8.
 *
 * @param {(string | number | null)[][]} rows The header row, then the data rows.
 */
export const serializeCsv = rows => Papa.BYTE_ORDER_MARK + serializeCsvLines(rows);
