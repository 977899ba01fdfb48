import { catchDamage } from '../database';
import { AppError } from '../domain/AppError';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { isScanning } from '../domain/sessions';
import { forEachInBatches, StepRunner } from '../tasks';
import { TagIndex } from './TagIndex';

export const restoreReads = (tagIndex, tagReads, options) =>
  forEachInBatches(tagReads, read => tagIndex.restoreRead(read), options);

export const requireList = (database, listId) => {
  const list = database.getRecord(RECORD_TYPE.STOCK_LIST, listId);
  if (!list) throw new AppError('scan_list_deleted', `List ${listId} does not exist`);
  return list;
};

/** Returns what a session copies from the version of `list` that it checks. */
export const getListFields = list => ({
  listId: list.id,
  listName: list.name,
  listVersion: list.version,
  snapshotId: list.snapshotId,
  tagEncoding: list.importOptions.tagEncoding,
  skippedRowCount: list.skippedRowCount,
  amountUnits: list.amountUnits,
});

/** Returns a stored session as it is at launch. A kill leaves the status that it interrupted. */
export const restoreSession = session => ({
  ...session,
  status: SESSION_STATUS.PAUSED,
  wasInterrupted: session.wasInterrupted || isScanning(session),
});

/** Resolves to the index of a started `session` that has `items` and the stored `tagReads`. */
export const buildTagIndex = async (session, items, tagReads, options) => {
  const steps = new StepRunner(2, options);
  const tagIndex = await steps.runNext(step => TagIndex.create(session, items, step));
  await steps.runNext(step => restoreReads(tagIndex, tagReads, step));
  tagIndex.locations?.setFirstLocation(session.currentLocation);
  return tagIndex;
};

export const ITEMS_DAMAGED_CODE = 'scan_items_damaged';

const readSessionItems = (database, { id, snapshotId }, options) =>
  catchDamage(database.readItems(snapshotId, options), cause => {
    throw new AppError(ITEMS_DAMAGED_CODE, `The items of session ${id} are damaged`, { cause });
  });

/** Resolves to `{ session, tags }`, with the tags rebuilt from the item snapshot and the journal. */
export const loadSession = async (database, session, options) => {
  const steps = new StepRunner(3, options);
  const items = await steps.runNext(step => readSessionItems(database, session, step));
  const journal = await steps.runNext(step => database.openJournal(session.id, step));
  const tagIndex = await steps.runNext(step =>
    buildTagIndex(session, items, journal.listStoredReads(), step)
  );
  return { session, tags: { tagIndex, journal } };
};
