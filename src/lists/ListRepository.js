import { Mutex } from 'async-mutex';

import { buildDeletionDraft, buildImportDraft, buildUpdateDraft } from '../activity';
import { catchDamage } from '../database';
import { createFilterPredicate } from '../domain/filter';
import { AMOUNT_FIELD_NAMES } from '../domain/fields';
import limits from '../domain/limits.json';
import { RECORD_TYPE } from '../domain/records';
import {
  checkHasItems,
  cleanListName,
  diffItems,
  findSavedTable,
  getImportOptions,
  getSavedChoices,
  makeListNameUnique,
  truncateText,
  validateTable,
} from '../importer';
import { StepRunner, forEachInBatches } from '../tasks';

/**
 * @typedef {object} ListVersion Validated items that are not saved yet, and where they came from.
 * @property {import('./SourceReader').Source} source
 * @property {import('../importer/table').Table} table
 * @property {import('../importer/importChoices').ImportChoices} choices
 * @property {import('../importer/validateTable').ValidationResult} result
 * @property {import('../importer/diffItems').ItemDiff} [diff] Against the list that it updates.
 * @property {?string} [equalSnapshotId] The list's snapshot, if it has the same items.
 */

/**
 * @typedef {object} ListUpdate What replacing a list with `version` would change.
 * @property {ListVersion} version
 * @property {import('../importer/diffItems').ItemDiff} diff
 * @property {boolean} hasChanges
 */

// A list record is small state, so it keeps only so much of the rows that were left out.
const summarizeSkippedRow = ({ rowNumber, reason, value, item, firstRowNumber = null }) => ({
  rowNumber,
  reason,
  value: truncateText(value, limits.maxEpcLength),
  stockCode: item.stockCode && truncateText(item.stockCode, limits.maxEpcLength),
  firstRowNumber,
});

const getListFields = ({ source, table, choices, result }) => ({
  sourceType: source.sourceType,
  sourceRef: source.sourceRef,
  mapping: choices.mapping,
  importOptions: getImportOptions(table, choices),
  amountUnits: result.amountUnits,
  skippedRowCount: result.skippedRows.length,
  skippedRows: result.skippedRows.slice(0, limits.maxSkippedRowCount).map(summarizeSkippedRow),
  lastRefreshedAt: source.readAt,
});

/** Reads and changes stock lists. */
export class ListRepository {
  #clock;
  #database;
  #draftServices;
  #filterChecks = new Map();
  #filterCheckMutex = new Mutex();

  constructor({ clock, database, resultRepository, syncEngine }) {
    this.#clock = clock;
    this.#database = database;
    this.#draftServices = { clock, database, resultRepository, syncEngine };
  }

  loadItems(snapshotId, options) {
    return this.#database.readItems(snapshotId, options);
  }

  /** Tells whether `filter` selects an item. A snapshot never changes, so the answer is cached. */
  hasItems(snapshotId, filter) {
    const key = JSON.stringify([snapshotId, filter]);
    // Concurrent calls would each decode their own copy of the items.
    return this.#filterCheckMutex.runExclusive(async () => {
      if (!this.#filterChecks.has(key)) {
        const isInFilter = createFilterPredicate(filter);
        let hasMatch = false;
        await forEachInBatches(await this.loadItems(snapshotId), item => {
          hasMatch ||= isInFilter(item);
        });
        this.#filterChecks.set(key, hasMatch);
      }
      return this.#filterChecks.get(key);
    });
  }

  /** Saves a `ListVersion` as a new list, and resolves to it. A taken `name` gains " (2)". */
  async createList(name, version, options) {
    checkHasItems(version.result);
    const takenNames = this.#database.getRecords(RECORD_TYPE.STOCK_LIST).map(list => list.name);
    const fields = {
      ...getListFields(version),
      name: makeListNameUnique(name, takenNames),
      createdAt: this.#clock.getTime(),
    };
    const { items } = version.result;
    const activityDrafts = [await buildImportDraft(this.#draftServices, fields, items.length)];
    const list = await this.#database.createStockList(fields, items, {
      ...options,
      activityDrafts,
    });
    await this.#saveFileReference(list.id, version.source);
    return list;
  }

  /** Resolves to a `ListUpdate`, and writes nothing. */
  async planUpdate(list, version, options) {
    const { choices, result } = version;
    checkHasItems(result);
    const steps = new StepRunner(2, options);
    // A refresh is the remedy for damaged items that the server does not have.
    const currentItems = await steps.runNext(step =>
      catchDamage(this.loadItems(list.snapshotId, step), () => [])
    );
    const diff = await steps.runNext(step => diffItems(currentItems, result.items, choices, step));
    const hasItemChanges =
      diff.added.length + diff.removed.length + diff.changed.length > 0 ||
      choices.tagEncoding !== list.importOptions.tagEncoding;
    const hasChanges =
      hasItemChanges ||
      result.skippedRows.length !== list.skippedRowCount ||
      AMOUNT_FIELD_NAMES.some(name => result.amountUnits[name] !== list.amountUnits[name]) ||
      version.source.sourceRef !== list.sourceRef;
    const equalSnapshotId = hasItemChanges ? null : list.snapshotId;
    return { version: { ...version, diff, equalSnapshotId }, diff, hasChanges };
  }

  /**
   * Applies the saved choices of `list` to `source`, and leaves the items as they are. Resolves to
   * `{ update }`, or to `{ layoutChange }` when they no longer suffice. An update without
   * changes needs no confirmation, so it is recorded here as the list's latest refresh.
   */
  async planRefresh(list, source, options) {
    const { table, layoutChange } = findSavedTable(source.sheets, list);
    if (layoutChange) return { layoutChange };

    const choices = getSavedChoices(list);
    const steps = new StepRunner(2, options);
    const result = await steps.runNext(step => validateTable(table, choices, step));
    if (result.ambiguousNumber && !choices.decimalMark) {
      return { layoutChange: { kind: 'number', numberText: result.ambiguousNumber.text } };
    }

    const version = { source, table, choices, result };
    const update = await steps.runNext(step => this.planUpdate(list, version, step));
    if (!update.hasChanges) await this.updateList(list.id, update.version);
    return { update };
  }

  /** Equal items keep their snapshot, so that they never replace another phone's newer items. */
  async updateList(listId, version, options) {
    const { diff, equalSnapshotId, result } = version;
    const fields = getListFields(version);
    const list = this.#database.getRecord(RECORD_TYPE.STOCK_LIST, listId);
    const change = { diff, importOptions: fields.importOptions };
    // The database reports a list that has been deleted.
    const activityDrafts = list && [
      await buildUpdateDraft(this.#draftServices, list, change, options),
    ];
    const writeOptions = { ...options, activityDrafts };
    await (equalSnapshotId
      ? this.#database.confirmStockListItems(listId, equalSnapshotId, fields, writeOptions)
      : this.#database.replaceStockListItems(listId, fields, result.items, writeOptions));
    await this.#saveFileReference(listId, version.source);
  }

  renameList(listId, name) {
    return this.#database.renameStockList(listId, cleanListName(name), this.#clock.getTime());
  }

  async deleteList(listId) {
    const list = this.#database.getRecord(RECORD_TYPE.STOCK_LIST, listId);
    if (!list) return;
    const activityDrafts = [await buildDeletionDraft(this.#draftServices, list)];
    await this.#database.deleteStockList(listId, { activityDrafts });
  }

  // The list is already saved, so a failure only means that Refresh asks for the file.
  #saveFileReference(listId, { fileReference }) {
    return this.#database.saveFileReference(listId, fileReference).catch(() => {});
  }
}
