import { buildEmptyRow, copyFields, READ_FIELDS, RESULT_FIELDS } from '../domain/fields';
import { isProductRow } from '../domain/products';
import { createExactCodePredicate, createSearchPredicate } from '../domain/search';
import { isNoteApplicable } from '../domain/tagNotes';
import { orderForReview } from '../queries/resultOrder';
import { forEachInBatches } from '../tasks';
import { TagLocator } from './TagLocator';

const EMPTY_RESULT = buildEmptyRow(RESULT_FIELDS);

/** @returns {import('../domain/records').SessionResult} The current result of `epc`, without a note. */
export const buildResult = (tagIndex, epc) => {
  const result = { ...EMPTY_RESULT, ...tagIndex.matcher.getRow(epc) };
  result.category = tagIndex.getCategory(epc);
  const tagRead = tagIndex.getRead(epc);
  if (!tagRead || tagRead.foundManually) {
    result.earlierRead = tagIndex.getTombstone(epc)?.earlierRead ?? null;
  }
  return tagRead ? copyFields(result, tagRead, READ_FIELDS) : result;
};

/** Returns the note on `row`, or `null` unless its reason applies to `category`. */
export const findNote = (tagIndex, notesByEpc, row, category) => {
  const note = isProductRow(row) ? tagIndex.getTombstone(row.epc)?.note : notesByEpc.get(row.epc);
  return isNoteApplicable(note, category) ? note : null;
};

/**
 * Returns the results of a session: its items in source order, then the other tags. A missing or
 * unknown row gets its own copy of the list's note.
 */
export const buildResults = async (tagIndex, notesByEpc, options) => {
  const locator =
    tagIndex.locations && (await TagLocator.create(tagIndex, null, { signal: options?.signal }));
  const results = [];
  const addResult = epc => {
    const result = buildResult(tagIndex, epc);
    if (result.category === null && !tagIndex.isInFilter(result)) return;

    result.note = findNote(tagIndex, notesByEpc, result, result.category);
    if (locator) Object.assign(result, locator.getResultFields(epc));
    results.push(result);
  };
  await forEachInBatches(tagIndex.listEpcs(), addResult, options);
  return results;
};

/** A read from before the clock was set back would otherwise outrank the misses of later checks. */
export const clampReadTimes = (results, finishedAt) =>
  results.map(row => (row.lastReadAt > finishedAt ? { ...row, lastReadAt: finishedAt } : row));

/** Resolves to the rows that are now in `category` and match the search `query`, for review. */
export const listCategoryRows = async (tagIndex, notesByEpc, search, options) => {
  const { category, query = '' } = search;
  const isMatch = createSearchPredicate(query);
  const hasExactCode = createExactCodePredicate(query);
  const exactRows = [];
  const otherRows = [];
  const collectRow = epc => {
    if (tagIndex.getCategory(epc) !== category) return;
    const row = tagIndex.matcher.getRow(epc);
    if (!isMatch(row)) return;
    const note = findNote(tagIndex, notesByEpc, row, category);
    const { foundManually, foundBy } = tagIndex.getRead(epc) ?? {};
    const rows = query && hasExactCode(row) ? exactRows : otherRows;
    rows.push(note || foundManually ? { ...row, note, foundManually, foundBy } : row);
  };
  await forEachInBatches(tagIndex.listEpcs(), collectRow, options);
  return orderForReview(exactRows).concat(orderForReview(otherRows));
};
