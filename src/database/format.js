import { RECORD_TYPE } from '../domain/records';

export const FORMAT_VERSION_KEY = 'formatVersion';
export const UNSYNCED_WORK_KEY = 'unsyncedWork';
export const PAGE_KEY_PREFIX = 'page/';
export const CHUNK_KEY_PREFIX = 'chunk/';

export const COLLECTION = {
  ...RECORD_TYPE,
  ITEMS: 'items',
  RESULTS: 'results',
  TAG_NOTES: 'tagNotes',
  LIST_STATE: 'listState',
  JOURNAL: 'journal',
  FILE_REFERENCE: 'fileReference',
  OPERATOR: 'operator',
  OUTBOX: 'outbox',
  TOMBSTONE: 'tombstone',
  LOSS: 'loss',
  SYNC: 'sync',
};

export const getDocumentKey = (collection, id) => `${collection}/${id}`;

export const getChunkKey = chunkId => CHUNK_KEY_PREFIX + chunkId;
