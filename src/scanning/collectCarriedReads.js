import { isReadExpired } from '../domain/carryOver';
import { CATEGORY } from '../domain/classification';
import { copyFields, READ_FIELDS } from '../domain/fields';
import { forEachInBatches, StepRunner } from '../tasks';

// Sorts below every RSSI that a reader reports.
const ABSENT_RSSI_DBM = -1000;

// A total order, so that the union is the same for any order of the sources.
const compareReads = (first, second) =>
  first.lastReadAt - second.lastReadAt ||
  first.readCount - second.readCount ||
  (first.lastRssi ?? ABSENT_RSSI_DBM) - (second.lastRssi ?? ABSENT_RSSI_DBM) ||
  first.foundManually - second.foundManually;

const convertToTagRead = result =>
  copyFields({ epc: result.epc, firstSeen: result.lastReadAt }, result, READ_FIELDS);

/**
 * Returns the union of the tags that finished sessions found, with the latest read of each. A read
 * keeps its original time, so it also expires in a chain of recounts. Read counts are not summed,
 * because two sources can hold the same carried read.
 *
 * @param {object} options
 * @param {string[]} options.sessionIds
 * @param {(sessionId: string, options: object) => Promise<object[]>} options.loadResults
 * @param {(epc: string) => boolean} options.isListed Tests the list's current version.
 * @param {number} options.now
 * @returns {Promise<import('../domain/records').TagRead[]>}
 */
export const collectCarriedReads = async ({ sessionIds, loadResults, isListed, now }, options) => {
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

  const steps = new StepRunner(2 * sessionIds.length, options);
  for (const sessionId of sessionIds) {
    const results = await steps.runNext(step => loadResults(sessionId, step));
    await steps.runNext(step => forEachInBatches(results, addResult, step));
  }
  return [...readsByEpc.values()];
};
