import { listNoteReasons } from '../domain/tagNotes';
import { forEachInBatches } from '../tasks';

/** @returns {import('../domain/records').SessionResult} The current result of `epc`, without a note. */
export const buildResult = (tagIndex, epc) => {
  const item = tagIndex.getItem(epc);
  const tagRead = tagIndex.getRead(epc);
  return {
    category: tagIndex.getCategory(epc),
    epc,
    stockCode: item?.stockCode ?? null,
    name: item?.name ?? null,
    group: item?.group ?? null,
    location: item?.location ?? null,
    qty: item?.qty ?? null,
    readCount: tagRead?.readCount ?? 0,
    lastRssi: tagRead?.lastRssi ?? null,
    lastReadAt: tagRead?.lastReadAt ?? null,
    foundManually: tagRead?.foundManually ?? false,
    note: null,
  };
};

/**
 * Returns the results of a session: its items in source order, then the unknown tags. A missing
 * or unknown row gets its own copy of the list's note.
 *
 * @param {import('../tasks/batches').TaskOptions} [task]
 */
export const buildResults = async ({ items, tagIndex, notesByEpc }, task) => {
  const results = [];
  const addResult = epc => {
    const result = buildResult(tagIndex, epc);
    if (result.category === null) return;

    const note = notesByEpc.get(epc);
    if (note && listNoteReasons(result.category).includes(note.reason)) result.note = { ...note };
    results.push(result);
  };

  await forEachInBatches(items, item => addResult(item.epc), task);
  await forEachInBatches(tagIndex.listUnknownEpcs(), addResult, { signal: task?.signal });
  return results;
};
