import { throwIfCancelled } from '../tasks';

export const MAX_CHUNK_ROW_COUNT = 4000;

/** A quarter of Android's limit per stored value, and about 4 s at 1 Mbit/s. */
export const MAX_CHUNK_BYTES = 512 * 1024;

/** Halves `elements` until the JSON `text` of each part fits `maxBytes` or holds one element. */
export const splitByBytes = (elements, maxBytes) => {
  const text = JSON.stringify(elements);
  if (elements.length <= 1 || new TextEncoder().encode(text).length <= maxBytes) {
    return [{ elements, text }];
  }
  return splitArray(elements, Math.ceil(elements.length / 2)).flatMap(half =>
    splitByBytes(half, maxBytes)
  );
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
    for (const { text } of splitByBytes(batch.map(codec.encode), MAX_CHUNK_BYTES)) {
      chunkIds.push(await writer.writeChunk(text));
    }
  });
  return chunkIds;
};
