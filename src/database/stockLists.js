import { v4 as createUuid } from 'uuid';

import { RECORD_TYPE } from '../domain/records';
import { writeChunks } from './chunks';
import { deleteRecord, releaseSnapshot } from './deletion';
import { COLLECTION } from './format';
import { listRecordEntries, OPERATION, replaceChange } from './outbox';
import { ITEM_CODEC } from './rowCodecs';
import { createRowReader } from './rowReader';
import { requireDocument } from './Transaction';

const recordType = RECORD_TYPE.STOCK_LIST;

const putList = (transaction, previousList, list) => {
  // The base is the last synced state. It tells the server whether two refreshes conflict.
  const [pendingEntry] = listRecordEntries(transaction, list.id, OPERATION.SAVE_LIST);
  const { baseSnapshotId, baseRefreshedAt } = pendingEntry?.payload ?? {
    baseSnapshotId: previousList.snapshotId,
    baseRefreshedAt: previousList.lastRefreshedAt,
  };
  replaceChange(transaction, {
    operation: OPERATION.SAVE_LIST,
    recordType,
    recordId: list.id,
    payload: { stockList: list, baseSnapshotId, baseRefreshedAt },
    chunkIds: transaction.get(COLLECTION.ITEMS, list.snapshotId).chunkIds,
  });
  return transaction.put(recordType, list);
};

const putListVersion = (transaction, previousList, fields, { chunkIds, rowCount }) => {
  const { id, version } = previousList;
  const snapshotId = createUuid();
  const list = { ...previousList, ...fields, id, snapshotId, rowCount, version: version + 1 };
  transaction.put(COLLECTION.ITEMS, { id: snapshotId, chunkIds, rowCount });
  putList(transaction, previousList, list);
  releaseSnapshot(transaction, previousList.snapshotId);
  return list;
};

export const createListOperations = store => {
  const readRows = createRowReader(store, ITEM_CODEC);

  const saveListVersion = (getPreviousList, fields, items, options) =>
    store.runBulkWrite(async writer => {
      const chunkIds = await writeChunks(writer, items, ITEM_CODEC, options);
      const snapshot = { chunkIds, rowCount: items.length };
      return writer.runTransaction(transaction =>
        putListVersion(transaction, getPreviousList(transaction), fields, snapshot)
      );
    });

  return {
    createStockList: (fields, items, options) => {
      const emptyList = { id: createUuid(), snapshotId: null, lastRefreshedAt: null, version: 0 };
      return saveListVersion(() => emptyList, fields, items, options);
    },

    replaceStockListItems: (id, fields, items, options) => {
      const getList = transaction => requireDocument(transaction, recordType, id);
      return saveListVersion(getList, fields, items, options);
    },

    /** Records a refresh that found `snapshotId` unchanged, unless the list has other items now. */
    confirmStockListItems: (id, snapshotId, fields) =>
      store.runTransaction(transaction => {
        const list = requireDocument(transaction, recordType, id);
        if (list.snapshotId === snapshotId) putList(transaction, list, { ...list, ...fields });
      }),

    renameStockList: (id, name) =>
      store.runTransaction(transaction => {
        const list = requireDocument(transaction, recordType, id);
        replaceChange(transaction, {
          operation: OPERATION.RENAME_LIST,
          recordType,
          recordId: id,
          payload: { name },
        });
        return transaction.put(recordType, { ...list, name });
      }),

    deleteStockList: id => deleteRecord(store, recordType, id),

    readItems: async (snapshotId, options) =>
      (await readRows(requireDocument(store, COLLECTION.ITEMS, snapshotId), options)).rows,

    readFileReference: async listId =>
      store.get(COLLECTION.FILE_REFERENCE, listId)?.reference ?? null,

    saveFileReference: (listId, reference) =>
      store.runTransaction(transaction => {
        requireDocument(transaction, recordType, listId);
        transaction.put(COLLECTION.FILE_REFERENCE, { id: listId, reference });
      }),
  };
};
