import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import { AppError } from '../domain/AppError';
import { createEvent } from '../tasks';
import { createDamageError, parseValue, WRITE_FAILED_CODE } from './accountStorage';
import { FORMAT_VERSION_KEY, getChunkKey, UNSYNCED_WORK_KEY } from './format';
import { GarbageTracker } from './GarbageTracker';
import { PageTable } from './PageTable';
import { readPages } from './readPages';
import { FULL_DISK_POLICY, Transaction } from './Transaction';
import { listUnsyncedWork } from './unsyncedWork';

/**
 * @typedef {object} Writer
 * @property {(text: string) => Promise<string>} writeChunk Resolves to the chunk's ID.
 * @property {DocumentStore['runTransaction']} runTransaction
 */

/**
 * Keeps small JSON documents in memory and in storage. Bulk rows live in immutable chunks, and a
 * chunk exists for as long as a document lists it in `chunkIds` or an operation uses it.
 */
export class DocumentStore {
  formatVersion;
  /** @type {?(transaction: Transaction, chunkId: string) => void} Runs for a damaged chunk. */
  repairChunk = null;
  #storage;
  #documentsByCollection = new Map();
  #deferredChangesByKey = new Map();
  #deferredChunksByKey = new Map();
  #unsyncedWorkText = null;
  #pageTable = new PageTable();
  #garbage = new GarbageTracker();
  #activeWrites = new Set();
  #commitEvent = createEvent();
  #transactionMutex = new Mutex();
  #bulkWriteMutex = new Mutex();
  #isClosed = false;

  constructor(accountStorage) {
    this.#storage = accountStorage;
  }

