import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { buildItems, buildReminder, TEST_TIME } from '../../dev/testing/builders';
import {
  confirmOutbox,
  createDatabaseWithList,
  listOperations,
  openTestDatabase,
} from '../../dev/testing/databaseFixture';
import format1Entries from '../../dev/testing/storageFormat1.json';
import { RECORD_TYPE } from '../domain/records';
import { OPERATION } from './outbox';

const reconcile = (database, records) =>
  database.remoteChanges.reconcile([
    {
      stockLists: [],
      scanSessions: [],
      reminders: [],
      activityEvents: [],
      tagNotes: [],
      deletions: [],
      ...records,
    },
  ]);

it('sends a lost list before a change that was waiting for it', async () => {
  const { database, list } = await createDatabaseWithList();
  await database.saveReminder(buildReminder({ listId: list.id }));

  await reconcile(database);

  expect(listOperations(database)).toEqual([OPERATION.SAVE_LIST, OPERATION.SAVE_REMINDER]);
});

it('makes the pending refresh of a lost list its creation', async () => {
  const { database, list } = await createDatabaseWithList();
  await database.replaceStockListItems(list.id, {}, buildItems(3));

  await reconcile(database);

  expect(database.outbox.listEntries()).toMatchObject([{ payload: { isNew: true } }]);
});

it.each([
  ['uploads', 'an earlier version', { version: 0, lastRefreshedAt: 1 }, true],
  ['does not upload', 'its version', { lastRefreshedAt: 1 }, false],
  ['does not upload', 'a later read', { version: 0, lastRefreshedAt: 2 * TEST_TIME }, false],
])(
  '%s a list of format 1 when the server has %s',
  async (_, __, remoteFields, isUploadExpected) => {
    const database = await openTestDatabase(createMemoryStorage(format1Entries));
    await confirmOutbox(database);
    const [list] = database.getRecords(RECORD_TYPE.STOCK_LIST);
    const editTimes = { items: 1, source: 1 };

    await reconcile(database, {
      stockLists: [{ ...list, snapshotId: 'other', editTimes, ...remoteFields }],
    });

    expect(listOperations(database).includes(OPERATION.SAVE_LIST)).toBe(isUploadExpected);
  }
);
