import { catchDamage } from '../accountStorage';
import { convertRows } from './format1Rows';

/* The names here are those of format 1, and stay as they are when the app's constants change. */

/** The rows may not be on this phone, so the period of the reads is taken from the session's times. */
const addSessionFields = (session, store) => {
  const { counts, finishedAt, sourceSessions, startedAt } = session;
  const readTagCount = counts.matched + counts.extra + counts.unknown;
  const firstReadAt = Math.min(startedAt, ...sourceSessions.map(source => source.finishedAt));
  return {
    ...session,
    tagEncoding: 'hex',
    amountUnits: {},
    countedBy: null,
    summary: null,
    countedLocations: [],
    uncountedLocations: [],
    rowCount: readTagCount + counts.missing,
    readPeriod: finishedAt && readTagCount > 0 ? { firstReadAt, lastReadAt: finishedAt } : null,
    sourceSessions: sourceSessions.map(source => ({
      ...source,
      filter: store.get('scanSession', source.id)?.filter ?? null,
    })),
  };
};

const upgradeSession = (session, store) => ({
  ...addSessionFields(session, store),
  deviceClock: session.finishedAt && { offsetMs: 0, latestTime: session.finishedAt },
});

const getReminderEditTimes = ({ scheduledAt }) =>
  Object.fromEntries(
    ['list', 'repeat', 'time', 'enabled', 'scheduledAt'].map(part => [part, scheduledAt])
  );

/** Format 1 sent edited rows by EPC. Each pending change now uploads the current revision whole. */
const upgradeSessionEntry = (entry, store) => {
  const results = store.get('results', entry.recordId);
  // A damaged page can have taken the session or its results.
  const currentSession = results && store.get('scanSession', entry.recordId);
  const session = currentSession ?? entry.payload.scanSession;
  if (!session) return null;
  return {
    ...entry,
    operation: 'saveSession',
    payload: { scanSession: addSessionFields(session, store), deviceClock: null },
    chunkIds: (currentSession ? results : entry).chunkIds,
  };
};

const upgradeList = list => ({
  ...list,
  importOptions: {
    ...list.importOptions,
    decimalMark: null,
    tagEncoding: 'hex',
    tagLayout: null,
    pendingTagLayout: null,
  },
  productTotals: null,
  amountUnits: {},
  skippedRows: [],
});

const upgradeListPayload = ({ stockList, baseSnapshotId }) => {
  const time = stockList.lastRefreshedAt;
  const isUnchanged = stockList.snapshotId === baseSnapshotId;
  const editTimes = isUnchanged ? { source: time } : { items: time, source: time };
  return { stockList: upgradeList(stockList), editTimes, isNew: baseSnapshotId === null };
};

const PAYLOAD_UPGRADES_BY_OPERATION = {
  saveList: upgradeListPayload,
  // Its time is unknown, so it loses against any rename of format 2.
  renameList: payload => ({ ...payload, editTimes: { name: 0 } }),
  saveReminder: payload => ({ ...payload, editTimes: getReminderEditTimes(payload.reminder) }),
};

const upgradeEntry = (entry, store) => {
  if (['saveSession', 'updateResults'].includes(entry.operation))
    return upgradeSessionEntry(entry, store);
  const upgradePayload = PAYLOAD_UPGRADES_BY_OPERATION[entry.operation];
  return upgradePayload ? { ...entry, payload: upgradePayload(entry.payload) } : entry;
};

/** Each returns the new document, or `null` to delete it. */
const UPGRADES_BY_COLLECTION = {
  outbox: upgradeEntry,
  reminder: reminder => ({ ...reminder, editTimes: getReminderEditTimes(reminder) }),
  scanSession: upgradeSession,
  stockList: upgradeList,
};

/** A plain cursor does not say which history it is from, so the first sync compares everything. */
const upgradeSyncState = ({ lastSyncedAt = null } = {}) => ({
  id: 'state',
  cursor: 0,
  checkpoint: null,
  lastSyncedAt,
  clockOffsetMs: 0,
  needsReconciliation: true,
  isRestoring: false,
});

const ROW_TYPES_BY_COLLECTION = {
  items: 'item',
  results: 'result',
  tagNotes: 'note',
  journal: 'read',
};

const ROW_TYPES_BY_OPERATION = {
  saveList: 'item',
  saveNotes: 'note',
  saveSession: 'result',
};

/** A damaged chunk stays as it is, so that it does not keep the rest of the data from opening. */
const convertChunk = async (store, writer, chunkId, rowType) => {
  const rows = await catchDamage(store.readChunk(chunkId), () => null);
  return rows ? writer.writeChunk(JSON.stringify(convertRows(rows, rowType))) : chunkId;
};

export const prepareFormat2 = async (store, writer) => {
  // An outbox entry shares its chunks with the list or the results that it uploads.
  const newChunkIds = new Map();
  const convertChunks = async (collection, { chunkIds, operation }) => {
    const rowType = ROW_TYPES_BY_COLLECTION[collection] ?? ROW_TYPES_BY_OPERATION[operation];
    for (const chunkId of chunkIds) {
      if (newChunkIds.has(chunkId)) continue;
      newChunkIds.set(chunkId, await convertChunk(store, writer, chunkId, rowType));
    }
    return chunkIds.map(chunkId => newChunkIds.get(chunkId));
  };

  const changes = [];
  for (const collection of store.listCollections()) {
    const upgradeDocument = UPGRADES_BY_COLLECTION[collection] ?? (document => document);
    for (const storedDocument of store.getAll(collection)) {
      let document = upgradeDocument(storedDocument, store);
      if (document?.chunkIds)
        document = { ...document, chunkIds: await convertChunks(collection, document) };
      changes.push({ collection, id: storedDocument.id, document });
    }
  }

  return transaction => {
    for (const { collection, id, document } of changes) {
      if (document) transaction.put(collection, document);
      else transaction.delete(collection, id);
    }
    transaction.put('sync', upgradeSyncState(store.get('sync', 'state')));
  };
};
