import { NOTE_REASON } from '../domain/records';
import { TAG_ENCODING } from '../domain/tagEncoding';
import { convertsTags, convertToEpc } from '../domain/tagLayout';
import { catchDamage } from './accountStorage';
import { COLLECTION } from './format';
import { getPendingList } from './stockLists';
import { FULL_DISK_POLICY } from './Transaction';

/** Returns the function that ends, after a complete pull, the notes that no longer apply. */
export const createNoteCleanup = (store, tagNotes, readResults) => {
  // The phone that made a note may not have known of a later read.
  const endReadNotes = async (listId, uncheckedSince) => {
    for (const { id, deviceClock, ...session } of store.getAll(COLLECTION.SCAN_SESSION)) {
      if (session.listId !== listId || deviceClock?.latestTime <= uncheckedSince) continue;
      await store.runBulkWrite(async writer => {
        const results = (await catchDamage(readResults(id), () => null)) ?? [];
        await writer.runTransaction(
          await tagNotes.prepareExpiry(writer, listId, results, deviceClock)
        );
      });
    }
  };

  /** Maps those of `epcs` that items had before a correction or Remap to their present EPCs. */
  const findCorrectedEpcs = async ({ importOptions }, chunkIds, epcs) => {
    const epcsByPreviousEpc = new Map();
    if (!convertsTags(importOptions) || epcs.size === 0) return epcsByPreviousEpc;
    const tagEncodings = new Set([TAG_ENCODING.HEX, importOptions.tagEncoding]);
    for (const chunkId of chunkIds) {
      const columns = await store.readChunk(chunkId);
      columns.sourceTag?.forEach((sourceTag, index) => {
        for (const tagEncoding of tagEncodings) {
          const previousEpc = sourceTag && convertToEpc(sourceTag, { tagEncoding });
          if (epcs.has(previousEpc)) epcsByPreviousEpc.set(previousEpc, columns.epc[index]);
        }
      });
    }
    return epcsByPreviousEpc;
  };

  /** Resolves to the ID of the snapshot that it compared, or to `null` if it must wait for one. */
  const endUnlistedNotes = listId =>
    store.runBulkWrite(async writer => {
      const list = store.get(COLLECTION.STOCK_LIST, listId);
      const items = store.get(COLLECTION.ITEMS, list?.snapshotId);
      // A pending refresh can still lose against another phone's.
      if (!items || items.isIncomplete || getPendingList(store, listId)) return null;

      const notes = [...(await tagNotes.readNotes(listId))];
      const epcs = new Set(
        notes.filter(([, { reason }]) => reason !== NOTE_REASON.NOT_STOCK).map(([epc]) => epc)
      );
      for (const chunkId of items.chunkIds) {
        if (epcs.size > 0) (await store.readChunk(chunkId)).epc.forEach(epc => epcs.delete(epc));
      }
      // Another phone, or an earlier check, can note an item under the EPC that it had at first.
      const correctedEpcs = await findCorrectedEpcs(list, items.chunkIds, epcs);
      await writer.runTransaction(await tagNotes.prepareMove(writer, listId, correctedEpcs));
      await writer.runTransaction(await tagNotes.prepareEnd(writer, listId, epcs));
      return items.id;
    });

  const markNotesChecked = (id, checkedSnapshotId) =>
    store.runTransaction(transaction => {
      const { chunkIds } = transaction.get(COLLECTION.TAG_NOTES, id) ?? {};
      if (chunkIds) transaction.put(COLLECTION.TAG_NOTES, { id, chunkIds, checkedSnapshotId });
    }, FULL_DISK_POLICY.DEFER);

  return async () => {
    for (const { id, uncheckedSince, checkedSnapshotId } of store.getAll(COLLECTION.TAG_NOTES)) {
      const hasNewNotes = uncheckedSince !== undefined;
      if (!hasNewNotes && checkedSnapshotId === store.get(COLLECTION.STOCK_LIST, id)?.snapshotId)
        continue;
      if (hasNewNotes) await endReadNotes(id, uncheckedSince);
      await markNotesChecked(id, await catchDamage(endUnlistedNotes(id), () => null));
    }
  };
};
