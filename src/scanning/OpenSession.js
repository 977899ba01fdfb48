import { CATEGORY } from '../domain/classification';
import { SESSION_STATUS } from '../domain/records';
import { createSearchPredicate } from '../domain/search';
import { forEachInBatches } from '../tasks';
import { buildResult, buildResults } from './buildResults';
import { JournalWriter } from './JournalWriter';

/** An unfinished session in memory. Its changes reach storage on `flush`. */
export class OpenSession {
  #record;
  #items;
  #tagIndex;
  #writer;

  constructor({ record, items, tagIndex, journal }) {
    this.id = record.id;
    this.status = record.status;
    this.counter = tagIndex.counter;
    this.#record = record;
    this.#items = items;
    this.#tagIndex = tagIndex;
    this.#writer = new JournalWriter({ journal, getSession: () => this.getRecord() });
  }

  /** @returns {import('../domain/records').ScanSession} */
  getRecord() {
    return { ...this.#record, status: this.status, counts: this.counter.getCounts() };
  }

  /** Counts one inventory read, and returns whether its tag is new to the session. */
  addRead({ epc, rssi }, readAt) {
    const previousRead = this.#tagIndex.getRead(epc);
    this.#setRead({
      epc,
      firstSeen: previousRead?.firstSeen ?? readAt,
      lastReadAt: readAt,
      lastRssi: Math.round(rssi),
      readCount: (previousRead?.readCount ?? 0) + 1,
      // The read supersedes a manual find, whose undo would otherwise make a read tag missing.
      foundManually: false,
    });
    return previousRead === undefined;
  }

  /** Moves a missing item to matched. `manualRead` is a `TagRead` without `firstSeen`. */
  addManualRead(manualRead) {
    if (this.#tagIndex.getCategory(manualRead.epc) !== CATEGORY.MISSING) return;
    if (this.status === SESSION_STATUS.DRAFT) this.status = SESSION_STATUS.PAUSED;
    this.#setRead({ ...manualRead, firstSeen: manualRead.lastReadAt });
  }

  deleteManualRead(epc) {
    const tagRead = this.#tagIndex.getRead(epc);
    if (!tagRead?.foundManually) return;
    this.#tagIndex.deleteItemRead(epc);
    // The journal only appends, so this row is the tombstone that `loadOpenSession` skips.
    this.#writer.addRead({ ...tagRead, readCount: 0, foundManually: false });
  }

  flush() {
    return this.#writer.flush();
  }

  /** @returns {import('../domain/records').SessionResult[]} Newest first. */
  listRecentResults() {
    return this.#tagIndex.listRecentEpcs().map(epc => buildResult(this.#tagIndex, epc));
  }

  /**
   * Resolves to the items that are now in `category` and match the search `query`, in source
   * order. The row of an unknown tag has only `epc`.
   */
  async listRows({ category, query = '' }, task) {
    const candidates =
      category === CATEGORY.UNKNOWN
        ? this.#tagIndex.listUnknownEpcs().map(epc => ({ epc }))
        : this.#items;
    const isMatch = createSearchPredicate(query);
    const rows = [];
    const collectRow = row => {
      if (this.#tagIndex.getCategory(row.epc) === category && isMatch(row)) rows.push(row);
    };
    await forEachInBatches(candidates, collectRow, task);
    return rows;
  }

  buildResults(notesByEpc, task) {
    return buildResults({ items: this.#items, tagIndex: this.#tagIndex, notesByEpc }, task);
  }

  #setRead(tagRead) {
    this.#tagIndex.setRead(tagRead);
    this.#writer.addRead(tagRead);
  }
}
