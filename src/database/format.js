import { RECORD_TYPE } from '../domain/records';

/** Raise it with any change to the keys, the documents or the row codecs. */
export const FORMAT_VERSION = 1;

export const FORMAT_VERSION_KEY = 'formatVersion';
export const DOCUMENT_KEY_PREFIX = 'document/';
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

export const getDocumentKey = (collection, id) => `${DOCUMENT_KEY_PREFIX}${collection}/${id}`;

export const parseDocumentKey = key => {
  const [, collection, id] = key.split('/');
  return { collection, id };
};

export const getChunkKey = chunkId => CHUNK_KEY_PREFIX + chunkId;
