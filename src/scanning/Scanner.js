import { Mutex } from 'async-mutex';

import { AppError } from '../domain/AppError';
import { CATEGORY } from '../domain/classification';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { isFinished } from '../domain/sessions';
import { listUncountedLocations } from '../domain/sessionScope';
import { StepRunner, throwIfCancelled } from '../tasks';
import { buildResults, clampReadTimes, listCategoryRows } from './buildResults';
import { switchToCurrentItems } from './damagedItems';
import { listLocationRows } from './listLocationRows';
import { OpenSession } from './OpenSession';
import { buildDraft, saveDraft } from './sessionDraft';
import { correctSessionLayout, findLayoutOffer } from './sessionLayout';
import { listDiscardDrafts, listFinishDrafts } from './sessionActivity';
import { loadSession, restoreSession } from './sessionLoading';
import { clearLocationReads } from './tagChanges';

const { DRAFT } = SESSION_STATUS;

const createClosedError = sessionId =>
  new AppError('scan_session_closed', `Session ${sessionId} is not open`);

/**
 * Opens, finishes and deletes this device's one open session, and runs no two of these at once.
 * `OpenSession` describes the commands that it passes on.
 */
export class Scanner {
  #services;
  #openSession;
  #lifecycleMutex = new Mutex();

  constructor({ clock, database, reader, resultRepository }) {
    this.#services = { clock, database, resultRepository };
    this.#openSession = new OpenSession({ clock, database, reader });
    this.onChange = this.#openSession.onChange;
    this.onNewTag = this.#openSession.onNewTag;
    this.onLocationComplete = this.#openSession.onLocationComplete;
    const session = this.#listStoredSessions().find(({ status }) => status !== DRAFT);
    this.#openSession.setSession(session ? restoreSession(session) : null);
    this.#deleteUnusedDrafts();
  }

  /** @returns {import('./snapshot').ScanSnapshot} */
  getSnapshot() {
    return this.#openSession.snapshot;
  }

  /**
   * Opens a draft for the `request` of `buildDraft`, and resolves to its ID. It is refused while a
   * started session is open, unless `request.replacedSessionId` names that session.
   */
  createSession(request, options) {
    return this.#lifecycleMutex.runExclusive(async () => {
      const { id: sessionId, status } = this.#openSession.record ?? {};
      if (sessionId && status !== DRAFT && sessionId !== request.replacedSessionId) {
        const details = { sessionId };
        throw new AppError('scan_session_conflict', `Session ${sessionId} is open`, { details });
      }

      const draft = await buildDraft(this.#services, request, options);
      // The replaced session is deleted only now that its successor is known to be valid.
      await this.#deleteSession();
      try {
        const tags = await saveDraft(this.#services.database, draft);
        throwIfCancelled(options?.signal);
        this.#openSession.setSession(draft.session, tags);
      } finally {
        await this.#deleteUnusedDrafts();
      }
      // The screen opens while the carried reads are being stored.
      this.flush();
      return draft.session.id;
    });
  }

  resumeSession(sessionId, options) {
    return this.#loadSession(sessionId, loadSession, options);
  }

  /** Like `resumeSession`, for a session whose own items are damaged. It keeps its reads. */
  resumeWithCurrentItems(sessionId, options) {
    return this.#loadSession(sessionId, switchToCurrentItems, options);
  }

