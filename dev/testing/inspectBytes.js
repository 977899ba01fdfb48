import { AppError } from '../../src/domain/AppError';
import {
  checkHasItems,
  findDefaultTable,
  getCellText,
  guessChoices,
  listHeaders,
  readSheets,
  validateTable,
} from '../../src/importer';

const summarizeIssue = ({ rowNumber, reason }) => ({ rowNumber, reason });

export const describeRefusal = error => {
  if (!(error instanceof AppError)) throw error;
  return { error: error.code, message: error.message };
};

/** Resolves to the `table`, `choices` and `result` of an import. `overrides` replace the guesses. */
export const validateBytes = async (bytes, overrides) => {
  const table = findDefaultTable(await readSheets(bytes));
  const headers = listHeaders(table);
  const unknownHeader = Object.values(overrides.mapping ?? {}).find(
    header => !headers.includes(header)
  );
  if (unknownHeader !== undefined) {
    throw new AppError('header_not_found', `"${unknownHeader}" is not in: ${headers.join(', ')}`);
  }

  const choices = guessChoices(table, overrides);
  const result = await validateTable(table, choices);
  checkHasItems(result);
  return { table, choices, result };
};

const importBytes = async (bytes, overrides) => {
  const { table, choices, result } = await validateBytes(bytes, overrides);
  return {
    ...(table.sheet.name && { sheetName: table.sheet.name }),
    mapping: choices.mapping,
    tagEncoding: choices.tagEncoding,
    amountUnits: result.amountUnits,
    items: result.items,
    invalidRows: result.invalidRows.map(summarizeIssue),
    duplicateRows: result.duplicateRows.map(row => row.rowNumber),
    warnings: result.warnings.map(summarizeIssue),
  };
};

/**
 * Imports `bytes` with the app's default choices. The result has the shape of an entry in the
 * importer's `fixtures/expected.json`; a refusal is `{ error, message }`.
 */
export const inspectBytes = (bytes, mapping, tagEncoding) =>
  importBytes(bytes, { mapping, tagEncoding }).catch(describeRefusal);

const describeSheet = ({ name, rows, error }) => ({
  name,
  rows: (error ? [] : rows).map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: Array.from(cells, getCellText),
  })),
  ...(error && describeRefusal(error)),
});

/** Resolves to the text of each cell that the importer reads from `bytes`, or to a refusal. */
export const inspectCells = bytes =>
  readSheets(bytes).then(sheets => ({ sheets: sheets.map(describeSheet) }), describeRefusal);
