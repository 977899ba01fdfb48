import { forEachChunk, writeRows } from './chunks';

/**
 * Reads the rows of documents. It keeps the last document and the rows written since, so after a
 * save or an edit it decodes only the chunks that it has not seen.
 */
export class RowCache {
  #store;
  #codec;
  #lastRead = { document: null, rows: [], rowsByChunkId: new Map() };
  #writtenRowsByChunkId = new Map();

  constructor(store, codec) {
    this.#store = store;
    this.#codec = codec;
  }

  /** Resolves to `{ document, rows, rowsByChunkId }`. */
  async readRows(document, options) {
    if (document === this.#lastRead.document) return this.#lastRead;

    const { chunkIds } = document;
    const knownRows = new Map([...this.#lastRead.rowsByChunkId, ...this.#writtenRowsByChunkId]);
    const rowsByChunkId = new Map();
    await this.#store.retainChunks(chunkIds, () =>
      forEachChunk(chunkIds, options, async chunkId => {
        const rows =
          knownRows.get(chunkId) ?? this.#codec.decode(await this.#store.readChunk(chunkId));
        rowsByChunkId.set(chunkId, rows);
      })
    );
    this.#writtenRowsByChunkId.clear();
    this.#lastRead = { document, rows: [].concat(...rowsByChunkId.values()), rowsByChunkId };
    return this.#lastRead;
  }

  /** Stores `rows`, each with every field of the codec, and resolves to the chunk IDs. */
  async writeRows(writer, rows, options) {
    const rowsByChunkId = await writeRows(writer, rows, this.#codec, options);
    rowsByChunkId.forEach((chunkRows, id) => this.#writtenRowsByChunkId.set(id, chunkRows));
    return [...rowsByChunkId.keys()];
  }
}
