import { v4 as createUuid } from 'uuid';

import { AppError } from '../domain/AppError';
import { getChunkKey, getDocumentKey } from './format';

/** The server uses the same code. */
export const NOT_FOUND_CODE = 'record_not_found';

/** What a transaction does when storage refuses its write. By default it fails. */
export const FULL_DISK_POLICY = {
  /** Takes effect in memory, and is stored with the next write. For changes that a sync repeats. */
  DEFER: 'defer',
  /** Removes the chunks that it deletes, and is then stored or deferred. Fails if there are none. */
  FREE_SPACE: 'freeSpace',
};

/** Returns a document of `source`, which is a store or a transaction, or throws. */
export const requireDocument = (source, collection, id) => {
  const document = source.get(collection, id);
  if (!document) throw new AppError(NOT_FOUND_CODE, `${collection} ${id} does not exist`);
  return document;
};

/** Collects the changes of one atomic write. Its reads include those changes. */
export class Transaction {
  /** @type {Map<string, { collection: string, id: string, document: ?object }>} */
  changesByKey = new Map();
  chunkEntries = [];
  commitCallbacks = [];

  constructor(store) {
    this.store = store;
    this.formatVersion = store.formatVersion;
  }

  get(collection, id) {
    const change = this.changesByKey.get(getDocumentKey(collection, id));
    return change ? change.document : this.store.get(collection, id);
  }

  getAll(collection) {
    const unchangedDocuments = this.store
      .getAll(collection)
      .filter(({ id }) => !this.changesByKey.has(getDocumentKey(collection, id)));
    const changedDocuments = [...this.changesByKey.values()]
      .filter(change => change.collection === collection && change.document)
      .map(change => change.document);
    return [...unchangedDocuments, ...changedDocuments];
  }

  put(collection, document) {
    const { id } = document;
    this.changesByKey.set(getDocumentKey(collection, id), { collection, id, document });
    return document;
  }

  delete(collection, id) {
    if (!this.get(collection, id)) return;
    this.changesByKey.set(getDocumentKey(collection, id), { collection, id, document: null });
  }

  /** Calls `callback` once the changes are stored, before the next transaction starts. */
  afterCommit(callback) {
    this.commitCallbacks.push(callback);
  }

  /** Adds a chunk to this write and returns its ID. */
  addChunk(text) {
    const chunkId = createUuid();
    this.chunkEntries.push([getChunkKey(chunkId), text]);
    return chunkId;
  }
}
