import { CATEGORY } from '../../domain/classification';
import { getObservationPeriod } from '../../domain/sessionHistory';
import { alignRowTime } from '../../domain/sessions';
import { isNoteApplicable } from '../../domain/tagNotes';
import { isUnreadFind } from '../../domain/tagReads';

/** Keeps the newest read or miss of each item of a list with one tag for each item. */
export class TagObservations {
  #notesByEpc;
  #observationsByEpc = new Map();

  constructor(notesByEpc) {
    this.#notesByEpc = notesByEpc;
  }

  addItem(item) {
    this.#observationsByEpc.set(item.epc, {
      item,
      time: -Infinity,
      sessionId: null,
      isMissing: false,
      isMisplaced: false,
      foundManually: false,
      readCount: 0,
    });
  }

  /** At an equal time, the result that was added first stays. */
  addResult(session, result) {
    const observation = this.#observationsByEpc.get(result.epc);
    if (!observation || result.category === null) return;
    const isMissing = result.category === CATEGORY.MISSING;
    const time = isMissing
      ? getObservationPeriod(session).lastReadAt
      : alignRowTime(session, result.lastReadAt);
    if (time <= observation.time) return;

    observation.time = time;
    observation.sessionId = session.id;
    observation.isMissing = isMissing;
    observation.isMisplaced = result.isMisplaced;
    observation.foundManually = result.foundManually;
    observation.readCount = result.readCount;
  }

  getTime(item) {
    return this.#observationsByEpc.get(item.epc).time;
  }

  listEpcs() {
    return [...this.#observationsByEpc.keys()];
  }

  /** @param {import('./StateTotal').StateTotal} total */
  addToTotal(epc, total) {
    const observation = this.#observationsByEpc.get(epc);
    const { item, time, sessionId, isMissing, isMisplaced, foundManually } = observation;
    if (sessionId === null) {
      total.addUnchecked(1);
    } else if (isMissing) {
      const note = this.#notesByEpc.get(epc);
      const explainsMiss = isNoteApplicable(note, CATEGORY.MISSING);
      total.addMissing({ ...item, note: explainsMiss ? note : null }, sessionId, time);
    } else {
      const counts = {
        matched: 1,
        misplacedCount: Number(isMisplaced),
        manualFindCount: Number(foundManually),
      };
      total.addFound(counts, sessionId, time);
      if (isUnreadFind(observation)) total.addUnreadFind(item);
    }
  }
}
