import { countCategories } from '../../src/domain/classification';
import { BARCODE_PATTERN } from '../../src/domain/gtin';
import { addInventoryRead } from '../../src/domain/tagReads';
import {
  buildCountFile,
  guessCountColumns,
  indexCheck,
  planCounts,
} from '../../src/exporter/counts';
import { findDefaultTable, readSheets } from '../../src/importer';
import { createI18n } from '../../src/localization';
import { buildResults } from '../../src/scanning/buildResults';
import { TagIndex } from '../../src/scanning/TagIndex';
import { buildScanSession, buildStockList, TEST_TIME } from './builders';
import { BARCODE_LIST_FIELDS } from './products';

const { t } = createI18n('en');

/**
 * Resolves to the `CheckIndex` of a check of `items` that read `epcs`.
 *
 * @param {object} check
 * @param {Object<string, object>} [check.resultFields] Overrides of results, by EPC.
 * @param {?object} [check.listFields] `null` for a list that has been deleted.
 * @param {object[]} [check.currentItems] The items of a list that has been refreshed.
 */
export const buildCheck = async ({
  items,
  epcs,
  sessionFields,
  sessions = [],
  resultFields = {},
  listFields = {},
  currentItems = items,
}) => {
  const isBarcodeList = BARCODE_PATTERN.test(items[0].epc);
  const list = buildStockList({ ...(isBarcodeList && BARCODE_LIST_FIELDS), ...listFields });
  const draft = buildScanSession({ tagEncoding: list.importOptions.tagEncoding, ...sessionFields });
  const tagIndex = await TagIndex.create(draft, items);
  epcs.forEach(epc => tagIndex.setRead(addInventoryRead(undefined, { epc, rssi: -50 }, TEST_TIME)));
  const rows = await buildResults(tagIndex, new Map());
  const results = rows.map(row => ({ ...row, ...resultFields[row.epc] }));
  const session = { ...draft, counts: countCategories(results) };
  return indexCheck({ session, sessions, results, list: listFields && list, items: currentItems });
};

/** Fills a file, given as text or bytes, through the guessed columns unless `columns` replace them. */
export const fillFile = async (
  check,
  content,
  { columns: chosenColumns, fileName = 'till.csv' } = {}
) => {
  const bytes = new Uint8Array(Buffer.from(content));
  const table = findDefaultTable(await readSheets(bytes));
  const columns = { ...guessCountColumns(table, check), ...chosenColumns };
  const plan = await planCounts(table, columns, check);
  const request = { source: { bytes, fileName }, table, columns, changes: plan.changes };
  const file = await buildCountFile({ ...request, session: check.session, t });
  const reasons = Object.fromEntries(
    plan.unchangedGroups.map(group => [group.reason, group.rowCount])
  );
  return { ...file, plan, columns, reasons, text: Buffer.from(file.content).toString() };
};

/** Fills the CSV that has `lines`, and resolves to its lines below the header, and the reasons. */
export const fillLines = async (checkOptions, lines, options) => {
  const { text, reasons } = await fillFile(
    await buildCheck(checkOptions),
    lines.join('\n'),
    options
  );
  return { lines: text.split('\n').slice(1), reasons };
};
