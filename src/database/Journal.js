import { Mutex } from 'async-mutex';

import { AppError } from '../domain/AppError';
import { catchDamage } from './accountStorage';
import { appendEvents } from './activityEvents';
import { forEachChunk, splitArray } from './chunks';
import { COLLECTION } from './format';
import { TAG_READ_CODEC } from './rowCodecs';
import { putLocalSession } from './scanSessions';
import { requireDocument } from './Transaction';

const SEGMENT_ROW_COUNT = 1000;
const CARRIED_READS_PER_WRITE = 2 * SEGMENT_ROW_COUNT;
const MAX_SPARSE_SEGMENT_COUNT = 8;

// The other fields of an open session change only together with its reads.
const STATE_FIELDS = ['status', 'currentLocation', 'countedLocations'];

const isSameState = (session, otherSession) =>
  JSON.stringify(session, STATE_FIELDS) === JSON.stringify(otherSession, STATE_FIELDS);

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

/**
 * The reads of an open session: a list of chunks, called segments, in which the last row of an EPC
 * is its live row. A flush also moves the live rows out of a few sparse segments and drops those.
 * Its cost therefore follows the size of the change, and the journal holds about two rows per tag
 * at most.
 */
export class Journal {
  #store;
  #segments = [];
  #segmentsByEpc = new Map();
  #pendingReadsByEpc = new Map();
  #pendingDrafts = [];
  #carriedBatches = [];
  #flushMutex = new Mutex();

  constructor(store) {
    this.#store = store;
  }

  /** Rejects once if segments are damaged. They are dropped, so the next call opens the rest. */
  static async open(store, sessionId, options) {
    const journal = new Journal(store);
    const chunkIds = store.get(COLLECTION.JOURNAL, sessionId)?.chunkIds ?? [];
    await store.retainChunks(chunkIds, () =>
      forEachChunk(chunkIds, options, async chunkId => {
        const columns = await catchDamage(store.readChunk(chunkId), () => null);
        if (columns) journal.#addSegment(chunkId, TAG_READ_CODEC.decode(columns));
      })
    );
    if (journal.#segments.length < chunkIds.length) {
      throw new AppError(
        'reads_damaged',
        `The journal of session ${sessionId} had damaged segments`
      );
    }
    return journal;
  }

  /** Returns the last stored read of each EPC, in no particular order. */
  listStoredReads() {
    return this.#segments.flatMap(({ liveReads }) => [...liveReads.values()]);
  }

  /** Buffers a read until the next flush that succeeds. */
  addRead(tagRead) {
    this.#pendingReadsByEpc.set(tagRead.epc, tagRead);
  }

  /**
   * Buffers the reads that a draft starts with. A flush stores them in several writes, and only
   * then the session's next status: a draft is never resumed, so a kill leaves no partial session.
   */
  addCarriedReads(tagReads) {
    this.#carriedBatches = splitArray(tagReads, CARRIED_READS_PER_WRITE);
  }

  /** Buffers the activity event of a buffered read, so that one write stores both. */
  addActivityDraft(draft) {
    this.#pendingDrafts.push(draft);
  }

  listPendingDrafts() {
    return [...this.#pendingDrafts];
  }

  /** Stores the buffered reads and `session` in one write, unless neither has changed. */
  flush(session) {
    return this.#flushMutex.runExclusive(async () => {
      while (this.#carriedBatches.length > 0) await this.#writeCarriedBatch(session.id);
      await this.#store.runTransaction(transaction => {
        const storedSession = requireDocument(transaction, COLLECTION.SCAN_SESSION, session.id);
        if (this.#pendingReadsByEpc.size === 0 && isSameState(storedSession, session)) return;
        this.putReads(transaction, session, []);
      });
    });
  }

  /** Adds the buffered reads, then `tagReads`, and `session` to `transaction`. */
  putReads(transaction, session, tagReads) {
    const changedCount = this.#pendingReadsByEpc.size + tagReads.length;
    const compacted = selectSegmentsToCompact(this.#segments, changedCount);
    const kept = this.#segments.filter(segment => !compacted.includes(segment));
    const movedReads = compacted
      .flatMap(({ liveReads }) => [...liveReads.values()])
      .filter(({ epc }) => !this.#pendingReadsByEpc.has(epc));
    const reads = movedReads.concat([...this.#pendingReadsByEpc.values()], tagReads);

    putLocalSession(transaction, session);
    this.#putSegments(transaction, session.id, kept, reads);
    const drafts = this.listPendingDrafts();
    appendEvents(transaction, session, drafts);
    transaction.afterCommit(() => this.#pendingDrafts.splice(0, drafts.length));
  }

  #writeCarriedBatch(sessionId) {
    return this.#store.runTransaction(transaction => {
      requireDocument(transaction, COLLECTION.SCAN_SESSION, sessionId);
      this.#putSegments(transaction, sessionId, this.#segments, this.#carriedBatches[0]);
      transaction.afterCommit(() => this.#carriedBatches.shift());
    });
  }

  #putSegments(transaction, sessionId, keptSegments, tagReads) {
    const batches = splitArray(tagReads, SEGMENT_ROW_COUNT);
    const newChunkIds = batches.map(batch =>
      transaction.addChunk(JSON.stringify(TAG_READ_CODEC.encode(batch)))
    );
    const chunkIds = [...keptSegments.map(({ chunkId }) => chunkId), ...newChunkIds];
    transaction.put(COLLECTION.JOURNAL, { id: sessionId, chunkIds });
    transaction.afterCommit(() => {
      this.#segments = keptSegments;
      batches.forEach((batch, index) => this.#addSegment(newChunkIds[index], batch));
    });
  }

  #addSegment(chunkId, tagReads) {
    const segment = { chunkId, liveReads: new Map() };
    for (let index = 0; index < tagReads.length; index += 1) {
      const tagRead = tagReads[index];
      const { epc } = tagRead;
      this.#segmentsByEpc.get(epc)?.liveReads.delete(epc);
      this.#segmentsByEpc.set(epc, segment);
      segment.liveReads.set(epc, tagRead);
      // A tag that was read again during the write stays pending.
      if (this.#pendingReadsByEpc.get(epc) === tagRead) this.#pendingReadsByEpc.delete(epc);
    }
    this.#segments.push(segment);
  }
}
