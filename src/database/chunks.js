import limits from '../domain/limits.json';
import { encodeUtf8 } from '../domain/text';
import { throwIfCancelled } from '../tasks';

// Leaves room for longer rows, and for later notes.
const TARGET_CHUNK_BYTES = 0.8 * limits.maxChunkBytes;

export const splitArray = (elements, maxLength) =>
  Array.from({ length: Math.ceil(elements.length / maxLength) }, (_, index) =>
    elements.slice(index * maxLength, (index + 1) * maxLength)
  );

/**
 * Awaits `callback` for each chunk, with progress and cancellation. A storage call yields to the
 * event loop, so this needs no timer and also completes in the background.
 */
export const forEachChunk = async (chunks, options, callback) => {
  for (const [index, chunk] of chunks.entries()) {
    await callback(chunk);
    await options?.onProgress?.((index + 1) / chunks.length);
    throwIfCancelled(options?.signal);
  }
};

/**
 * Stores `rows` in order, and resolves to the rows of each chunk by its ID. The size of each text
 * sets the row count of the next, so that few rows are encoded twice.
 */
export const writeRows = async (writer, rows, codec, options) => {
  const rowsByChunkId = new Map();
  let rowCount = limits.maxChunkRowCount;
  let startIndex = 0;
  while (startIndex < rows.length) {
    const batch = rows.slice(startIndex, startIndex + rowCount);
    const text = JSON.stringify(codec.encode(batch));
    const byteCount = encodeUtf8(text).length;
    const fittingRowCount = Math.floor((batch.length * TARGET_CHUNK_BYTES) / byteCount);
    rowCount = Math.min(Math.max(fittingRowCount, 1), limits.maxChunkRowCount);
    if (byteCount > limits.maxChunkBytes && batch.length > 1) continue;

    rowsByChunkId.set(await writer.writeChunk(text), batch);
    startIndex += batch.length;
    await options?.onProgress?.(startIndex / rows.length);
    throwIfCancelled(options?.signal);
  }
  return rowsByChunkId;
};

/** Like `writeRows`, and resolves to the chunk IDs. */
export const writeChunks = async (...parameters) => [...(await writeRows(...parameters)).keys()];
