import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { openTestDatabase } from '../../../dev/testing/databaseFixture';
import storedEntries from '../../../dev/testing/storageFormat1.json';
import { listChunkTexts, listOrphanKeys } from '../../../dev/testing/storageInspection';
import { RECORD_TYPE } from '../../domain/records';
import { isFinished } from '../../domain/sessions';

const VERSION_KEY = 'account/account-1/formatVersion';
const NOTES_CHUNK_KEY = 'account/account-1/chunk/931a6445-3510-4dc3-91b8-97e355da76e1';

const migrateEntries = async entries => {
  const storage = createMemoryStorage(entries);
  return { storage, database: await openTestDatabase(storage) };
};

/** Resolves to what storage holds after each way in which `options` can interrupt the migration. */
const listInterruptedStates = async options => {
  const writeCount = (await migrateEntries(storedEntries)).storage.getWriteCount();
  const states = [];
  for (let after = 0; after < writeCount; after += 1) {
    const storage = createMemoryStorage(storedEntries);
    storage.failWrites({ after, ...options });
    await Promise.allSettled([openTestDatabase(storage)]);
    states.push(storage.getEntries());
  }
  return states;
};

describe.each([
  ['a kill', {}],
  ['a full disk', { count: 1 }],
])('after %s at any write', (_, options) => {
  it('keeps all of format 1 until the version changes', async () => {
    const states = await listInterruptedStates(options);

    const unmigratedStates = states.filter(entries => entries[VERSION_KEY] === '1');
    expect(unmigratedStates).toMatchObject(Array(states.length - 1).fill(storedEntries));
  });

  it('has the same rows at the next launch, and no others', async () => {
    const expectedTexts = listChunkTexts((await migrateEntries(storedEntries)).storage).sort();

    for (const entries of await listInterruptedStates(options)) {
      const { storage, database } = await migrateEntries(entries);
      await database.remoteChanges.saveSyncState({ lastSyncedAt: 1 });

      expect(listChunkTexts(storage).sort()).toEqual(expectedTexts);
    }
  });
});

it('leaves no chunk of format 1', async () => {
  expect(listOrphanKeys((await migrateEntries(storedEntries)).storage)).toEqual([]);
});

it('gives a recount the filter and the age of its source', async () => {
  const { database } = await migrateEntries(storedEntries);
  const sessions = database.getRecords(RECORD_TYPE.SCAN_SESSION);
  const { id, filter } = sessions.find(session => !session.finishedAt);
  const sourcesText = `"sourceSessions":[{"id":"${id}","finishedAt":500}]`;
  const entries = Object.entries(storedEntries).map(([key, text]) => [
    key,
    text.replaceAll('"sourceSessions":[]', sourcesText),
  ]);

  const migrated = await migrateEntries(Object.fromEntries(entries));

  const recount = migrated.database.getRecords(RECORD_TYPE.SCAN_SESSION).find(isFinished);
  expect(recount).toMatchObject({ readPeriod: { firstReadAt: 500 }, sourceSessions: [{ filter }] });
});

it('runs only once', async () => {
  const migrated = await migrateEntries(storedEntries);

  const reopened = await migrateEntries(migrated.storage.getEntries());

  expect(reopened.storage.getWriteCount()).toBe(0);
});

it('changes nothing when a chunk cannot be read', async () => {
  const storage = createMemoryStorage(storedEntries);
  storage.failReads({ after: 4, count: 1 });

  await Promise.allSettled([openTestDatabase(storage)]);

  expect(storage.getEntries()).toEqual(storedEntries);
});

it('migrates the other rows when one chunk is damaged', async () => {
  const { database } = await migrateEntries({ ...storedEntries, [NOTES_CHUNK_KEY]: '[["30' });

  const [list] = database.getRecords(RECORD_TYPE.STOCK_LIST);
  expect(await database.readItems(list.snapshotId)).toHaveLength(3);
});