  finishSession(sessionId, options) {
    return this.#lifecycleMutex.runExclusive(async () => {
      const { clock, database, resultRepository } = this.#services;
      const { tags } = this.#requireLoaded(sessionId);
      await this.pause();

      const liveSession = this.#openSession.getLiveSession();
      const { counter, locations } = tags.tagIndex;
      const { wasInterrupted, isByLocation, currentLocation, ...fields } = liveSession;
      const session = {
        ...fields,
        countedBy: this.#openSession.getCountedBy(),
        uncountedLocations: listUncountedLocations(
          liveSession,
          { locations: counter.listLocations(), locationSteps: locations?.listSteps() },
          resultRepository.listSessions()
        ),
        finishedAt: clock.getTime(),
      };
      const notesByEpc = await resultRepository.loadNotes(session.listId);
      const steps = new StepRunner(2, options);
      const rows = await steps.runNext(step => buildResults(tags.tagIndex, notesByEpc, step));
      const results = clampReadTimes(rows, session.finishedAt);
      const activityDrafts = await listFinishDrafts(session, tags, results, options);
      await steps.runNext(step =>
        database.finishScanSession(session, results, { ...step, activityDrafts })
      );
      this.#openSession.setSession(null);
    });
  }

  discardSession(sessionId) {
    return this.#lifecycleMutex.runExclusive(async () => {
      if (this.#openSession.record?.id === sessionId) await this.#deleteSession();
    });
  }

  /** Pauses a session whose screen has closed, or deletes it if it is an untouched draft. */
  releaseSession(sessionId) {
    return this.#lifecycleMutex.runExclusive(async () => {
      if (this.#openSession.record?.id !== sessionId) return;
      if (this.#openSession.record.status === DRAFT) this.#openSession.setSession(null);
      await this.pause();
      await this.#deleteUnusedDrafts();
    });
  }

  /** Has no effect while a session is being opened, finished or deleted. It never rejects. */
  async start() {
    if (!this.#lifecycleMutex.isLocked()) await this.#openSession.start();
  }

  pause() {
    return this.#openSession.pause();
  }

  flush() {
    return this.#openSession.flush();
  }

  close() {
    return this.#openSession.close();
  }

  async markFound(sessionId, find) {
    await this.#requireLoaded(sessionId).markFound(find);
  }

  async undoFound(sessionId, epc) {
    await this.#requireLoaded(sessionId).undoFound(epc);
  }

  async selectLocation(sessionId, location) {
    await this.#requireLoaded(sessionId).selectLocation(location);
  }

  /** Pauses, moves to `location` and removes its reads, so that it can be counted again. */
  clearLocation(sessionId, location) {
    return this.#lifecycleMutex.runExclusive(async () => {
      const { tags } = this.#requireLoaded(sessionId);
      await this.pause();
      await this.selectLocation(sessionId, location);
      await clearLocationReads(tags, location, () => this.#openSession.flushOrThrow());
    });
  }

  /** Pauses, gives the session and its list `tagLayout`, and classifies the same reads again. */
  correctLayout(sessionId, tagLayout, options) {
    return this.#lifecycleMutex.runExclusive(async () => {
      const { tags } = this.#requireLoaded(sessionId);
      await this.pause();
      await this.#openSession.flushOrThrow();
      const deviceTime = this.#services.clock.getTime();
      const session = this.#openSession.getLiveSession();
      const correction = { ...tags, session, tagLayout, deviceTime };
      const corrected = await correctSessionLayout(this.#services.database, correction, options);
      this.#openSession.setSession(corrected.session, corrected.tags);
    });
  }

  /** Takes `{ category, query }`. */
  async listRows(sessionId, search, options) {
    const { record, tags } = this.#requireLoaded(sessionId);
    const notesByEpc = await this.#services.resultRepository.loadNotes(record.listId);
    return listCategoryRows(tags.tagIndex, notesByEpc, search, options);
  }

  listMissingItems(sessionId) {
    return this.listRows(sessionId, { category: CATEGORY.MISSING });
  }

  async listReadEpcs(sessionId) {
    return this.#requireLoaded(sessionId).tags.tagIndex.listReadEpcs();
  }

  async listLocationRows(sessionId, location, options) {
    const { record, tags } = this.#requireLoaded(sessionId);
    const notesByEpc = await this.#services.resultRepository.loadNotes(record.listId);
    return listLocationRows(tags.tagIndex, notesByEpc, location, options);
  }

  async findLayoutOffer(sessionId, options) {
    const { tagIndex } = this.#requireLoaded(sessionId).tags;
    return findLayoutOffer(this.#openSession.getLiveSession(), tagIndex, options);
  }

  #listStoredSessions() {
    const sessions = this.#services.database.getRecords(RECORD_TYPE.SCAN_SESSION);
    return sessions.filter(session => !isFinished(session));
  }

  #requireLoaded(sessionId) {
    const { record, tags } = this.#openSession;
    if (record?.id !== sessionId || !tags) throw createClosedError(sessionId);
    return this.#openSession;
  }

  /** `load(database, session, options)` resolves to `{ session, tags }`. */
  #loadSession(sessionId, load, options) {
    return this.#lifecycleMutex.runExclusive(async () => {
      if (this.#openSession.record?.id !== sessionId) throw createClosedError(sessionId);
      if (this.#openSession.tags) return;
      const { session, tags } = await load(
        this.#services.database,
        this.#openSession.record,
        options
      );
      this.#openSession.setSession(session, tags);
    });
  }

  async #deleteSession() {
    if (!this.#openSession.record) return;
    await this.pause();
    const { session } = this.#openSession.snapshot;
    const activityDrafts = await listDiscardDrafts(this.#services, session, this.#openSession.tags);
    await this.#services.database.deleteScanSession(session.id, { activityDrafts });
    this.#openSession.setSession(null);
  }

  /** A draft that cannot be deleted is shown nowhere, and the next call tries again. */
  #deleteUnusedDrafts() {
    const drafts = this.#listStoredSessions().filter(
      ({ id, status }) => status === DRAFT && id !== this.#openSession.record?.id
    );
    return Promise.allSettled(
      drafts.map(({ id }) => this.#services.database.deleteScanSession(id))
    );
  }
}
