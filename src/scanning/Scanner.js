import { Mutex } from 'async-mutex';
import throttle from 'lodash.throttle';

import { ACTIVITY_TYPE } from '../domain/activity';
import { AppError } from '../domain/AppError';
import { CATEGORY, countReadTags } from '../domain/classification';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { isFinished } from '../domain/sessions';
import { createManualRead } from '../domain/tagReads';
import { createEvent, StepRunner, throwIfCancelled } from '../tasks';
import { buildResults, listCategoryRows } from './buildResults';
import { switchToCurrentItems } from './damagedItems';
import { Inventory } from './Inventory';
import { listLocationRows } from './listLocationRows';
import { ReadRecorder } from './ReadRecorder';
import { correctSessionLayout, findLayoutOffer } from './sessionLayout';
import { listDiscardDrafts, listFinishDrafts, logFind } from './sessionActivity';
import { buildDraft, loadSessionTags, restoreSession, saveDraft } from './sessionLoading';
import { buildSnapshot, getLiveSession } from './snapshot';
import { clearLocationReads, deleteRead } from './tagChanges';

const { DRAFT, PAUSED, SCANNING } = SESSION_STATUS;
export const PUBLISH_INTERVAL_MS = 250;

const createClosedError = sessionId =>
  new AppError('scan_session_closed', `Session ${sessionId} is not open`);

/** Owns this device's open session, of which there is at most one, and each change of its status. */
export class Scanner {
  #services;
  #inventory;
  #recorder;
  #session = null;
  /** `{ tagIndex, journal }`, once the session is loaded. */
  #tags = null;
  #savedTagCount = 0;
  #writeError = null;
  #snapshot;
  #lifecycleMutex = new Mutex();
  #changeEvent = createEvent();
  #publishThrottled = throttle(() => this.#publish(), PUBLISH_INTERVAL_MS);

  /** `listener()` is throttled for reads, and immediate for any other change. */
  onChange = this.#changeEvent.subscribe;

