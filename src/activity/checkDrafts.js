import { ACTIVITY_TYPE } from '../domain/activity';
import { hasReads } from '../domain/sessions';
import { getNotedCount } from '../domain/tagNotes';
import { isUnreadFind } from '../domain/tagReads';
import { getUnexplainedCount, summarizeResults } from '../queries/resultSummary';
import { forEachInBatches } from '../tasks';
import { describeRow, describeRows } from './draftItems';

/** @typedef {import('../domain/activity').ActivityDraft} ActivityDraft */

const describeSession = ({ id, filter, countedBy, counts, summary, tagEncoding, amountUnits }) => ({
  tagEncoding,
  amountUnits,
  session: { id, filter, countedBy, counts, summary },
});

/** The notes and manual finds of a check leave with it, so they explain none of these items. */
const countUnreadItems = ({ counts, summary }, results) =>
  counts.missing + (results?.filter(isUnreadFind).length ?? summary?.manualFindCount ?? 0);

/**
 * Describes a check that is finished, discarded or deleted, with its unexplained items.
 *
 * @param {{ type: string, deviceTime: number }} fields
 * @param {?object[]} results Without them, the draft has totals but lists no item.
 * @returns {Promise<ActivityDraft>}
 */
export const buildCheckDraft = async (fields, session, results, { signal } = {}) => {
  const summary = session.summary ?? (results && (await summarizeResults(results, { signal })));
  const itemFields = await describeRows(results ?? [], { getCount: getUnexplainedCount, signal });
  const total = summary?.unexplained ?? { ...itemFields.total, count: session.counts.missing };
  const isHidden = fields.type !== ACTIVITY_TYPE.CHECK_FINISHED && hasReads(session);
  return {
    ...fields,
    ...describeSession({ ...session, summary }),
    ...itemFields,
    total,
    unexplainedCount: isHidden ? countUnreadItems(session, results) : 0,
  };
};

/**
 * Describes a manual find, or its undo. `row` is the tag's result while it counts as found.
 *
 * @returns {ActivityDraft}
 */
export const buildFindDraft = (fields, session, row) => ({
  ...fields,
  ...describeSession(session),
  ...describeRow(row),
  wasRead: row.readCount > 0,
});

/**
 * Returns one draft for each note that was set or removed.
 *
 * @param {{ row: object, previousRow: object }[]} changes
 * @returns {Promise<ActivityDraft[]>}
 */
export const buildNoteDrafts = async (deviceTime, session, changes) => {
  const groupsByKey = new Map();
  await forEachInBatches(changes, ({ row, previousRow }) => {
    const notedRow = row.note ? row : previousRow;
    if (!notedRow.note) return;
    const type = row.note ? ACTIVITY_TYPE.NOTES_SET : ACTIVITY_TYPE.NOTES_REMOVED;
    const { reason, text } = notedRow.note;
    const key = `${type}/${reason}/${text}`;
    if (!groupsByKey.has(key)) groupsByKey.set(key, { type, note: { reason, text }, rows: [] });
    groupsByKey.get(key).rows.push(notedRow);
  });

  const drafts = [];
  for (const { rows, ...fields } of groupsByKey.values()) {
    const itemFields = await describeRows(rows, { getCount: getNotedCount });
    drafts.push({ deviceTime, ...fields, ...describeSession(session), ...itemFields });
  }
  return drafts;
};
