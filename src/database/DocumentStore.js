import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import { AppError } from '../domain/AppError';
import { createEvent } from '../tasks';
import { READ_FAILED_CODE, WRITE_FAILED_CODE } from './accountStorage';
import {
  CHUNK_KEY_PREFIX,
  DOCUMENT_KEY_PREFIX,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getChunkKey,
  parseDocumentKey,
} from './format';
import { Transaction } from './Transaction';

/**
 * @typedef {object} Writer
 * @property {(text: string) => Promise<string>} writeChunk Resolves to the chunk's ID.
 * @property {(build: (transaction: Transaction) => any) => Promise<any>} commit Calls the
 *   synchronous `build` on the current state and stores its changes atomically.
 */

/**
 * Keeps small JSON documents in memory and in storage. Bulk rows live in immutable chunks, and a
 * chunk exists for as long as a document lists it in `chunkIds` or an operation uses it.
 */
export class DocumentStore {
  #storage;
  #documentsByCollection = new Map();
  #referenceCountsByChunkKey = new Map();
  #garbageKeys = new Set();
  #activeWrites = new Set();
  #commitEvent = createEvent();
  #commitMutex = new Mutex();
  #editMutex = new Mutex();
  #isClosed = false;

  constructor(accountStorage) {
    this.#storage = accountStorage;
  }

  async load() {
    const [formatVersion] = await this.#storage.readValues([FORMAT_VERSION_KEY]);
    if (formatVersion !== null && formatVersion !== FORMAT_VERSION) {
      throw new AppError(
        'storage_format_unsupported',
        `formatVersion must be ${FORMAT_VERSION}, found ${formatVersion}`
      );
    }

    const keys = await this.#storage.listKeys();
    const documentKeys = keys.filter(key => key.startsWith(DOCUMENT_KEY_PREFIX));
    const documents = await this.#storage.readValues(documentKeys);
    // A chunk counts as garbage until a document references it.
    this.#garbageKeys = new Set(keys.filter(key => key.startsWith(CHUNK_KEY_PREFIX)));
    documentKeys.forEach((key, index) => {
      this.#applyChange(key, { ...parseDocumentKey(key), document: documents[index] });
    });
  }

  get(collection, id) {
    return this.#getCollection(collection).get(id);
  }

  getAll(collection) {
    return [...this.#getCollection(collection).values()];
  }

  /** Calls `listener` with the `{ collection, id, document }` changes of each commit. */
  onCommit(listener) {
    return this.#commitEvent.subscribe(listener);
  }

  async readChunk(chunkId) {
    const [rows] = await this.retainChunks([chunkId], () =>
      this.#storage.readValues([getChunkKey(chunkId)])
    );
    if (!rows) throw new AppError(READ_FAILED_CODE, `Chunk ${chunkId} does not exist`);
    return rows;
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

  /** @param {(writer: Writer) => Promise<any>} operation */
  async write(operation) {
    if (this.#isClosed) throw new AppError(WRITE_FAILED_CODE, 'The database is closed');
    const activeWrite = this.#runWrite(operation);
    this.#activeWrites.add(activeWrite);
    try {
      return await activeWrite;
    } finally {
      this.#activeWrites.delete(activeWrite);
    }
  }

  /** Like `write`, for an operation that reads chunks and replaces them. Edits never overlap. */
  edit(operation) {
    return this.write(writer => this.#editMutex.runExclusive(() => operation(writer)));
  }

  commit(build) {
    return this.write(writer => writer.commit(build));
  }

  async close() {
    this.#isClosed = true;
    await Promise.allSettled([...this.#activeWrites]);
  }

  async #runWrite(operation) {
    const writtenChunkIds = [];
    const writeChunk = async text => {
      const chunkId = createUuid();
      writtenChunkIds.push(chunkId);
      this.#addReferences([chunkId], 1);
      await this.#storage.writeTexts([[getChunkKey(chunkId), text]]);
      return chunkId;
    };
    const commit = build => this.#commitMutex.runExclusive(() => this.#runTransaction(build));

    try {
      return await operation({ writeChunk, commit });
    } finally {
      this.#addReferences(writtenChunkIds, -1);
      await this.#commitMutex.runExclusive(() => this.#removeGarbage());
    }
  }

  async #runTransaction(build) {
    const transaction = new Transaction(this);
    const result = build(transaction);
    if (transaction.changesByKey.size === 0) return result;

    await this.#storage.writeTexts([
      [FORMAT_VERSION_KEY, String(FORMAT_VERSION)],
      ...transaction.serializeEntries(),
    ]);
    transaction.changesByKey.forEach((change, key) => this.#applyChange(key, change));
    this.#commitEvent.emit([...transaction.changesByKey.values()]);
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

  #applyChange(key, { collection, id, document }) {
    const documents = this.#getCollection(collection);
    this.#addReferences(document?.chunkIds ?? [], 1);
    this.#addReferences(documents.get(id)?.chunkIds ?? [], -1);
    if (document) {
      documents.set(id, document);
      this.#garbageKeys.delete(key);
    } else {
      documents.delete(id);
      this.#garbageKeys.add(key);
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
