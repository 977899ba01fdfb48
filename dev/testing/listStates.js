import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { createScanStore } from './scanStore';

const MINUTE_MS = 60000;
const UPDATE_DURATION_MS = 1000;

/** Adds a running `listStateTracker` and helpers to `createScanStore`. It requires fake timers. */
export const createListStateFixture = async options => {
  const fixture = await createScanStore(options);
  const { clock, list, listStateTracker, runScanSession } = fixture;
  listStateTracker.start();

  const runNextMinute = (epcs, request) => {
    clock.time += MINUTE_MS;
    return runScanSession(epcs, request);
  };
  const getStatus = () => listStateTracker.getSnapshot().get(list.id);

  return {
    ...fixture,
    getStatus,
    /** Each check runs a minute after the last, and resolves to its ID. */
    runCheck: (epcs, location = null) =>
      runNextMinute(epcs, { listId: list.id, filter: { ...WHOLE_FILE_FILTER, location } }),
    combineChecks: (sourceSessionIds, epcs = []) => runNextMinute(epcs, { sourceSessionIds }),
    waitForState: async () => {
      await jest.advanceTimersByTimeAsync(UPDATE_DURATION_MS);
      return getStatus().state;
    },
  };
};
