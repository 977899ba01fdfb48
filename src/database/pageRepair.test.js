import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { buildResult, buildScanSession } from '../../dev/testing/builders';
import {
  appendReads,
  buildTagRead,
  createDatabaseWithList,
  openTestDatabase,
  savePausedSession,
} from '../../dev/testing/databaseFixture';
import format1Entries from '../../dev/testing/storageFormat1.json';
import { damageDocuments } from '../../dev/testing/storageInspection';
import { RECORD_TYPE } from '../domain/records';
import { repairDatabase } from './pageRepair';

const VERSION_KEY = 'account/account-1/formatVersion';

let storage;
let list;

const repairAndOpen = async damagedStorage => {
  await repairDatabase({ storage: damagedStorage, accountId: 'account-1' });
  return openTestDatabase(damagedStorage);
};

const getOpeningError = damagedStorage => openTestDatabase(damagedStorage).catch(error => error);

const findPageEntry = entries => Object.entries(entries).find(([key]) => key.includes('/page/'));

beforeEach(async () => {
  const fixture = await createDatabaseWithList();
  const { database } = fixture;
  ({ storage, list } = fixture);
  await database.finishScanSession(buildScanSession({ listName: 'Safe' }), [buildResult()]);
  const openSession = await savePausedSession(database, list);
  await appendReads(await database.openJournal(openSession.id), [buildTagRead(0)], openSession);
});

it('writes nothing until the repair', async () => {
  await storage.setMany(damageDocuments(storage, () => true));
  const damagedEntries = storage.getEntries();

  await getOpeningError(storage);

  expect(storage.getEntries()).toEqual(damagedEntries);
});

it('names the unsynced work that a damaged page held', async () => {
  await storage.setMany(damageDocuments(storage, () => true));

  expect((await getOpeningError(storage)).details.lostWork).toMatchObject([
    { operation: 'openSession', listName: list.name },
    { operation: 'saveSession', listName: 'Safe' },
  ]);
});

it('says that the lost work of format 1 is unknown', async () => {
  const [key] = findPageEntry(format1Entries);

  const error = await getOpeningError(createMemoryStorage({ ...format1Entries, [key]: '[[' }));

  expect(error.details.lostWork).toBeNull();
});

it('keeps the documents on both sides of a damaged one', async () => {
  await storage.setMany(damageDocuments(storage, collection => collection === 'results'));

  const database = await repairAndOpen(storage);

  expect(database.getRecords(RECORD_TYPE.STOCK_LIST)).toEqual([list]);
  expect(database.getRecords(RECORD_TYPE.SCAN_SESSION)).toHaveLength(2);
});

it('removes an open session whose reads are lost', async () => {
  await storage.setMany(damageDocuments(storage, collection => collection === 'journal'));

  const database = await repairAndOpen(storage);

  expect(database.getRecords(RECORD_TYPE.SCAN_SESSION)).toMatchObject([{ status: 'finished' }]);
});

describe.each([
  ['format 1', () => format1Entries],
  ['the current format', () => storage.getEntries()],
])('in %s', (_, getEntries) => {
  it('opens with a page that is cut at any length', async () => {
    const [key, text] = findPageEntry(getEntries());

    for (let length = 0; length < text.length; length += 61) {
      const database = await repairAndOpen(
        createMemoryStorage({ ...getEntries(), [key]: text.slice(0, length) })
      );

      expect(database.remoteChanges.getSyncState().needsReconciliation).toBe(true);
    }
  });

  it('reads its items after the version was damaged', async () => {
    const database = await repairAndOpen(
      createMemoryStorage({ ...getEntries(), [VERSION_KEY]: '' })
    );

    const [{ snapshotId, rowCount }] = database.getRecords(RECORD_TYPE.STOCK_LIST);
    expect(await database.readItems(snapshotId)).toHaveLength(rowCount);
  });
});
