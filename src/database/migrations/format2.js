import { convertRows } from './format1Rows';

/* The names here are those of format 1, and stay as they are when the app's constants change. */

const addRowCount = session => {
  const { matched, missing, extra, unknown } = session.counts;
  return { ...session, rowCount: matched + missing + extra + unknown };
};

const upgradeSession = session => ({
  ...addRowCount(session),
  deviceClock: session.finishedAt && { offsetMs: 0, latestTime: session.finishedAt },
});

/** Format 1 sent edited rows by EPC. Each pending change now uploads the current revision whole. */
const upgradeSessionEntry = (entry, store) => {
  const { isStartedOnDevice, ...session } = store.get('scanSession', entry.recordId);
  return {
    ...entry,
    operation: 'saveSession',
    payload: { scanSession: addRowCount(session), deviceClock: null },
    chunkIds: store.get('results', entry.recordId).chunkIds,
  };
};

const UPGRADES_BY_OPERATION = {
  saveSession: upgradeSessionEntry,
  updateResults: upgradeSessionEntry,
};

const UPGRADES_BY_COLLECTION = {
  outbox: (entry, store) => UPGRADES_BY_OPERATION[entry.operation]?.(entry, store),
  scanSession: upgradeSession,
  sync: syncState => ({ ...syncState, clockOffsetMs: 0 }),
};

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
  try {
    const rows = await store.readChunk(chunkId);
    return await writer.writeChunk(JSON.stringify(convertRows(rows, rowType)));
  } catch (error) {
    if (error.details?.isDamaged) return chunkId;
    throw error;
  }
};

export const prepareFormat2 = async (store, writer) => {
  // An outbox entry shares its chunks with the list or the results that it uploads.
  const newChunkIds = new Map();
  const entries = [];

  for (const collection of store.listCollections()) {
    for (const storedDocument of store.getAll(collection)) {
      const document =
        UPGRADES_BY_COLLECTION[collection]?.(storedDocument, store) ?? storedDocument;
      const rowType =
        ROW_TYPES_BY_COLLECTION[collection] ?? ROW_TYPES_BY_OPERATION[document.operation];
      for (const chunkId of document.chunkIds ?? []) {
        if (newChunkIds.has(chunkId)) continue;
        newChunkIds.set(chunkId, await convertChunk(store, writer, chunkId, rowType));
      }
      const chunkIds = document.chunkIds?.map(chunkId => newChunkIds.get(chunkId));
      entries.push([collection, { ...document, ...(chunkIds && { chunkIds }) }]);
    }
  }
  return transaction => entries.forEach(entry => transaction.put(...entry));
};
