import { CATEGORY } from '../domain/classification';
import { buildEmptyRow, copyFields, READ_FIELDS, RESULT_FIELDS } from '../domain/fields';
import { createSearchPredicate } from '../domain/search';
import { listNoteReasons } from '../domain/tagNotes';
import { forEachInBatches } from '../tasks';

const EMPTY_RESULT = buildEmptyRow(RESULT_FIELDS);

/** @returns {import('../domain/records').SessionResult} The current result of `epc`, without a note. */
export const buildResult = (tagIndex, epc) => {
  const result = { ...EMPTY_RESULT, ...tagIndex.getItem(epc), epc };
  result.category = tagIndex.getCategory(epc);
  const tagRead = tagIndex.getRead(epc);
  return tagRead ? copyFields(result, tagRead, READ_FIELDS) : result;
};

/** The row of an unknown tag has only `epc`. */
const listUnknownRows = tagIndex => tagIndex.listUnknownEpcs().map(epc => ({ epc }));

/**
 * Returns the results of a session: its items in source order, then the unknown tags. A missing
 * or unknown row gets its own copy of the list's note.
 */
export const buildResults = async (tagIndex, notesByEpc, options) => {
  const results = [];
  const addResult = ({ epc }) => {
    const result = buildResult(tagIndex, epc);
    if (result.category === null) return;

    const note = notesByEpc.get(epc);
    if (note && listNoteReasons(result.category).includes(note.reason)) result.note = { ...note };
    results.push(result);
  };
  await forEachInBatches(
    tagIndex.listItems().concat(listUnknownRows(tagIndex)),
    addResult,
    options
  );
  return results;
};

/** Resolves to the items that are now in `category` and match the search `query`, in source order. */
export const listCategoryRows = async (tagIndex, { category, query = '' }, options) => {
  const candidates =
    category === CATEGORY.UNKNOWN ? listUnknownRows(tagIndex) : tagIndex.listItems();
  const isMatch = createSearchPredicate(query);
  const rows = [];
  const collectRow = row => {
    if (tagIndex.getCategory(row.epc) === category && isMatch(row)) rows.push(row);
  };
  await forEachInBatches(candidates, collectRow, options);
  return rows;
};
