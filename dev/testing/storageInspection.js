import { CHUNK_KEY_PREFIX, PAGE_KEY_PREFIX } from '../../src/database/format';

const listEntries = (storage, prefix) =>
  Object.entries(storage.getEntries()).filter(([key]) => key.includes(`/${prefix}`));

/** Returns the text of each chunk in a memory storage. */
export const listChunkTexts = storage =>
  listEntries(storage, CHUNK_KEY_PREFIX).map(([, text]) => text);

/** Returns the keys of empty pages, and of chunks that no document references. */
export const listOrphanKeys = storage => {
  const pages = listEntries(storage, PAGE_KEY_PREFIX);
  const chunkIds = pages
    .flatMap(([, text]) => JSON.parse(text))
    .flatMap(([, document]) => document.chunkIds ?? []);
  return [
    ...pages.filter(([, text]) => text === '[]'),
    ...listEntries(storage, CHUNK_KEY_PREFIX).filter(
      ([key]) => !chunkIds.some(id => key.endsWith(id))
    ),
  ].map(([key]) => key);
};
