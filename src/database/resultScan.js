import { forEachChunk } from './chunks';
import { COLLECTION } from './format';
import { hasAllResults } from './results';
import { RESULT_CODEC, sliceColumns } from './rowCodecs';

const decodeItemRows = (columns, itemEpc) => {
  const rows = [];
  columns.epc.forEach((epc, index) => {
    if (epc !== itemEpc && columns.gtin?.[index] !== itemEpc) return;
    rows.push(...RESULT_CODEC.decode(sliceColumns(columns, index, 1)));
  });
  return rows;
};

/**
 * Calls `onRows` with each chunk of a session's results. Unlike `readResults` it keeps no rows, so
 * the session on screen stays cached. Resolves to `false` unless every row is on this device.
 *
 * @param {string} [options.itemEpc] Selects the rows of one tag or, as a GTIN, of one product.
 */
export const scanStoredResults = async (store, sessionId, onRows, { itemEpc, ...options }) => {
  if (!hasAllResults(store, sessionId)) return false;
  const chunkIds = store.get(COLLECTION.RESULTS, sessionId)?.chunkIds ?? [];
  await store.retainChunks(chunkIds, () =>
    forEachChunk(chunkIds, options, async chunkId => {
      const columns = await store.readChunk(chunkId);
      onRows(itemEpc ? decodeItemRows(columns, itemEpc) : RESULT_CODEC.decode(columns));
    })
  );
  return true;
};
