import { CATEGORY } from '../../domain/classification';
import { getUnexplainedCount, summarizeResults } from '../../queries/resultSummary';

/** Adds observations up to a `ListState`. */
export class StateTotal {
  #missingRows = [];
  #unreadFinds = [];
  #foundCounts = { matched: 0, surplusCount: 0, misplacedCount: 0, manualFindCount: 0 };
  #uncheckedCount = 0;
  #period = { firstReadAt: Infinity, lastReadAt: -Infinity };
  #sessionIds = new Set();
  #unexplainedSessionIds = new Set();

  addUnchecked(count) {
    this.#uncheckedCount += count;
  }

  addFound(counts, sessionId, time) {
    for (const name of Object.keys(counts)) this.#foundCounts[name] += counts[name];
    this.#addObservation(sessionId, time);
  }

  /** `item` has its `note`, and for a product its shortfall in `qty`. */
  addMissing(item, sessionId, time) {
    const row = { ...item, category: CATEGORY.MISSING };
    this.#missingRows.push(row);
    if (getUnexplainedCount(row) > 0) this.#unexplainedSessionIds.add(sessionId);
    this.#addObservation(sessionId, time);
  }

  /** Follows `addFound` for an item that was marked as found without a read. */
  addUnreadFind(item) {
    this.#unreadFinds.push(item);
  }

  /** Returns the items that their latest check did not read. */
  listMissedRows() {
    return this.#missingRows.concat(this.#unreadFinds);
  }

  /** @returns {Promise<import('../../domain/listState').ListState>} */
  async getState(options) {
    const { matched, ...findingCounts } = this.#foundCounts;
    const summary = await summarizeResults(this.#missingRows, options);
    const sessionIds =
      this.#unexplainedSessionIds.size > 0 ? this.#unexplainedSessionIds : this.#sessionIds;
    return {
      counts: { matched, missing: summary.missing.count },
      summary: { ...summary, ...findingCounts },
      uncheckedCount: this.#uncheckedCount,
      period: this.#sessionIds.size > 0 ? this.#period : null,
      sessionId: sessionIds.size === 1 ? [...sessionIds][0] : null,
    };
  }

  #addObservation(sessionId, time) {
    this.#sessionIds.add(sessionId);
    this.#period.firstReadAt = Math.min(this.#period.firstReadAt, time);
    this.#period.lastReadAt = Math.max(this.#period.lastReadAt, time);
  }
}
