import { v5 as hashToUuid } from 'uuid';

import { listDecidingSessions } from '../../domain/listState';
import { RECORD_TYPE } from '../../domain/records';
import { createEvent, waitForIdleForeground } from '../../tasks';
import { computeListState } from './computeListState';

// The screen that follows a change starts to load first.
const UPDATE_DELAY_MS = 300;

/**
 * @typedef {object} ListStatus
 * @property {?import('../../domain/listState').ListState} state `null` unless it is current.
 * @property {boolean} hasChecks With checks and without a state, an update is due or has failed.
 * @property {?Error} error
 */

/**
 * Keeps the stored state of each list current. A state is stored with a key of its inputs, so that
 * one whose update a kill has cut short is recognized as outdated without reading any rows.
 */
export class ListStateTracker {
  #services;
  #changeEvent = createEvent();
  #inputs = null;
  #statusesById = null;
  #failuresByKey = new Map();
  #update = null;
  #unsubscribeFunctions = [];

  constructor({ database, resultRepository, syncEngine }) {
    this.#services = { database, resultRepository, syncEngine };
  }

  subscribe = this.#changeEvent.subscribe;

  /** @returns {Map<string, ListStatus>} By list ID. It is replaced after each change. */
  getSnapshot = () => {
    this.#statusesById ??= new Map(
      this.#getInputs().map(input => [input.list.id, this.#getStatus(input)])
    );
    return this.#statusesById;
  };

  start() {
    const { database, syncEngine } = this.#services;
    const handleInputChange = () => {
      this.#inputs = null;
      this.#publishAndUpdate();
    };
    this.#unsubscribeFunctions = [
      database.onStateInputChange(handleInputChange),
      syncEngine.onStatusChange(({ lastSyncedAt }) => {
        const failures = [...this.#failuresByKey.values()];
        if (failures.some(failure => failure.lastSyncedAt !== lastSyncedAt)) this.retry();
      }),
    ];
    handleInputChange();
  }

  stop() {
    this.#unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    this.#cancelUpdate();
  }

  /** Repeats the updates that have failed. Each completed sync does so too. */
  retry() {
    this.#failuresByKey.clear();
    this.#publishAndUpdate();
  }

  #getInputs() {
    if (this.#inputs) return this.#inputs;
    const { database, resultRepository } = this.#services;
    const lists = database.getRecords(RECORD_TYPE.STOCK_LIST);
    const sessionsByListId = new Map(lists.map(({ id }) => [id, []]));
    for (const session of resultRepository.listSessions()) {
      sessionsByListId.get(session.listId)?.push(session);
    }

    this.#inputs = lists.map(list => {
      const sessions = listDecidingSessions(sessionsByListId.get(list.id), list);
      const revisions = sessions.map(({ id, revision }) => `${id}/${revision}`);
      const text = [list.snapshotId, database.getNotesVersion(list.id), ...revisions].join();
      return { list, sessions, key: hashToUuid(text, hashToUuid.URL) };
    });
    return this.#inputs;
  }

  #getStatus({ list, sessions, key }) {
    const document = this.#services.database.getListState(list.id);
    return {
      state: document?.inputKey === key ? document.state : null,
      hasChecks: sessions.length > 0,
      error: this.#failuresByKey.get(key)?.error ?? null,
    };
  }

  #publishAndUpdate() {
    this.#statusesById = null;
    const dueInputs = this.#getInputs().filter(input => {
      const { state, hasChecks, error } = this.#getStatus(input);
      return hasChecks && !state && !error;
    });
    if (!dueInputs.some(({ key }) => key === this.#update?.key)) {
      this.#cancelUpdate();
      if (dueInputs.length > 0) this.#scheduleUpdate(dueInputs[0]);
    }
    this.#changeEvent.emit();
  }

  #scheduleUpdate(input) {
    const controller = new AbortController();
    const timer = setTimeout(() => this.#runUpdate(input, controller.signal), UPDATE_DELAY_MS);
    this.#update = { key: input.key, controller, timer };
  }

  #cancelUpdate() {
    clearTimeout(this.#update?.timer);
    this.#update?.controller.abort();
    this.#update = null;
  }

  async #runUpdate({ list, sessions, key }, signal) {
    const { database, syncEngine } = this.#services;
    try {
      const options = { signal, onProgress: waitForIdleForeground };
      const state = await computeListState(this.#services, list, sessions, options);
      if (!signal.aborted) await database.saveListState(list.id, key, state);
    } catch (error) {
      const { lastSyncedAt } = syncEngine.getStatus();
      if (!signal.aborted) this.#failuresByKey.set(key, { error, lastSyncedAt });
    }
    if (!signal.aborted) this.#publishAndUpdate();
  }
}
