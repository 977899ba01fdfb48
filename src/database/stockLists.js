import { v4 as createUuid } from 'uuid';

import { calculateProductTotals } from '../domain/products';
import { RECORD_TYPE } from '../domain/records';
import { countsProducts } from '../domain/tagEncoding';
import { catchDamage, createDamageError } from './accountStorage';
import { appendEvents } from './activityEvents';
import { writeChunks } from './chunks';
import { deleteRecord, releaseSnapshot } from './deletion';
import { computeEditTimes, enqueueEdit, getEditTime, restoreEdits } from './edits';
import { COLLECTION } from './format';
import { hasOutboxEntry, OPERATION } from './outbox';
import { RowCache } from './RowCache';
import { ITEM_CODEC } from './rowCodecs';
import { requireDocument } from './Transaction';

const recordType = RECORD_TYPE.STOCK_LIST;

const REFRESH_PARTS = ['items', 'source'];

/** Returns the local list while its import or refresh is in the outbox. */
export const getPendingList = (source, id) =>
  hasOutboxEntry(source, id, OPERATION.SAVE_LIST) ? source.get(recordType, id) : undefined;

const buildSaveChange = (transaction, list, payloadFields) => ({
  operation: OPERATION.SAVE_LIST,
  recordType,
  recordId: list.id,
  payload: { stockList: list, ...payloadFields },
  chunkIds: transaction.get(COLLECTION.ITEMS, list.snapshotId).chunkIds,
});

const buildRenameChange = ({ id, name }) => ({
  operation: OPERATION.RENAME_LIST,
  recordType,
  recordId: id,
  payload: { name },
});

/** Stores `fields` as an edit of `parts` at `deviceTime`, and enqueues `buildChange(list)`. */
const putEdit = (transaction, previousList, { fields, parts, deviceTime }, buildChange) => {
  const editTimes = computeEditTimes(transaction, previousList, parts, deviceTime);
  const list = {
    ...previousList,
    ...fields,
    editTimes: { ...previousList.editTimes, ...editTimes },
  };
  enqueueEdit(transaction, buildChange(list), editTimes);
  return transaction.put(recordType, list);
};

export const putRefresh = (transaction, previousList, fields, parts) => {
  const deviceTime = fields.lastRefreshedAt ?? 0;
  return putEdit(transaction, previousList, { fields, parts, deviceTime }, list =>
    buildSaveChange(transaction, list, previousList.version === 0 && { isNew: true })
  );
};

export const putListVersion = (transaction, previousList, fields, { chunkIds, items }) => {
  const { id, version, importOptions } = previousList;
  const rowCount = items.length;
  const isBarcodeList = countsProducts(fields.importOptions ?? importOptions);
  const productTotals = isBarcodeList ? calculateProductTotals(items) : null;
  const snapshotId = createUuid();
  const versionFields = {
    ...fields,
    id,
    snapshotId,
    rowCount,
    productTotals,
    version: version + 1,
  };
  transaction.put(COLLECTION.ITEMS, { id: snapshotId, chunkIds, rowCount });
  const list = putRefresh(transaction, previousList, versionFields, REFRESH_PARTS);
  releaseSnapshot(transaction, previousList.snapshotId);
  return list;
};

/** A list from format 1 has no edit times until it is pulled, so its version decides. */
const inferEditTimes = (list, remoteList) => {
  if (list.editTimes?.items !== undefined || !remoteList) return list;
  const isLater =
    list.version > remoteList.version && list.lastRefreshedAt > remoteList.lastRefreshedAt;
  const items = isLater ? getEditTime(remoteList, 'items') + 1 : 0;
  return { ...list, editTimes: { ...list.editTimes, items } };
};

export const restoreList = (transaction, storedList, remoteList) => {
  const list = inferEditTimes(storedList, remoteList);
  const hasLaterItems =
    !remoteList || getEditTime(list, 'items') > getEditTime(remoteList, 'items');
  const canUpload = !transaction.get(COLLECTION.ITEMS, list.snapshotId).isIncomplete;
  if (canUpload && (hasLaterItems || list.snapshotId === remoteList.snapshotId)) {
    const change = buildSaveChange(transaction, list, { isNew: !remoteList });
    restoreEdits(transaction, change, REFRESH_PARTS, list, remoteList);
  }
  // A list that was never renamed needs no entry for its name.
  restoreEdits(transaction, buildRenameChange(list), ['name'], list, remoteList ?? {});
};

export const createListOperations = store => {
  const rowCache = new RowCache(store, ITEM_CODEC);
  let downloadItems = null;

  const readStoredItems = async (snapshotId, options) => {
    const document = requireDocument(store, COLLECTION.ITEMS, snapshotId);
    if (document.isIncomplete) throw createDamageError(`Snapshot ${snapshotId} is incomplete`);
    return (await rowCache.readRows(document, options)).rows;
  };

  const saveListVersion = (getPreviousList, fields, items, options) =>
    store.runBulkWrite(async writer => {
      const chunkIds = await writeChunks(writer, items, ITEM_CODEC, options);
      return writer.runTransaction(transaction => {
        const previousList = getPreviousList(transaction);
        const list = putListVersion(transaction, previousList, fields, { chunkIds, items });
        appendEvents(transaction, list, options?.activityDrafts);
        return list;
      });
    });

  return {
    createStockList: (fields, items, options) => {
      const emptyList = { id: createUuid(), snapshotId: null, version: 0 };
      return saveListVersion(() => emptyList, fields, items, options);
    },

    replaceStockListItems: (id, fields, items, options) => {
      const getList = transaction => requireDocument(transaction, recordType, id);
      return saveListVersion(getList, fields, items, options);
    },

    /** Records a refresh that found `snapshotId` unchanged, unless the list has other items now. */
    confirmStockListItems: (id, snapshotId, fields, options) =>
      store.runTransaction(transaction => {
        const list = requireDocument(transaction, recordType, id);
        if (list.snapshotId !== snapshotId) return;
        putRefresh(transaction, list, fields, ['source']);
        appendEvents(transaction, list, options?.activityDrafts);
      }),

    /** Without `renamedAt`, any other phone's rename wins. */
    renameStockList: (id, name, renamedAt = 0) =>
      store.runTransaction(transaction => {
        const list = requireDocument(transaction, recordType, id);
        const edit = { fields: { name }, parts: ['name'], deviceTime: renamedAt };
        return putEdit(transaction, list, edit, buildRenameChange);
      }),

    deleteStockList: (id, options) => deleteRecord(store, recordType, id, options),

    /** Damaged items are downloaded again, if the server has them. */
    readItems: (snapshotId, options) =>
      catchDamage(readStoredItems(snapshotId, options), async () => {
        await downloadItems?.(snapshotId, options);
        return readStoredItems(snapshotId, options);
      }),

    /** @param {(snapshotId: string, options: object) => Promise<void>} download */
    setItemDownloader: download => {
      downloadItems = download;
    },

    readFileReference: async listId =>
      store.get(COLLECTION.FILE_REFERENCE, listId)?.reference ?? null,

    saveFileReference: (listId, reference) =>
      store.runTransaction(transaction => {
        requireDocument(transaction, recordType, listId);
        transaction.put(COLLECTION.FILE_REFERENCE, { id: listId, reference });
      }),
  };
};
