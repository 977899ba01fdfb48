import { RECORD_TYPE } from '../domain/records';

/** Raise it with any change to the keys, the documents or the row codecs. */
export const FORMAT_VERSION = 1;

export const FORMAT_VERSION_KEY = 'formatVersion';
export const PAGE_KEY_PREFIX = 'page/';
export const CHUNK_KEY_PREFIX = 'chunk/';

export const COLLECTION = {
  ...RECORD_TYPE,
  ITEMS: 'items',
  RESULTS: 'results',
  TAG_NOTES: 'tagNotes',
  JOURNAL: 'journal',
  FILE_REFERENCE: 'fileReference',
  OUTBOX: 'outbox',
  SYNC: 'sync',
};

export const getDocumentKey = (collection, id) => `${collection}/${id}`;

export const getChunkKey = chunkId => CHUNK_KEY_PREFIX + chunkId;