  constructor({ clock, database, reader, resultRepository }) {
    this.#services = { clock, database, resultRepository };
    this.#recorder = new ReadRecorder({ clock, reader });
    this.onNewTag = this.#recorder.onNewTag;
    this.onLocationComplete = this.#recorder.onLocationComplete;
    this.#inventory = new Inventory(reader, {
      onTag: tag => {
        if (this.#recorder.addInventoryRead(this.#tags, tag)) this.#publishThrottled();
      },
      onInterval: () => {
        this.#tags.tagIndex.locations?.markCounted();
        this.flush();
      },
      onInterruption: () => this.pause(),
    });
    const session = this.#listStoredSessions().find(({ status }) => status !== DRAFT);
    this.#setSession(session ? restoreSession(session) : null);
    this.#deleteUnusedDrafts();
  }

  /** @returns {import('./snapshot').ScanSnapshot} */
  getSnapshot() {
    return this.#snapshot;
  }

  /**
   * Opens a draft for the `request` of `buildDraft`, and resolves to its ID. It is refused while a
   * started session is open, unless `request.replacedSessionId` names that session.
   */
  createSession(request, options) {
    return this.#lifecycleMutex.runExclusive(async () => {
      const sessionId = this.#session?.id;
      if (this.#session?.status !== DRAFT && sessionId && sessionId !== request.replacedSessionId) {
        const details = { sessionId };
        throw new AppError('scan_session_conflict', `Session ${sessionId} is open`, { details });
      }

      const draft = await buildDraft(this.#services, request, options);
      // The replaced session is deleted only now that its successor is known to be valid.
      await this.#deleteSession();
      try {
        const tags = await saveDraft(this.#services.database, draft);
        throwIfCancelled(options?.signal);
        this.#setSession(draft.session, tags);
      } finally {
        await this.#deleteUnusedDrafts();
      }
      // The screen opens while the carried reads are being stored.
      this.flush();
      return draft.session.id;
    });
  }

  resumeSession(sessionId, options) {
    return this.#lifecycleMutex.runExclusive(async () => {
      if (this.#session?.id !== sessionId) throw createClosedError(sessionId);
      if (this.#tags) return;
      const tags = await loadSessionTags(this.#services.database, this.#session, options);
      this.#setSession(this.#session, tags);
    });
  }

  /** Like `resumeSession`, for a session whose own items are damaged. It keeps its reads. */
  resumeWithCurrentItems(sessionId, options) {
    return this.#lifecycleMutex.runExclusive(async () => {
      if (this.#session?.id !== sessionId) throw createClosedError(sessionId);
      if (this.#tags) return;
      const switched = await switchToCurrentItems(this.#services.database, this.#session, options);
      this.#setSession(switched.session, switched.tags);
    });
  }

  finishSession(sessionId, options) {
    return this.#lifecycleMutex.runExclusive(async () => {
      const { clock, database, resultRepository } = this.#services;
      const tags = this.#getTags(sessionId);
      await this.pause();

      const { wasInterrupted, isByLocation, currentLocation, ...fields } = this.#getLiveSession();
      const session = { ...fields, countedBy: this.#getCountedBy(), finishedAt: clock.getTime() };
      const notesByEpc = await resultRepository.loadNotes(session.listId);
      const steps = new StepRunner(2, options);
      const results = await steps.runNext(step => buildResults(tags.tagIndex, notesByEpc, step));
      const activityDrafts = await listFinishDrafts(session, tags, results, options);
      await steps.runNext(step =>
        database.finishScanSession(session, results, { ...step, activityDrafts })
      );
      this.#setSession(null);
    });
  }

  discardSession(sessionId) {
    return this.#lifecycleMutex.runExclusive(async () => {
      if (this.#session?.id === sessionId) await this.#deleteSession();
    });
  }

  /** Pauses a session whose screen has closed, or deletes it if it is an untouched draft. */
  releaseSession(sessionId) {
    return this.#lifecycleMutex.runExclusive(async () => {
      if (this.#session?.id !== sessionId) return;
      if (this.#session.status === DRAFT) this.#setSession(null);
      await this.pause();
      await this.#deleteUnusedDrafts();
    });
  }

  /** Has no effect while a session is being opened, finished or deleted. It never rejects. */
  async start() {
    if (this.#lifecycleMutex.isLocked() || !this.#tags || this.#session.status === SCANNING) return;
    this.#updateSession({
      status: SCANNING,
      wasInterrupted: false,
      countedBy: this.#getCountedBy(),
    });
    await Promise.all([this.flush(), this.#inventory.start()]);
  }

  /** Resolves when the reader has stopped and the last write has ended. It never rejects. */
  async pause() {
    // The first write does not wait for the reader, whose timeouts Android suspends in the
    // background. The second stores the reads that the reader still had in its buffer.
    await Promise.all([this.#stopInventory(), this.flush()]);
    await this.flush();
  }

  /** Resolves to the write's error or `null`. Unsaved changes stay in memory for the next call. */
  async flush() {
    const tags = this.#tags;
    if (!tags) return null;
    const session = this.#getLiveSession();
    const error = await tags.journal.flush(session).catch(failure => failure);
    if (tags !== this.#tags) return null;

    this.#writeError = error ?? null;
    if (error) this.#stopInventory();
    else this.#savedTagCount = countReadTags(session.counts);
    if (this.#session.status === SCANNING) this.#publishThrottled();
    else this.#publish();
    return this.#writeError;
  }

  /** Takes `{ category, query }`. */
  async listRows(sessionId, search, options) {
    const { tagIndex } = this.#getTags(sessionId);
    const notesByEpc = await this.#services.resultRepository.loadNotes(this.#session.listId);
    return listCategoryRows(tagIndex, notesByEpc, search, options);
  }

  listMissingItems(sessionId) {
    return this.listRows(sessionId, { category: CATEGORY.MISSING });
  }

  async listReadEpcs(sessionId) {
    return this.#getTags(sessionId).tagIndex.listReadEpcs();
  }

  /** Moves a missing item to matched. `find` is `{ epc, rssi, readCount }`. */
  async markFound(sessionId, find) {
    const { clock, database } = this.#services;
    const tags = this.#getTags(sessionId);
    if (tags.tagIndex.getCategory(find.epc) === CATEGORY.MISSING) {
      if (this.#session.status === DRAFT) this.#updateSession({ status: PAUSED });
      const tagRead = createManualRead(find, clock.getTime(), database.getOperator().name);
      this.#recorder.addRead(tags, tagRead);
      logFind(this.#services, ACTIVITY_TYPE.ITEM_FOUND, this.#getLiveSession(), tags, find.epc);
    }
    await this.#flushOrThrow();
  }

  async undoFound(sessionId, epc) {
    const tags = this.#getTags(sessionId);
    if (tags.tagIndex.getRead(epc)?.foundManually) {
      logFind(this.#services, ACTIVITY_TYPE.FIND_UNDONE, this.#getLiveSession(), tags, epc);
      deleteRead(tags, epc);
    }
    await this.#flushOrThrow();
  }

  /** Moves on to `location`. The reads that the reader still holds stay with the previous one. */
  async selectLocation(sessionId, location) {
    const { locations } = this.#getTags(sessionId).tagIndex;
    locations.currentLocation = location;
    this.#publish();
    await this.#inventory.runBetweenReads(() => {
      locations.readLocation = location;
      return this.flush();
    });
  }

  /** Pauses, moves to `location` and removes its reads, so that it can be counted again. */
  clearLocation(sessionId, location) {
    return this.#lifecycleMutex.runExclusive(async () => {
      const tags = this.#getTags(sessionId);
      await this.pause();
      await this.selectLocation(sessionId, location);
      await clearLocationReads(tags, location, () => this.#flushOrThrow());
    });
  }

  async listLocationRows(sessionId, location, options) {
    const { tagIndex } = this.#getTags(sessionId);
    const notesByEpc = await this.#services.resultRepository.loadNotes(this.#session.listId);
    return listLocationRows(tagIndex, notesByEpc, location, options);
  }

  async findLayoutOffer(sessionId, options) {
    const { tagIndex } = this.#getTags(sessionId);
    return findLayoutOffer(this.#getLiveSession(), tagIndex, options);
  }

  /** Pauses, gives the session and its list `tagLayout`, and classifies the same reads again. */
  correctLayout(sessionId, tagLayout, options) {
    return this.#lifecycleMutex.runExclusive(async () => {
      const tags = this.#getTags(sessionId);
      await this.pause();
      await this.#flushOrThrow();
      const deviceTime = this.#services.clock.getTime();
      const correction = { ...tags, session: this.#getLiveSession(), tagLayout, deviceTime };
      const corrected = await correctSessionLayout(this.#services.database, correction, options);
      this.#setSession(corrected.session, corrected.tags);
    });
  }

  async close() {
    await this.pause();
    this.#setSession(null);
    this.#publishThrottled.cancel();
  }

  #listStoredSessions() {
    const sessions = this.#services.database.getRecords(RECORD_TYPE.SCAN_SESSION);
    return sessions.filter(session => !isFinished(session));
  }

  #getTags(sessionId) {
    if (this.#session?.id !== sessionId || !this.#tags) throw createClosedError(sessionId);
    return this.#tags;
  }

  /** A session keeps the name that it was started with. */
  #getCountedBy() {
    return this.#session.countedBy ?? this.#services.database.getOperator().name;
  }

  #getLiveSession() {
    return getLiveSession(this.#session, this.#tags.tagIndex);
  }

  #setSession(session, tags = null) {
    this.#session = session;
    this.#tags = tags;
    this.#savedTagCount = tags ? countReadTags(tags.tagIndex.counter.getCounts()) : 0;
    this.#writeError = null;
    this.#publish();
  }

  #updateSession(fields) {
    this.#session = { ...this.#session, ...fields };
    this.#publish();
  }

  #stopInventory() {
    const readerStopped = this.#inventory.stop();
    if (this.#session?.status === SCANNING) this.#updateSession({ status: PAUSED });
    return readerStopped;
  }

  async #flushOrThrow() {
    const error = await this.flush();
    if (error) throw error;
  }

  async #deleteSession() {
    if (!this.#session) return;
    await this.pause();
    const { session } = this.#snapshot;
    const activityDrafts = await listDiscardDrafts(this.#services, session, this.#tags);
    await this.#services.database.deleteScanSession(session.id, { activityDrafts });
    this.#setSession(null);
  }

  /** A draft that cannot be deleted is shown nowhere, and the next call tries again. */
  #deleteUnusedDrafts() {
    const drafts = this.#listStoredSessions().filter(
      ({ id, status }) => status === DRAFT && id !== this.#session?.id
    );
    return Promise.allSettled(
      drafts.map(({ id }) => this.#services.database.deleteScanSession(id))
    );
  }

  #publish() {
    this.#snapshot = buildSnapshot(this.#session, this.#tags?.tagIndex, {
      readRate: this.#inventory.readRate,
      savedTagCount: this.#savedTagCount,
      writeError: this.#writeError,
    });
    this.#changeEvent.emit();
  }
}
