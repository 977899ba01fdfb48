import { Mutex } from 'async-mutex';

import { forEachChunk, splitArray } from './chunks';
import { COLLECTION } from './format';
import { TAG_READ_CODEC } from './rowCodecs';
import { putOwnSession } from './scanSessions';
import { requireDocument } from './Transaction';

/*
 * A journal is a list of chunks, called segments, in which the last row of an EPC is its live row.
 * An append also moves the live rows out of a few sparse segments and drops those segments. Its
 * cost therefore follows the size of the change, and the journal holds about two rows per tag at
 * most.
 */

const SEGMENT_ROW_COUNT = 1000;
const MAX_SPARSE_SEGMENT_COUNT = 8;

const selectSegmentsToCompact = (segments, changedRowCount) => {
  const sparseSegments = segments
    .filter(({ liveReads }) => liveReads.size < SEGMENT_ROW_COUNT / 2)
    .sort((first, second) => first.liveReads.size - second.liveReads.size);
  if (sparseSegments.length < MAX_SPARSE_SEGMENT_COUNT) return [];

  let remainingRowCount = changedRowCount + SEGMENT_ROW_COUNT;
  return sparseSegments.filter(({ liveReads }) => {
    remainingRowCount -= liveReads.size;
    return remainingRowCount >= 0;
  });
};

/** Returns the last stored read of each EPC, in no particular order, and `append`. */
export const openJournal = async (store, sessionId, task) => {
  const mutex = new Mutex();
  const segmentsByEpc = new Map();
  let segments = [];

  const getChunkIds = source => source.get(COLLECTION.JOURNAL, sessionId)?.chunkIds ?? [];

  const addSegment = (tagReads, chunkId) => {
    const segment = { chunkId, liveReads: new Map() };
    for (const tagRead of tagReads) {
      segmentsByEpc.get(tagRead.epc)?.liveReads.delete(tagRead.epc);
      segmentsByEpc.set(tagRead.epc, segment);
      segment.liveReads.set(tagRead.epc, tagRead);
    }
    segments.push(segment);
  };

  const appendReads = async (writer, changedTagReads, session) => {
    const compactedSegments = selectSegmentsToCompact(segments, changedTagReads.length);
    const compactedChunkIds = new Set(compactedSegments.map(({ chunkId }) => chunkId));
    const readsByEpc = new Map(compactedSegments.flatMap(({ liveReads }) => [...liveReads]));
    for (const tagRead of changedTagReads) readsByEpc.set(tagRead.epc, tagRead);
    const batches = splitArray([...readsByEpc.values()], SEGMENT_ROW_COUNT);

    const newChunkIds = await writer.commit(transaction => {
      requireDocument(transaction, COLLECTION.SCAN_SESSION, sessionId);
      putOwnSession(transaction, session);
      const chunkIds = batches.map(batch =>
        transaction.addChunk(JSON.stringify(batch.map(TAG_READ_CODEC.encode)))
      );
      const keptChunkIds = getChunkIds(transaction).filter(id => !compactedChunkIds.has(id));
      transaction.put(COLLECTION.JOURNAL, {
        id: sessionId,
        chunkIds: [...keptChunkIds, ...chunkIds],
      });
      return chunkIds;
    });

    segments = segments.filter(({ chunkId }) => !compactedChunkIds.has(chunkId));
    batches.forEach((batch, index) => addSegment(batch, newChunkIds[index]));
  };

  const storedChunkIds = getChunkIds(store);
  await store.retainChunks(storedChunkIds, () =>
    forEachChunk(storedChunkIds, task, async chunkId => {
      addSegment((await store.readChunk(chunkId)).map(TAG_READ_CODEC.decode), chunkId);
    })
  );

  return {
    tagReads: segments.flatMap(({ liveReads }) => [...liveReads.values()]),
    append: (changedTagReads, session) =>
      store.write(writer =>
        mutex.runExclusive(() => appendReads(writer, changedTagReads, session))
      ),
  };
};
