import { NOT_FOUND_CODE } from '../database';
import { AppError } from '../domain/AppError';
import { CATEGORY, classifyTag } from '../domain/classification';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { listCategoryResults, orderForReview } from '../domain/resultOrder';

const NO_READ = { readCount: 0, lastRssi: null, lastReadAt: null, foundManually: false };

const isFinished = (database, sessionId) => {
  const session = database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
  if (!session) throw new AppError(NOT_FOUND_CODE, `Session ${sessionId} does not exist`);
  return session.status === SESSION_STATUS.FINISHED;
};

const loadResult = async (syncEngine, { sessionId, epc }) =>
  (await syncEngine.loadResults(sessionId)).find(result => result.epc === epc);

// The row keeps its note, so that an undo can restore it.
const applyManualRead = (result, readFields) => ({
  ...result,
  ...readFields,
  category: classifyTag({ isListed: true, isInFilter: true, isRead: readFields.foundManually }),
});

const changeOpenSession = async (scanner, sessionId, applyChange) => {
  applyChange(scanner.getSession(sessionId));
  const writeError = await scanner.flush();
  if (writeError) throw writeError;
};

/** Resolves to the missing items of an open or finished session, in the order of its screen. */
export const loadMissingItems =
  sessionId =>
  async (dispatch, getState, { database, scanner, syncEngine }) => {
    if (!isFinished(database, sessionId)) {
      return scanner.getSession(sessionId).listRows({ category: CATEGORY.MISSING });
    }
    const results = await syncEngine.loadResults(sessionId);
    return orderForReview(await listCategoryResults(results, CATEGORY.MISSING));
  };

/** Moves a missing item to matched. `rssi` is `null` if the search never read the tag. */
export const markItemFound =
  ({ sessionId, epc, rssi, readCount }) =>
  async (dispatch, getState, { clock, database, scanner, syncEngine }) => {
    const manualRead = {
      epc,
      readCount,
      lastRssi: rssi === null ? null : Math.round(rssi),
      lastReadAt: clock.getTime(),
      foundManually: true,
    };
    if (!isFinished(database, sessionId)) {
      await changeOpenSession(scanner, sessionId, session => session.addManualRead(manualRead));
      return;
    }

    const result = await loadResult(syncEngine, { sessionId, epc });
    if (result.category !== CATEGORY.MISSING) return;
    await database.updateResults(sessionId, [applyManualRead(result, manualRead)]);
  };

export const undoItemFound =
  ({ sessionId, epc }) =>
  async (dispatch, getState, { clock, database, scanner, syncEngine }) => {
    if (!isFinished(database, sessionId)) {
      await changeOpenSession(scanner, sessionId, session => session.deleteManualRead(epc));
      return;
    }

    const result = await loadResult(syncEngine, { sessionId, epc });
    if (!result.foundManually) return;
    const { listId } = await database.updateResults(sessionId, [applyManualRead(result, NO_READ)]);

    // Marking the item as found ended the list's note on it.
    if (result.note && database.getRecord(RECORD_TYPE.STOCK_LIST, listId)) {
      await database.saveTagNotes(listId, [[epc, result.note]], clock.getTime());
    }
  };
