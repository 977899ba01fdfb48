import { throwIfCancelled } from '../tasks';

export const MAX_CHUNK_ROW_COUNT = 4000;

/** A quarter of Android's limit per stored value, and about 4 s at 1 Mbit/s. */
export const MAX_CHUNK_BYTES = 512 * 1024;

const serializeRows = rows => {
  const text = JSON.stringify(rows);
  if (rows.length === 1 || new TextEncoder().encode(text).length <= MAX_CHUNK_BYTES) return [text];
  const middleIndex = Math.ceil(rows.length / 2);
  return [...serializeRows(rows.slice(0, middleIndex)), ...serializeRows(rows.slice(middleIndex))];
};

export const splitArray = (elements, maxLength) =>
  Array.from({ length: Math.ceil(elements.length / maxLength) }, (_, index) =>
    elements.slice(index * maxLength, (index + 1) * maxLength)
  );

/**
 * Awaits `callback` for each chunk, with progress and cancellation. A storage call yields to the
 * event loop, so this needs no timer and also completes in the background.
 *
 * @param {import('../tasks/batches').TaskOptions | undefined} task
 */
export const forEachChunk = async (chunks, task, callback) => {
  for (const [index, chunk] of chunks.entries()) {
    await callback(chunk);
    task?.onProgress?.((index + 1) / chunks.length);
    throwIfCancelled(task?.signal);
  }
};

/** Stores `rows` in order and returns the chunk IDs. */
export const writeChunks = async (writer, rows, codec, task) => {
  const chunkIds = [];
  await forEachChunk(splitArray(rows, MAX_CHUNK_ROW_COUNT), task, async batch => {
    for (const text of serializeRows(batch.map(codec.encode))) {
      chunkIds.push(await writer.writeChunk(text));
    }
  });
  return chunkIds;
};
