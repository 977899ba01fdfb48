import { Mutex } from 'async-mutex';
import throttle from 'lodash.throttle';

import { AppError, serializeError } from '../domain/AppError';
import { isResumable } from '../domain/openSession';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { createEvent, scaleProgress } from '../tasks';
import { InventoryController } from './InventoryController';
import { buildDraft, loadOpenSession, saveDraft } from './sessionLoading';

const PROGRESS_INTERVAL_MS = 250;

/**
 * @typedef {object} ScanProgress
 * @property {string} sessionId
 * @property {string} status A `SESSION_STATUS` value.
 * @property {import('../domain/records').ScanSession['counts']} counts
 * @property {number} readRate Reads per second, repeats included.
 * @property {?{ code: string, details: object }} error The failure that paused the session.
 */

const createNotOpenError = sessionId =>
  new AppError('scan_session_closed', `Session ${sessionId} is not open`);

/** Returns the owner of this device's open session, of which there is at most one. */
export const createScanner = ({ database, reader, clock }) => {
  const progressEvent = createEvent();
  const newTagEvent = createEvent();
  const lifecycleMutex = new Mutex();
  let session = null;
  let inventory = null;

  /** @returns {?ScanProgress} */
  const getProgress = () =>
    session && {
      sessionId: session.id,
      status: session.status,
      counts: session.counter.getCounts(),
      readRate: inventory.readRate,
      error: inventory.error && serializeError(inventory.error),
    };

  const emitProgress = throttle(() => progressEvent.emit(getProgress()), PROGRESS_INTERVAL_MS);

  const reportChange = ({ isUrgent }) => {
    emitProgress();
    if (isUrgent) emitProgress.flush();
  };

  const reportNewTag = () => {
    emitProgress();
    newTagEvent.emit();
  };

  const setSession = nextSession => {
    const listeners = { onChange: reportChange, onNewTag: reportNewTag };
    session = nextSession;
    inventory = session && new InventoryController({ session, reader, clock, ...listeners });
    reportChange({ isUrgent: true });
  };

  const getSession = sessionId => {
    if (session?.id !== sessionId) throw createNotOpenError(sessionId);
    return session;
  };

  const listRecords = predicate => database.getRecords(RECORD_TYPE.SCAN_SESSION).filter(predicate);

  const deleteSession = async sessionId => {
    if (session?.id === sessionId) await inventory.pause();
    await database.deleteScanSession(sessionId);
    if (session?.id === sessionId) setSession(null);
  };

  // After a failed write, the status in memory is ahead of the stored one.
  const getStatus = record => (record.id === session?.id ? session.status : record.status);

  const deleteDrafts = async () => {
    const drafts = listRecords(record => getStatus(record) === SESSION_STATUS.DRAFT);
    // A draft that cannot be deleted is shown nowhere, and the next call tries again.
    await Promise.allSettled(drafts.map(({ id }) => deleteSession(id)));
  };

  const createSession = async ({ replacedSessionId, ...options }, task) => {
    const [openRecord] = listRecords(record => isResumable({ status: getStatus(record) }));
    if (openRecord && openRecord.id !== replacedSessionId) {
      throw new AppError('scan_session_conflict', `Session ${openRecord.id} is still open`, {
        details: { sessionId: openRecord.id },
      });
    }

    const draftOptions = { ...options, now: clock.getTime() };
    const draft = await buildDraft(database, draftOptions, scaleProgress(task, 0, 0.8));
    // The replaced session is deleted only now that its successor is known to be valid.
    if (openRecord) await deleteSession(openRecord.id);
    await deleteDrafts();
    try {
      setSession(await saveDraft(database, draft, scaleProgress(task, 0.8, 1)));
    } catch (error) {
      await deleteDrafts();
      throw error;
    }
    return draft.record.id;
  };

  const resumeSession = async (sessionId, task) => {
    if (session?.id === sessionId) return;
    const record = database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
    if (!record || !isResumable(record)) throw createNotOpenError(sessionId);
    setSession(await loadOpenSession(database, record, task));
  };

  const finishSession = async (sessionId, task) => {
    const openSession = getSession(sessionId);
    await inventory.pause();

    const record = { ...openSession.getRecord(), finishedAt: clock.getTime() };
    const notesByEpc = await database.readTagNotes(record.listId);
    const results = await openSession.buildResults(notesByEpc, scaleProgress(task, 0, 0.4));
    await database.finishScanSession(record, results, scaleProgress(task, 0.4, 1));
    setSession(null);
  };

  const releaseSession = async sessionId => {
    if (session?.id !== sessionId) return;
    await (session.status === SESSION_STATUS.DRAFT ? deleteDrafts() : inventory.pause());
  };

  const wrapInMutex =
    operation =>
    (...parameters) =>
      lifecycleMutex.runExclusive(() => operation(...parameters));

  return {
    /** Opens a draft with the options of `buildDraft`, and resolves to its ID. */
    createSession: wrapInMutex(createSession),
    resumeSession: wrapInMutex(resumeSession),
    finishSession: wrapInMutex(finishSession),
    deleteSession: wrapInMutex(deleteSession),
    /** Pauses a session whose screen has closed, or deletes it if it is an untouched draft. */
    releaseSession: wrapInMutex(releaseSession),
    deleteDrafts: wrapInMutex(deleteDrafts),

    /** Has no effect while a session is being opened, finished or deleted. */
    start: async () => (lifecycleMutex.isLocked() ? undefined : inventory?.start()),
    pause: async () => inventory?.pause(),
    flush: async () => inventory?.flush(),

    getSession,
    getProgress,
    /** `listener(progress)` is throttled for reads, and immediate for any other change. */
    onProgress: progressEvent.subscribe,
    onNewTag: newTagEvent.subscribe,

    close: async () => {
      await inventory?.pause();
      setSession(null);
      emitProgress.cancel();
    },
  };
};
