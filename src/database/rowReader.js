import { forEachChunk } from './chunks';

/**
 * Returns a function that reads the rows of a document, both as one array and by chunk ID. It
 * caches the last document, so after an edit it reads only the chunks that changed.
 */
export const createRowReader = (store, codec) => {
  let cache = { document: null, rows: [], rowsByChunkId: new Map() };

  return async (document, options) => {
    if (document === cache.document) return cache;

    const { chunkIds } = document;
    const rowsByChunkId = new Map();
    await store.retainChunks(chunkIds, () =>
      forEachChunk(chunkIds, options, async chunkId => {
        const rows =
          cache.rowsByChunkId.get(chunkId) ?? codec.decode(await store.readChunk(chunkId));
        rowsByChunkId.set(chunkId, rows);
      })
    );
    cache = { document, rows: [].concat(...rowsByChunkId.values()), rowsByChunkId };
    return cache;
  };
};
