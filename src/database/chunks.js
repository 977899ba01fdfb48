import limits from '../domain/limits.json';
import { encodeUtf8 } from '../domain/text';
import { throwIfCancelled } from '../tasks';

/** Halves `elements` until the JSON `text` of each part fits `maxBytes` or holds one element. */
export const splitByBytes = (elements, maxBytes, encode = part => part) => {
  const text = JSON.stringify(encode(elements));
  if (elements.length <= 1 || encodeUtf8(text).length <= maxBytes) {
    return [{ elements, text }];
  }
  return splitArray(elements, Math.ceil(elements.length / 2)).flatMap(half =>
    splitByBytes(half, maxBytes, encode)
  );
};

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
    options?.onProgress?.((index + 1) / chunks.length);
    throwIfCancelled(options?.signal);
  }
};

/** Stores `rows` in order and returns the chunk IDs. */
export const writeChunks = async (writer, rows, codec, options) => {
  const chunkIds = [];
  await forEachChunk(splitArray(rows, limits.maxChunkRowCount), options, async batch => {
    for (const { text } of splitByBytes(batch, limits.maxChunkBytes, codec.encode)) {
      chunkIds.push(await writer.writeChunk(text));
    }
  });
  return chunkIds;
};
