import { CHUNK_KEY_PREFIX, DOCUMENT_KEY_PREFIX } from '../../src/database/format';

const listEntries = (storage, prefix) =>
  Object.entries(storage.getEntries()).filter(([key]) => key.includes(`/${prefix}`));

/** Returns the text of each chunk in a memory storage. */
export const listChunkTexts = storage =>
  listEntries(storage, CHUNK_KEY_PREFIX).map(([, text]) => text);

/** Returns the keys of deleted documents, and of chunks that no document references. */
export const listOrphanKeys = storage => {
  const documents = listEntries(storage, DOCUMENT_KEY_PREFIX);
  const chunkIds = documents.flatMap(([, text]) => JSON.parse(text)?.chunkIds ?? []);
  return [
    ...documents.filter(([, text]) => text === 'null'),
    ...listEntries(storage, CHUNK_KEY_PREFIX).filter(
      ([key]) => !chunkIds.some(id => key.endsWith(id))
    ),
  ].map(([key]) => key);
};
