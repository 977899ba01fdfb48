import { CATEGORY } from '../domain/classification';
import { buildEmptyRow, copyFields, READ_FIELDS, RESULT_FIELDS } from '../domain/fields';
import { createExactCodePredicate, createSearchPredicate } from '../domain/search';
import { listNoteReasons } from '../domain/tagNotes';
import { orderForReview } from '../queries/resultOrder';
import { forEachInBatches } from '../tasks';

const EMPTY_RESULT = buildEmptyRow(RESULT_FIELDS);

/** @returns {import('../domain/records').SessionResult} The current result of `epc`, without a note. */
export const buildResult = (tagIndex, epc) => {
  const result = { ...EMPTY_RESULT, ...tagIndex.getItem(epc), epc };
  result.category = tagIndex.getCategory(epc);
  const tagRead = tagIndex.getRead(epc);
  if (!tagRead || tagRead.foundManually) result.earlierRead = tagIndex.getEarlierRead(epc);
  return tagRead ? copyFields(result, tagRead, READ_FIELDS) : result;
};

/** Returns the list's note on `epc`, or `null` unless its reason applies to `category`. */
const findNote = (notesByEpc, epc, category) => {
  const note = notesByEpc.get(epc);
  return note && listNoteReasons(category).includes(note.reason) ? note : null;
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

    result.note = findNote(notesByEpc, epc, result.category);
    results.push(result);
  };
  await forEachInBatches(
    tagIndex.listItems().concat(listUnknownRows(tagIndex)),
    addResult,
    options
  );
  return results;
};

/** Resolves to the rows that are now in `category` and match the search `query`, for review. */
export const listCategoryRows = async (tagIndex, notesByEpc, search, options) => {
  const { category, query = '' } = search;
  const candidates =
    category === CATEGORY.UNKNOWN ? listUnknownRows(tagIndex) : tagIndex.listItems();
  const isMatch = createSearchPredicate(query);
  const hasExactCode = createExactCodePredicate(query);
  const exactRows = [];
  const otherRows = [];
  const collectRow = row => {
    if (tagIndex.getCategory(row.epc) !== category || !isMatch(row)) return;
    const note = findNote(notesByEpc, row.epc, category);
    const foundManually = tagIndex.getRead(row.epc)?.foundManually;
    const rows = query && hasExactCode(row) ? exactRows : otherRows;
    rows.push(note || foundManually ? { ...row, note, foundManually } : row);
  };
  await forEachInBatches(candidates, collectRow, options);
  return orderForReview(exactRows).concat(orderForReview(otherRows));
};
