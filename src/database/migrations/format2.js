import { convertRows } from './format1Rows';

/* The names here are those of format 1, and stay as they are when the app's constants change. */

const upgradeSession = session => ({
  ...session,
  deviceClock: session.finishedAt && { offsetMs: 0, latestTime: session.finishedAt },
});

const UPGRADES_BY_COLLECTION = {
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
  updateResults: 'result',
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

/** Each chunk becomes one chunk, so that an upload in progress resumes where it was. */
export const prepareFormat2 = async (store, writer) => {
  // An outbox entry shares its chunks with the list or the results that it uploads.
  const newChunkIds = new Map();
  const entries = [];

  for (const collection of store.listCollections()) {
    for (const document of store.getAll(collection)) {
      const rowType =
        ROW_TYPES_BY_COLLECTION[collection] ?? ROW_TYPES_BY_OPERATION[document.operation];
      for (const chunkId of document.chunkIds ?? []) {
        if (newChunkIds.has(chunkId)) continue;
        newChunkIds.set(chunkId, await convertChunk(store, writer, chunkId, rowType));
      }
      const chunkIds = document.chunkIds?.map(chunkId => newChunkIds.get(chunkId));
      const upgraded = UPGRADES_BY_COLLECTION[collection]?.(document) ?? document;
      entries.push([collection, { ...upgraded, ...(chunkIds && { chunkIds }) }]);
    }
  }
  return transaction => entries.forEach(entry => transaction.put(...entry));
};
