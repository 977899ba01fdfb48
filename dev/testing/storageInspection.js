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

/** Returns the entries of the chunks that include `searchText`, each without its second half. */
export const truncateChunks = (storage, searchText = '') =>
  Object.fromEntries(
    listEntries(storage, CHUNK_KEY_PREFIX)
      .filter(([, text]) => text.includes(searchText))
      .map(([key, text]) => [key, text.slice(0, text.length / 2)])
  );

/** Returns the pages, in which each document that `isDamaged(collection, document)` is cut short. */
export const damageDocuments = (storage, isDamaged) =>
  Object.fromEntries(
    listEntries(storage, PAGE_KEY_PREFIX).map(([key, text]) => {
      const entryTexts = JSON.parse(text).map(entry =>
        JSON.stringify(entry).slice(0, isDamaged(...entry) ? -10 : undefined)
      );
      return [key, `[${entryTexts.join(',')}]`];
    })
  );
