import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import { AppError } from '../domain/AppError';
import { createEvent } from '../tasks';
import { createDamageError, WRITE_FAILED_CODE } from './accountStorage';
import {
  CHUNK_KEY_PREFIX,
  FORMAT_VERSION_KEY,
  getChunkKey,
  getDocumentKey,
  PAGE_KEY_PREFIX,
} from './format';
import { PageTable } from './PageTable';
import { Transaction } from './Transaction';

/**
 * @typedef {object} Writer
 * @property {(text: string) => Promise<string>} writeChunk Resolves to the chunk's ID.
 * @property {(build: (transaction: Transaction) => any) => Promise<any>} runTransaction
 */

/**
 * Keeps small JSON documents in memory and in storage. Bulk rows live in immutable chunks, and a
 * chunk exists for as long as a document lists it in `chunkIds` or an operation uses it.
 */
export class DocumentStore {
  formatVersion;
  #storage;
  #documentsByCollection = new Map();
  #pageTable = new PageTable();
  #referenceCountsByChunkKey = new Map();
  #garbageKeys = new Set();
  #activeWrites = new Set();
  #commitEvent = createEvent();
  #transactionMutex = new Mutex();
  #bulkWriteMutex = new Mutex();
  #isClosed = false;

  constructor(accountStorage) {
    this.#storage = accountStorage;
  }

  /** Storage without data counts as being in `latestFormatVersion`. */
  async load(latestFormatVersion) {
    const [storedVersion] = await this.#storage.readValues([FORMAT_VERSION_KEY]);
    this.formatVersion = storedVersion ?? latestFormatVersion;
    if (this.formatVersion > latestFormatVersion) {
      const message = `formatVersion must be at most ${latestFormatVersion}, found ${storedVersion}`;
      throw new AppError('storage_format_unsupported', message);
    }

    const keys = await this.#storage.listKeys();
    const pageKeys = keys.filter(key => key.startsWith(PAGE_KEY_PREFIX));
    const pageContents = await this.#storage.readValues(pageKeys);
    // A chunk counts as garbage until a document references it.
    this.#garbageKeys = new Set(keys.filter(key => key.startsWith(CHUNK_KEY_PREFIX)));
    pageContents.forEach((entries, index) => {
      this.#addPage({ key: pageKeys[index], entries: entries ?? [] });
      entries?.forEach(([collection, document]) =>
        this.#applyChange({ collection, id: document.id, document })
      );
    });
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
    const [columns] = await this.retainChunks([chunkId], () =>
      this.#storage.readValues([getChunkKey(chunkId)])
    );
    if (!columns) throw createDamageError(`Chunk ${chunkId} does not exist`);
    return columns;
  }

  /** Keeps `chunkIds` in storage while `operation` runs, even if their document is deleted. */
  async retainChunks(chunkIds, operation) {
    this.#addReferences(chunkIds, 1);
    try {
      return await operation();
    } finally {
      this.#addReferences(chunkIds, -1);
    }
  }

  /**
   * Calls the synchronous `build(transaction)` on the current state, stores its changes atomically,
   * and resolves to its result. Even without changes, it then removes the unreferenced chunks.
   */
  runTransaction(build) {
    return this.#trackWrite(() => this.#commitExclusively(build));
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
      this.#addReferences([chunkId], 1);
      await this.#storage.writeTexts([[getChunkKey(chunkId), text]]);
      return chunkId;
    };
    const writer = { writeChunk, runTransaction: build => this.#commitExclusively(build) };

    return this.#trackWrite(async () => {
      try {
        return await this.#bulkWriteMutex.runExclusive(() => operation(writer));
      } finally {
        this.#addReferences(writtenChunkIds, -1);
        await this.#transactionMutex.runExclusive(() => this.#removeGarbage());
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

  #commitExclusively(build) {
    return this.#transactionMutex.runExclusive(() =>
      this.#commitTransaction(build).finally(() => this.#removeGarbage())
    );
  }

  async #commitTransaction(build) {
    const transaction = new Transaction(this);
    const result = build(transaction);
    const isMigration = transaction.formatVersion !== this.formatVersion;
    if (transaction.changesByKey.size === 0 && !isMigration) return result;

    const pageWrites = this.#pageTable.repackPages(transaction.changesByKey);
    await this.#storage.writeTexts([
      [FORMAT_VERSION_KEY, String(transaction.formatVersion)],
      ...transaction.chunkEntries,
      ...pageWrites.map(({ page, text }) => [page.key, text]),
    ]);
    this.formatVersion = transaction.formatVersion;
    pageWrites.forEach(({ page }) => this.#addPage(page));
    const changes = [...transaction.changesByKey.values()];
    changes.forEach(change => this.#applyChange(change));
    transaction.commitCallbacks.forEach(callback => callback());
    this.#commitEvent.emit(changes);
    return result;
  }

  async #removeGarbage() {
    const keys = [...this.#garbageKeys];
    try {
      await this.#storage.removeKeys(keys);
      keys.forEach(key => this.#garbageKeys.delete(key));
    } catch {
      // The outcome of the write does not depend on this, and the next write tries again.
    }
  }

  #addPage(page) {
    this.#pageTable.addPage(page);
    // `setMany` cannot remove a key, so a page is first stored empty.
    if (page.entries.length === 0) this.#garbageKeys.add(page.key);
  }

  #applyChange({ collection, id, document }) {
    const documents = this.#getCollection(collection);
    this.#addReferences(document?.chunkIds ?? [], 1);
    this.#addReferences(documents.get(id)?.chunkIds ?? [], -1);
    if (document) {
      documents.set(id, document);
    } else {
      documents.delete(id);
      this.#pageTable.removeDocument(getDocumentKey(collection, id));
    }
  }

  #addReferences(chunkIds, increment) {
    for (const key of chunkIds.map(getChunkKey)) {
      const referenceCount = (this.#referenceCountsByChunkKey.get(key) ?? 0) + increment;
      if (referenceCount > 0) {
        this.#referenceCountsByChunkKey.set(key, referenceCount);
        this.#garbageKeys.delete(key);
      } else {
        this.#referenceCountsByChunkKey.delete(key);
        this.#garbageKeys.add(key);
      }
    }
  }

  #getCollection(collection) {
    if (!this.#documentsByCollection.has(collection)) {
      this.#documentsByCollection.set(collection, new Map());
    }
    return this.#documentsByCollection.get(collection);
  }
}
