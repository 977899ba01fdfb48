import { Mutex } from 'async-mutex';

/** Buffers the changes of an open session and appends them to its journal, one write at a time. */
export class JournalWriter {
  #journal;
  #getSession;
  #savedStatus;
  #pendingReadsByEpc = new Map();
  #mutex = new Mutex();

  constructor({ journal, getSession }) {
    this.#journal = journal;
    this.#getSession = getSession;
    this.#savedStatus = getSession().status;
  }

  addRead(tagRead) {
    this.#pendingReadsByEpc.set(tagRead.epc, tagRead);
  }

  /** Resolves when every earlier change is stored. After a failure, the next call retries them. */
  flush() {
    return this.#mutex.runExclusive(async () => {
      const session = this.#getSession();
      const tagReads = [...this.#pendingReadsByEpc.values()];
      if (tagReads.length === 0 && session.status === this.#savedStatus) return;

      await this.#journal.append(tagReads, session);

      this.#savedStatus = session.status;
      for (const tagRead of tagReads) {
        // A tag that was read again during the write stays pending.
        if (this.#pendingReadsByEpc.get(tagRead.epc) === tagRead) {
          this.#pendingReadsByEpc.delete(tagRead.epc);
        }
      }
    });
  }
}
