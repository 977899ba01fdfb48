import { forEachChunk } from './chunks';

/**
 * Returns a function that reads the rows of a document, both as one array and by chunk ID. It
 * caches the last document, so after an edit it reads only the chunks that changed.
 */
export const createRowReader = (store, codec) => {
  let cache = { document: null, rows: [], rowsByChunkId: new Map() };

  return async (document, task) => {
    if (document === cache.document) return cache;

    const { chunkIds } = document;
    const rowsByChunkId = new Map();
    await store.retainChunks(chunkIds, () =>
      forEachChunk(chunkIds, task, async chunkId => {
        const rows =
          cache.rowsByChunkId.get(chunkId) ?? (await store.readChunk(chunkId)).map(codec.decode);
        rowsByChunkId.set(chunkId, rows);
      })
    );
    cache = { document, rows: [].concat(...rowsByChunkId.values()), rowsByChunkId };
    return cache;
  };
};
