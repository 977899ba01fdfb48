import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { buildItems } from '../../../dev/testing/builders';
import { createListStateFixture } from '../../../dev/testing/listStates';
import { createScannerFixture } from '../../../dev/testing/scannerFixture';
import { AppError } from '../../domain/AppError';
import { createEvent } from '../../tasks';

const ITEMS = buildItems(2);
const EPCS = ITEMS.map(({ epc }) => epc);

jest.useFakeTimers({ advanceTimers: true });

let fixture;
let statusEvent;
let syncStatus;

/** Starts the tracker that a launch after a kill at this moment would have. */
const relaunch = async () => {
  const storage = createMemoryStorage(fixture.storage.getEntries());
  const { database, listStateTracker } = await createScannerFixture(storage);
  const readItems = jest.spyOn(database, 'readItems');
  listStateTracker.start();
  return { readItems, getState: () => listStateTracker.getSnapshot().get(fixture.list.id).state };
};

beforeEach(async () => {
  statusEvent = createEvent();
  syncStatus = { lastSyncedAt: 1 };
  const syncEngine = {
    downloadResults: async () => {},
    getStatus: () => syncStatus,
    onStatusChange: statusEvent.subscribe,
  };
  fixture = await createListStateFixture({ items: ITEMS, syncEngine });
  await fixture.runCheck(EPCS);
  await fixture.waitForState();
});

it('withdraws a state as soon as its inputs change', async () => {
  await fixture.runCheck(EPCS.slice(1));

  expect(fixture.getStatus()).toEqual({ state: null, hasChecks: true, error: null });
});

it('has the stored state at launch, and reads no rows', async () => {
  const { getState, readItems } = await relaunch();

  expect(getState().counts).toEqual({ matched: 2, missing: 0 });
  await jest.advanceTimersByTimeAsync(10000);
  expect(readItems).not.toHaveBeenCalled();
});

it('completes an update that a kill has cut short', async () => {
  await fixture.runCheck(EPCS.slice(1));

  const { getState } = await relaunch();

  expect(getState()).toBeNull();
  await jest.advanceTimersByTimeAsync(1000);
  expect(getState().counts.missing).toBe(1);
});

it('deletes the state with its list', async () => {
  await fixture.listRepository.deleteList(fixture.list.id);

  expect(fixture.database.getListState(fixture.list.id)).toBeUndefined();
});

describe('when results are out of reach', () => {
  const error = new AppError('results_unavailable_offline', 'The rows are not on this device');

  beforeEach(async () => {
    await fixture.runCheck(EPCS.slice(1));
    jest.spyOn(fixture.database, 'scanResults').mockRejectedValueOnce(error);
    await fixture.waitForState();
  });

  it('has the error and no state', () => {
    expect(fixture.getStatus()).toMatchObject({ state: null, error });
  });

  it('updates after the next sync', async () => {
    syncStatus = { lastSyncedAt: 2 };
    statusEvent.emit(syncStatus);

    expect((await fixture.waitForState()).counts.missing).toBe(1);
  });
});
