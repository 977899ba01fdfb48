import throttle from 'lodash.throttle';

import { ACTIVITY_TYPE } from '../domain/activity';
import { CATEGORY, countReadTags } from '../domain/classification';
import { SESSION_STATUS } from '../domain/records';
import { createManualRead } from '../domain/tagReads';
import { createEvent } from '../tasks';
import { Inventory } from './Inventory';
import { ReadRecorder } from './ReadRecorder';
import { logFind } from './sessionActivity';
import { buildSnapshot, getLiveSession } from './snapshot';
import { deleteRead } from './tagChanges';

const { DRAFT, PAUSED, SCANNING } = SESSION_STATUS;
export const PUBLISH_INTERVAL_MS = 250;

/** The open session in memory. It adds reads to its `tags`, stores them, and publishes snapshots. */
export class OpenSession {
  /** The session without the fields that follow from its reads, or `null` if none is open. */
  record = null;
  /** `{ tagIndex, journal }`, once the session is loaded. */
  tags = null;
  /** @type {import('./snapshot').ScanSnapshot} */
  snapshot;
  #services;
  #inventory;
  #recorder;
  #savedTagCount = 0;
  #writeError = null;
  #changeEvent = createEvent();
  #publishThrottled = throttle(() => this.#publish(), PUBLISH_INTERVAL_MS);

  /** `listener()` is throttled for reads, and immediate for any other change. */
  onChange = this.#changeEvent.subscribe;

  constructor({ clock, database, reader }) {
    this.#services = { clock, database };
    this.#recorder = new ReadRecorder({ clock, reader });
    this.onNewTag = this.#recorder.onNewTag;
    this.onLocationComplete = this.#recorder.onLocationComplete;
    this.#inventory = new Inventory(reader, {
      onTag: tag => {
        if (this.#recorder.addInventoryRead(this.tags, tag)) this.#publishThrottled();
      },
      onInterval: () => {
        this.tags.tagIndex.locations?.markCounted();
        this.flush();
      },
      onInterruption: () => this.pause(),
    });
  }

  setSession(session, tags = null) {
    this.record = session;
    this.tags = tags;
    this.#savedTagCount = tags ? countReadTags(tags.tagIndex.counter.getCounts()) : 0;
    this.#writeError = null;
    this.#publish();
  }

  getLiveSession() {
    return getLiveSession(this.record, this.tags.tagIndex);
  }

  /** A session keeps the name that it was started with. */
  getCountedBy() {
    return this.record.countedBy ?? this.#services.database.getOperator().name;
  }

  async start() {
    if (!this.tags || this.record.status === SCANNING) return;
    this.#updateRecord({
      status: SCANNING,
      wasInterrupted: false,
      countedBy: this.getCountedBy(),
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
    const { tags } = this;
    if (!tags) return null;
    const session = this.getLiveSession();
    const error = await tags.journal.flush(session).catch(failure => failure);
    if (tags !== this.tags) return null;

    this.#writeError = error ?? null;
    if (error) this.#stopInventory();
    else this.#savedTagCount = countReadTags(session.counts);
    if (this.record.status === SCANNING) this.#publishThrottled();
    else this.#publish();
    return this.#writeError;
  }

  async flushOrThrow() {
    const error = await this.flush();
    if (error) throw error;
  }

  /** Moves a missing item to matched. `find` is `{ epc, rssi, readCount }`. */
  async markFound(find) {
    const { clock, database } = this.#services;
    const { tags } = this;
    if (tags.tagIndex.getCategory(find.epc) === CATEGORY.MISSING) {
      if (this.record.status === DRAFT) this.#updateRecord({ status: PAUSED });
      const tagRead = createManualRead(find, clock.getTime(), database.getOperator().name);
      this.#recorder.addRead(tags, tagRead);
      logFind(this.#services, ACTIVITY_TYPE.ITEM_FOUND, this.getLiveSession(), tags, find.epc);
    }
    await this.flushOrThrow();
  }

  async undoFound(epc) {
    const { tags } = this;
    if (tags.tagIndex.getRead(epc)?.foundManually) {
      logFind(this.#services, ACTIVITY_TYPE.FIND_UNDONE, this.getLiveSession(), tags, epc);
      deleteRead(tags, epc);
    }
    await this.flushOrThrow();
  }

  /** Moves on to `location`. The reads that the reader still holds stay with the previous one. */
  async selectLocation(location) {
    const { locations } = this.tags.tagIndex;
    locations.currentLocation = location;
    this.#publish();
    await this.#inventory.runBetweenReads(() => {
      locations.readLocation = location;
      return this.flush();
    });
  }

  async close() {
    await this.pause();
    this.setSession(null);
    this.#publishThrottled.cancel();
  }

  #updateRecord(fields) {
    this.record = { ...this.record, ...fields };
    this.#publish();
  }

  #stopInventory() {
    const readerStopped = this.#inventory.stop();
    if (this.record?.status === SCANNING) this.#updateRecord({ status: PAUSED });
    return readerStopped;
  }

  #publish() {
    this.snapshot = buildSnapshot(this.record, this.tags?.tagIndex, {
      readRate: this.#inventory.readRate,
      savedTagCount: this.#savedTagCount,
      writeError: this.#writeError,
    });
    this.#changeEvent.emit();
  }
}
