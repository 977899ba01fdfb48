import { isReadExpired } from '../domain/carryOver';
import { CATEGORY } from '../domain/classification';
import { forEachInBatches, scaleProgress } from '../tasks';

// Sorts below every RSSI that a reader reports.
const ABSENT_RSSI_DBM = -1000;

// A total order, so that the union is the same for any order of the sources.
const compareReads = (first, second) =>
  first.lastReadAt - second.lastReadAt ||
  first.readCount - second.readCount ||
  (first.lastRssi ?? ABSENT_RSSI_DBM) - (second.lastRssi ?? ABSENT_RSSI_DBM) ||
  first.foundManually - second.foundManually;

const convertToTagRead = ({ epc, lastReadAt, lastRssi, readCount, foundManually }) => ({
  epc,
  firstSeen: lastReadAt,
  lastReadAt,
  lastRssi,
  readCount,
  foundManually,
});

/**
 * Returns the union of the tags that finished sessions found, with the latest read of each. A read
 * keeps its original time, so it also expires in a chain of recounts. Read counts are not summed,
 * because two sources can hold the same carried read.
 *
 * @param {object} options
 * @param {string[]} options.sessionIds
 * @param {(sessionId: string, task: object) => Promise<object[]>} options.loadResults
 * @param {(epc: string) => boolean} options.isListed Tests the list's current version.
 * @param {number} options.now
 * @param {import('../tasks/batches').TaskOptions} [task]
 * @returns {Promise<import('../domain/records').TagRead[]>}
 */
export const collectCarriedReads = async ({ sessionIds, loadResults, isListed, now }, task) => {
  const readsByEpc = new Map();

  const addResult = result => {
    const { category, epc, lastReadAt } = result;
    if (category === CATEGORY.MISSING || isReadExpired(lastReadAt, now)) return;

    const hasLeftList = category !== CATEGORY.UNKNOWN && !isListed(epc);
    if (hasLeftList) return;

    const otherRead = readsByEpc.get(epc);
    if (!otherRead || compareReads(result, otherRead) > 0) {
      readsByEpc.set(epc, convertToTagRead(result));
    }
  };

  for (const [index, sessionId] of sessionIds.entries()) {
    const step = scaleProgress(task, index / sessionIds.length, (index + 1) / sessionIds.length);
    const results = await loadResults(sessionId, scaleProgress(step, 0, 0.7));
    await forEachInBatches(results, addResult, scaleProgress(step, 0.7, 1));
  }
  return [...readsByEpc.values()];
};
