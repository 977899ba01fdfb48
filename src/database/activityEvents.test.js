import { millisecondsInDay } from 'date-fns/constants';

import {
  buildActivityDraft,
  buildActivityEvent,
  buildActivityItem,
  readEvents,
  receiveEvents,
} from '../../dev/testing/activityEvents';
import { buildResult, buildScanSession, TEST_TIME } from '../../dev/testing/builders';
import {
  confirmOutbox,
  createDatabaseWithList,
  listOperations,
  openTestDatabase,
} from '../../dev/testing/databaseFixture';
import { listOrphanKeys } from '../../dev/testing/storageInspection';
import limits from '../domain/limits.json';
import { RECORD_TYPE } from '../domain/records';

const items = [buildActivityItem({ name: 'Logged ring' })];
const options = { activityDrafts: [buildActivityDraft({ items })] };

let storage;
let database;
let list;

const finishSession = writeOptions =>
  database.finishScanSession(buildScanSession({ listId: list.id }), [buildResult()], writeOptions);

const buildEvents = count =>
  Array.from({ length: count }, (_, index) =>
    buildActivityEvent({ occurredAt: TEST_TIME + index })
  );

beforeEach(async () => {
  ({ storage, database, list } = await createDatabaseWithList());
});

it('stores no event for a change that fails', async () => {
  const session = await finishSession();
  storage.failWrites();

  await expect(database.deleteScanSession(session.id, options)).rejects.toThrow();

  expect(await readEvents(database)).toEqual([]);
});

it('sends the events of an unsynced check that is deleted, before the deletion', async () => {
  const session = await finishSession(options);

  await database.deleteScanSession(session.id, options);

  expect(listOperations(await openTestDatabase(storage))).toEqual([
    'appendActivity',
    'appendActivity',
    'delete',
  ]);
});

it('dates an event after the last one, although the clock was set back', async () => {
  await finishSession(options);
  const activityDrafts = [buildActivityDraft({ deviceTime: TEST_TIME - millisecondsInDay })];

  await database.deleteStockList(list.id, { activityDrafts });

  expect(await readEvents(database)).toMatchObject([
    { occurredAt: TEST_TIME + 1, items: [] },
    { occurredAt: TEST_TIME, items },
  ]);
});

describe('on a full disk', () => {
  beforeEach(async () => {
    const session = await finishSession();
    storage.fillDisk();
    await database.deleteScanSession(session.id, options);
  });

  it('keeps the event of a deletion in memory, with its items', async () => {
    expect(await readEvents(database)).toMatchObject([{ items }]);
  });

  it('stores that event with the next write that succeeds', async () => {
    storage.clearFaults();

    await database.renameStockList(list.id, 'Safe');

    expect(await readEvents(await openTestDatabase(storage))).toMatchObject([{ items }]);
    expect(listOrphanKeys(storage)).toEqual([]);
  });
});

it('still sends an event whose items are damaged', async () => {
  await finishSession(options);
  const [key] = Object.entries(storage.getEntries()).find(([, text]) =>
    text.includes('Logged ring')
  );
  await storage.setItem(key, '[{');

  await expect(readEvents(database)).rejects.toMatchObject({ code: 'storage_damaged' });

  expect(database.outbox.listEntries()[0]).toMatchObject({
    operation: 'appendActivity',
    chunkIds: [],
  });
});

describe('deleteOldEvents', () => {
  const listStoredIds = () => database.getRecords(RECORD_TYPE.ACTIVITY_EVENT).map(({ id }) => id);

  it('keeps the recent events', async () => {
    const events = buildEvents(limits.recentActivityCount + 2);
    await receiveEvents(database, events);

    await database.activity.deleteOldEvents();

    expect(listStoredIds()).toEqual(events.slice(2).map(({ id }) => id));
  });

  it("keeps a list's last hidden loss, however many events follow it", async () => {
    const hiddenLosses = [1, 2].map(occurredAt =>
      buildActivityEvent({ listId: list.id, occurredAt, unexplainedCount: 1 })
    );
    await receiveEvents(database, [...hiddenLosses, ...buildEvents(limits.recentActivityCount)]);

    await database.activity.deleteOldEvents();

    expect(hiddenLosses.map(({ id }) => listStoredIds().includes(id))).toEqual([false, true]);
  });

  it('keeps an old event that the server has not confirmed', async () => {
    await confirmOutbox(database);
    await finishSession({ activityDrafts: [buildActivityDraft({ deviceTime: 1 })] });
    await receiveEvents(database, buildEvents(limits.recentActivityCount));

    await database.activity.deleteOldEvents();

    expect(listStoredIds()).toHaveLength(limits.recentActivityCount + 1);
  });
});