  /** With `isDamaged`, the store holds the readable documents, and a write discards the others. */
  async load(latestFormatVersion) {
    const { formatVersion, pages, chunkKeys, isDamaged } = await readPages(
      this.#storage,
      latestFormatVersion
    );
    this.formatVersion = formatVersion;
    // A chunk counts as garbage until a document references it.
    chunkKeys.forEach(key => this.#garbage.addGarbage(key));
    for (const page of pages) {
      this.#addPage(page);
      page.entries.forEach(([collection, document]) =>
        this.#applyChange({ collection, id: document.id, document })
      );
    }
    return { isDamaged };
  }

  get(collection, id) {
    return this.#getCollection(collection).get(id);
  }

  getAll(collection) {
    return [...this.#getCollection(collection).values()];
  }

  listCollections() {
    return [...this.#documentsByCollection.keys()];
  }

  /** Calls `listener` with the `{ collection, id, document }` changes of each commit. */
  onCommit(listener) {
    return this.#commitEvent.subscribe(listener);
  }

  async readChunk(chunkId) {
    const key = getChunkKey(chunkId);
    const [text] = this.#deferredChunksByKey.has(key)
      ? [this.#deferredChunksByKey.get(key)]
      : await this.retainChunks([chunkId], () => this.#storage.readTexts([key]));
    const columns = parseValue(text);
    if (columns) return columns;

    if (this.repairChunk) {
      await this.runTransaction(
        transaction => this.repairChunk(transaction, chunkId),
        FULL_DISK_POLICY.DEFER
      );
    }
    throw createDamageError(`Chunk ${chunkId} does not exist or is not JSON`);
  }

  /** Keeps `chunkIds` in storage while `operation` runs, even if their document is deleted. */
  async retainChunks(chunkIds, operation) {
    this.#garbage.addReferences(chunkIds, 1);
    try {
      return await operation();
    } finally {
      this.#garbage.addReferences(chunkIds, -1);
    }
  }

  /**
   * Calls the synchronous `build(transaction)` on the current state, stores its changes atomically,
   * and resolves to its result. Even without changes, it then removes the unreferenced chunks.
   *
   * @param {(transaction: Transaction) => any} build
   * @param {string} [fullDiskPolicy] A `FULL_DISK_POLICY` value.
   */
  runTransaction(build, fullDiskPolicy) {
    return this.#trackWrite(() => this.#commitExclusively(build, fullDiskPolicy));
  }

  /**
   * Runs `operation(writer)`, which stores chunks one by one and then references them in one
   * transaction. Bulk writes never overlap, so one can read rows and replace them.
   *
   * @param {(writer: Writer) => Promise<any>} operation
   */
  runBulkWrite(operation) {
    const writtenChunkIds = [];
    const writeChunk = async text => {
      const chunkId = createUuid();
      writtenChunkIds.push(chunkId);
      this.#garbage.addReferences([chunkId], 1);
      await this.#storage.writeTexts([[getChunkKey(chunkId), text]]);
      return chunkId;
    };
    const runTransaction = (build, policy) => this.#commitExclusively(build, policy);

    return this.#trackWrite(async () => {
      try {
        return await this.#bulkWriteMutex.runExclusive(() =>
          operation({ writeChunk, runTransaction })
        );
      } finally {
        this.#garbage.addReferences(writtenChunkIds, -1);
        await this.#transactionMutex.runExclusive(() => this.#garbage.removeGarbage(this.#storage));
      }
    });
  }

  async close() {
    this.#isClosed = true;
    await Promise.allSettled([...this.#activeWrites]);
  }

  async #trackWrite(startWrite) {
    if (this.#isClosed) throw new AppError(WRITE_FAILED_CODE, 'The database is closed');
    const activeWrite = startWrite();
    this.#activeWrites.add(activeWrite);
    return activeWrite.finally(() => this.#activeWrites.delete(activeWrite));
  }

  #commitExclusively(build, fullDiskPolicy) {
    return this.#transactionMutex.runExclusive(() =>
      this.#commitTransaction(build, fullDiskPolicy).finally(() =>
        this.#garbage.removeGarbage(this.#storage)
      )
    );
  }

  async #commitTransaction(build, fullDiskPolicy) {
    const transaction = new Transaction(this);
    const result = build(transaction);
    const isMigration = transaction.formatVersion !== this.formatVersion;
    if (transaction.changesByKey.size === 0 && !isMigration) return result;

    await this.#writeTransaction(transaction).catch(error =>
      this.#recoverFromFullDisk(transaction, fullDiskPolicy, error)
    );
    const changes = [...transaction.changesByKey.values()];
    changes.forEach(change => this.#applyChange(change));
    transaction.commitCallbacks.forEach(callback => callback());
    this.#commitEvent.emit(changes);
    return result;
  }

  async #writeTransaction(transaction) {
    const changesByKey = new Map([...this.#deferredChangesByKey, ...transaction.changesByKey]);
    const pageWrites = this.#pageTable.repackPages(changesByKey);
    const usedKeys = new Set(
      [...changesByKey.values()]
        .flatMap(({ document }) => document?.chunkIds ?? [])
        .map(getChunkKey)
    );
    const workText = JSON.stringify(listUnsyncedWork(transaction));
    await this.#storage.writeTexts([
      [FORMAT_VERSION_KEY, String(transaction.formatVersion)],
      ...(workText === this.#unsyncedWorkText ? [] : [[UNSYNCED_WORK_KEY, workText]]),
      ...[...this.#deferredChunksByKey].filter(([key]) => usedKeys.has(key)),
      ...transaction.chunkEntries,
      ...pageWrites.map(({ page, text }) => [page.key, text]),
    ]);

    this.formatVersion = transaction.formatVersion;
    this.#unsyncedWorkText = workText;
    this.#deferredChangesByKey.clear();
    this.#deferredChunksByKey.clear();
    this.#garbage.clearProtection();
    pageWrites.forEach(({ page }) => this.#addPage(page));
    changesByKey.forEach(({ document }, key) => document || this.#pageTable.removeDocument(key));
  }

  async #recoverFromFullDisk(transaction, fullDiskPolicy, writeError) {
    const oldChunkIds = [...transaction.changesByKey.values()].flatMap(
      ({ collection, id }) => this.get(collection, id)?.chunkIds ?? []
    );
    const deferChanges = () => {
      transaction.changesByKey.forEach((change, key) =>
        this.#deferredChangesByKey.set(key, change)
      );
      transaction.chunkEntries.forEach(([key, text]) => this.#deferredChunksByKey.set(key, text));
      this.#garbage.protectChunks(oldChunkIds);
    };

    if (fullDiskPolicy === FULL_DISK_POLICY.DEFER) return deferChanges();
    const freedKeys = this.#garbage.listFreedKeys(oldChunkIds);
    if (fullDiskPolicy !== FULL_DISK_POLICY.FREE_SPACE || freedKeys.length === 0) throw writeError;
    await this.#storage.removeKeys(freedKeys);
    return this.#writeTransaction(transaction).catch(deferChanges);
  }

  #addPage(page) {
    this.#pageTable.addPage(page);
    // `setMany` cannot remove a key, so a page is first stored empty.
    if (page.entries.length === 0 && !page.isDamaged) this.#garbage.addGarbage(page.key);
  }

  #applyChange({ collection, id, document }) {
    const documents = this.#getCollection(collection);
    this.#garbage.addReferences(document?.chunkIds ?? [], 1);
    this.#garbage.addReferences(documents.get(id)?.chunkIds ?? [], -1);
    if (document) documents.set(id, document);
    else documents.delete(id);
  }

  #getCollection(collection) {
    if (!this.#documentsByCollection.has(collection)) {
      this.#documentsByCollection.set(collection, new Map());
    }
    return this.#documentsByCollection.get(collection);
  }
}
