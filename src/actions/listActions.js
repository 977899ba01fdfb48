import { RECORD_TYPE } from '../domain/records';
import {
  checkHasItems,
  cleanListName,
  diffItems,
  findSavedTable,
  getImportOptions,
  makeListNameUnique,
  validateTable,
} from '../importer';
import { scaleProgress } from '../tasks';

/**
 * @typedef {object} ListVersion Validated items that are not saved yet, and where they came from.
 * @property {import('./importActions').Source} source
 * @property {import('../importer/table').Table} table
 * @property {Object<string, string>} mapping
 * @property {boolean} skipZeroQty
 * @property {import('../importer/validateTable').ValidationResult} result
 */

/**
 * @typedef {object} ListUpdate What replacing a list with `version` would change.
 * @property {ListVersion} version
 * @property {import('../importer/diffItems').ItemDiff} diff
 * @property {boolean} hasChanges
 */

const getListFields = ({ source, table, mapping, skipZeroQty, result }) => ({
  sourceType: source.sourceType,
  sourceRef: source.sourceRef,
  mapping,
  importOptions: getImportOptions(table, skipZeroQty),
  skippedRowCount: result.skippedRowCount,
  lastRefreshedAt: source.readAt,
});

// The list is already saved, so a failure only means that Refresh asks for the file.
const saveFileReference = (database, listId, { fileReference }) =>
  database.saveFileReference(listId, fileReference).catch(() => {});

/** Saves a `ListVersion` as a new list, and resolves to it. A taken `name` gains " (2)". */
export const createStockList =
  (name, version, task) =>
  async (dispatch, getState, { clock, database }) => {
    checkHasItems(version.result);
    const takenNames = database.getRecords(RECORD_TYPE.STOCK_LIST).map(list => list.name);
    const fields = {
      ...getListFields(version),
      name: makeListNameUnique(name, takenNames),
      createdAt: clock.getTime(),
    };
    const list = await database.createStockList(fields, version.result.items, task);
    await saveFileReference(database, list.id, version.source);
    return list;
  };

/** Resolves to a `ListUpdate`, and writes nothing. */
export const planListUpdate =
  (list, version, task) =>
  async (dispatch, getState, { database }) => {
    const { result } = version;
    checkHasItems(result);
    const currentItems = await database.readItems(list.snapshotId, scaleProgress(task, 0, 0.5));
    const diff = await diffItems(currentItems, result.items, scaleProgress(task, 0.5, 1));
    const hasChanges =
      diff.added.length + diff.removed.length + diff.changed.length > 0 ||
      result.skippedRowCount !== list.skippedRowCount ||
      version.source.sourceRef !== list.sourceRef;
    return { version, diff, hasChanges };
  };

/**
 * Applies the saved mapping of `list` to `source`, and leaves the items as they are. Resolves to
 * `{ update }`, or to `{ layoutChange }` when the mapping no longer applies. An update without
 * changes needs no confirmation, so it is recorded here as the list's latest refresh.
 */
export const planRefresh =
  (list, source, task) =>
  async (dispatch, getState, { database }) => {
    const { table, layoutChange } = findSavedTable(source.sheets, list);
    if (layoutChange) return { layoutChange };

    const options = { mapping: list.mapping, skipZeroQty: list.importOptions.skipZeroQty };
    const result = await validateTable(table, options, scaleProgress(task, 0, 0.6));
    const version = { source, table, ...options, result };
    const update = await dispatch(planListUpdate(list, version, scaleProgress(task, 0.6, 1)));
    if (!update.hasChanges) {
      await database.confirmStockListItems(list.id, list.snapshotId, getListFields(version));
      await saveFileReference(database, list.id, source);
    }
    return { update };
  };

export const updateStockList =
  (listId, version, task) =>
  async (dispatch, getState, { database }) => {
    await database.replaceStockListItems(
      listId,
      getListFields(version),
      version.result.items,
      task
    );
    await saveFileReference(database, listId, version.source);
  };

export const renameStockList =
  (listId, name) =>
  (dispatch, getState, { database }) =>
    database.renameStockList(listId, cleanListName(name));

export const deleteStockList =
  listId =>
  (dispatch, getState, { database }) =>
    database.deleteStockList(listId);
