import { ACTIVITY_TYPE } from '../domain/activity';
import { getRowCount } from '../domain/products';
import { sumBy } from '../domain/sumBy';
import { createItemCounter } from '../domain/tagEncoding';
import { getNotedCount } from '../domain/tagNotes';
import { forEachInBatches } from '../tasks';
import { describeRows } from './draftItems';
import { loadMissedRows } from './missedRows';

/** @typedef {import('../domain/activity').ActivityDraft} ActivityDraft */

const NO_CHANGE = { addedCount: 0, removedCount: 0, changedCount: 0 };
const NO_MISSED_ROWS = { rows: [], isCompared: true };

/** `getCount(row)` gives how much of a missed row has left the list. */
const buildListDraft = async (fields, list, listChange, { rows, isCompared }, options) => {
  const { getCount = getRowCount, signal } = options ?? {};
  return {
    ...fields,
    ...(await describeRows(rows, { getCount, signal })),
    tagEncoding: list.importOptions.tagEncoding,
    amountUnits: list.amountUnits,
    listChange: { ...NO_CHANGE, ...listChange, isCompared },
    unexplainedCount: sumBy(rows, row => Math.max(0, getCount(row) - getNotedCount(row))),
  };
};

/** Resolves to the tags, or the units of a product, that `diff` takes away, by `getKey(item)`. */
const countLostUnits = async (diff, previousOptions, importOptions, getKey, options) => {
  const countsByKey = new Map();
  const addCount = (item, count) =>
    countsByKey.set(getKey(item), (countsByKey.get(getKey(item)) ?? 0) + count);
  const countPrevious = createItemCounter(previousOptions);
  const countCurrent = createItemCounter(importOptions);

  await forEachInBatches(diff.removed, item => addCount(item, countPrevious(item)), options);
  await forEachInBatches(diff.added, item => addCount(item, -countCurrent(item)), options);
  await forEachInBatches(
    diff.changed,
    ({ item, previousItem }) => addCount(item, countPrevious(previousItem) - countCurrent(item)),
    options
  );
  return countsByKey;
};

/** @returns {Promise<ActivityDraft>} */
export const buildImportDraft = ({ clock }, listFields, rowCount) =>
  buildListDraft(
    { type: ACTIVITY_TYPE.LIST_IMPORTED, deviceTime: clock.getTime() },
    listFields,
    { rowCount },
    NO_MISSED_ROWS
  );

/**
 * Describes how `list` changes, with the removed items that the latest check had missed.
 *
 * @param {{ diff: import('../importer/diffItems').ItemDiff, importOptions: object }} change
 * @returns {Promise<ActivityDraft>}
 */
export const buildUpdateDraft = async (services, list, change, { signal } = {}) => {
  const { diff, importOptions } = change;
  // Another layout gives every item another EPC.
  const isCorrected = importOptions.tagEncoding !== list.importOptions.tagEncoding;
  const getKey = isCorrected ? item => item.stockCode : item => item.epc;
  const lostCounts = await countLostUnits(diff, list.importOptions, importOptions, getKey, {
    signal,
  });
  const hasLoss = [...lostCounts.values()].some(count => count > 0);
  const missed = hasLoss ? await loadMissedRows(services, list, { signal }) : NO_MISSED_ROWS;

  const countsByRow = new Map();
  const assignLoss = row => {
    const lostCount = lostCounts.get(getKey(row)) ?? 0;
    if (lostCount <= 0) return;
    countsByRow.set(row, Math.min(lostCount, getRowCount(row)));
    lostCounts.set(getKey(row), lostCount - countsByRow.get(row));
  };
  await forEachInBatches(missed.rows, assignLoss, { signal });

  const type = isCorrected ? ACTIVITY_TYPE.LIST_CORRECTED : ACTIVITY_TYPE.LIST_REFRESHED;
  const listChange = {
    rowCount: list.rowCount + diff.added.length - diff.removed.length,
    addedCount: diff.added.length,
    removedCount: diff.removed.length,
    changedCount: diff.changed.length,
  };
  return buildListDraft(
    { type, deviceTime: services.clock.getTime() },
    list,
    listChange,
    { ...missed, rows: [...countsByRow.keys()] },
    { getCount: row => countsByRow.get(row), signal }
  );
};

/** @returns {Promise<ActivityDraft>} */
export const buildDeletionDraft = async (services, list) =>
  buildListDraft(
    { type: ACTIVITY_TYPE.LIST_DELETED, deviceTime: services.clock.getTime() },
    list,
    { rowCount: list.rowCount },
    await loadMissedRows(services, list)
  );
